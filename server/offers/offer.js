import { isOnOffer } from '../../rules/catalogue.js';
import { blockOn } from '../matching/views.js';
import { readSchool } from '../schools/schools.js';
import { dayOfJob } from '../timesheets/days.js';
import { bookedDays, isHeld, offeredDays } from './days.js';
import { comingDay, deadLink, jobFor } from './links.js';

/** Which of a teacher's booked days leads their page: the link's own or the next that they hold, or else the last. */
function leadingDay(days, jobId, now) {
  const held = days.filter(isHeld);
  const coming = held.filter((day) => day.ends_at > now);
  const own = (some) => some.find((day) => day.id === jobId);
  return own(coming) ?? coming[0] ?? own(days) ?? held.at(-1) ?? days.at(-1);
}

/** The day that a link's page is about, and the teacher's booked days in its cover. */
export async function followLink(ctx, { user, jobId, chosen }) {
  const booked = await bookedDays(ctx, user.id, [jobId]);
  const wasBooked = (id) => booked.some((day) => day.id === id);
  const id = wasBooked(jobId) ? jobId : await comingDay(ctx, jobId);
  let job = id && (await jobFor(ctx, user, id));
  if (booked.length && (!job || (wasBooked(id) && !chosen && !isOnOffer(job)))) {
    job = await jobFor(ctx, user, job?.notice?.job_id ?? leadingDay(booked, jobId, ctx.now()).id);
  }
  if (!job) throw deadLink();
  return { job, booked };
}

/** All that a link's page shows, as it is now. Only a holder is told how to get into a school. */
export async function readOffer(ctx, link) {
  const { job, booked } = await followLink(ctx, link);
  const [timesheets, schools] = [[], []];
  const coming = booked.filter((day) => day.ends_at > ctx.now());
  for (const day of booked.filter((each) => isHeld(each) && !coming.includes(each))) {
    const timesheet = await dayOfJob(ctx, day.id);
    if (timesheet?.user_id === link.user.id) timesheets.push({ day, timesheet });
  }
  for (const id of new Set(isHeld(job) ? coming.filter(isHeld).map((day) => day.school_id) : []))
    schools.push(await readSchool(ctx, link.user, id));
  const offered = await offeredDays(ctx, link.user.id, job.id);
  const isShown = ({ id }) => id === job.id || job.days?.some((day) => day.id === id);
  const block = job.state === 'not_matched' && (await blockOn(ctx, link.user.id, job.id));
  return { job, block, coming, timesheets, schools, offered: offered.filter((day) => !isShown(day)) };
}
