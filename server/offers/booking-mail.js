import { sql } from 'kysely';
import { lessonOf, spanOf, whenOf } from '../../rules/wording.js';
import { takesMail } from '../accounts/addresses.js';
import { makeOfferLinks } from '../accounts/offer-links.js';
import { distinct, first, groupBy } from '../db/queries.js';
import { mailKind } from '../mail/sender.js';
import { bookedDays, isHeld } from './days.js';
import { jobMessage, missedRecords, recordJobMail } from './job-mail.js';

/** A paragraph for each school: its address, and the days there. */
const bySchool = (days) =>
  [...groupBy(days, (day) => day.school_id).values()].map((there) => [
    there[0].school.name,
    there[0].school.address,
    ...there.map((day) => `${whenOf(day)} · ${lessonOf(day)}`),
  ]);

const bookingsOf = (tx, user, jobIds) => sql`job_id ${tx.anyOf(jobIds)} and user_id = ${user.id} and ended_at is null`;

/** An edit to a booking that is still unseen is told as a booking again. Its email must not look like a repeat. */
const isCorrection = (tx, user, { job_ids }) =>
  first(tx, sql`select 1 from bookings where ${bookingsOf(tx, user, job_ids)} and emailed_at is not null limit 1`);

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
    const [notice] = records;
    const title = notice && (await isCorrection(tx, user, notice)) ? 'Your booking has changed' : 'You are booked';
    const when = held.length > 1 ? spanOf(held.map((day) => day.date)) : whenOf(job);
    const action = notice ? 'Tell us that you have seen this, and read how to arrive' : 'How to arrive';
    const links = await makeOfferLinks(tx, [{ user_id: user.id, job }]);
    const message = await jobMessage(tx, user, {
      subject: `${title}: ${lessonOf(job)} · ${when} at ${job.school.name}`,
      paragraphs: [
        [title, ...(notice?.body.split('\n') ?? [])],
        ...bySchool(held),
        [`${action}: ${links[0].url}`, 'After the day, the same link takes your timesheet.'],
      ],
      ...{ records, links, days },
    });
    return { ...message, jobIds: distinct(held, 'id') };
  },

  async record(tx, outcome) {
    await recordJobMail(tx, outcome);
    for (const { order, jobIds } of outcome.sent)
      await sql`update bookings set emailed_at = ${tx.now()} where ${bookingsOf(tx, order.user, jobIds)}`.execute(
        tx.db,
      );
  },
});
