import { sql } from 'kysely';
import { endInvitations } from '../accounts/invitations.js';
import { endOfferLinks } from '../accounts/offer-links.js';
import { named } from '../accounts/users.js';
import { first } from '../db/queries.js';
import { conflict, found, refuseIfStale } from '../errors.js';
import { rematch } from '../jobs/rematch.js';
import { replaceJobsOf } from '../jobs/replacing.js';
import { planWarnings } from './warnings.js';

// Whether someone is a teacher, and under what name, however they became one. users.revision rises with each change.

/** Whether the user u is a teacher, or has been. */
export const EVER_TAUGHT = sql`(u.role = 'teacher' or u.withdrawn_at is not null)`;

/** The same, or an applicant whom coordinators can see. */
export const ON_THE_BOOKS = sql`(${EVER_TAUGHT}
  or exists (select 1 from applications a where a.user_id = u.id and a.submitted_at is not null))`;

export const TEACHER_CHANGED = 'Someone else has changed this teacher’s details';

/** The account of anyone who is or was a teacher, or else fits `who`. */
export const teacherRow = async (ctx, id, who = EVER_TAUGHT) =>
  found(await first(ctx, sql`select * from users u where u.id = ${id} and ${who}`), 'teacher');

export async function lockTeacher(tx, id) {
  await tx.lockRow('users', id);
  return teacherRow(tx, id);
}

export function refuseIfFormer(teacher) {
  if (teacher.role !== 'teacher') throw conflict('not_a_teacher', 'They are no longer a teacher');
  return teacher;
}

async function reviseUser(tx, id, columns) {
  tx.publish({ type: 'changed', user_ids: [id] });
  tx.publish({ type: 'desk' });
  return tx.db
    .updateTable('users')
    .set({ ...columns, revision: sql`revision + 1` })
    .where('id', '=', id)
    .returning('cleared_until')
    .executeTakeFirst();
}

export const admitTeacher = (tx, user_id) =>
  rematch(tx, { user_id }, 'none', async () => {
    const { cleared_until } = await reviseUser(tx, user_id, { role: 'teacher', withdrawn_at: null });
    if (cleared_until) await planWarnings(tx);
  });

/** A pause ends too, since what was being looked into has been settled. */
export async function withdrawTeacher(tx, user_id) {
  await rematch(tx, { user_id }, 'none', () =>
    reviseUser(tx, user_id, { role: 'applicant', withdrawn_at: tx.now(), paused_at: null, paused_by: null }),
  );
  await replaceJobsOf(tx, user_id, 'withdrawn');
  await endOfferLinks(tx, user_id);
  await endInvitations(tx, user_id);
}

/** Their bookings and account stay. Ending a pause alerts them to the open jobs that they have not had. */
export const setPaused = (tx, coordinatorId, user_id, { paused, revision }) =>
  rematch(tx, { user_id }, 'new', async () => {
    const teacher = refuseIfFormer(await teacherRow(tx, user_id));
    if (Boolean(teacher.paused_at) === paused) return;
    refuseIfStale(revision, teacher.revision, TEACHER_CHANGED);
    await reviseUser(tx, user_id, { paused_at: paused ? tx.now() : null, paused_by: paused ? coordinatorId : null });
  });

/** A name or phone number that is left out stays as it is. */
export async function changeDetails(tx, user_id, form) {
  const teacher = await lockTeacher(tx, user_id);
  const { name = teacher.name, phone = teacher.phone, revision } = form;
  if (name === teacher.name && phone === teacher.phone) return;
  refuseIfStale(revision, teacher.revision, TEACHER_CHANGED);
  await reviseUser(tx, user_id, { ...named(name), phone });
  // Any application shows both, so a form opened before this must not put the old ones back.
  await sql`update applications set version = version + 1 where user_id = ${user_id}`.execute(tx.db);
}
