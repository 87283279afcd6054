import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { placeOfPostcode } from '../server/places/lookup.js';
import { replacePostcodes } from '../server/places/postcode-table.js';
import { startAgency } from './support/agency.js';
import { imported, metres, publicData, scratchFile } from './support/geography.js';
import { runCommand } from './support/processes.js';
import { zipOf } from './support/zip.js';

const PLAIN = 'postcode,lat,lng\nZZ1 1AA,52.5,-1.25\nZZ10 2BB,54.75,0.5\n';
const PLAIN_ROWS = [
  { postcode: 'ZZ1 1AA', lat: 52.5, lng: -1.25 },
  { postcode: 'ZZ10 2BB', lat: 54.75, lng: 0.5 },
];

const gridRow = (postcode, easting, northing) =>
  `"${postcode}",10,${easting},${northing},"E92000001","","","","",""\r\n`;

async function tableOf({ ctx }) {
  const rows = await ctx.db.selectFrom('postcodes').select(['postcode', 'lat', 'lng']).orderBy('lat').execute();
  return rows.map((row) => ({ ...row }));
}

test('a file gives the same table however it was saved', async (t) => {
  const agency = await startAgency(t);
  for (const [form, content] of Object.entries({
    plain: PLAIN,
    gzipped: gzipSync(PLAIN),
    zipped: zipOf({ 'postcodes.csv': PLAIN }),
    'byte-order mark and CRLF': `\ufeff${PLAIN.replaceAll('\n', '\r\n')}`,
    'UTF-16 with tabs': Buffer.from(`\ufeff${PLAIN.replaceAll(',', '\t')}`, 'utf16le'),
    'semicolons and decimal commas': PLAIN.replaceAll(',', ';').replaceAll('.', ','),
    'title and empty rows': `Our postcodes, 2027\n\n${PLAIN.replaceAll('\n', '\n,,\n\n')}`,
    'other columns and spellings':
      'Longitude,Town,Post Code,LATITUDE\n-1.25,"A, B",zz11aa,52.5\n 0.5 ,C, ZZ10  2BB ,54.75',
  })) {
    const output = await imported(agency, 'postcodes', await scratchFile(agency, 'file', content));
    assert.deepEqual([output, await tableOf(agency)], ['Imported 2 postcodes\n', PLAIN_ROWS], form);
  }
});

test('the Code-Point zip is read past its documents, and its grid references are converted', async (t) => {
  const agency = await startAgency(t);
  const zip = zipOf({
    'Doc/Code-Point_Open_Column_Headers.csv': 'PC,PQ,EA,NO\nPostcode,Positional_quality_indicator,Eastings,Northings\n',
    'Doc/licence.txt': 'A licence',
    'Data/CSV/zy.csv': gridRow('ZY1 1AA', 400_000, 300_000) + gridRow('ZY1 1AB', 0, 0),
    'Data/CSV/zz.csv': gridRow('Z?10 1AA', 538_000, 177_000) + gridRow('ZZ101AA', 538_885, 177_320),
  });
  const output = await imported(agency, 'postcodes', await scratchFile(agency, 'codepo_gb.zip', zip));
  assert.match(output, /Imported 2 postcodes\n {2}1 skipped: no position, first at row 2 of .*Data\/CSV\/zy\.csv/);
  assert.match(output, /1 skipped: not a postcode, first at row 1 of .*zz\.csv/);
  const greenwichObservatory = { lat: 51.4778, lng: -0.0015 };
  assert.ok(metres(await placeOfPostcode(agency.ctx, 'ZZ10 1AA'), greenwichObservatory) < 30);
});

test('the ONS directory’s zip is read whole, though some of its files have no positions', async (t) => {
  const agency = await startAgency(t);
  const heading = 'pcd,pcd2,pcds,lat,long\n';
  const row = (postcode, position) => `"${postcode}","${postcode}","${postcode}",${position}\n`;
  const [placed, guernsey] = [row('ZZ1 1AA', '52.5,-1.25'), row('GY1 1AA', '99.999999,0.000000')];
  const zip = zipOf({
    'Data/ONSPD_NOV_2026_UK.csv': heading + guernsey + placed,
    'Data/ONSPD_NOV_2026_UK.txt': 'The same, in columns',
    'Data/multi_csv/ONSPD_NOV_2026_UK_GY.csv': heading + guernsey,
    'Data/multi_csv/ONSPD_NOV_2026_UK_ZZ.csv': heading + placed,
    'Documents/Country names and codes.csv': 'CTRY12CD,CTRY12NM\n',
    'User Guide/ONSPD User Guide.pdf': '%PDF-1.4',
  });
  const output = await imported(agency, 'postcodes', await scratchFile(agency, 'ONSPD.zip', zip));
  assert.match(output, /^Imported 1 postcode\n {2}1 skipped: no position[^\n]*\n$/);

  const apart = [
    await scratchFile(agency, 'GY.csv', heading + guernsey),
    await scratchFile(agency, 'ZZ.csv', heading + placed),
  ];
  assert.equal((await imported(agency, 'postcodes', ...apart)).split('\n')[0], 'Imported 1 postcode');
  assert.match((await runCommand(['import-postcodes', apart[0]], agency.env)).stderr, /No postcode has a position/);
  assert.deepEqual(await tableOf(agency), [PLAIN_ROWS[0]]);
});

