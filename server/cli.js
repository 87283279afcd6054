#!/usr/bin/env node
import { program } from 'commander';
import { readConfig } from './config.js';
import { isDiskFull, isReadOnly, isUnavailable } from './db/faults.js';
import { OperatorError, Refusal } from './errors.js';

// The data holds people's documents, so whatever a command writes is for its owner alone.
process.umask(0o077);

/** A command's code is loaded only when it runs. It is given the settings, then its arguments and options. */
const run =
  (file, name) =>
  async (...args) =>
    (await import(`./commands/${file}.js`))[name](readConfig(process.env), ...args);

program
  .name('supply-teacher-jobs')
  .description('The server of Supply Teacher Jobs. Settings come from the environment.');
program.command('serve').description('run the server and the web app').action(run('serve', 'serveCommand'));
program.command('demo').description('run them on sample data that is thrown away').action(run('demo', 'demoCommand'));
program
  .command('add-coordinator <email>')
  .description('add a coordinator, and print the one-time link that sets their password')
  .option('--password-stdin', 'read their password from standard input instead')
  .action(run('accounts', 'addCoordinatorCommand'));
program
  .command('reset-password <email>')
  .description('print a one-time link that sets a new password')
  .action(run('accounts', 'resetPasswordCommand'));
program
  .command('import-postcodes <files...>')
  .description('replace the postcode table, from Code-Point Open or CSV files')
  .action(run('import-postcodes', 'importPostcodesCommand'));
program
  .command('import-roads <file>')
  .description('build the road graph from an .osm.pbf file')
  .action(run('import-roads', 'importRoadsCommand'));
program
  .command('backup <dir>')
  .description('copy the database and uploads into a new folder, also while serving')
  .action(run('backup', 'backupCommand'));
program
  .command('restore <dir>')
  .description('load a backup into an empty database of either kind')
  .option('--replace', 'set aside the data that is there, and load the backup in its place')
  .action(run('restore', 'restoreCommand'));

function explain(error) {
  if (isDiskFull(error)) return 'The disk is full. Make room, and run this again';
  if (isReadOnly(error)) return `The database is read-only for this user (${error.message})`;
  const plain = error instanceof OperatorError || error instanceof Refusal || error.syscall || isUnavailable(error);
  return plain ? error.message : error;
}

try {
  await program.parseAsync();
} catch (error) {
  console.error(explain(error));
  process.exitCode = 1;
}
