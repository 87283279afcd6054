import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { v7 as newId, validate as isId } from 'uuid';
import { OperatorError } from '../errors.js';
import { buildGraph } from '../travel/build-graph.js';
import { roadsDir, switchToGraph } from '../travel/graph.js';
import { roadTimesForOpenJobs } from '../jobs/road-times.js';
import { refuseIfAnotherUser, withData } from './data-folder.js';

const remove = (folder) => rm(folder, { recursive: true, force: true });

/** A build can take an hour, and must not go on alone after this command is told to stop. */
async function buildOrRemove(file, graph) {
  const stop = new AbortController();
  const abort = () => stop.abort();
  process.once('SIGINT', abort).once('SIGTERM', abort);
  try {
    await mkdir(graph, { recursive: true });
    await buildGraph(file, graph, stop.signal);
  } catch (error) {
    await remove(graph);
    error.message += '\nThe roads in use have not changed.';
    throw error;
  } finally {
    process.off('SIGINT', abort).off('SIGTERM', abort);
  }
}

export async function importRoadsCommand(config, file) {
  if (!existsSync(file)) throw new OperatorError(`${file}: There is no such file`);
  refuseIfAnotherUser(config);
  await withData(config, async (ctx) => {
    const id = newId();
    const graph = path.join(roadsDir(config), id);
    console.log(`Building the road graph from ${file}`);
    await buildOrRemove(file, graph);

    // Under the lock, so that no server stores a time from the old graph after the cache is cleared.
    await ctx.write(async (tx) => {
      await tx.lockMatching();
      await tx.db.deleteFrom('travel_estimates').execute();
      await switchToGraph(config, graph);
    });
    // Ids sort by age. A newer folder belongs to an import that is still building.
    const older = (await readdir(roadsDir(config))).filter((name) => isId(name) && name < id);
    for (const name of older) await remove(path.join(roadsDir(config), name));

    console.log('Working out road times for the open jobs');
    await roadTimesForOpenJobs(ctx);
    console.log('Imported the roads. A server running on this data is using them already');
  });
}
