import chardet from 'chardet';
import { parse } from 'csv-parse/sync';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
// Unlike the Node build, this one goes by the zip's directory, and so unpacks only what has been measured here.
import readWorkbook from 'read-excel-file/universal';
import unzipper from 'unzipper';
import { IMPORT_LIMITS } from '../../rules/imports.js';
import { invalid, Refusal } from '../errors.js';
import { tooLarge } from './limits.js';

/** How far down a sheet its heading may be. */
export const TITLE_ROWS = 30;

const DELIMITERS = [',', ';', '\t', '|'];
const CSV = { record_delimiter: ['\r\n', '\n', '\r'], relax_column_count: true, relax_quotes: true, ltrim: true };
const WORKBOOKS = ['xlsx', 'xlsm', 'xltx', 'zip'];
const SAVE_AS = 'Save it as CSV or as an Excel workbook (.xlsx), with no password';

const unreadable = () => invalid({ file: `This file could not be read. ${SAVE_AS}` });

/** Goes by the sizes that the zip states, and then by the bytes that come out, since it can understate them. */
async function refuseIfSwollen(bytes) {
  const { files } = await unzipper.Open.buffer(bytes);
  const { unpackedMb } = IMPORT_LIMITS;
  function check(size) {
    if (size > unpackedMb * 2 ** 20) throw tooLarge(`This workbook is over ${unpackedMb} MB when unpacked`);
  }
  check(files.reduce((size, file) => size + file.uncompressedSize, 0));
  let unpacked = 0;
  for (const file of files) for await (const chunk of file.stream()) check((unpacked += chunk.length));
}

const textOf = (cell) => (cell instanceof Date ? cell.toJSON()?.slice(0, 10) : cell?.toString()) ?? '';

async function sheetsOfWorkbook(bytes) {
  try {
    await refuseIfSwollen(bytes);
    const sheets = await readWorkbook(bytes);
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((cells) => cells.map(textOf)) }));
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable();
  }
}

function sheetOfText(text, fit) {
  const fits = DELIMITERS.map((delimiter) =>
    fit(parse(text, { ...CSV, delimiter, to: TITLE_ROWS, skip_records_with_error: true })),
  );
  try {
    return {
      rows: Math.max(...fits) ? parse(text, { ...CSV, delimiter: DELIMITERS[fits.indexOf(Math.max(...fits))] }) : [],
    };
  } catch (error) {
    throw invalid({ file: `Row ${error.records + 1} has a quotation mark (") out of place. Remove it, or close it` });
  }
}

/**
 * A file's sheets as `{name?, rows}`, with every cell as text, and empty rows kept so that rows have the numbers that a
 * spreadsheet shows. A CSV file is split by the separator that gives its first rows the highest `fit(rows)`.
 */
export async function sheetsOf(bytes, fit) {
  const type = await fileTypeFromBuffer(bytes);
  if (WORKBOOKS.includes(type?.ext)) return sheetsOfWorkbook(bytes);
  const encoding = chardet.detect(bytes);
  // Not audio, since the mark that starts UTF-16 text also starts an MP3.
  if (/^(application|image)\//.test(type?.mime) || !iconv.encodingExists(encoding)) throw unreadable();
  return [sheetOfText(iconv.decode(bytes, encoding), fit)];
}
