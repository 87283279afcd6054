import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calendarFrom, cycled, isRunningOut, lastMarked, repeated, weekStartOf } from '../../rules/availability.js';
import { addDays, weekdayOf } from '../../rules/time.js';

test('dates tapped together take the next mark, or Full day if they differ', () => {
  assert.deepEqual(cycled({}, ['a', 'b']), { a: 'full', b: 'full' });
  assert.deepEqual(cycled({ a: 'pm', b: 'pm' }, ['a', 'b']), { a: 'none', b: 'none' });
  assert.deepEqual(cycled({ a: 'none' }, ['a']), { a: 'full' });
  assert.deepEqual(cycled({ a: 'am' }, ['a', 'b']), { a: 'full', b: 'full' });
});

test('a week repeats by weekday from any day, across a clock change, and keeps days off', () => {
  const pattern = { 1: 'full', 2: 'am', 3: 'none' };
  for (let offset = 0; offset < 14; offset++) {
    const today = addDays('2027-03-01', offset);
    const calendar = calendarFrom(today);
    const start = weekStartOf(calendar[offset], today);
    const week = calendar.filter((date) => date >= start).slice(0, 7);
    const dayOff = '2027-04-06';
    const slots = { ...Object.fromEntries(week.map((date) => [date, pattern[weekdayOf(date)]])), [dayOff]: 'none' };

    const after = { ...slots, ...repeated(slots, calendar, start) };
    for (const date of calendar) {
      const usual = date < start ? undefined : pattern[weekdayOf(date)];
      assert.equal(after[date], date === dayOff ? 'none' : usual, `${date} from ${start}`);
    }
  }
});

test('marks are running out from five days before the last', () => {
  assert.deepEqual(
    [undefined, '2027-01-16', '2027-01-17'].map((last) => isRunningOut(last, '2027-01-11')),
    [true, true, false],
  );
});

test('marks end with the last free day, or with the days off that follow on from it', () => {
  const today = '2027-01-11';
  const lastOf = (marks) =>
    lastMarked(
      Object.fromEntries(Object.entries(marks).map(([offset, slot]) => [addDays(today, Number(offset)), slot])),
      today,
    );
  assert.equal(lastOf({ 4: 'am', 60: 'none' }), addDays(today, 4));
  assert.equal(lastOf({ 4: 'full', 7: 'none', 14: 'none', 22: 'none' }), addDays(today, 14));
  assert.equal(lastOf({ 1: 'none', 40: 'pm' }), addDays(today, 40));
  assert.equal(lastOf({ 0: 'none', 1: 'none' }), addDays(today, 1));
  assert.equal(lastOf({ [-1]: 'full', 30: 'none' }), undefined);
});
