import { formatDate } from '../../rules/time.js';
import { spanOf } from '../../rules/wording.js';
import { groupBy } from '../db/queries.js';

// What a holder is told. A day is `{was, now}`, with two of the snapshots that notices.js takes.

const DETAILS = { notes: 'The notes have changed.', plan: 'The lesson plan has changed.' };

// The gravest kind first. Each has a title for a job, for one day of a cover, and for several.
const TITLES = {
  cancelled: ['Your job is cancelled', '1 day is cancelled', 'days are cancelled'],
  released: ['You are no longer booked for this job', '1 day is no longer yours', 'days are no longer yours'],
  booked: ['You are booked', '1 day is booked for you', 'days are booked for you'],
  changed: ['Your job has changed', '1 day has changed', 'days have changed'],
};
const LABELS = { cancelled: 'Cancelled', released: 'No longer yours', booked: 'Booked', changed: 'Changed' };

const KINDS = Object.keys(TITLES);

export const isNotice = ({ kind }) => KINDS.includes(kind);

/** The kind of news that a day is, or undefined if it is as they last saw it. */
export function kindOf({ was, now }) {
  if (now.state !== 'held') return now.state;
  if (was.state !== 'held') return 'booked';
  return ['terms', 'address', ...Object.keys(DETAILS)].some((name) => was[name] !== now[name]) ? 'changed' : undefined;
}

const gravityOf = (day) => KINDS.indexOf(kindOf(day));

export const gravestFirst = (days) =>
  days.toSorted((a, b) => gravityOf(a) - gravityOf(b) || a.now.starts_at.localeCompare(b.now.starts_at));

/** One line for each set of days that differ only in date. */
function linesOf(snapshots) {
  const alike = groupBy(snapshots, (day) => [day.lesson, day.times, day.school].join());
  return [...alike.values()].map((days) => {
    const [{ lesson, date, times, school }] = days;
    const when = days.length > 1 ? `${spanOf(days.map((day) => day.date))},` : formatDate(date);
    return `${lesson} · ${when} ${times} at ${school}`;
  });
}

function changesIn(days) {
  // A notice from 0.1.0 does not know what it was that changed.
  const differing = (name) => days.filter(({ was, now }) => name in was && was[name] !== now[name]);
  const moved = differing('terms');
  const sides = (side, some) => linesOf(some.map((day) => day[side]));
  return [
    ...sides('now', moved).map((line) => `Now: ${line}`),
    ...sides('was', moved).map((line) => `Was: ${line}`),
    ...sides(
      'now',
      days.filter((day) => !moved.includes(day)),
    ),
    ...new Set(differing('address').map(({ now }) => `The address is now ${now.address}.`)),
    ...Object.keys(DETAILS).flatMap((name) => (differing(name).length ? DETAILS[name] : [])),
  ];
}

/** The `{kind, job_id, title, body}` for days that are all news, gravest first. `ofSeveral` if the holder has others. */
export function wordNotice(days, ofSeveral) {
  const groups = [...groupBy(days, kindOf)].map(([kind, alike]) => ({ kind, days: alike }));
  const [{ kind, days: gravest }] = groups;
  const startOf = (group) => group.days.map((each) => each.now.date).sort()[0];
  const soonestFirst = groups.toSorted((a, b) => startOf(a).localeCompare(startOf(b)));
  const lines = soonestFirst.flatMap((group) => {
    const told = group.kind === 'changed' ? changesIn(group.days) : linesOf(group.days.map((day) => day.now));
    return groups.length > 1 ? [`${LABELS[group.kind]}:`, ...told] : told;
  });
  const [job, day, several] = TITLES[kind];
  const one = ofSeveral ? day : job;
  return {
    kind,
    job_id: gravest[0].now.id,
    title: gravest.length > 1 ? `${gravest.length} ${several}` : one,
    body: lines.join('\n'),
  };
}
