import { parse } from 'csv-parse';
import { OperatorError } from '../errors.js';
import { joined, tablesIn } from './postcode-files.js';
import { codePointLayout, headedLayout, NO_POSITION } from './postcode-layouts.js';

const BATCH = 5000;
const TITLE_ROWS = 20;
const DELIMITERS = [',', ';', '\t', '|'];

const CSV = {
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  max_record_size: 65_536,
};

const rowsOf = (table, options) => joined(table.open(), parse({ ...CSV, ...options }));

/** Finds where the data starts, below any title, and how to read it. */
async function layoutOf(table) {
  for (const delimiter of DELIMITERS) {
    const firstLineOfWidth = {};
    for await (const { record, info } of rowsOf(table, { delimiter, info: true })) {
      firstLineOfWidth[record.length] ??= info.lines;
      const [headed, bare] = [headedLayout(record), codePointLayout(record)];
      if (headed) return { read: headed, delimiter, from_line: info.lines + 1 };
      // With no heading, a row above that is as wide as this one is damaged data, to be reported, and not a title.
      if (bare) return { read: bare, delimiter, from_line: firstLineOfWidth[record.length] };
      if (info.records > TITLE_ROWS) break;
    }
  }
  throw new OperatorError(
    'This is not Code-Point Open, nor a CSV file with a heading that names postcode, latitude and longitude columns',
  );
}

/** Counts a skipped row in a map from each reason to `{rows, first}`. */
function note(skipped, reason, first, rows = 1) {
  if (!skipped.has(reason)) skipped.set(reason, { rows: 0, first });
  skipped.get(reason).rows += rows;
}

export const describeSkipped = (skipped) =>
  [...skipped].map(
    ([reason, { rows, first }]) => `  ${rows.toLocaleString('en-GB')} skipped: ${reason}, first at ${first}`,
  );

async function* batchesOf(table, allSkipped) {
  const { read, ...options } = await layoutOf(table);
  const skipped = new Map();
  let [row, kept, faulty, batch] = [options.from_line - 1, 0, 0, []];

  for await (const cells of rowsOf(table, options)) {
    row++;
    if (cells.every((cell) => !cell.trim())) continue;
    const place = read(cells);
    if (typeof place === 'string') {
      note(skipped, place, `row ${row}`);
      if (place !== NO_POSITION) faulty++;
      continue;
    }
    kept++;
    if (batch.push(place) === BATCH) {
      yield batch;
      batch = [];
    }
  }

  // The ONS directory has whole files, such as Guernsey's, of postcodes with no position.
  if (!(kept + skipped.size) || faulty > kept) {
    const verdict = skipped.size ? 'Most of its rows cannot be used' : 'It has no rows below its heading';
    throw new OperatorError([verdict, ...describeSkipped(skipped)].join('\n'));
  }
  for (const [reason, { rows, first }] of skipped) note(allSkipped, reason, `${first} of ${table.name}`, rows);
  yield batch;
}

function explain(error) {
  if (error.code === 'ENOENT') return 'There is no such file';
  if (error.code?.startsWith('Z_')) return 'This file is damaged or cut short. Download it again';
  if (error.code === 'CSV_MAX_RECORD_SIZE') return `The row at line ${error.lines} never ends. Is a quote left open?`;
  return error.message;
}

/** Yields the files' postcodes in batches, and counts the rows left out in `skipped`. Stops at a file that is bad. */
export async function* readPostcodes(files, skipped) {
  let reading;
  let placed = 0;
  try {
    const tables = [];
    for (reading of files) tables.push(...(await tablesIn(reading)));
    for (const table of tables) {
      reading = table.name;
      for await (const batch of batchesOf(table, skipped)) {
        placed += batch.length;
        yield batch;
      }
    }
  } catch (error) {
    throw new OperatorError(`${reading}: ${explain(error)}`);
  }
  if (!placed) throw new OperatorError(['No postcode has a position', ...describeSkipped(skipped)].join('\n'));
}
