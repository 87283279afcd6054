import { sql } from 'kysely';
import { all, groupBy } from '../../server/db/queries.js';

// What must never be true of an agency's jobs, worked out from its rows without any of the server's rules.

/** All that the checks read, as of one moment. */
export async function readDiary(ctx) {
  const rows = (table) => all(ctx, sql`select * from ${sql.table(table)}`);
  const diary = { now: ctx.now(), jobs: await all(ctx, sql`select * from jobs order by starts_at, id`) };
  for (const table of ['users', 'bookings', 'availability', 'barred_teachers', 'job_responses', 'asked_first'])
    diary[table] = await rows(table);
  const open = diary.jobs.filter((job) => job.status === 'open' && job.ends_at > diary.now);
  return {
    ...diary,
    alerts: await all(ctx, sql`select * from notifications where kind = 'match'`),
    held: diary.jobs.filter((job) => job.assigned_to),
    offers: [...groupBy(open, (job) => job.offer_id).values()],
    job: (id) => diary.jobs.find((job) => job.id === id),
  };
}

const find = (rows, wanted) => rows.find((row) => Object.entries(wanted).every(([name, value]) => row[name] === value));
const differ = (a, b, names) => names.some((name) => a[name] !== b[name]);
const repeats = (rows, keyOf) => [...groupBy(rows, keyOf).values()].filter((group) => group.length > 1);

export function isBlocked(diary, user_id, { school_id, date }) {
  const { paused_at, cleared_until } = find(diary.users, { id: user_id });
  return Boolean(
    paused_at || (cleared_until && cleared_until < date) || find(diary.barred_teachers, { school_id, user_id }),
  );
}

export const markOn = (diary, user_id, { date }) => find(diary.availability, { user_id, date });
export const isFree = (diary, user_id, job) => ['full', job.slot].includes(markOn(diary, user_id, job)?.slot);

export const isHidden = (diary, user_id, job) =>
  job.first_until > diary.now && !find(diary.asked_first, { job_id: job.id, user_id });

export const hasHeld = (diary, user_id, job_id) => Boolean(find(diary.bookings, { job_id, user_id }));

const answerTo = (diary, user_id, job) => find(diary.job_responses, { job_id: job.id, user_id })?.response;

/** The first day of each offer that the teacher matches. */
export const matchesOf = (diary, user_id) =>
  diary.offers
    .filter((days) =>
      days.every(
        (day) =>
          isFree(diary, user_id, day) &&
          !isBlocked(diary, user_id, day) &&
          !isHidden(diary, user_id, day) &&
          !['rejected', 'released'].includes(answerTo(diary, user_id, day)),
      ),
    )
    .map(([lead]) => lead);

/** The offers that a teacher matches and should have been alerted to, but was not. */
export const unalerted = (diary, user_id) =>
  matchesOf(diary, user_id).filter(
    (job) =>
      answerTo(diary, user_id, job) !== 'rejected_run' && !find(diary.alerts, { offer_id: job.offer_id, user_id }),
  );

const WHEN_AND_WHERE = ['school_id', 'date', 'start_time', 'end_time'];

/** Each gives its offenders, from the diary `after` some `steps` and the diary `before` them. */
export const NEVER = {
  'a double booking': ({ held }) =>
    held.filter((a) =>
      held.some(
        (b) => a !== b && a.assigned_to === b.assigned_to && a.starts_at < b.ends_at && b.starts_at < a.ends_at,
      ),
    ),
  'a holder who is not the one booked': ({ jobs, bookings }) =>
    jobs.filter(
      (job) =>
        job.assigned_to !== (find(bookings, { job_id: job.id, ended_at: null })?.user_id ?? null) ||
        (job.status === 'assigned') !== Boolean(job.assigned_to),
    ),
  'a second push for one offer': ({ alerts }) => repeats(alerts, (alert) => alert.offer_id + alert.user_id),
  'a one-day job that became another offer': (after, before) =>
    before.jobs.filter((job) => job.offer_id === job.id && after.job(job.id).offer_id !== job.id),
  'an offer whose days differ': ({ offers }) =>
    offers.filter((days) =>
      days.some((day) => differ(day, days[0], ['version', 'cover_id', 'school_id', 'start_time', 'first_until'])),
    ),
  'a day outside its cover': (after, before) =>
    after.jobs.filter((job) =>
      [before.job(job.id), after.job(job.replaced_by)].some((other) => other && other.cover_id !== job.cover_id),
    ),
  'two present jobs for one date of a cover': ({ jobs }) =>
    repeats(
      jobs.filter((job) => job.status !== 'cancelled' && !job.replaced_by),
      (job) => job.cover_id + job.date,
    ),
  'a started day changed by “later days”': (after, before, steps) =>
    before.jobs.filter((day) => {
      const takenWith = ({ action, job }) =>
        ['accept', 'book', 'edit'].includes(action) && day.status !== 'assigned' && job.offer_id === day.offer_id;
      const asked = steps.some((step) => step.job.id === day.id || takenWith(step));
      return (
        day.starts_at <= before.now &&
        !asked &&
        differ(day, after.job(day.id), [...WHEN_AND_WHERE, 'status', 'assigned_to'])
      );
    }),
  'someone newly booked while blocked': (after, before, steps) =>
    after.held.filter((job) => {
      const old = before.job(job.id);
      const steady = !steps.some(
        ({ action, teacher }) => ['bar', 'pause', 'clear'].includes(action) && teacher.id === job.assigned_to,
      );
      const isNew = old?.assigned_to !== job.assigned_to || (old.date !== job.date && job.ends_at > after.now);
      return steady && isNew && isBlocked(before, job.assigned_to, job);
    }),
};
