import { sql } from 'kysely';
import { minutesAfter } from '../../rules/time.js';
import { all, bit, first } from '../db/queries.js';
import { notify } from '../push/notify.js';
import { MB, NoRoom, warnOfSpace } from './room.js';
import { removeUploads } from './uploads.js';

// The documents of all unsubmitted applications share one space. When it is full, other drafts give way to the one
// being written, so that whoever filled it cannot keep everyone else out.

const DRAFT_SPACE_MB = 1000;
const IN_USE_MINUTES = 24 * 60;

/** Removes a draft's documents, unless it was touched since it was read. What was typed stays. Returns whether it did. */
export async function emptyDraft(tx, { id, user_id, version, updated_at }) {
  await tx.lockRow('users', user_id);
  const unchanged = await first(
    tx,
    sql`update applications set version = version + 1
      where id = ${id} and status = 'draft' and version = ${version} and updated_at = ${updated_at} returning id`,
  );
  if (!unchanged) return false;

  const removed = await all(tx, sql`delete from documents where application_id = ${id} returning file_path`);
  tx.publish({ type: 'changed', user_ids: [user_id] });
  const files = removed.map((document) => document.file_path);
  tx.afterCommit(() => removeUploads(tx, files));
  return true;
}

/** Documents are recorded one at a time, so that each sees the room that the last one took. Take it before any user. */
export const lockDraftSpace = (tx) =>
  tx.insertMany(
    'upkeep',
    [{ name: 'document_added', at: tx.now() }],
    'on conflict (name) do update set at = excluded.at',
  );

const EMPTIED = {
  kind: 'application',
  title: 'Add your documents again',
  body: 'The space for unsubmitted applications ran out, so your draft’s documents were removed. Your answers are kept.',
};

/**
 * Makes room for `bytes` more in a draft that has `own` already. Drafts untouched for a day give way first, and then
 * those that hold at least as much as this one; the largest of each go first. So a first document always has room.
 */
export async function makeRoomInDraft(tx, { id, own }, bytes) {
  const space = tx.config.draftSpaceMb ?? DRAFT_SPACE_MB;
  const others = await all(
    tx,
    sql`select a.id, a.user_id, a.version, a.updated_at, sum(d.size_bytes) as held,
        ${bit(sql`a.updated_at > ${minutesAfter(tx.now(), -IN_USE_MINUTES)}`)} as in_use
      from applications a join documents d on d.application_id = a.id where a.status = 'draft' and a.id <> ${id}
      group by a.id order by in_use, held desc, a.updated_at`,
  );
  const advice = `Unsubmitted applications have filled the ${space} MB that they share (DRAFT_SPACE_MB).`;

  let over = others.reduce((sum, draft) => sum + draft.held, own + bytes - space * MB);
  for (const draft of others) {
    if (over <= 0 || (draft.in_use && draft.held < own)) break;
    if (!(await emptyDraft(tx, draft))) continue;
    over -= draft.held;
    await notify(tx, [{ user_id: draft.user_id, ...EMPTIED }]);
    if (draft.in_use) await warnOfSpace(tx, 'crowding', 'Applicants’ uploads are running out of room', advice);
  }
  if (over > 0) {
    const message = 'There is no room for more documents just now. Submit with those you have, and tell the agency';
    throw new NoRoom('no_room', message, advice);
  }
}
