import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { OperatorError } from '../errors.js';
import { valhallaConfig } from './valhalla-config.js';

const run = promisify(execFile);

/** The package's own launcher reports success when the program crashes, so the program is run directly. */
async function findBuilder() {
  try {
    await import('@valhallajs/valhallajs');
    const launcher = new URL('bin/valhalla-cli.js', import.meta.resolve('@valhallajs/valhallajs'));
    const { stdout } = await run(process.execPath, [fileURLToPath(launcher), 'print_bin_path']);
    return path.join(stdout.trim(), 'valhalla_build_tiles');
  } catch (error) {
    throw new OperatorError(
      'Road times need the optional package @valhallajs/valhallajs, which runs on Linux and Apple-silicon Macs. ' +
        `It did not load here: ${error.message}`,
    );
  }
}

/** Builds the tiles of an OpenStreetMap extract in the empty folder `graph`. */
export async function buildGraph(file, graph, signal) {
  const settings = JSON.stringify(valhallaConfig(graph));
  await run(await findBuilder(), ['--inline-config', settings, path.resolve(file)], { signal }).catch((error) => {
    if (signal.aborted) throw new OperatorError('Stopped');
    const cause = error.stderr?.trim().split('\n').pop().replace('what():', '').trim() || error.signal || error.code;
    throw new OperatorError(`${file} could not be built. Is it a whole .osm.pbf file? Valhalla said: ${cause}`);
  });
  const built = await readdir(graph, { recursive: true });
  if (!built.some((name) => name.endsWith('.gph'))) throw new OperatorError(`${file} holds no roads`);
}
