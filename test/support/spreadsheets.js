import { stringify } from 'csv-stringify/sync';
import iconv from 'iconv-lite';
import { multipart } from './client.js';
import { zipOf } from './zip.js';

const EXCEL_DAYS_TO_1970 = 25_569;

const escaped = (text) => text.replace(/[^\w ]/g, (letter) => `&#${letter.charCodeAt(0)};`);

function cellOf(value, at) {
  if (value instanceof Date) return `<c r="${at}" s="1"><v>${value / 86_400_000 + EXCEL_DAYS_TO_1970}</v></c>`;
  if (typeof value === 'number') return `<c r="${at}"><v>${value}</v></c>`;
  return `<c r="${at}" t="inlineStr"><is><t>${escaped(value)}</t></is></c>`;
}

function rowOf(values, index) {
  const cells = values.map((value, column) => cellOf(value, String.fromCharCode(65 + column) + (index + 1)));
  return cells.length ? `<row r="${index + 1}">${cells.join('')}</row>` : '';
}

/** An .xlsx file. Each sheet, by its name, is rows of text, numbers and dates, or else their XML. */
export function workbookOf(sheets) {
  const each = (write) => Object.entries(sheets).map(([name, rows], index) => write(index + 1, name, rows));
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const listed = each((id, name) => `<sheet name="${name}" sheetId="${id}" r:id="s${id}"/>`);
  const linked = each((id) => `<Relationship Id="s${id}" Type="${type}/worksheet" Target="worksheets/${id}.xml"/>`);
  const styles = `<Relationship Id="styles" Type="${type}/styles" Target="styles.xml"/>`;
  return zipOf(
    {
      'xl/workbook.xml': `<workbook xmlns:r="${type}"><sheets>${listed.join('')}</sheets></workbook>`,
      'xl/_rels/workbook.xml.rels': `<Relationships>${linked.join('')}${styles}</Relationships>`,
      'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
      ...Object.fromEntries(
        each((id, _name, rows) => [
          `xl/worksheets/${id}.xml`,
          `<worksheet><sheetData>${Array.isArray(rows) ? rows.map(rowOf).join('') : rows}</sheetData></worksheet>`,
        ]),
      ),
    },
    { deflated: true },
  );
}

export const csvOf = (rows, { encoding = 'utf8', addBOM = false, ...options } = {}) =>
  iconv.encode(stringify(rows, options), encoding, { addBOM });

/** Gives `send(kind, file, query?)`, where the file is bytes, or rows to write as CSV. */
export const importerAs =
  (coordinator) =>
  (kind, file, query = '') =>
    coordinator.send(
      'POST',
      `/coordinator/${kind}/import?${query}`,
      multipart(Array.isArray(file) ? csvOf(file) : file),
    );
