import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { IMPORT_LIMITS } from '../rules/imports.js';
import { LIMITS } from '../rules/limits.js';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';
import { imported, metres, publicData, scratchFile } from './support/geography.js';
import { PDF } from './support/people.js';
import { csvOf, importerAs, workbookOf } from './support/spreadsheets.js';

async function atDesk(t) {
  const agency = await startAgency(t);
  const send = importerAs(agency.coordinator);
  async function found(search) {
    const [{ id }, ...others] = await agency.coordinator.list(`/schools?search=${search}`);
    assert.deepEqual(others, []);
    return agency.coordinator.get(`/schools/${id}`);
  }
  return { agency, send, found, add: async (...file) => (await send('schools', ...file)).body };
}

test('an agency’s own list gives schools with their contacts, each placed exactly or not at all', async (t) => {
  const { agency, add, found } = await atDesk(t);
  const rows = [
    [
      'School',
      'Phase',
      'Address',
      'Town',
      'Post code',
      'Lat',
      'Long',
      'Tel',
      'Contact',
      'Cover e-mail',
      'Confirmations',
    ],
    [
      'Abbey Sample',
      'PRU',
      '1 Sample Road,\nNewport',
      'Newport',
      'np194rp',
      '51,58',
      '-2,97',
      '1632960100',
      'Jo',
      'jo@abbey.example',
      'Y',
    ],
    ['Bryn Sample Junior School', '', '2 Sample Road', '', 'NP20 4UR', '', '', '01632'],
    ['Castle Sample', 'Academy', '3 Sample Road', '', 'NP20 4UR'],
    ['Dock Sample', 'Primary', '4 Sample Road', '', '', '-2.97', '51.58'],
    ['East Sample', 'Primary', '5 Sample Road', 'Newport'],
  ];
  const shown = await add(rows, 'dry_run=true');
  assert.equal((await agency.coordinator.list('/schools')).length, 1);
  assert.deepEqual(await add(rows), shown);
  assert.match(
    shown.problems.map(({ row, message }) => `${row} ${message}`).join('\n'),
    /^3 .*no postcodes are loaded.*\n4 .*“Academy” is not a type.*\n5 .*swapped\?\n6 .*whole postcode.*$/,
  );
  const { type, address, lat, lng, contacts } = await found('abbey');
  assert.deepEqual([type, address, lat, lng], ['special', '1 Sample Road, Newport, NP19 4RP', 51.58, -2.97]);
  assert.deepEqual(
    contacts.map(({ role, phone, email, confirmations }) => [role, phone, email, confirmations]),
    [
      ['Jo', null, 'jo@abbey.example', true],
      ['Office', '+441632960100', null, false],
    ],
  );

  await imported(
    agency,
    'postcodes',
    await scratchFile(agency, 'postcodes.csv', 'postcode,lat,lng\nNP20 4UR,51.59,-3\n'),
  );
  const again = await add(rows);
  assert.deepEqual([again.added, again.existing], [1, 1]);
  assert.match(again.problems[0].message, /^Tel “01632”/);
  const bryn = await found('bryn');
  assert.deepEqual([bryn.type, bryn.lat, bryn.contacts], ['primary', 51.59, []]);
});

test('an address is put in order, whatever the order of its columns', async (t) => {
  const { add } = await atDesk(t);
  const { items } = await add(
    'Postcode,Locality,Street,Name,Lat,Lng\nNP20 4UR,Maindee,1 Sample Road,Sample Nursery,51.6,-3',
  );
  assert.equal(items[0].detail, 'Nursery · 1 Sample Road, Maindee, NP20 4UR');
});

test('rows of GIAS are placed by grid reference, and closed schools are left out', async (t) => {
  const { add, found } = await atDesk(t);
  const school = (name, status, phase, type = 'Community school', ages = ['', ''], grid = ['330405', '188210']) => [
    ...[name, '01', type, status, '2', phase, ...ages, 'Sample Road', 'Newport', 'NP20 4UR', ...grid],
  ];
  const rows = [
    `EstablishmentName,TypeOfEstablishment (code),TypeOfEstablishment (name),EstablishmentStatus (name),
      PhaseOfEducation (code),PhaseOfEducation (name),StatutoryLowAge,StatutoryHighAge,Street,Town,Postcode,
      Easting,Northing`.split(/,\s*/),
    school('St Thérèse’s Sample', 'Closed', 'Primary'),
    school('St Thérèse’s Sample', 'Open', 'Primary', 'Academy converter'),
    school('Middle Sample', 'Open, but proposed to close', 'Middle deemed secondary'),
    school('Special Sample', 'Open', 'Not applicable', 'Community special school', ['3', '11']),
    school('Referral Sample', 'Open', 'Not applicable', 'Pupil referral unit'),
    school('Independent Sample', 'Open', 'Not applicable', 'Other independent school', ['3', '18']),
    school('Unplaced Sample', 'Open', 'Primary', undefined, undefined, ['0', '0']),
  ];
  const { items, notes, problems } = await add(csvOf(rows, { encoding: 'win1252', quoted: true }));
  assert.deepEqual(
    items.map(({ row, detail }) => `${row} ${detail.split(' ')[0]}`),
    ['3 Primary', '4 Secondary', '5 Special', '6 Special', '7 All-through'],
  );
  assert.deepEqual([notes[0], problems.map(({ row }) => row)], ['1 closed school is left out.', [8]]);
  const added = await found('therese');
  assert.equal(added.name, 'St Thérèse’s Sample');
  assert.ok(metres(added, { lat: 51.5882, lng: -3.006 }) < 50);
});

