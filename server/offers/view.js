import { isOnOffer, REFUSALS, SCHOOL_TYPES } from '../../rules/catalogue.js';
import { formatDate } from '../../rules/time.js';
import { isRun, lessonOf, spanOf, timesOf, travelOf } from '../../rules/wording.js';

const TITLES = {
  ...REFUSALS,
  available: 'A job for you',
  yours: 'Job is yours',
  rejected: 'You rejected this job',
  released: 'You are no longer booked for this job',
};

function warningsOf(job, now) {
  if (!isOnOffer(job)) return [];
  return [
    job.starts_at <= now && 'This job has already started.',
    isRun(job) && job.clash_date && `The clash is on ${formatDate(job.clash_date)}.`,
    job.short_by_min &&
      `You would be about ${job.short_by_min} min short for the journey between this and your other job.`,
  ].filter(Boolean);
}

/** What the offer page says. */
export function viewOf({ job, days }, now) {
  const several = days.length > 1;
  const times = new Set((several ? days : [job]).map((day) => timesOf({ ...job, ...day })));
  return {
    job,
    title: job.notice?.title ?? TITLES[job.state] ?? REFUSALS.not_matched,
    lesson: lessonOf(job),
    when: several ? spanOf(days.map((day) => day.date)) : formatDate(job.date, 'dddd D MMMM'),
    times: times.size > 1 ? 'Times differ from day to day' : [...times][0],
    days: several ? days.map((day) => `${formatDate(day.date)}, ${timesOf({ ...job, ...day })}`) : [],
    school: `${job.school.name} (${SCHOOL_TYPES[job.school.type]})`,
    travel: job.travel_mode && travelOf(job),
    warnings: warningsOf(job, now),
    onOffer: isOnOffer(job),
    off: !isOnOffer(job) && job.state !== 'yours',
    accept: job.state === 'available' && (several ? `Accept all ${days.length} days` : 'Accept'),
  };
}
