import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { lessonOf, timesOf } from '../../rules/wording.js';
import { digest } from '../accounts/secrets.js';
import { all, distinct, groupBy } from '../db/queries.js';
import { mailLater } from './mail-due.js';
import { gravestFirst, kindOf, wordNotice } from './notice-wording.js';
import { FOR_EVER, notify } from './notify.js';
import { recordOf } from './records.js';

// A notice tells a holder what has become of their days in one cover. It stores no words. Its rows in notice_days hold
// how each day was when they last `knew` it, and reading it compares that with the present. A change replaces the
// cover's unseen notice, and takes the day out of any that has been seen, so a teacher's day is in one notice at most.

const JOB = sql`j.*, s.name as school_name, s.address as school_address`;
const JOBS = sql`jobs j join schools s on s.id = j.school_id`;

function snapshot(job, userId) {
  const lost = job.status === 'cancelled' && !job.replaced_by ? 'cancelled' : 'released';
  const [lesson, times] = [lessonOf(job), timesOf(job)];
  return {
    id: job.id,
    state: job.assigned_to === userId ? 'held' : lost,
    terms: [job.school_id, lesson, job.date, times].join(),
    ...{ lesson, times, date: job.date, starts_at: job.starts_at, ends_at: job.ends_at },
    ...{ school: job.school_name, address: job.school_address },
    ...{ notes: job.notes && digest(job.notes), plan: job.lesson_plan_path },
  };
}

const dayOf = (row) => ({ was: JSON.parse(row.knew), now: snapshot(row, row.user_id), ...row });
const isHeld = (day) => day.state === 'held';
const isSame = (a, b) => (isHeld(a) ? isDeepStrictEqual(a, b) : a.state === b.state);
const latest = (instants) => instants.toSorted().at(-1);

/** The days of these covers' unseen notices. One is `heard` if its holder may have learnt of it without opening it. */
async function unseenDays(tx, coverIds) {
  const rows = await all(
    tx,
    sql`select ${JOB}, d.*, n.read, coalesce(n.delivered_at, n.emailed_at) as reached_at
      from ${JOBS} join notice_days d on d.job_id = j.id join notifications n on n.id = d.notification_id
      where j.cover_id ${tx.anyOf(coverIds)} and n.opened_at is null`,
  );
  return rows.map((row) => ({ ...dayOf(row), heard: Boolean(row.heard || row.read || row.reached_at) }));
}

/** What there is to tell of a day that has just gone from `was` to `now`, given its `earlier` news if that is unseen. */
function newsOf({ was, now }, earlier, { told, at }) {
  // Putting a day back is news to someone who may have heard that it had moved.
  const undone = earlier?.heard && !kindOf({ was: earlier.was, now });
  const alreadyTold = earlier && !earlier.chase_until;
  const knew = !earlier || undone || alreadyTold ? was : earlier.was;
  const end = latest([knew.ends_at, now.ends_at]);
  // Losing a day that they have worked is losing its pay, so that is never too late to tell.
  const worked = !isHeld(now) && (isHeld(was) ? was.starts_at <= at : earlier?.live_until === FOR_EVER);
  const knowsNotToGo = alreadyTold && !isHeld(was) && !isHeld(now);
  return {
    was: knew,
    now,
    heard: Boolean(earlier?.heard && !alreadyTold),
    live_until: worked ? FOR_EVER : end,
    chase_until: told || knowsNotToGo ? null : end,
  };
}

/** Stores a notice for each of these `{user_id, days}`, in place of those that are `replaced`. */
async function storeNotices(tx, notices, replaced) {
  const rows = await notify(
    tx,
    notices.map(({ user_id, days }) => ({
      user_id,
      kind: kindOf(days[0]),
      job_id: days[0].now.id,
      live_until: latest(days.map((day) => day.live_until)),
    })),
  );
  // After the new ones, whose ids must be later.
  if (replaced.length) await sql`delete from notifications where id ${tx.anyOf(replaced)}`.execute(tx.db);

  const days = notices.flatMap(({ user_id, days }, index) =>
    days.map(({ was, now, heard, live_until, chase_until }, position) => ({
      ...{ job_id: now.id, user_id, notification_id: rows[index].id, position },
      ...{ knew: JSON.stringify(was), heard: Number(heard), live_until, chase_until },
    })),
  );
  const moved = Object.keys(days[0] ?? {}).map((column) => `${column} = excluded.${column}`);
  await tx.insertMany('notice_days', days, `on conflict (job_id, user_id) do update set ${moved}`);
  await mailLater(tx, rows);
}

