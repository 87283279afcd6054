import { IMPORT_LIMITS } from '../../rules/imports.js';
import { invalid } from '../errors.js';
import { squashed, quoted } from './cells.js';
import { tooLarge } from './limits.js';
import { sheetsOf, TITLE_ROWS } from './sheets.js';

const MOST_NAMED = 20;
const NOTHING = /^([\p{Pd}?]+|#?n\/a|none|null|tbc|unknown)$/iu;

const tidy = (cell) =>
  cell
    .normalize()
    .replace(/(?!\p{Join_Control})[\p{Cf}\0]/gu, '')
    .trim()
    // The two ways of making Excel keep a cell as text.
    .replace(/^'(?=[\d+])|^="(.*)"$/, '$1')
    .replace(/\s+/g, (gap) => (/[\r\n]/.test(gap) ? '\n' : ' '))
    .replace(NOTHING, '');

/** Maps each field that these headings name to its columns, the best first. */
function columnsIn(headings, layout) {
  const keys = headings.map((heading) => [heading, heading.replace(/\((?!code).*\)/i, '')].map(squashed));
  const matching = (pattern) =>
    keys.flatMap((spellings, index) => (spellings.some((key) => pattern.test(key)) ? index : []));
  const fields = Object.entries(layout.columns).map(([name, patterns]) => [name, [patterns].flat().flatMap(matching)]);
  return new Map(fields.filter(([, indexes]) => indexes.length));
}

const bestFirst = (a, b) => b.fit - a.fit;

/** The row that is most like a heading. */
function headingIn(rows, layout) {
  const headings = (rows.length ? rows : [[]]).slice(0, TITLE_ROWS).map((cells, index) => {
    const columns = columnsIn(cells, layout);
    const isMet = (need) => layout.needs[need].some((fields) => fields.every((name) => columns.has(name)));
    const missing = Object.keys(layout.needs).filter((need) => !isMet(need));
    return { index, cells, columns, missing, fit: columns.size + (missing.length ? 0 : 100) };
  });
  return headings.sort(bestFirst)[0];
}

function notesOn([sheet, ...others], read, lines) {
  const isUnread = (_heading, index) => !read.includes(index) && lines.some(({ cells }) => cells[index]);
  const unread = sheet.cells.map((heading, index) => tidy(heading) || `column ${index + 1}`).filter(isUnread);
  const named = `Columns that are not read: ${unread.map(quoted).join(', ')}.`;
  const unopened = others.filter(({ missing }) => !missing.length).map(({ name }) => quoted(name));
  return [
    unopened.length &&
      `Only the sheet ${quoted(sheet.name)} is read. Save ${unopened.join(', ')} as a file of its own to import it.`,
    unread.length && (unread.length > MOST_NAMED ? `${unread.length} other columns are not read.` : named),
  ].filter(Boolean);
}

/**
 * Finds the list in a file, below any title. Gives `{rows, notes}`. Each row has:
 * - `number`, as a spreadsheet shows it;
 * - `all(field)`, the field's cells that are filled in, and `one(field)`, the first of them on one line, or '';
 * - `headingOf(field)`, as the file spells it;
 * - `faults`, which keep it out, and `remarks`, which do not. Whatever reads it adds to them.
 */
export async function tableIn(bytes, layout) {
  const sheets = (await sheetsOf(bytes, (rows) => headingIn(rows, layout).fit))
    .map((sheet) => ({ ...sheet, ...headingIn(sheet.rows, layout) }))
    .sort(bestFirst);
  const [{ rows, index, cells: headings, columns, missing } = headingIn([], layout)] = sheets;
  if (missing.length) {
    throw invalid({
      file: `No column is headed ${missing.join(' or ')}. Put a row of headings above the list, as in the template`,
    });
  }

  const numbers = rows.flatMap((cells, at) => (at > index && cells.some(Boolean) ? at + 1 : []));
  if (numbers.length > IMPORT_LIMITS.rows) {
    throw tooLarge(`This file has more than ${IMPORT_LIMITS.rows.toLocaleString('en-GB')} rows`);
  }
  // Lists that were pasted together repeat their heading.
  const read = [...columns.values()].flat();
  const readOf = (cells) => read.map((column) => cells[column]).join('');
  const skipped = ['', readOf(headings.map(tidy))];
  const lines = numbers
    .map((number) => ({ number, cells: rows[number - 1].map(tidy) }))
    .filter(({ cells }) => !skipped.includes(readOf(cells)));

  function rowOf({ number, cells }) {
    const filled = (field) => columns.get(field)?.filter((column) => cells[column]) ?? [];
    const all = (field) => filled(field).map((column) => cells[column]);
    const shifted = cells.slice(headings.length).some(Boolean);
    return {
      number,
      all,
      one: (field) => all(field)[0]?.replaceAll('\n', ' ') ?? '',
      headingOf: (field) => tidy(headings[filled(field)[0]]).replaceAll('\n', ' '),
      faults: shifted
        ? ['It has more cells than there are headings. Put quotation marks round a cell that has a comma']
        : [],
      remarks: [],
    };
  }
  return { rows: lines.map(rowOf), notes: notesOn(sheets, read, lines) };
}
