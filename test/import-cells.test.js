import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SUBJECTS, YEAR_GROUPS } from '../rules/catalogue.js';
import { KEY_STAGES } from '../rules/key-stages.js';
import { yearsInWords } from '../rules/profiles.js';
import { readSubjects } from '../server/imports/subjects.js';
import { readYearGroups } from '../server/imports/year-groups.js';

test('subjects are read by their everyday names, and what is none is named', () => {
  const cases = [
    ['D&T and RE', ['Design and technology', 'Religious education']],
    ['Art & Design; ICT', ['Art', 'Computing']],
    ['Primary teacher, SEN', ['Primary class teacher', 'SEND support']],
    ['Eng lit., MFL, hist + geog', ['English', 'History', 'Geography'], ['MFL']],
    ['Political science', [], ['Political science']],
  ];
  for (const [typed, known, unknown = []] of cases) assert.deepEqual(readSubjects(typed), { known, unknown });

  const lists = [fc.shuffledSubarray(SUBJECTS), fc.constantFrom(', ', ' and ', ' & ', '/', '\n')];
  fc.assert(
    fc.property(...lists, (known, between) =>
      assert.deepEqual(readSubjects(known.join(between)), { known, unknown: [] }),
    ),
    { seed: 24, numRuns: 500 },
  );
});

test('year groups are read as lists, ranges and key stages, and what is none is named', () => {
  const cases = [
    ...Object.entries(KEY_STAGES),
    ['Years 7 - 9', [7, 8, 9]],
    ['R-Y2', [0, 1, 2]],
    ['Y5 Y6', [5, 6]],
    ['Yr. 3 & 4', [3, 4]],
    ['EYFS to KS1', [0, 1, 2]],
    ['Key Stages 4 and 5', [10, 11, 12, 13]],
    ['KS4-5', [10, 11, 12, 13]],
    ['KS1, Y3, 4', [1, 2, 3, 4]],
    ['KS2 (Years 5-6)', [], ['KS2 (Years 5-6)']],
    ['A-level; post-16', [12, 13]],
    ['11-18', [], ['11-18']],
    ['9-7', [], ['9-7']],
    ['Nursery, 1.2', [1, 2], ['Nursery']],
  ];
  for (const [typed, known, unknown = []] of cases) assert.deepEqual(readYearGroups(typed), { known, unknown }, typed);
  for (const typed of ['07-Nov', 'Jul-11', '07/11/2026', '2026-11-07']) assert.ok(readYearGroups(typed).dated, typed);

  fc.assert(
    fc.property(fc.subarray([...YEAR_GROUPS.keys()]), (known) =>
      assert.deepEqual(readYearGroups(yearsInWords(known)), { known, unknown: [] }),
    ),
    { seed: 24 },
  );
});
