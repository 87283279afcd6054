import { runStatements } from '../statements.js';

/** The agency's own holidays are read and saved whole, so they are one row, with their list as JSON. */
export const addHolidays = (db, { keyedTable }) =>
  runStatements(
    db,
    `create table holiday_lists (name text primary key, revision integer not null, items text not null) ${keyedTable}`,
  );
