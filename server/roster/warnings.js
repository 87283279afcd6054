import { sql } from 'kysely';
import { longDate, RUNNING_OUT_DAYS } from '../../rules/checks.js';
import { addDays, instantOf, londonDate } from '../../rules/time.js';
import { coordinatorIds } from '../accounts/users.js';
import { all, first } from '../db/queries.js';
import { schedule } from '../due/schedule.js';
import { mailLater } from '../push/mail-due.js';
import { notify, notifyCoordinators, retire } from '../push/notify.js';

// The warning that a clearance is running out. There is one for each date that a teacher is cleared until.

const WARN_AT = '09:00';
const MOST_NAMED = 5;

/** Call it when any teacher's date is set. A run looks at everyone, and plans the next. */
export const planWarnings = (tx, run_at = tx.now()) => schedule(tx, [{ kind: 'clearances', key: 'changed', run_at }]);

async function planNext(tx, horizon) {
  const { next } = await first(
    tx,
    sql`select min(cleared_until) as next from users where role = 'teacher' and cleared_until > ${horizon}`,
  );
  const run_at = next && instantOf(addDays(next, -RUNNING_OUT_DAYS), WARN_AT);
  if (next) await schedule(tx, [{ kind: 'clearances', key: next, run_at }]);
}

/** For when a teacher's date has changed, and what was said of the old one is no longer true. */
export async function dropWarnings(tx, user_id) {
  await sql`update users set warned_of = null where id = ${user_id}`.execute(tx.db);
  await retire(tx, { user_ids: [user_id], kind: 'clearance' });
  await retire(tx, { user_ids: await coordinatorIds(tx), kind: 'clearances', about_user_id: user_id });
}

/** Warns of all that are due, so that an import gives coordinators one notification and not hundreds. */
export async function warnOfClearances(tx) {
  const today = londonDate(tx.now());
  const horizon = addDays(today, RUNNING_OUT_DAYS);
  await planNext(tx, horizon);
  const teachers = await all(
    tx,
    sql`update users set warned_of = cleared_until
      where role = 'teacher' and cleared_until <= ${horizon}
        and cleared_until <> coalesce(warned_of, '')
      returning id, name, cleared_until`,
  );
  const ends = ({ cleared_until }) => `${cleared_until < today ? 'ended' : 'ends'} on ${longDate(cleared_until)}`;

  const own = teachers.map((teacher) => ({
    user_id: teacher.id,
    kind: 'clearance',
    title: `Your clearance ${ends(teacher)}`,
    body: 'You cannot take jobs after that day. Contact your coordinator to renew it.',
  }));
  await mailLater(tx, await notify(tx, own));

  const news =
    teachers.length > MOST_NAMED
      ? [{ title: `${teachers.length} teachers’ clearances are running out` }]
      : teachers.map((each) => ({ about_user_id: each.id, title: `${each.name}’s clearance ${ends(each)}` }));
  const body = 'They cannot be booked for later days until their checks are renewed.';
  for (const each of news) await notifyCoordinators(tx, { kind: 'clearances', body, ...each });
}
