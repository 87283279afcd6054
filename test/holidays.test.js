import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { isSchoolDay, nextSchoolDay } from '../rules/holidays.js';
import { addDays } from '../rules/time.js';
import { startAgency } from './support/agency.js';
import { refused } from './support/client.js';
import { publicData } from './support/geography.js';

const HALF_TERM = { from: '2027-02-15', to: '2027-02-19', label: 'Half-term' };
const GOV_UK = publicData('bank-holidays-england-wales.txt');

const ownIn = ({ items }) => items.filter(({ bank }) => !bank).map(({ from, to, label }) => ({ from, to, label }));

test('anyone signed in reads the bank holidays, and the school day after Maundy Thursday is a Tuesday', async (t) => {
  const agency = await startAgency(t);
  const { items } = await (await agency.account()).get('/holidays');
  const days = items.filter(({ from }) => from.startsWith('2027')).map(({ from }) => from.slice(5));
  assert.deepEqual(days, ['01-01', '03-26', '03-29', '05-03', '05-31', '08-30', '12-27', '12-28']);
  assert.equal(nextSchoolDay('2027-03-25', items), '2027-03-30');

  await t.test('as GOV.UK lists them', { skip: GOV_UK.skip }, () => {
    const listed = readFileSync(GOV_UK.file, 'utf8').trim().split(/\s+/);
    const served = items.map(({ from }) => from).filter((date) => date >= listed[0] && date <= listed.at(-1));
    assert.deepEqual(served, listed);
  });
});

test('the agency’s own are saved as people type them, once each, and a job on one still goes out', async (t) => {
  const { coordinator, ...agency } = await startAgency(t);
  const typed = { from: '15/2/27', to: '19 Feb 2027', label: ' Half-term ' };
  const saved = await coordinator.put('/holidays', { items: [typed, HALF_TERM] });
  assert.deepEqual(ownIn(saved), [HALF_TERM]);
  assert.deepEqual((await coordinator.put('/holidays', saved)).items, saved.items);

  const teacher = await agency.teacher({ days: { '2027-02-16': 'full', '2027-03-26': 'full' } });
  assert.deepEqual((await teacher.get('/holidays')).items, saved.items);
  for (const date of ['2027-02-16', '2027-03-26']) await agency.job({ date });
  assert.equal((await teacher.alerts()).length, 2);

  assert.deepEqual(ownIn(await coordinator.put('/holidays', { items: [] })), []);
});

test('a list that is wrong or stale is refused by name, and changes nothing', async (t) => {
  const { coordinator } = await startAgency(t);
  const save = (body) => coordinator.send('PUT', '/holidays', body);
  const { revision } = await coordinator.get('/holidays');
  const raced = await Promise.all(['One', 'Two'].map((label) => save({ items: [{ ...HALF_TERM, label }], revision })));
  assert.deepEqual(raced.map(({ status }) => status).sort(), [200, 409]);

  for (const [fault, message] of [
    [{ to: '2027-02-14' }, /must not be before/],
    [{ to: '2028-02-19' }, /Check the year/],
    [{ from: '30/02/2027' }, /real date/],
    [{ to: 'soon' }, /real date/],
    [{ label: ' ' }, /a name/],
  ]) {
    const { fields } = await refused(save({ items: [{ ...HALF_TERM, ...fault }] }), 400);
    assert.match(fields[`items[0].${Object.keys(fault)}`], message);
  }
  await refused(save({}), 400);
  assert.deepEqual(await coordinator.get('/holidays'), raced.find(({ status }) => status === 200).body);
});

test('the next school day is the first later one that is neither a weekend nor in any holiday', () => {
  const date = fc.nat(120).map((offset) => addDays('2027-01-01', offset));
  const holiday = fc.tuple(date, fc.nat(20)).map(([from, more]) => ({ from, to: addDays(from, more) }));
  const property = fc.property(date, fc.array(holiday, { maxLength: 6 }), (start, holidays) => {
    const next = nextSchoolDay(start, holidays);
    assert.ok(next > start && new Date(next).getUTCDay() % 6 !== 0);
    assert.ok(holidays.every(({ from, to }) => next < from || next > to));
    for (let day = addDays(start, 1); day < next; day = addDays(day, 1)) assert.ok(!isSchoolDay(day, holidays));
  });
  fc.assert(property, { seed: 1 });
});
