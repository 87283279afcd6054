import { sql } from 'kysely';
import { RUNNING_OUT_DAYS } from '../../rules/checks.js';
import { lacksOf } from '../../rules/profiles.js';
import { addDays, londonDate } from '../../rules/time.js';
import { NO_PASSWORD } from '../accounts/users.js';
import { all, bit } from '../db/queries.js';
import { channelsOf } from '../push/channels.js';

// What both the list and the page say of the teacher u: how to reach them, and what keeps jobs from them.

const JOINED = sql`u.password_hash <> ${NO_PASSWORD}`;

export const SUMMARY = sql`u.id as user_id, u.name, u.phone, u.email, u.mail_refusal, ${bit(JOINED)} as joined,
  u.invited_at, u.paused_at, u.withdrawn_at, u.cleared_until`;

const HAS_PROFILE = sql`exists (select 1 from teacher_profiles p where p.user_id = u.id)`;
const hasDays = (today) =>
  sql`exists (select 1 from availability a where a.user_id = u.id and a.date >= ${today} and a.slot <> 'none')`;

const groupsOn = (today) => ({
  not_signed_in: sql`not ${JOINED}`,
  cannot_match: sql`u.paused_at is not null or u.cleared_until < ${today} or not ${HAS_PROFILE} or not ${hasDays(today)}`,
  no_checks: sql`u.cleared_until is null`,
  running_out: sql`u.cleared_until <= ${addDays(today, RUNNING_OUT_DAYS)}`,
  paused: sql`u.paused_at is not null`,
});

/** True of the teachers in one of TEACHER_GROUPS or, with no name, of all present teachers. */
export function groupNamed(ctx, name) {
  if (name === 'withdrawn') return sql`u.role = 'applicant' and u.withdrawn_at is not null`;
  return sql`u.role = 'teacher' and (${name ? groupsOn(londonDate(ctx.now()))[name] : sql`true`})`;
}

/** Completes rows that have the SUMMARY columns. `lacks` names what they need before any job can match. */
export async function summarise(ctx, teachers) {
  const ids = teachers.map((teacher) => teacher.user_id);
  const channels = await channelsOf(ctx, ids);
  const rows = await all(
    ctx,
    sql`select u.id, ${bit(HAS_PROFILE)} as whole, ${bit(hasDays(londonDate(ctx.now())))} as has_days,
        part.subjects, part.year_groups, part.home_lat
      from users u left join partial_profiles part on part.user_id = u.id where u.id ${ctx.anyOf(ids)}`,
  );
  const lacks = new Map(
    rows.map(({ id, whole, has_days, subjects, year_groups, home_lat }) => {
      const part = { subjects: JSON.parse(subjects), year_groups: JSON.parse(year_groups), home_lat };
      return [id, [...(whole ? [] : lacksOf(part)), ...(has_days ? [] : ['days'])]];
    }),
  );
  return teachers.map((teacher) => ({
    ...teacher,
    joined: Boolean(teacher.joined),
    lacks: lacks.get(teacher.user_id),
    alerts: channels.get(teacher.user_id),
  }));
}
