import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calendarFrom, cycled, isRunningOut, repeated, weekStartOf } from '../../rules/availability.js';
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
