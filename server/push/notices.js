import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { formatDate } from '../../rules/time.js';
import { lessonOf, timesOf } from '../../rules/wording.js';
import { digest } from '../accounts/secrets.js';
import { all } from '../db/queries.js';
import { jobRows } from '../matching/views.js';
import { mailLater } from './mail-due.js';
import { kindOf, wordNotice } from './notice-wording.js';
import { notify } from './notify.js';
import { TOPIC } from './records.js';

// A teacher has at most one live notice about a job, or about the days of a run. Its column `seen` holds, by job id,
// how each day was when they last knew it. Every change replaces the notice with one that compares that with the
// present, so whenever it is delivered it says only what is true.

const topicOf = (job) => job.series_id ?? job.id;

function snapshot(job, userId) {
  const lost = job.status === 'cancelled' && !job.replaced_by ? 'cancelled' : 'released';
  const [lesson, times] = [lessonOf(job), timesOf(job)];
  return {
    id: job.id,
    state: job.assigned_to === userId ? 'held' : lost,
    terms: [job.school_id, lesson, job.date, times].join(),
    ...{ lesson, times, date: job.date, day: formatDate(job.date), ends_at: job.ends_at },
    ...{ school: job.school_name, address: job.school_address },
    ...{ notes: job.notes && digest(job.notes), plan: job.lesson_plan_path },
  };
}

const isSame = (a, b) => (a.state === 'held' ? isDeepStrictEqual(a, b) : a.state === b.state);

/** Whether they may have learnt of a notice without opening it. */
const mayKnow = (notice) => Boolean(notice.delivered_at || notice.emailed_at || notice.read || !notice.chase_until);

/**
 * How each day was when the teacher last knew it, given the days that have just `moved`. It is marked `heard` once they
 * may have learnt of a change to it, and stays so however often the notice is replaced.
 */
function seenAfter(notice, moved, known) {
  const seen = JSON.parse(notice?.seen ?? '{}');
  if (notice && mayKnow(notice)) for (const day of Object.values(seen)) day.heard = true;
  for (const { was, now } of moved) {
    const earlier = seen[now.id];
    // Putting a day back is news to someone who may have heard that it had moved.
    const undone = earlier?.heard && !kindOf({ was: earlier, now });
    if (known) delete seen[now.id];
    else if (!earlier || undone) seen[now.id] = { ...was, heard: undone };
  }
  return seen;
}

async function retell(tx, { user_id, topic, notice, moved }, { told, knownTo }) {
  const seen = seenAfter(notice, moved, knownTo === user_id);
  if (notice) await tx.db.deleteFrom('notifications').where('id', '=', notice.id).execute();
  tx.publish({ type: 'changed', user_ids: [user_id] });
  if (!Object.keys(seen).length) return;

  const present = await jobRows(tx, Object.keys(seen));
  const endOf = ({ was, now }) => (was.ends_at > now.ends_at ? was : now).ends_at;
  const news = present
    .map((job) => ({ was: seen[job.id], now: snapshot(job, user_id), ofRun: Boolean(job.run_id) }))
    .filter(kindOf);
  const coming = news.filter((day) => endOf(day) > tx.now());
  // News of days that are all over is kept for the list, and never sent.
  const days = coming.length ? coming : news;
  if (!days.length) return;

  const live_until = days.map(endOf).sort().at(-1);
  const allTold = told && days.every((day) => moved.some(({ now }) => now.id === day.now.id));
  const wording = wordNotice(days);
  const draft = {
    ...wording,
    user_id,
    run_id: topic === wording.job_id ? null : topic,
    live_until,
    chase_until: allTold ? null : live_until,
    seen: JSON.stringify(Object.fromEntries(days.map(({ was }) => [was.id, was]))),
  };
  await mailLater(tx, await notify(tx, [draft]));
}

/**
 * Makes a `change` to these jobs, and tells whoever holds or held them what it means. With `told`, coordinators are not
 * asked to chase them. The teacher `knownTo` made the change, so it is no news to them.
 */
export async function tellHolders(tx, ids, change, options = {}) {
  const before = new Map((await jobRows(tx, ids)).map((job) => [job.id, job]));
  await change();
  const after = await jobRows(tx, ids);
  const notices = await all(
    tx,
    sql`select n.*, ${sql.raw(TOPIC)} as topic from notifications n
      where n.seen is not null and ${sql.raw(TOPIC)} ${tx.anyOf([...new Set(after.map(topicOf))])}`,
  );

  const affected = new Map();
  for (const job of after) {
    const [old, topic] = [before.get(job.id), topicOf(job)];
    const waiting = notices.filter((notice) => notice.job_id === job.id || job.id in JSON.parse(notice.seen));
    for (const user_id of new Set([old.assigned_to, job.assigned_to, ...waiting.map((notice) => notice.user_id)])) {
      const day = { was: snapshot(old, user_id), now: snapshot(job, user_id) };
      if (!user_id || isSame(day.was, day.now)) continue;
      const notice = notices.find((each) => each.user_id === user_id && each.topic === topic);
      if (!affected.has(user_id + topic)) affected.set(user_id + topic, { user_id, topic, notice, moved: [] });
      affected.get(user_id + topic).moved.push(day);
    }
  }
  for (const each of affected.values()) await retell(tx, each, options);
}
