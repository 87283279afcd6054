import { pathToFileURL } from 'node:url';

// Runs the test files that it is given, one after another, in this one process.

for (const file of process.argv.slice(2)) await import(pathToFileURL(file));
