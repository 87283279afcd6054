import * as fc from 'fast-check';
import { drafts, draftsRestored } from '@/context/drafts';
import { hideToast, showDone, showToast, toast } from '@/context/toast';
import { destinationOf } from '@/helpers/destinations';
import { differences, isSame, merge } from '@/helpers/merging';

jest.mock('expo-router', () => ({}));

const holds = (...property) => fc.assert(fc.property(...property), { seed: 11, numRuns: 500 });

const word = fc.constantFrom('', 'a', 'b');
const form = fc.record({ name: word, notes: word, schools: fc.subarray([{ id: 1 }, { id: 2 }, { id: 3 }]) });

test('merging loses no change that either side made alone, and keeps what was typed', () =>
  holds(form, form, form, (base, mine, theirs) => {
    const merged = merge(base, mine, theirs);
    for (const name of ['name', 'notes'])
      expect(merged[name]).toBe(mine[name] === base[name] ? theirs[name] : mine[name]);
    for (const id of [1, 2, 3]) {
      const [was, typed, stored, kept] = [base, mine, theirs, merged].map(
        ({ schools }) => schools.filter((school) => school.id === id).length,
      );
      expect(kept).toBe(typed === was ? stored : typed);
    }
  }));

test('two edits to one item of a list make one item, with both', () => {
  const office = { role: 'Office', phone: '01632 960100', email: 'office@school.example' };
  const head = { role: 'Head', phone: '01632 960101', email: '' };
  const [phone, email] = ['01632 960200', 'desk@school.example'];
  const merged = (mine, theirs) => merge({ contacts: [office] }, { contacts: mine }, { contacts: theirs }).contacts;

  expect(merged([{ ...office, phone }], [head, { ...office, email }])).toEqual([{ ...office, phone, email }, head]);
  expect(merged([{ ...office, phone }], [{ ...office, phone: '01632 960300' }])).toEqual([{ ...office, phone }]);
  expect(merged([{ ...office, phone }], [head])).toEqual([{ ...office, phone }, head]);
});

test('a number typed again, or a blank left blank, is no change', () => {
  expect(differences({ a: 30, b: null, c: [1], d: 0 }, { a: '30', b: '', c: ['1'], d: '' })).toEqual(['d']);
  expect(isSame({ list: [1] }, { list: [1, 2] })).toBe(false);
});

test('drafts saved by release 0.1.0 open whole, beside newer ones', () => {
  const old = { actual_start: '08:30', note: 'Bus duty' };
  const recent = { typed: { note: 'b' }, base: { note: 'a' } };
  expect(drafts.reducer({}, draftsRestored({ old, recent }))).toEqual({ old: { typed: old }, recent });
});

const titlesAfter = (...actions) => actions.reduce(toast.reducer, []).map(({ title }) => title);
const news = (title, key) => showToast({ tone: 'news', title, key });
const notice = (title, key) => showToast({ tone: 'warn', importance: 'notice', title, key });

test('banners wait their turn by importance, and no notice is lost', () => {
  const arrivals = [news('Match 1'), notice('Cancelled'), showDone('Job is yours'), notice('Changed'), news('Match 2')];
  expect(titlesAfter(...arrivals)).toEqual(['Job is yours', 'Cancelled', 'Changed', 'Match 2']);
});

test('a banner is replaced or withdrawn by its key', () => {
  expect(titlesAfter(notice('Changed', 'a'), notice('Other', 'b'), notice('Cancelled', 'a'))).toEqual([
    'Other',
    'Cancelled',
  ]);
  expect(titlesAfter(news('Match', 'a'), showDone('Saved'), hideToast('a'), hideToast())).toEqual(['Saved']);
});

test.each([
  ['match', 'j', '/job/j'],
  ['booked', 'j', '/job/j'],
  ['unfilled', 'j', '/job/j'],
  ['timesheet', 'j', '/timesheet/j'],
  ['availability', null, '/availability'],
  ['applied', null, '/queue?list=applications'],
  ['application', null, '/'],
  ['staffing', null, '/jobs'],
])('a notification of kind %s opens its screen', (kind, job_id, path) =>
  expect(destinationOf({ kind, job_id })).toBe(path),
);
