import { existsSync, readFileSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

// Each road graph has a folder of its own in DATA_DIR/roads, and the file "current" names the one in use.

export const roadsDir = (config) => path.join(config.dataDir, 'roads');
const pointerOf = (config) => path.join(roadsDir(config), 'current');

/** The folder of the graph in use, if there is one. It is read afresh each time, so an import needs no restart. */
export function currentGraph(config) {
  const pointer = pointerOf(config);
  return existsSync(pointer) ? path.join(roadsDir(config), readFileSync(pointer, 'utf8')) : undefined;
}

export async function switchToGraph(config, graph) {
  const draft = path.join(graph, 'current');
  await writeFile(draft, path.basename(graph), { flush: true });
  await rename(draft, pointerOf(config));
}
