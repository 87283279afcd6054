import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as field from '../../rules/fields.js';
import * as forms from '../../rules/forms.js';
import { findPostcode } from '../../rules/postcodes.js';
import { nextSchoolDay } from '../../rules/holidays.js';
import { instantOf, londonDate, workedHours } from '../../rules/time.js';

const read = (schema, typed) => field.check(schema, typed).value;

function readsAs(schema, clean, spellings, nonsense) {
  for (const typed of spellings) assert.equal(read(schema, typed), clean, typed);
  for (const typed of nonsense) assert.equal(read(schema, typed), undefined, typed);
}

test('phone numbers', () =>
  readsAs(
    field.phone(),
    '+447700900123',
    ['07700 900123', '+44 (0)7700 900123', '0044 7700 900123', ' 07700-900-123 ', '+447700900123'],
    ['07700 900', '12345', 'call me', '07700 9001234567'],
  ));

test('times', () => {
  const nonsense = ['24:00', '8:60', '8:3', 'noon', '13pm', '-1', '08:30:15'];
  readsAs(field.time(), '08:30', ['8:30', '08.30', '0830', '830', ' 08:30 ', '8:30am', '8.30 AM'], nonsense);
  readsAs(field.time(), '15:00', ['15', '3pm', '1500'], []);
});

test('dates are read day first', () =>
  readsAs(
    field.date(),
    '2027-02-01',
    [
      '2027-02-01',
      '01/02/2027',
      '1/2/2027',
      '01/02/27',
      '1 Feb 27',
      '1.2.2027',
      '1 Feb 2027',
      '1 february 2027',
      ' 2027/02/01 ',
    ],
    ['2027-02-30', '2027-13-01', '02/13/2027', '1/2/7', 'tomorrow', '0000-01-01'],
  ));

test('email addresses', () =>
  readsAs(field.email(), 'a.b@example.com', [' A.B@Example.COM '], ['a.b', 'a b@example.com']));

test('postcodes, alone or inside an address', () => {
  for (const typed of ['np204ur', ' NP20  4UR ', 'Flat 2, 10 High St, Newport np20 4ur, Wales']) {
    assert.equal(findPostcode(typed), 'NP20 4UR');
  }
  for (const typed of ['10 High Street, Newport', 'Poole']) assert.equal(findPostcode(typed), undefined);
  assert.match(field.check(forms.applicationDraftForm, { postcode: 'NP20 4' }).fields.postcode, /full postcode/);
});

test('names keep accents, apostrophes and other scripts, but nothing a database cannot store', () => {
  for (const name of ['Siân O’Brien-Núñez', "D'Arcy", '李明', 'محمد 😀']) assert.equal(read(field.text(), name), name);
  for (const name of ['a\0b', 'a\ud800b']) assert.equal(read(field.text(), name), undefined);
});

test('swapped coordinates get that hint', () => {
  assert.match(field.check(forms.schoolForm, { lat: -2.99, lng: 51.58 }).fields.lat, /swapped/);
});

const clock = (minutes) => [Math.floor(minutes / 60), minutes % 60].map((part) => `${part}`.padStart(2, '0')).join(':');

test('hours are the nearest quarter, and a timesheet is valid just when it has some', () => {
  assert.equal(workedHours({ actual_start: '08:30', actual_end: '15:30', break_min: 30 }), 6.5);
  const minute = fc.integer({ min: 0, max: 1439 });
  const shift = fc.oneof(
    fc.tuple(minute, minute),
    fc.tuple(fc.integer({ min: 500, max: 540 }), fc.integer({ min: 520, max: 640 })),
  );
  fc.assert(
    fc.property(shift, fc.integer({ min: -5, max: 125 }), ([start, end], break_min) => {
      const sheet = { actual_start: clock(start), actual_end: clock(end), break_min };
      const worked = end - start - break_min;
      const hours = workedHours(sheet);
      assert.ok(Number.isInteger(hours * 4) && Math.abs(hours * 60 - worked) <= 7);
      const valid = end > start && break_min >= 0 && break_min <= 120 && worked >= 8;
      assert.equal(Boolean(read(forms.timesheetForm, sheet)), valid);
    }),
    { seed: 6, numRuns: 2000 },
  );
});

test('London time holds on either side of a clock change', () => {
  assert.equal(instantOf('2027-03-27', '15:30'), '2027-03-27T15:30:00.000Z');
  assert.equal(instantOf('2027-03-28', '15:30'), '2027-03-28T14:30:00.000Z');
  assert.equal(instantOf('2027-10-31', '15:30'), '2027-10-31T15:30:00.000Z');
  assert.equal(londonDate('2027-06-01T23:30:00Z'), '2027-06-02');
});

test('the next school day skips the weekend', () => {
  const days = ['2027-01-14', '2027-01-15', '2027-01-16', '2027-01-17'];
  assert.deepEqual(
    days.map((day) => nextSchoolDay(day)),
    ['2027-01-15', '2027-01-18', '2027-01-18', '2027-01-18'],
  );
});