/**
 * Makes a `change` to these jobs, and tells whoever holds or held them what it means. With `told`, coordinators are not
 * asked to chase them. The teacher `knownTo` made the change, so it is no news to them.
 */
export async function tellHolders(tx, ids, change, { told, knownTo } = {}) {
  const read = () => all(tx, sql`select ${JOB} from ${JOBS} where j.id ${tx.anyOf(ids)}`);
  const before = new Map((await read()).map((job) => [job.id, job]));
  await change();
  const after = await read();
  const unseen = await unseenDays(tx, distinct(after, 'cover_id'));

  const waiting = groupBy(unseen, (day) => day.job_id);
  const moves = after.flatMap((job) => {
    const old = before.get(job.id);
    const teachers = new Set([old.assigned_to, job.assigned_to, ...distinct(waiting.get(job.id) ?? [], 'user_id')]);
    return [...teachers]
      .filter(Boolean)
      .map((user_id) => ({ user_id, cover_id: job.cover_id, was: snapshot(old, user_id), now: snapshot(job, user_id) }))
      .filter(({ was, now }) => !isSame(was, now));
  });
  if (!moves.length) return;
  tx.publish({ type: 'changed', user_ids: distinct(moves, 'user_id') });
  if (knownTo) await sql`delete from notice_days where job_id ${tx.anyOf(ids)} and user_id = ${knownTo}`.execute(tx.db);

  const byNotice = (days) => groupBy(days, (day) => day.cover_id + day.user_id);
  const [unseenIn, notices, replaced] = [byNotice(unseen), [], []];
  for (const [key, theirs] of byNotice(moves)) {
    const [{ user_id }] = theirs;
    const earlier = unseenIn.get(key) ?? [];
    const news = new Map(earlier.map((day) => [day.job_id, day]));
    for (const move of theirs) {
      if (user_id === knownTo) news.delete(move.now.id);
      else news.set(move.now.id, newsOf(move, news.get(move.now.id), { told, at: tx.now() }));
    }
    const days = gravestFirst([...news.values()].filter(kindOf));
    if (days.length) notices.push({ user_id, days });
    replaced.push(...distinct(earlier, 'notification_id'));
  }
  await storeNotices(tx, notices, replaced);
}

/** The records of those of these notices that have a day left, worded from those days as they are now. */
export async function wordNotices(ctx, notices) {
  const rows = await all(
    ctx,
    sql`select ${JOB}, d.*, (select 1 from jobs other join bookings b on b.job_id = other.id
        where other.cover_id = j.cover_id and other.date <> j.date and b.user_id || '' = d.user_id limit 1) as of_several
      from ${JOBS} join notice_days d on d.job_id = j.id
      where d.notification_id ${ctx.anyOf(distinct(notices, 'id'))} and d.live_until > ${ctx.now()} order by d.position`,
  );
  const daysOf = groupBy(rows.map(dayOf).filter(kindOf), (day) => day.notification_id);
  return notices
    .filter((notice) => daysOf.has(notice.id))
    .map((notice) => {
      const days = daysOf.get(notice.id);
      const ends = distinct(days, 'live_until')
        .sort()
        .map((end) => (end === FOR_EVER ? null : end));
      const words = wordNotice(days, days[0].of_several);
      // One from 0.1.0 has how its job was only in its stored words. They are still true, or it would have been replaced.
      if (!days[0].was.terms && notice.body) words.body = notice.body;
      return {
        ...recordOf({ ...notice, ...words }),
        date: days[0].date,
        job_ids: distinct(days, 'job_id'),
        reword_at: ends[0],
        live_until: ends.at(-1),
      };
    });
}
