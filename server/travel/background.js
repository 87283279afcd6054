import { currentGraph } from './graph.js';

const WAIT_MS = 2000;

const underWay = new WeakMap();

function stateOf(ctx) {
  if (!underWay.has(ctx)) underWay.set(ctx, { tasks: new Set(), stop: new AbortController() });
  return underWay.get(ctx);
}

/**
 * Runs `work(graph, signal)` if there is a road graph. The caller waits two seconds at most and never sees a fault;
 * the work goes on behind it, until it is done or `signal` says that the server is closing.
 */
export async function withRoads(ctx, work) {
  const { tasks, stop } = stateOf(ctx);
  async function attempt() {
    const graph = currentGraph(ctx.config);
    if (graph) await work(graph, stop.signal);
  }
  const task = attempt().catch((error) => ctx.log.error(error, 'Routing failed, so estimates are used'));
  tasks.add(task);
  await new Promise((resolve) => {
    const timer = setTimeout(resolve, WAIT_MS);
    task.then(() => {
      tasks.delete(task);
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Resolves once no routing work will touch the database again. */
export async function stopRoads(ctx) {
  const { tasks, stop } = stateOf(ctx);
  stop.abort();
  await Promise.all(tasks);
}
