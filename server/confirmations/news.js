import { timesOf } from '../../rules/wording.js';

// A day here is what a school is told of one: `{user_id, date, start_time, end_time}`. Which job it is does not matter,
// so a teacher who is taken off a day and put back on its replacement is no news. Until it is over, it also has the
// `checks_revision` of its teacher.

const isSameVisit = (a, b) => a.user_id === b.user_id && a.date === b.date;
const sameChecks = (a, b) => !a.checks_revision || !b.checks_revision || a.checks_revision === b.checks_revision;
export const isAmong = (days, day) =>
  days.some((other) => isSameVisit(other, day) && timesOf(other) === timesOf(day) && sameChecks(other, day));

/**
 * Compares the days that are `booked` with those that someone was `told` of, leaving out what is over. Gives:
 * - `days`, all that stand, each with the times that it `was` if they have changed;
 * - `untrue`, those told that do not stand, and `lost`, those of them that are off altogether;
 * - `again`, whether they have heard of this cover before.
 */
export function newsOf(booked, told, now) {
  const expected = told.filter((day) => day.ends_at > now);
  const untrue = expected.filter((day) => !isAmong(booked, day));
  const days = booked
    .map((day) => ({ ...day, was: !isAmong(told, day) && untrue.find((old) => isSameVisit(old, day)) }))
    .filter((day) => day.ends_at > now || day.was);
  const lost = untrue.filter((old) => !days.some(({ was }) => was === old));
  return { days, untrue, lost, again: untrue.length > 0 || expected.some((day) => day.sent_at) };
}
