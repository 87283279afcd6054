import { LRUCache } from 'lru-cache';
import { Piscina } from 'piscina';

const COSTING_OF = { car: 'auto', bike: 'bicycle', walk: 'pedestrian' };
export const ROAD_MODES = Object.keys(COSTING_OF);

// One thread, started with the first route and then kept. It takes one trip at a time, since a route also takes a
// thread from the pool that files and password hashes use.
const POOL = { filename: new URL('router-worker.js', import.meta.url).href, minThreads: 1, maxThreads: 1 };
let pool;

const ask = (trip) => (pool ??= new Piscina(POOL)).run(trip);

// Jobs posted in a row want the same trips at the same time, and so does each tab of the directions panel.
const recent = new LRUCache({ max: 300 });

/** Gives `{minutes, polyline}` by road between two `{lat, lng}`, or null if the graph has no such route. */
export function roadRoute(graph, { mode, from, to }) {
  const trip = { graph, costing: COSTING_OF[mode], from, to };
  const key = JSON.stringify(trip);
  if (!recent.has(key)) {
    const asking = ask(trip);
    asking.catch(() => recent.delete(key));
    recent.set(key, asking);
  }
  return recent.get(key);
}
