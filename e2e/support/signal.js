import { setTimeout as sleep } from 'node:timers/promises';

// A poor connection, for one page. A route is a method and a path, such as 'POST /jobs/:id/accept'.

function intercept(page, route, handle) {
  const [method, path] = route.split(' ');
  const pattern = new RegExp(`^${path.replace(/:\w+/g, '[^/]+').replace('*', '.*')}$`);
  const isApi = (url) => pattern.test(url.pathname) && !/^\/app(\/|$)/.test(url.pathname);
  const handler = (call) =>
    // The page may close while a request is held.
    ([call.request().method(), '*'].includes(method) ? handle(call) : call.fallback()).catch(() => {});
  return page.route(isApi, handler).then(() => () => page.unroute(isApi, handler));
}

/** Delays every request to the API. Each of these resolves to the function that ends it. */
export const addLatency = (page, ms = 150) => intercept(page, '* /*', (call) => sleep(ms).then(() => call.fallback()));

/** The server gets the first `times` requests and acts on them, but their replies never arrive. */
export const loseReply = (page, route, { times = 1, then } = {}) =>
  intercept(page, route, async (call) => {
    if (times-- <= 0) return call.fallback();
    await call.fetch();
    await then?.();
    return call.abort();
  });

/** The first `times` requests never reach the server. */
export const loseRequest = (page, route, { times = 1, then } = {}) =>
  intercept(page, route, async (call) => {
    if (times-- <= 0) return call.fallback();
    await then?.();
    return call.abort();
  });

export const answer500 = (page, route) =>
  intercept(page, route, (call) =>
    call.fulfill({ status: 500, json: { code: 'internal', message: 'Something went wrong on the server' } }),
  );

/** Holds requests back until the function that it resolves to is called. */
export async function stall(page, route) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await intercept(page, route, (call) => released.then(() => call.fallback()));
  return release;
}
