import { sql } from 'kysely';
import { minutesAfter } from '../../rules/time.js';
import { all, first } from '../db/queries.js';
import { IN_ORDER, MAIL } from './outbox.js';
import { STATES } from './server-state.js';

const MOST_TO_RING = 20;

const MEANINGS = {
  throttled: 'The mail server is holding our email back.',
  down: 'Email is not going out.',
  allowance_spent: 'The mailbox has sent all the email that it may send in a day.',
  sign_in_refused: 'The mail server refused our sign-in. Whoever runs your server must check the mailbox’s password.',
};
const RING = 'Ring teachers who rely on email: those marked Not reached on a call list, or who have not seen a change.';

const WELL = { failing_since: null, reason: null, waiting: 0 };

/** Why mail is held up and whom to ring meanwhile, once that has outlasted a hiccup. */
export async function mailTrouble(ctx) {
  const server = ctx.config.mail && (await first(ctx, sql`select * from mail_server where state is not null`));
  if (!server || minutesAfter(server.failing_since, STATES[server.state].toldAfter) > ctx.now()) return WELL;
  const { waiting } = await first(ctx, sql`select count(*) as waiting from outbox`);
  if (!waiting) return WELL;

  const teachers = await all(
    ctx,
    sql`select u.id as user_id, u.name, u.phone from outbox o join users u on u.id = o.user_id
      where o.kind = ${MAIL.alerts} and u.role = 'teacher' ${IN_ORDER} limit ${sql.lit(MOST_TO_RING)}`,
  );
  return {
    ...server,
    waiting,
    retry_at: server.free_at,
    advice: `${MEANINGS[server.state]} ${RING}`,
    to_ring: [...new Map(teachers.map((teacher) => [teacher.user_id, teacher])).values()],
  };
}
