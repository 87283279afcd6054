import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { sql } from 'kysely';
import { all } from '../server/db/queries.js';
import { startAgency } from './support/agency.js';
import { imported, publicData, scratchFile } from './support/geography.js';
import { agencyWithMail } from './support/mail.js';
import { csvOf, importerAs, workbookOf } from './support/spreadsheets.js';

const HEADINGS = ['Name', 'Email', 'Phone'];
const person = (number, ...more) => [
  `Sample ${number}`,
  `t${number}@sample.example`,
  `07700 900${100 + number}`,
  ...more,
];

const send = async ({ coordinator }, ...file) => (await importerAs(coordinator)('teachers', ...file)).body;
const preview = (agency, file) => send(agency, file, 'dry_run=true');
const users = ({ ctx }) => all(ctx, sql`select * from users order by email`);

function assertProblems({ problems }, expected) {
  assert.deepEqual(
    problems.map(({ row }) => String(row)),
    Object.keys(expected),
    JSON.stringify(problems),
  );
  for (const { row, message } of problems) assert.match(message, expected[row]);
}

async function stored(agency, email, part = 'profile') {
  const { id, name, phone } = (await users(agency)).find((user) => user.email === email);
  return { ...(await agency.coordinator.get(`/coordinator/teachers/${id}/${part}`)), id, name, phone };
}

test('the preview stores nothing, good rows go in without the bad, and the mended file adds only the rest', async (t) => {
  const agency = await agencyWithMail(t);
  const rows = [
    ['Supply register'],
    [],
    [...HEADINGS, 'Subjects', 'Day rate'],
    person(1, 'Maths / Latin', '150'),
    ['Sample 2', 't2@sample.example', '4.47701E+11'],
    ['', '', '', '', '0'],
    ['Sample 3', 't3@sample', '07700 900103'],
    ['Another Sample', ' T1@Sample.example', '07700 900109'],
    ['', 't4@sample.example', ''],
    ['Sample 1', 'other@sample.example', '7700900101'],
    ['Sample', ' 5', 't5@sample.example', '07700 900105', 'Maths', '150'],
  ];
  const before = await users(agency);
  const shown = await preview(agency, rows);
  assert.deepEqual(await users(agency), before);
  assert.deepEqual([shown.added, shown.existing, shown.notes], [1, 0, ['Columns that are not read: “Day rate”.']]);
  assert.equal(shown.items[0].caution, 'Cannot match yet: no year groups or home');
  assertProblems(shown, {
    4: /^“Latin” is not a subject/,
    5: /^Not added.*Excel has lost/,
    7: /^Not added.*incomplete/,
    8: /^Not added.*address of row 4/,
    9: /^Not added.*name.*phone/,
    10: /^Not added.*name and phone of row 4/,
    11: /^Not added.*more cells/,
  });
  assert.deepEqual(await send(agency, rows), shown);

  const mended = await send(agency, [rows[2], person(1, 'English'), person(2), person(3)]);
  assert.deepEqual([mended.added, mended.existing, mended.problems], [2, 1, []]);
  assert.deepEqual((await stored(agency, 't1@sample.example')).subjects, ['Maths']);
  assert.deepEqual(await agency.mailAfter(600), []);
});

test('no import, however often it is sent, makes a second account or changes one that exists', async (t) => {
  const agency = await startAgency(t);
  const former = await agency.teacher({ application: { legal_name: 'Former Sample' } });
  await agency.coordinator.post(`/coordinator/applications/${former.application.id}/decision`, { status: 'rejected' });
  const colleague = await agency.account('coordinator');
  const owners = [await agency.teacher(), await agency.account(), await agency.applicant(), former, colleague];
  const before = await users(agency);
  const rows = [
    [...HEADINGS, 'Cleared until'],
    ...owners.map(({ email }, index) => [`Claimed ${index}`, email.toUpperCase(), '07700 900999', '1/1/2030']),
    ...Array.from({ length: 120 }, (_, number) => person(number)),
  ];

  const outcomes = await Promise.all([agency, agency, { coordinator: colleague }].map((who) => send(who, rows)));
  assert.equal(outcomes[0].added + outcomes[1].added + outcomes[2].added, 120);
  for (const outcome of outcomes) {
    assert.equal(outcome.added + outcome.existing, 121);
    assertProblems(outcome, { 3: /account already/, 4: /account already/, 5: /withdrawn/, 6: /coordinator/ });
  }
  const others = await send(agency, [
    [...HEADINGS, 'Status'],
    ['sample 1', 'mended@sample.example', '+447700900101', 'Active'],
    ['Former Sample', 'afresh@sample.example', '07700 900123'],
    person(200, 'Left in July'),
  ]);
  assertProblems(others, { 2: /here already, as t1@sample.example/, 3: /here already/, 4: /Status “Left in July”/ });

  const after = await users(agency);
  assert.equal(after.length, before.length + 120);
  assert.deepEqual(
    after.filter(({ id }) => before.some((user) => user.id === id)),
    before,
  );
});

