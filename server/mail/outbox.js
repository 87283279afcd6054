import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { minutesAfter } from '../../rules/time.js';
import { first } from '../db/queries.js';
import { schedule } from '../due/schedule.js';

// A message waiting to go is a row of due work. It says what the message is about; the text is made when it is sent.

export const MAIL = { alerts: 'mail_alerts', test: 'mail_test', confirm: 'mail_confirm', reset: 'mail_reset' };
export const PRIORITY = { urgent: 0, usual: 1 };

const LASTING_MINUTES = 1;

/** Takes any number of `{kind, user_id, priority?, failing_since?, failure?}`, with whatever else the kind needs. */
export const queueMail = (tx, messages) =>
  schedule(
    tx,
    messages.map(({ kind, user_id, priority = PRIORITY.urgent, failing_since = null, failure = null, ...details }) => ({
      kind,
      key: newId(),
      run_at: tx.now(),
      user_id,
      priority,
      failing_since,
      failure,
      details: JSON.stringify({ ...details, queued_at: tx.now() }),
    })),
  );

/** How many messages are held up, since when and why, once that has outlasted a hiccup. */
export async function mailTrouble(ctx) {
  const failing = sql`from due_work where failing_since is not null and kind ${ctx.anyOf(Object.values(MAIL))}`;
  const oldest =
    ctx.config.mail &&
    (await first(
      ctx,
      sql`select failing_since, failure as reason, (select count(*) ${failing}) as waiting ${failing}
        and failing_since <= ${minutesAfter(ctx.now(), -LASTING_MINUTES)} order by failing_since limit 1`,
    ));
  return oldest || { failing_since: null, reason: null, waiting: 0 };
}
