import { sql } from 'kysely';
import { REFUSALS } from '../../rules/catalogue.js';
import { formatDate } from '../../rules/time.js';
import { isTeacher } from '../accounts/users.js';
import { first } from '../db/queries.js';
import { conflict, invalid } from '../errors.js';
import { fits } from '../matching/rule.js';
import { tellHolders } from '../push/notices.js';
import { setHolder } from './bookings.js';
import { closeOffer, turnDown } from './respond.js';
import { idsOf, lockDays } from './rows.js';

// What a coordinator records after ringing a teacher.

const jobFits = fits('jobs');

async function lockTeacher(tx, id, field = 'user_id') {
  await tx.lockRow('users', id);
  if (!(await isTeacher(tx, id))) throw invalid({ [field]: 'Choose an approved teacher' });
}

/** Books these open, locked days for a teacher, all or none. Only a clash or a bar stands in the way. */
export async function bookDays(tx, coordinator, days, holder, field) {
  await lockTeacher(tx, holder, field);
  const obstacles = sql`select * from ${jobFits(tx)} as f
    where job_id ${tx.anyOf(idsOf(days))} and user_id = ${holder} and misfit_clash + misfit_barred > 0`;
  await tellHolders(tx, idsOf(days), async () => {
    if (await setHolder(tx, days, { holder, by: coordinator.id, onlyIf: sql`not exists (${obstacles})` })) return;
    const { misfit_barred, clash_date } = await first(tx, obstacles);
    throw misfit_barred
      ? conflict('barred', 'This teacher is on this school’s Do not send list')
      : conflict('overlap', `This teacher has another job at that time on ${formatDate(clash_date)}`);
  });
}

/** Gives an open or unfilled job, or every day of its run, to a teacher. */
export async function bookJob(tx, coordinator, id, { user_id, revision }) {
  const job = await lockDays(tx, id, revision);
  if (job.assigned_to === user_id) return;
  if (job.status === 'assigned') throw conflict('taken', REFUSALS.taken);
  if (job.status === 'cancelled') throw conflict('cancelled', 'This job was cancelled. Reopen it first');
  await bookDays(tx, coordinator, job.offer, user_id);
  closeOffer(tx, job.offer, user_id);
}

export async function noteSaidNo(tx, id, { user_id, reason }) {
  const job = await lockDays(tx, id);
  await lockTeacher(tx, user_id);
  if (job.assigned_to === user_id) throw conflict('held', 'This teacher has accepted the job. Replace them instead');
  await turnDown(tx, user_id, id, reason);
}
