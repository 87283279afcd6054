import { sql } from 'kysely';
import { DAY_STATUSES, hoursOf, paymentOf } from '../../rules/claims.js';
import { formatDate } from '../../rules/time.js';
import { countOf } from '../../rules/wording.js';
import { first } from '../db/queries.js';
import { unpaidDays } from '../timesheets/days.js';

const MOST_LISTED = 40;

/** `correction` is set on a day that has been paid, and of which only a difference is still to pay. */
const daysOwed = async (ctx, userId) =>
  (await unpaidDays(ctx, userId)).map((day) => ({
    ...day,
    correction: day.payments.find(({ mark, sent_at }) => mark === 'correction' && !sent_at) ?? null,
  }));

/** What the person should know before they delete their account. */
export async function deletionWarnings(ctx, userId) {
  const days = await daysOwed(ctx, userId);
  const { upcoming_jobs } = await first(
    ctx,
    sql`select count(*) as upcoming_jobs from jobs
      where assigned_to = ${userId} and status = 'assigned' and ends_at > ${ctx.now()}`,
  );
  return { upcoming_jobs, unapproved_timesheets: days.filter((day) => day.status !== 'approved').length, days };
}

function lineOf({ date, school_name, status, hours, correction }) {
  const standing = hours ? `${hoursOf(hours)}, ${DAY_STATUSES[status]}` : 'no timesheet';
  return `${formatDate(date)} at ${school_name}: ${(correction ? paymentOf(correction) : standing).toLowerCase()}`;
}

/** What coordinators are told of the days that are about to lose this teacher's name, if there are any. */
export async function newsOfAnonymising(ctx, userId) {
  const { worked } = await first(
    ctx,
    sql`select count(*) as worked from jobs where assigned_to = ${userId} and status = 'assigned'`,
  );
  if (!worked) return undefined;
  const lines = (await daysOwed(ctx, userId)).slice(-MOST_LISTED).map(lineOf);
  if (worked > lines.length) lines.push(`${countOf(worked - lines.length, 'other day')}, under Hours`);
  return {
    title: `${countOf(worked, 'worked day')} anonymised`,
    body: ['A teacher deleted their account. Timesheets are kept without their name.', ...lines].join('\n'),
  };
}