test('skipped rows are counted by reason', async (t) => {
  const agency = await startAgency(t);
  const rows = [
    'pcd,pcds,doterm,lat,long',
    ...['A', 'B', 'D', 'E', 'A'].map((letter, index) => `ZZ1 1A${letter},ZZ1 1A${letter},,52.${index},-1.5`),
    'ZZ1 2AA,ZZ1 2AA,,99.999999,0.000000',
    'ZZ1 2AB,ZZ1 2AB,,,',
    'Total,,,52.5,-1.5',
    'ZZ1 2AD,ZZ1 2AD,,-1.5,52.5',
    'ZZ1 2AE,ZZ1 2AE,,n/a,-1.5',
    'ZZ1 2AF,ZZ1 2AF,,52,1,-1,5',
  ];
  const output = await imported(agency, 'postcodes', await scratchFile(agency, 'ons.csv', rows.join('\n')));
  for (const line of [
    'Imported 4 postcodes',
    '2 skipped: no position, first at row 7',
    '1 skipped: not a postcode, first at row 9',
    '1 skipped: outside the UK',
    '1 skipped: a coordinate is not a number',
    '1 skipped: more cells than the heading has',
    '1 skipped: the postcode was given before',
  ]) {
    assert.ok(output.includes(line), `${line} is not in:\n${output}`);
  }
  assert.equal((await placeOfPostcode(agency.ctx, 'ZZ1 1AA')).lat, 52);
});

test('a bad file names its fault and leaves the table whole', async (t) => {
  const agency = await startAgency(t);
  await imported(agency, 'postcodes', await scratchFile(agency, 'old.csv', PLAIN));
  const good = await scratchFile(agency, 'good.csv', 'postcode,lat,lng\nZY9 9ZZ,55,-2\n');
  for (const [content, cause] of [
    ['', /heading that names postcode, latitude and longitude/],
    ['postcode,town\nZZ1 1AA,Newport\n', /heading that names postcode, latitude and longitude/],
    ['postcode,lat,lng\n', /no rows below its heading/],
    ['postcode,lat,lng\nZZ1 1AA,-1.25,52.5\n', /swapped/],
    [gridRow('ZZ1 1AA', '"400,000"', '"300,000"'), /not whole metres/],
    [`${PLAIN}"ZZ1 1AB,52,-1\n`, /quote/i],
    [gzipSync(PLAIN).subarray(0, -12), /cut short/],
    [zipOf({ 'a.csv': PLAIN }).subarray(0, -30), /cut short/],
    [zipOf({ 'a.txt': 'Hello' }), /no CSV files/],
    [undefined, /no such file/],
  ]) {
    const bad = content === undefined ? 'missing/bad' : await scratchFile(agency, 'bad', content);
    const { code, stderr } = await runCommand(['import-postcodes', good, bad], agency.env);
    assert.equal(code, 1);
    assert.match(stderr, cause);
    assert.match(stderr, /bad: [^]*have not changed/);
    assert.deepEqual(await tableOf(agency), PLAIN_ROWS);
  }
});

test('an unfinished import is never seen, and the next one clears it away', async (t) => {
  const agency = await startAgency(t);
  const { ctx } = agency;
  await replacePostcodes(ctx, [[{ postcode: 'ZY1 1AA', lat: 50, lng: -5 }]]);

  async function* overtaken() {
    yield Array.from({ length: 25_000 }, (_, index) => ({ postcode: `ZX${index}`, lat: 55, lng: -2 }));
    yield [{ postcode: 'ZY1 1AA', lat: 56, lng: -3 }];
    assert.equal((await placeOfPostcode(ctx, 'ZY1 1AA')).lat, 50);
    assert.equal((await agency.coordinator.get('/places/status')).postcodes, 1);

    await imported(agency, 'postcodes', await scratchFile(agency, 'next.csv', PLAIN));
    assert.deepEqual(await tableOf(agency), PLAIN_ROWS);
  }
  await assert.rejects(replacePostcodes(ctx, overtaken()), /Another import has started/);
  assert.deepEqual(await tableOf(agency), PLAIN_ROWS);
  assert.equal(await placeOfPostcode(ctx, 'ZY1 1AA'), undefined);
});

const codePoint = publicData('code-point-open-np.csv');

test('the published row for NP20 4UR lands within 30 m of its place', codePoint, async (t) => {
  const agency = await startAgency(t);
  await imported(agency, 'postcodes', codePoint.file);
  assert.ok(metres(await placeOfPostcode(agency.ctx, 'np204ur'), { lat: 51.5888, lng: -3.006 }) < 30);
});
