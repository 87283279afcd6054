import { addDays, formatDate } from './time.js';

// The agency's vetting of a teacher, which the app records and does not perform.

export const CHECKS = {
  identity: 'Identity',
  right_to_work: 'Right to work',
  dbs: 'Enhanced DBS',
  barred_list: 'Barred list',
  prohibition: 'Prohibition',
  qualifications: 'Qualifications',
  references: 'References',
  overseas: 'Overseas',
};

/** A clearance is running out from this many days before its last. */
export const RUNNING_OUT_DAYS = 30;

export const longDate = (date) => formatDate(date, 'D MMM YYYY');

/** `state` is none, lapsed, running_out or cleared. */
export function clearanceOf(cleared_until, today) {
  if (!cleared_until) return { state: 'none', words: 'No checks recorded' };
  if (cleared_until < today) return { state: 'lapsed', words: `Clearance ended ${longDate(cleared_until)}` };
  const state = cleared_until <= addDays(today, RUNNING_OUT_DAYS) ? 'running_out' : 'cleared';
  return { state, words: `Cleared until ${longDate(cleared_until)}` };
}