test('a list reads the same however it was saved', async (t) => {
  const agency = await startAgency(t);
  const columns = [
    [
      ['Name', 'FULL NAME', 'Teacher'],
      ['Siân O’Sample', ' Siân\u00a0 O’Sample', 'O’Sample, Siân'],
    ],
    [
      ['Email', 'E-mail address:', 'email_address'],
      ['sian@sample.example', 'Siân <Sian@Sample.example>'],
    ],
    [
      ['Phone', 'Mobile no.', 'Tel (day)'],
      ['07700 900101', '7700900101', '447700900101', '="07700900101"', '7.700900101E+9'],
    ],
    [
      ['Subjects', 'Subject(s)'],
      ['Maths, PE', 'mathematics & P.E.', 'MATH\nphysical education'],
    ],
    [
      ['Year groups', 'Key stages'],
      ['Y7 to Y11', '7–11', 'KS3/4'],
    ],
    [
      ['Town', 'City'],
      ['Cwmbrân', 'CWMBRAN'],
    ],
    [
      ['Cleared until', 'DBS expiry'],
      ['2027-09-01', '1/9/27', '01.09.2027 00:00', '1 September 2027', '46631'],
    ],
    [
      ['DBS number', 'DBS', 'DBS cert. no'],
      ['001234567890', '1234567890', '0012 3456 7890'],
    ],
  ];
  const table = (pairs) => [0, 1].map((row) => pairs.map((pair) => pair[row]));
  const clean = await preview(agency, table(columns.map(([headings, cells]) => [headings[0], cells[0]])));
  assert.deepEqual([clean.items[0].name, clean.problems], ['Siân O’Sample', []]);
  assert.equal(
    clean.items[0].detail,
    'sian@sample.example · +447700900101 · Maths, PE · Year 7 to Year 11 · Cwmbran, Torfaen · DBS 001234567890 · ' +
      'Cleared until 1 Sep 2027',
  );

  const anyOf = (values) => fc.constantFrom(...values);
  const saved = fc.record({
    pairs: fc
      .tuple(...columns.map((column) => fc.tuple(...column.map(anyOf))))
      .chain((pairs) => fc.shuffledSubarray(pairs, { minLength: pairs.length })),
    above: anyOf([
      [],
      [['Supply teachers, spring term'], []],
      [
        ['Name', 'Our agency'],
        ['', ''],
      ],
    ]),
    workbook: anyOf([false, false, false, true]),
    delimiter: anyOf([',', ';', '\t', '|']),
    record_delimiter: anyOf(['windows', 'unix', 'mac']),
    coding: anyOf([{}, { addBOM: true }, { encoding: 'utf16le', addBOM: true }, { encoding: 'win1252' }]),
  });
  await fc.assert(
    fc.asyncProperty(saved, async ({ pairs, above, workbook, coding, ...options }) => {
      const rows = [...above, ...table(pairs)];
      const file = workbook ? workbookOf({ Staff: rows }) : csvOf(rows, { ...options, ...coding, quoted_match: '\n' });
      assert.deepEqual(await preview(agency, file), { ...clean, items: [{ ...clean.items[0], row: rows.length }] });
    }),
    { seed: 24, numRuns: 80 },
  );
});

