import { sql } from 'kysely';
import { REFUSALS } from '../../rules/catalogue.js';
import * as field from '../../rules/fields.js';
import { rejectionForm, timesheetForm } from '../../rules/forms.js';
import { first } from '../db/queries.js';
import { checked, conflict } from '../errors.js';
import { acceptJob, refuseIfTaken, rejectJob } from '../jobs/respond.js';
import { markOpened } from '../push/inbox.js';
import { confirmBooking } from '../push/mail-due.js';
import { dayOfJob } from '../timesheets/days.js';
import { editTimesheet, submitTimesheet } from '../timesheets/timesheets.js';
import { comingDay, findLink, jobFor } from './links.js';

// The forms of a link's page. Each names what the page showed, and is refused if that is no longer so.

const AGAIN = 'That answer could not be read. Please try again';
const version = () => field.whole(1, 2 ** 31 - 1, AGAIN);
const shownForm = rejectionForm.shape({ version: version().required(AGAIN), notice_id: field.id(AGAIN) });

const changed = () => conflict('changed', REFUSALS.changed);

/** A run that has lost the day that the page led with is no longer what the page offered. */
async function refuseIfMovedOn(tx, jobId) {
  if (((await comingDay(tx, jobId)) ?? jobId) !== jobId) throw changed();
}

const bookingOf = (tx, user, jobId) =>
  first(tx, sql`select id from bookings where job_id = ${jobId} and user_id = ${user.id} and ended_at is null`);

async function accept(tx, user, jobId, { version }) {
  await refuseIfMovedOn(tx, jobId);
  const earlier = await bookingOf(tx, user, jobId);
  await acceptJob(tx, user, jobId, version);
  // The message takes the booking's id, so two taps at once queue one.
  if (!earlier) await confirmBooking(tx, { ...(await bookingOf(tx, user, jobId)), user_id: user.id, job_id: jobId });
}

async function reject(tx, user, jobId, { reason }) {
  await refuseIfMovedOn(tx, jobId);
  await rejectJob(tx, user, jobId, reason);
}

async function see(tx, user, jobId, { version, notice_id }) {
  const job = await jobFor(tx, user, jobId);
  if (!job?.notice) return;
  if (job.notice.id !== notice_id || job.version !== version) throw changed();
  await markOpened(tx, user, { id: notice_id });
}

/** Only the form of a timesheet that was already sent has a version. */
async function claim(tx, user, job_id, { version, ...form }) {
  const sent = version && (await dayOfJob(tx, job_id))?.id;
  if (sent) await editTimesheet(tx, user.id, sent, { version, ...form });
  else await submitTimesheet(tx, user.id, { job_id, ...form });
}

const ANSWERS = {
  accept: [shownForm, accept],
  reject: [shownForm, reject],
  seen: [shownForm, see],
  timesheet: [timesheetForm.shape({ version: version() }), claim],
};

const answerForm = field.record({
  answer: field.choice(Object.keys(ANSWERS), AGAIN).default('accept'),
  job_id: field.id(AGAIN),
});

/** Acts on a posted form, and gives its `{answer, jobId}`. */
export async function answerOffer(ctx, secret, body) {
  const { answer, job_id } = checked(answerForm, body);
  const [schema, act] = ANSWERS[answer];
  // Dead links, and those who lost the race for a job, are answered without queueing for a lock.
  const { user, jobId } = await findLink(ctx, secret, job_id);
  const form = checked(schema, body);
  if (answer === 'accept') await refuseIfTaken(ctx, user, jobId);
  await ctx.write((tx) => act(tx, user, jobId, form));
  return { answer, jobId };
}