const [GIAS, NATIONAL] = ['spreadsheets/schools-gias.csv', 'schools-england-gias-2025-07.csv'].map(publicData);

test('the government’s own files are read, or refused with advice', GIAS, async (t) => {
  const { add, send, found } = await atDesk(t);
  const { added, problems } = await add(readFileSync(GIAS.file));
  assert.deepEqual([added, problems], [4, []]);
  const [, lat, lng] = /N6 5LY,(.*),(.*)/.exec(readFileSync(NATIONAL.file, 'utf8'));
  assert.ok(metres(await found('highgate'), { lat, lng }) < 200);
  assert.match((await refused(send('schools', readFileSync(NATIONAL.file)), 413)).message, /cut it down/);
});

test('a school that is there already, or probably is, is not added again or changed', async (t) => {
  const { agency, add, found } = await atDesk(t);
  const mary = await agency.school({ name: 'St. Mary’s Sample', type: 'primary', address: 'Maindee, NP20 4UR' });
  const shut = await agency.school({ name: 'Old Sample', address: 'NP20 1AA' });
  await agency.coordinator.put(`/coordinator/schools/${shut.id}/archived`);
  const row = (name, postcode, lat = mary.lat) => [name, 'Primary', `Sample Road ${postcode}`, lat, mary.lng];
  const rows = [
    ['Name', 'Type', 'Address', 'Latitude', 'Longitude'],
    row('Saint Marys Sample', 'np204ur'),
    row('St Mary’s Sample R.C. Primary School', 'NP20 4AA'),
    row('Old Sample', 'NP20 1AA'),
    row('St. Mary’s Sample', 'NP7 5ND', 51.82),
    row('Hill Sample Infant School', 'NP19 4RP'),
    row('Hill Sample Junior School', 'NP19 4RP'),
    row('HILL SAMPLE JUNIOR SCHOOL', 'NP19 4RP'),
  ];
  const outcomes = await Promise.all([add(rows), add(rows), add(rows)]);
  assert.deepEqual(
    outcomes.flatMap(({ added, existing }) => (added ? [added, existing] : [])),
    [3, 3],
  );
  assert.match(
    outcomes
      .find(({ added }) => added)
      .problems.map(({ row: number, message }) => `${number} ${message}`)
      .join('\n'),
    /^3 .*probably St. Mary’s Sample, Maindee.*\n4 .*archived.*\n8 .*repeats row 7\.$/,
  );
  assert.deepEqual(await found('maindee'), mary);

  const infants = await found('infant');
  await agency.coordinator.put(`/coordinator/schools/${infants.id}`, { ...infants, name: 'Renamed', address: 'Moved' });
  assert.equal((await add(rows)).added, 0);
});

test('a file that is past a limit, or is no list, is refused with the reason', async (t) => {
  const { agency, send } = await atDesk(t);
  const heading = 'Name,Address\n';
  const understated = workbookOf({ Schools: ' '.repeat((IMPORT_LIMITS.unpackedMb + 1) * 2 ** 20) });
  understated.writeUInt32LE(100, understated.lastIndexOf('PK\x01\x02') + 24);
  const cases = [
    [413, /under 10 MB.*cut it down/, Buffer.alloc(LIMITS.fileBytes + 1, heading)],
    [413, /10,000 rows.*cut it down/, heading + 'A,B\n'.repeat(IMPORT_LIMITS.rows + 1)],
    [413, /50 MB when unpacked/, understated],
    [413, /too many cells/, workbookOf({ Schools: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' })],
    [400, /No column is headed Name or Address/, ''],
    [400, /No column is headed Address/, 'Name,Phone\nSample,01632 960100'],
    [400, /Row 3 has a quotation mark/, `${heading}A,B\n"C,D\nE,F`],
    [400, /Save it as CSV/, PDF],
    [400, /Save it as CSV/, workbookOf({ Schools: [['Name', 'Address']] }).subarray(0, -30)],
  ];
  for (const [status, words, file] of cases)
    assert.match((await refused(send('schools', file), status)).message, words);
  assert.equal((await agency.coordinator.list('/schools')).length, 1);
});

test('every column of a template is read', async (t) => {
  const { agency, send } = await atDesk(t);
  for (const kind of ['teachers', 'schools']) {
    const template = String(await agency.coordinator.get(`/coordinator/${kind}/template.csv`));
    const { body } = await send(kind, template + template.replace(/[^,]+/g, 'x'));
    assert.deepEqual([body.notes, body.problems.map(({ row }) => row)], [[], [2]]);
  }
});
