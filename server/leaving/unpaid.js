import { sql } from 'kysely';
import { DAY_STATUSES, hoursOf } from '../../rules/claims.js';
import { addDays, formatDate, instantOf, londonDate } from '../../rules/time.js';
import { countOf } from '../../rules/wording.js';
import { all, first } from '../db/queries.js';

// The app does not know what has been paid, so an approval of the last five weeks is taken to be unpaid.
const RECENT_DAYS = 35;
const MOST_LISTED = 40;

/** A teacher's worked days that may not have been paid: unclaimed, waiting, or lately worked or approved. */
function unpaidDays(ctx, userId) {
  const since = instantOf(addDays(londonDate(ctx.now()), -RECENT_DAYS), '00:00');
  return all(
    ctx,
    sql`select j.id as job_id, j.date, s.name as school_name, coalesce(t.status, 'missing') as status, t.hours
      from jobs j join schools s on s.id = j.school_id left join timesheets t on t.job_id = j.id
      left join timesheet_decisions d on d.timesheet_id = t.id and d.version = t.version
      where j.assigned_to = ${userId} and j.status = 'assigned' and j.ends_at <= ${ctx.now()}
        and (t.id is null or t.status <> 'approved' or j.ends_at >= ${since} or d.decided_at >= ${since})
      order by j.ends_at`,
  );
}

/** What the person should know before they delete their account. */
export async function deletionWarnings(ctx, userId) {
  const days = await unpaidDays(ctx, userId);
  const { upcoming_jobs } = await first(
    ctx,
    sql`select count(*) as upcoming_jobs from jobs
      where assigned_to = ${userId} and status = 'assigned' and ends_at > ${ctx.now()}`,
  );
  return { upcoming_jobs, unapproved_timesheets: days.filter((day) => day.status !== 'approved').length, days };
}

const lineOf = ({ date, school_name, status, hours }) =>
  `${formatDate(date)} at ${school_name}: ${hours ? `${hoursOf(hours)}, ${DAY_STATUSES[status].toLowerCase()}` : 'no timesheet'}`;

/** What coordinators are told of the days that are about to lose this teacher's name, if there are any. */
export async function newsOfAnonymising(ctx, userId) {
  const { worked } = await first(
    ctx,
    sql`select count(*) as worked from jobs where assigned_to = ${userId} and status = 'assigned'`,
  );
  if (!worked) return undefined;
  const lines = (await unpaidDays(ctx, userId)).slice(-MOST_LISTED).map(lineOf);
  if (worked > lines.length) lines.push(`${countOf(worked - lines.length, 'earlier day')}, under Hours`);
  return {
    title: `${countOf(worked, 'worked day')} anonymised`,
    body: ['A teacher deleted their account. Timesheets are kept without their name.', ...lines].join('\n'),
  };
}
