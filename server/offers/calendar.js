import ical from 'ical-generator';
import { lessonOf } from '../../rules/wording.js';
import { oneLine } from '../mail/text.js';
import { isHeld } from './days.js';

const FILE = { filename: 'booking.ics', contentType: 'text/calendar; charset=utf-8' };

/** A calendar replaces an event only with one of a higher number. A school's new address does not revise its jobs. */
const sequenceOf = ({ revision, school }) => revision * 1000 + Math.min(school.revision, 999);

// Calendars are often shared, so an event has neither the job's notes nor a link that answers for its teacher.
const eventOf = (day, { config: { agency }, now }) => ({
  id: `${day.id}@supply-teacher-jobs`,
  sequence: sequenceOf(day),
  stamp: new Date(now()),
  start: new Date(day.starts_at),
  end: new Date(day.ends_at),
  status: isHeld(day) ? 'CONFIRMED' : 'CANCELLED',
  // Some calendars show a cancelled event like any other.
  summary: oneLine(`${isHeld(day) ? '' : 'Cancelled: '}${lessonOf(day)} at ${day.school.name}`),
  location: oneLine(`${day.school.name}, ${day.school.address}`),
  description: oneLine([`Booked through ${agency.name}`, agency.phone, agency.email].filter(Boolean).join(', ')),
});

/** One event for each of a teacher's booked days, in UTC, as an attachment. */
export const calendarFile = (ctx, days) => ({
  ...FILE,
  content: ical({
    prodId: '//supply-teacher-jobs//bookings//EN',
    method: 'PUBLISH',
    events: days.map((day) => eventOf(day, ctx)),
  }).toString(),
});

export const sendCalendar = (ctx, reply, days) =>
  reply
    .type(FILE.contentType)
    .headers({ 'content-disposition': `attachment; filename="${FILE.filename}"`, 'cache-control': 'no-store' })
    .send(calendarFile(ctx, days).content);
