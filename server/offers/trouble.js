import { sql } from 'kysely';
import { all, first, groupBy } from '../db/queries.js';
import { listOf, maybe, record, text, whole } from '../http/replies.js';
import { IN_ORDER, MAIL } from '../mail/outbox.js';
import { hasLasted } from '../mail/server-state.js';
import { isNotice } from '../push/notice-wording.js';
import { isMatch, missedRecords } from './job-mail.js';

const MOST_TO_RING = 50;

export const MAIL_TROUBLE = record({
  failing_since: maybe(text),
  reason: maybe(text),
  waiting: whole,
  state: text,
  retry_at: text,
  advice: text,
  to_ring: listOf(record({ user_id: text, name: maybe(text), phone: maybe(text), job_id: text, about: text })),
});

const MEANINGS = {
  throttled: 'The mail server is holding our email back.',
  down: 'Email is not going out.',
  allowance_spent: 'The mailbox has sent all the email that it may send in a day.',
  sign_in_refused: 'The mail server refused our sign-in. Whoever runs your server must check the mailbox’s password.',
};
const RING = 'Until it goes, ring the teachers who rely on email about their jobs and changes.';

const WELL = { failing_since: null, reason: null, waiting: 0 };

/** The teachers whose news of a job is waiting, in the order that it would go. */
async function whomToRing(ctx) {
  const waiting = await all(
    ctx,
    sql`select o.user_id, o.details, u.name, u.phone from outbox o join users u on u.id = o.user_id
      where o.kind = ${MAIL.alerts} ${IN_ORDER} limit ${sql.lit(MOST_TO_RING)}`,
  );
  const records = await missedRecords(
    ctx,
    waiting.flatMap(({ details }) => JSON.parse(details).ids),
  );
  return [...groupBy(waiting, (row) => row.user_id).values()].flatMap(([teacher]) => {
    const theirs = records.filter((each) => each.user_id === teacher.user_id);
    const news = theirs.find(isNotice) ?? theirs.find(isMatch);
    return news ? { ...teacher, job_id: news.job_id, about: news.title } : [];
  });
}

/** Why mail is held up and whom to ring meanwhile, once that has outlasted a hiccup. */
export async function mailTrouble(ctx) {
  const server = ctx.config.mail && (await first(ctx, sql`select * from mail_server where state is not null`));
  if (!server || !hasLasted(ctx, server)) return WELL;
  const { waiting } = await first(ctx, sql`select count(*) as waiting from outbox`);
  if (!waiting) return WELL;
  return {
    ...server,
    waiting,
    retry_at: server.free_at,
    advice: `${MEANINGS[server.state]} ${RING}`,
    to_ring: await whomToRing(ctx),
  };
}
