import { before } from 'node:test';
import { pathToFileURL } from 'node:url';

// Runs the test files that it is given, one after another, in this one process.

async function loadAll() {
  for (const file of process.argv.slice(2)) await import(pathToFileURL(file));
}

const loading = loadAll();
// Otherwise a file could load while a test has mocked the clock.
before(() => loading);
await loading;
