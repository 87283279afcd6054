import { isOnOffer, REFUSALS, SCHOOL_TYPES } from '../../rules/catalogue.js';
import { DAY_STATUSES, hasClaim, hoursOf, isSettled } from '../../rules/claims.js';
import { directionsUrl, emailUrl, phoneUrl, spokenPhone } from '../../rules/contacts.js';
import { formatDate } from '../../rules/time.js';
import { heldUntil, isRun, lessonOf, spanOf, timesOf, travelOf, whenOf } from '../../rules/wording.js';
import { isHeld } from './days.js';

// What the page of an offer link says.

const TITLES = {
  ...REFUSALS,
  available: 'A job for you',
  yours: 'Job is yours',
  rejected: 'You rejected this job',
  released: 'You are no longer booked for this job',
};

function titleOf(job, sheets) {
  if (job.notice?.job_id === job.id) return job.notice.title;
  if (isHeld(job) && sheets.some((sheet) => sheet.due)) return 'Send your timesheet';
  if (isHeld(job) && job.status === 'completed') return 'Your timesheet';
  return TITLES[job.state] ?? REFUSALS.not_matched;
}

function warningsOf(job, now) {
  if (!isOnOffer(job)) return [];
  return [
    job.first_until && `Held for you until ${heldUntil(job, now)}.`,
    job.starts_at <= now && 'This job has already started.',
    isRun(job) && job.clash_date && `The clash is on ${formatDate(job.clash_date)}.`,
    job.short_by_min &&
      `You would be about ${job.short_by_min} min short for the journey between this and your other job.`,
  ].filter(Boolean);
}

/** `refused` is a form that was just posted in vain, as `{typed, fields}`. What was typed in it is kept. */
function sheetOf({ day, timesheet }, refused) {
  const { status, hours, version, coordinator_note } = timesheet;
  const booked = { actual_start: day.start_time, actual_end: day.end_time, break_min: day.slot === 'full' ? '' : 0 };
  const again = refused?.typed.answer === 'timesheet' && refused.typed.job_id === day.id && refused;
  return {
    job_id: day.id,
    version,
    day: `${formatDate(day.date)} at ${day.school.name}`,
    status: [DAY_STATUSES[status], hours && hoursOf(hours)].filter(Boolean).join(', '),
    said: status !== 'submitted' && coordinator_note,
    settled: isSettled(status),
    due: !isSettled(status) && Boolean(status !== 'submitted' || again),
    values: again ? again.typed : hasClaim(timesheet) ? timesheet : booked,
    fields: again?.fields ?? {},
  };
}

const schoolOf = (school) => ({
  ...school,
  directions: directionsUrl(school),
  contacts: school.contacts.map(({ role, phone, email }) => ({
    role,
    links: [phone && [phoneUrl(phone), spokenPhone(phone)], email && [emailUrl(email), email]].filter(Boolean),
  })),
});

/** One line of a list of days. It names the lesson only if that is not the page's. */
const lineOf = (day, job) =>
  `${lessonOf(day) === lessonOf(job) ? '' : `${lessonOf(day)} at `}${day.school.name}`.concat(
    isHeld(day) || isOnOffer(day) ? '' : ` (${day.state === 'cancelled' ? 'cancelled' : 'no longer yours'})`,
  );

const linksTo = (days, job) => days.map((day) => ({ id: day.id, when: whenOf(day), where: lineOf(day, job) }));

export function viewOf({ job, block, coming, timesheets, schools, offered }, now, refused) {
  const sheets = timesheets.map((each) => sheetOf(each, refused));
  const held = coming.filter(isHeld);
  const days = isRun(job) ? job.days.map((day) => day.date) : [];
  return {
    job,
    block,
    title: TITLES[block] ?? titleOf(job, sheets),
    refusal: !block && refused?.message,
    reason: refused?.typed.reason,
    lesson: lessonOf(job),
    when: isRun(job) ? spanOf(days) : formatDate(job.date, 'dddd D MMMM'),
    times: timesOf(job),
    days: days.map((date) => `${formatDate(date)}, ${timesOf(job)}`),
    school: `${job.school.name} (${SCHOOL_TYPES[job.school.type]})`,
    travel: job.travel_mode && job.ends_at > now && travelOf(job),
    warnings: warningsOf(job, now),
    onOffer: isOnOffer(job),
    off: !isOnOffer(job) && !isHeld(job),
    accept: job.state === 'available' && (isRun(job) ? `Accept all ${days.length} days` : 'Accept'),
    span: held.length > 1 ? spanOf(held.map((day) => day.date)) : 'Your days',
    booked: coming.some((day) => day.id !== job.id) ? linksTo(coming, job) : [],
    calendar: coming.length > 0 && (held.length ? 'Add to calendar' : 'Update my calendar'),
    offered: linksTo(offered, job),
    schools: schools.map(schoolOf),
    sheets,
  };
}
