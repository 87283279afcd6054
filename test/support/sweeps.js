import { dropExpired } from '../../server/housekeeping/index.js';

/** Sweeps as a server does that has been sweeping hourly until now. */
export async function sweepOnTime(ctx) {
  const row = { name: 'swept_to', at: ctx.now() };
  await ctx.write((tx) => tx.insertMany('upkeep', [row], 'on conflict (name) do update set at = excluded.at'));
  await dropExpired(ctx);
}
