import { Refusal } from '../errors.js';
import { LAYOUTS } from './layouts.js';
import { tableIn } from './table.js';

export default async function read({ kind, bytes }) {
  try {
    const { rows, notes } = await tableIn(Buffer.from(bytes), LAYOUTS[kind]);
    const readRow = LAYOUTS[kind].readerOf(rows);
    const entryOf = (row) => ({
      ...(!row.faults.length && readRow(row)),
      row: row.number,
      faults: row.faults,
      remarks: row.remarks,
    });
    return { entries: rows.map(entryOf), notes };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // An error loses its class and its fields on the way to another thread.
    return { refusal: [error.statusCode, error.code, error.message, error.fields] };
  }
}
