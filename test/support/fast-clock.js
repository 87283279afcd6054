// Loaded before a server, this makes its clock run 20 times as fast from a moment that survives restarts.
const origin = Number(process.env.FAST_SINCE);
const real = Date.now;
Date.now = () => origin + (real() - origin) * 20;
