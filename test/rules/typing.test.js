import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import fc from 'fast-check';
import * as field from '../../rules/fields.js';
import { LONDON } from '../../rules/london.js';
import { findPostcode } from '../../rules/postcodes.js';
import { addDays, formatDate, instantOf, londonDate, londonTime, readDate, readTime } from '../../rules/time.js';

const read = (schema, typed) => field.check(schema, typed).value;
const holds = (...property) => fc.assert(fc.property(...property), { seed: 11, numRuns: 500 });
const padded = (part) => String(part).padStart(2, '0');

test('a time with no am, pm or leading zero falls in the school day', () => {
  const readings = {
    '1:15': '13:15',
    '3:30': '15:30',
    330: '15:30',
    3: '15:00',
    '6:59': '18:59',
    '7:00': '07:00',
    '12:30': '12:30',
    '06:30': '06:30',
    '6:30am': '06:30',
    '0230pm': '14:30',
    '2.30 p.m.': '14:30',
    '15:30pm': '15:30',
    '12am': '00:00',
    '15:30am': undefined,
    '0pm': undefined,
  };
  for (const [typed, time] of Object.entries(readings)) assert.equal(readTime(typed), time, typed);
});

test('every time of day reads as itself, and as its twelve-hour spelling', () => {
  for (let minutes = 0; minutes < 24 * 60; minutes++) {
    const [hour, minute] = [Math.floor(minutes / 60), padded(minutes % 60)];
    const time = `${padded(hour)}:${minute}`;
    assert.equal(readTime(time), time);
    assert.equal(readTime(`${hour % 12 || 12}.${minute} ${hour < 12 ? 'AM' : 'pm'}`), time);
  }
});

test('whatever is read as a time does not move when it is read again', () =>
  holds(fc.stringMatching(/^\d{1,2}[:. ]?\d{0,2} ?(am|pm)?$/), (typed) => {
    const time = readTime(typed);
    if (time) assert.equal(readTime(time), time);
  }));

test('a date reads the same with two digits for its year', () =>
  holds(fc.integer({ min: 0, max: 15_000 }), fc.constantFrom('/', '-', '.'), (days, mark) => {
    const date = addDays('2020-01-01', days);
    assert.equal(readDate(date.slice(2).split('-').reverse().join(mark)), date);
  }));

test('invisible marks anywhere in a pasted phone number are ignored', () => {
  assert.equal(read(field.phone(), '\u202d07700 900456\u202c'), '+447700900456');
  const mark = fc.constantFrom(...'\u200b\u200e\u200f\u202a\u202c\u202d\u2066\u2069\ufeff\u00a0\u202f');
  holds(fc.array(fc.tuple(fc.nat(12), mark), { maxLength: 4 }), (marks) => {
    const typed = marks.reduce((text, [at, each]) => text.slice(0, at) + each + text.slice(at), '07700 900456');
    assert.equal(read(field.phone(), typed), '+447700900456');
  });
  assert.equal(read(field.email(), '\u202aa@example.com\u202c'), 'a@example.com');
});

test('a school’s number keeps its extension, and a teacher’s cannot have one', () => {
  for (const ending of [' ext 204', ' Ext. 204', ' x204', ' extension 204', ', ext 204']) {
    assert.equal(read(field.phoneWithExtension(), `01632 960000${ending}`), '+441632960000 ext 204', ending);
    assert.equal(read(field.phone(), `01632 960000${ending}`), undefined);
  }
  assert.equal(read(field.phoneWithExtension(), '+441632960000 ext 204'), '+441632960000 ext 204');
  assert.equal(read(field.phoneWithExtension(), '01632 960000'), '+441632960000');
  assert.equal(read(field.phoneWithExtension(), 'ext 204'), undefined);
});

test('a postcode may have a point, a comma or a dash in its middle', () => {
  for (const typed of ['np20.4ur', 'NP20-4UR', 'np20, 4ur.', '\u202aNP20 4UR\u202c', '1 High St, Newport np20.4ur']) {
    assert.equal(findPostcode(typed), 'NP20 4UR', typed);
  }
});

test('London’s clock agrees with the system’s own zone data, decades ahead', () => {
  assert.equal(instantOf('2032-07-14', '08:30'), '2032-07-14T07:30:00.000Z');
  const system = new Intl.DateTimeFormat('sv', { timeZone: 'Europe/London', dateStyle: 'short', timeStyle: 'short' });
  holds(fc.date({ min: new Date('1990-01-01'), max: new Date('2100-01-01'), noInvalidDate: true }), (instant) => {
    assert.equal(`${londonDate(instant)} ${londonTime(instant)}`, system.format(instant));
  });
  const { zones } = createRequire(import.meta.url)('moment-timezone/data/packed/latest.json');
  assert.ok(zones.includes(LONDON), 'rules/london.js differs from the installed moment-timezone');
});

test('a date shows its year only outside this one', (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.parse('2027-01-06T09:00:00Z') });
  assert.equal(formatDate('2027-12-31'), 'Fri 31 Dec');
  assert.equal(formatDate('2026-12-18'), 'Fri 18 Dec 2026');
});
