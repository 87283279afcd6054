import { Worker } from 'node:worker_threads';
import { LRUCache } from 'lru-cache';

const COSTING_OF = { car: 'auto', bike: 'bicycle', walk: 'pedestrian' };
export const ROAD_MODES = Object.keys(COSTING_OF);

const waiting = new Map();
let worker;
let lastId = 0;

/** The worker starts with the first route, and keeps the process alive only while it owes an answer. */
function startWorker() {
  const started = new Worker(new URL('router-worker.js', import.meta.url));
  started.on('message', ({ id, found, error }) => {
    const { resolve, reject } = waiting.get(id);
    waiting.delete(id);
    if (!waiting.size) started.unref();
    return error ? reject(error) : resolve(found);
  });
  started.on('error', (error) => {
    worker = undefined;
    for (const { reject } of waiting.values()) reject(error);
    waiting.clear();
  });
  started.unref();
  return started;
}

const ask = (trip) =>
  new Promise((resolve, reject) => {
    worker ??= startWorker();
    worker.postMessage({ id: ++lastId, trip });
    waiting.set(lastId, { resolve, reject });
    worker.ref();
  });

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
