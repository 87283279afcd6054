import { sql } from 'kysely';
import { lessonOf, spanOf, whenOf } from '../../rules/wording.js';
import { takesMail } from '../accounts/addresses.js';
import { makeOfferLinks } from '../accounts/offer-links.js';
import { first } from '../db/queries.js';
import { mailKind } from '../mail/sender.js';
import { bookedDays, isHeld } from './days.js';
import { jobMessage, missedRecords, recordJobMail } from './job-mail.js';

/** A paragraph for each school: its address, and the days there. */
const bySchool = (days) =>
  [...new Map(days.map(({ school }) => [school.id, school])).values()].map(({ id, name, address }) => [
    name,
    address,
    ...days.filter((day) => day.school_id === id).map((day) => `${whenOf(day)} · ${lessonOf(day)}`),
  ]);

/** The confirmation of a booking that was not made in the app. It lists all the teacher's coming days in that cover. */
export const bookingMail = mailKind({
  async write(tx, { user, job_id, notice_id }) {
    // A notice that was replaced has a successor, with mail of its own.
    const replaced = notice_id && !(await first(tx, sql`select 1 from notifications where id = ${notice_id}`));
    if (replaced || !takesMail(user) || user.role !== 'teacher') return undefined;
    const days = await bookedDays(tx, user.id, [job_id]);
    const held = days.filter((day) => isHeld(day) && day.ends_at > tx.now());
    const [job] = held;
    if (!job) return undefined;

    const records = notice_id ? await missedRecords(tx, [notice_id]) : [];
    const links = await makeOfferLinks(tx, [{ user_id: user.id, job }]);
    const when = held.length > 1 ? spanOf(held.map((day) => day.date)) : whenOf(job);
    const action = records.length ? 'Tell us that you have seen this, and read how to arrive' : 'How to arrive';
    return jobMessage(tx, user, {
      subject: `You are booked: ${lessonOf(job)} · ${when} at ${job.school.name}`,
      paragraphs: [
        records.length ? [records[0].title, ...records[0].body.split('\n')] : 'You are booked',
        ...bySchool(held),
        [`${action}: ${links[0].url}`, 'After the day, the same link takes your timesheet.'],
      ],
      ...{ records, links, days },
    });
  },
  record: recordJobMail,
});
