import { statfs } from 'node:fs/promises';
import { sql } from 'kysely';
import { LIMITS } from '../../rules/limits.js';
import { first } from '../db/queries.js';
import { Refusal } from '../errors.js';

// Anyone can sign up and upload, and a full disk stops every accept. So uploads stop well before it is full.

const MB = 1024 * 1024;
const DISK_RESERVE_MB = 500;
const DRAFT_SPACE_MB = 1000;

/** The bytes that this process has made room for, and not yet recorded. */
let arriving = 0;

function refuse(ctx, code, advice) {
  ctx.log.warn(`An upload was refused: ${advice}`);
  throw new Refusal(507, code, 'The server has no room for more files, so this was not saved. Please tell the agency');
}

async function refuseIfDiskLow(ctx) {
  const { bavail, bsize } = await statfs(ctx.uploadsDir);
  const reserve = ctx.config.diskReserveMb ?? DISK_RESERVE_MB;
  if (bavail * bsize - arriving < reserve * MB) {
    refuse(ctx, 'disk_full', `it would leave less than DISK_RESERVE_MB (${reserve}) for the database`);
  }
}

/** Someone whom a coordinator has asked for more has submitted already, and is never turned away for this. */
async function refuseIfDraftsFull(ctx, user, unrecorded) {
  const { status, held } = await first(
    ctx,
    sql`select (select status from applications where user_id = ${user.id}) as status,
      (select sum(d.size_bytes) from applications a join documents d on d.application_id = a.id
        where a.status = 'draft') as held`,
  );
  const space = ctx.config.draftSpaceMb ?? DRAFT_SPACE_MB;
  if (status !== 'info_needed' && held + unrecorded > space * MB) {
    refuse(ctx, 'no_room', `unsubmitted applications would hold more than DRAFT_SPACE_MB (${space})`);
  }
}

/** Runs `store` if there is room for the request's file. It is judged by its stated length, before any is read. */
export async function withRoomFor(ctx, { headers, user }, store) {
  const bytes = Math.min(Number(headers['content-length'] ?? Infinity), LIMITS.fileBytes);
  arriving += bytes;
  try {
    if (user.role === 'applicant') await refuseIfDraftsFull(ctx, user, arriving);
    await refuseIfDiskLow(ctx);
    return await store();
  } finally {
    arriving -= bytes;
  }
}