test('checks are read with their dates, and none that is impossible, to come or ambiguous is recorded', async (t) => {
  const agency = await startAgency(t);
  const headings = [...HEADINGS, 'Cleared until', 'DBS no', 'DBS date', 'RTW', 'References'];
  const Staff = [
    headings,
    person(1, new Date('2027-08-31'), 1234567890, new Date('2026-03-04'), '25/03/2026'),
    person(2, '31/02/2027'),
    person(3, '', '1.23457E+11', '1/1/2028', '2/3/2026', 'Yes'),
  ];
  const outcome = await send(
    agency,
    workbookOf({ Notes: [['Kept by the office']], Staff, Left: [HEADINGS, person(9)] }),
  );
  assertProblems(outcome, { 3: /^Not added. Cleared until “31\/02\/2027”/, 4: /Excel has lost.*“Yes”.*still to come/ });
  assert.match(outcome.notes.join(), /Only the sheet “Staff”.*“Left”/);

  async function recorded(email) {
    const { cleared_until, dbs_number, dates } = await stored(agency, email, 'checks');
    return [cleared_until, dbs_number, dates.dbs, dates.right_to_work, dates.references];
  }
  assert.deepEqual(await recorded('t1@sample.example'), [
    '2027-08-31',
    '001234567890',
    '2026-03-04',
    '2026-03-25',
    null,
  ]);
  assert.deepEqual(await recorded('t3@sample.example'), [null, null, null, '2026-03-02', null]);

  const american = [headings, person(4, '08/31/2027'), person(5, '03/04/2027')];
  assertProblems(await preview(agency, american), { 2: /month comes first/, 3: /month comes first in “08\/31\/2027”/ });
  assertProblems(await preview(agency, [...american, person(6, '31/08/2027')]), { 2: /^Not added.*“08\/31\/2027”/ });
});

test('with no postcodes loaded, a home is placed among the schools or in its town, and can match', async (t) => {
  const agency = await startAgency(t);
  await agency.school({ address: 'NP20 4AA', lat: 51.58, lng: -3 });
  await agency.school({ address: 'NP20 1AA', lat: 51.6, lng: -3.02 });
  const homes = [
    ['np204ur'],
    ['NP20 7ZZ', 'Cardiff'],
    ['NP19 4RP', 'Newport'],
    ['NP7 5ND'],
    ['', 'Whitchurch'],
    ['NP2O', 'Nowhere'],
  ];
  const rows = homes.map((home, number) => person(number, 'Maths', 'KS3', ...home));
  const outcome = await send(agency, [[...HEADINGS, 'Subjects', 'Years', 'Postcode', 'Town'], ...rows]);
  assertProblems(outcome, { 6: /^Several towns/, 7: /whole postcode.*not in the list of towns/ });
  assert.match(outcome.notes.join(), /^3 homes can only be placed roughly.*1 postcode cannot be placed/);

  const profiles = () => Promise.all(rows.slice(0, 5).map(([, email]) => stored(agency, email)));
  const places = async () => (await profiles()).map((home) => [home.home_label, home.home_lat?.toFixed(2)]);
  assert.deepEqual(await places(), [
    ['Near NP20 4UR', '51.58'],
    ['Near NP20 7ZZ', '51.59'],
    ['Near NP19 4RP (Newport, Wales)', '51.59'],
    ['NP7 5ND', undefined],
    [null, undefined],
  ]);

  const days = [{ date: agency.day(1), slot: 'full' }];
  for (const { id } of await profiles())
    await agency.coordinator.put(`/coordinator/teachers/${id}/availability`, { days });
  await agency.job();
  const offered = async (teacher) => (await (await agency.signInAgain(teacher)).list('/jobs/matched')).length;
  assert.deepEqual(await Promise.all((await profiles()).map(offered)), [1, 1, 1, 0, 0]);

  const postcodes = 'postcode,lat,lng\nNP20 4UR,51.57,-3\nNP7 5ND,51.62,-3\n';
  await imported(agency, 'postcodes', await scratchFile(agency, 'postcodes.csv', postcodes));
  const [exact, rough, , placed] = await places();
  assert.deepEqual(
    [exact, rough, placed],
    [
      ['NP20 4UR', '51.57'],
      ['Near NP20 7ZZ', '51.59'],
      ['NP7 5ND', '51.62'],
    ],
  );
  assert.deepEqual(await Promise.all((await profiles()).map(offered)), [1, 1, 1, 1, 0]);
});

const SAMPLE = publicData('spreadsheets/teachers-excel.csv');

test('a staff list as Excel saves it', SAMPLE, async (t) => {
  const agency = await startAgency(t);
  const outcome = await send(agency, readFileSync(SAMPLE.file));
  assertProblems(outcome, { 7: /Excel has lost/, 8: /incomplete/, 9: /^“Latin”/, 10: /row 4/ });
  const teachers = await Promise.all(outcome.items.map(({ detail }) => stored(agency, detail.split(' ')[0])));
  assert.deepEqual(
    teachers.map(({ name, phone, subjects, year_groups }) => [name, phone, subjects.join(), year_groups.join()]),
    [
      ['Siân Sample', '+447700900101', 'Maths,Science', '7,8,9,10,11'],
      ['Zoë O’Sample', '+447700900102', 'Primary class teacher', '1,2,3,4,5,6'],
      ['Kim Sample', '+447700900105', 'Maths', ''],
    ],
  );
});
