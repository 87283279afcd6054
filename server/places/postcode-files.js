import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { fileTypeFromFile } from 'file-type';
import unzipper from 'unzipper';
import { OperatorError } from '../errors.js';

const NOT_DATA = /(^|\/)(Doc|Documents|__MACOSX)\//i;
// The ONS directory holds every row twice: in one file, and again in a file for each area.
const BY_AREA = /(^|\/)multi_csv\//i;
const SPREADSHEETS = ['xlsx', 'ods', 'cfb', 'numbers'];

/** Joins streams so that a fault in any of them is thrown at whoever reads the last. */
export const joined = (...streams) => pipeline(...streams, () => {});

async function tablesInZip(file) {
  const { files } = await unzipper.Open.file(file).catch(() => {
    throw new OperatorError('This zip is damaged or cut short. Download it again');
  });
  const tables = files.filter(({ path }) => /\.csv$/i.test(path) && !NOT_DATA.test(path));
  if (!tables.length) throw new OperatorError('This zip holds no CSV files of postcodes');
  const whole = tables.filter(({ path }) => !BY_AREA.test(path));
  return (whole.length ? whole : tables).map((entry) => ({
    name: `${file} (${entry.path})`,
    open: () => entry.stream(),
  }));
}

/** The CSV tables that a plain, gzipped or zip file holds. Each is `{name, open}`, and `open()` streams its bytes. */
export async function tablesIn(file) {
  const { ext } = (await fileTypeFromFile(file)) ?? {};
  if (SPREADSHEETS.includes(ext)) throw new OperatorError('This is a spreadsheet. Save it as CSV');
  if (ext === 'zip') return tablesInZip(file);
  const bytes = () => createReadStream(file);
  return [{ name: file, open: ext === 'gz' ? () => joined(bytes(), createGunzip()) : bytes }];
}
