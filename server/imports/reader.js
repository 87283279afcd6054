import { Piscina } from 'piscina';
import { Refusal } from '../errors.js';
import { tooLarge } from './limits.js';

// Reading a long list takes a second or two, which an accept cannot wait for. So it has a thread of its own, which goes
// when it is idle. The thread's limits stop a small workbook that has a cell at its millionth row and last column.
const POOL = {
  filename: new URL('reader-worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 60_000,
  resourceLimits: { maxOldGenerationSizeMb: 400 },
};
const LONGEST_MS = 30_000;
const OVERWHELMED = ['ERR_WORKER_OUT_OF_MEMORY', 'AbortError'];

let pool;

/**
 * Reads a file of 'teachers' or 'schools' as `{entries, notes}`. An entry is `{row, name, form, faults, remarks}`: its
 * faults keep it out, and its remarks say what it will be added without.
 */
export async function readList(kind, bytes) {
  const reading = (pool ??= new Piscina(POOL)).run({ kind, bytes }, { signal: AbortSignal.timeout(LONGEST_MS) });
  const { refusal, ...list } = await reading.catch((error) => {
    throw OVERWHELMED.includes(error.code ?? error.name) ? tooLarge('This file has too many cells to read') : error;
  });
  if (refusal) throw new Refusal(...refusal);
  return list;
}
