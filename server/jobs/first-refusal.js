import { sql } from 'kysely';
import { minutesAfter } from '../../rules/time.js';
import { all, bit, first } from '../db/queries.js';
import { schedule } from '../due/schedule.js';
import { invalid } from '../errors.js';
import { CONDITIONS, misfitsOf } from '../matching/conditions.js';
import { fits, matches } from '../matching/rule.js';
import { SOON_MINUTES } from './follow-ups.js';
import { compareMatches, inScope } from './match-changes.js';
import { groupsOf, idsOf, lockDays, stillOffered } from './rows.js';

// Until its `first_until`, a job exists only for those in `asked_first`. The rule reads the clock, so lists and accepts
// are right on time, and due work sends the alerts.

const jobFits = fits('jobs');

const endFor = ([lead], until) => [until, minutesAfter(lead.starts_at, -SOON_MINUTES)].sort()[0];

// Each review has a row of its own, so that whoever asks for one never waits for one that is running.
const reviewAt = (tx, id, run_at) =>
  schedule(tx, [{ kind: 'first-refusal', key: `${id} ${run_at}`, run_at, details: JSON.stringify({ id }) }]);

const holdUntil = (tx, days, until) =>
  sql`update jobs set first_until = ${until} where id ${tx.anyOf(idsOf(days))}`.execute(tx.db);

async function refuseIfUnsuited(tx, [lead], userIds) {
  const chosen = await all(
    tx,
    sql`select * from ${jobFits(tx)} as f where job_id = ${lead.id} and user_id ${tx.anyOf(userIds)}`,
  );
  if (chosen.length < userIds.length) throw invalid({ first_user_ids: 'Choose approved teachers' });
  for (const fit of chosen) {
    const misfit = misfitsOf(fit)
      .map((name) => CONDITIONS[name])
      .find(({ blocks, listed }) => blocks || !listed);
    if (misfit) throw invalid({ first_user_ids: `${fit.name} cannot be asked first. ${misfit.words}` });
  }
}

/** Holds a new offer for these teachers, unless it starts too soon for that. */
export async function askFirst(tx, offer, { first_user_ids, first_minutes }) {
  const userIds = [...new Set(first_user_ids)];
  await refuseIfUnsuited(tx, offer, userIds);
  const until = endFor(offer, minutesAfter(tx.now(), first_minutes));
  if (until <= tx.now()) return;
  await holdUntil(tx, offer, until);
  await tx.insertMany(
    'asked_first',
    offer.flatMap((day) => userIds.map((user_id) => ({ job_id: day.id, user_id }))),
  );
  await reviewAt(tx, offer[0].id, until);
}

/** Takes locked days. Those who were asked first have had their push, and get no other. */
export async function openToAll(tx, days) {
  const job_ids = idsOf(days);
  await compareMatches(tx, { job_ids }, () => holdUntil(tx, days, null), { alert: 'all' });
  await sql`delete from asked_first where job_id ${tx.anyOf(job_ids)}`.execute(tx.db);
  tx.publish({ type: 'desk' });
}

const anyoneCanAccept = (tx, [lead]) =>
  first(
    tx,
    sql`select 1 from ${matches(tx)} as m where m.id = ${lead.id} and m.clash_date is null
      and m.user_id in (select user_id from asked_first where job_id = ${lead.id})`,
  );

/** Opens each held offer in this job's cover whose time is up, or which none of those asked can still accept. */
export async function reviewFirstRefusal(tx, _key, { id }) {
  await tx.lockMatching();
  const held = (await lockDays(tx, id)).history.filter((day) => day.first_until);
  const opening = [];
  for (const days of groupsOf(held, 'offer_id')) {
    const [offer, [{ first_until }]] = [stillOffered(tx, days), days];
    const until = offer.length ? endFor(offer, first_until) : first_until;
    if (until <= tx.now() || (offer.length && !(await anyoneCanAccept(tx, offer)))) opening.push(...days);
    else if (until < first_until) {
      await holdUntil(tx, days, until);
      await reviewAt(tx, id, until);
    }
  }
  if (opening.length) await openToAll(tx, opening);
}

/**
 * Reviews the held offers that a change in this scope may have ended. That takes locks which its transaction cannot,
 * so it follows the commit. The due work sees to it if this process does not.
 */
export async function reviewFirstRefusals(tx, scope) {
  const held = await all(
    tx,
    sql`select min(m.id) as id from (select j.id, j.cover_id, j.school_id, asked.user_id from asked_first asked
        join jobs j on j.id = asked.job_id where j.status = 'open') as m
      where ${inScope(tx, 'm', scope)} group by m.cover_id`,
  );
  for (const job of held) {
    await reviewAt(tx, job.id, tx.now());
    tx.afterCommit(() => tx.write((next) => reviewFirstRefusal(next, null, job)).catch((error) => tx.log.error(error)));
  }
}

export const askedFirst = (ctx, jobId) =>
  all(
    ctx,
    sql`select u.id as user_id, u.name, ${bit(sql`r.response = 'rejected'`)} as said_no
      from asked_first asked join users u on u.id = asked.user_id
      left join job_responses r on r.job_id = asked.job_id and r.user_id = u.id
      where asked.job_id = ${jobId} order by u.search_name`,
  );
