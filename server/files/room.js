import { statfs } from 'node:fs/promises';
import { sql } from 'kysely';
import { LIMITS } from '../../rules/limits.js';
import { londonDate } from '../../rules/time.js';
import { first } from '../db/queries.js';
import { Refusal, tooOften } from '../errors.js';
import { notifyCoordinators } from '../push/notify.js';

// Anyone can sign up and upload, and a full disk stops every accept. So uploads stop well before it is full.

export const MB = 1024 * 1024;
const DISK_RESERVE_MB = 500;
const MOST_AT_ONCE = 2 * LIMITS.documents;

/** The uploads that this process has made room for, and not yet recorded, as `{userId, bytes}`. */
const arriving = new Set();

/** A refusal for lack of space. Its `advice` is for coordinators and the log. */
export class NoRoom extends Refusal {
  constructor(code, message, advice) {
    super(507, code, message);
    this.advice = advice;
  }
}

/** Coordinators hear of each `trouble` once a day, however many uploads meet it. */
export async function warnOfSpace(tx, trouble, title, advice) {
  const isNews = await first(
    tx,
    sql`insert into upkeep (name, at) values (${`warned_of_${trouble}`}, ${londonDate(tx.now())})
      on conflict (name) do update set at = excluded.at where upkeep.at <> excluded.at returning name`,
  );
  if (isNews)
    await notifyCoordinators(tx, { kind: 'staffing', title, body: `${advice} Tell whoever runs the server.` });
}

async function refuseIfDiskLow(ctx) {
  const { bavail, bsize } = await statfs(ctx.uploadsDir);
  const reserve = ctx.config.diskReserveMb ?? DISK_RESERVE_MB;
  if ([...arriving].reduce((free, { bytes }) => free - bytes, bavail * bsize) >= reserve * MB) return;
  throw new NoRoom(
    'disk_full',
    'The server has no room for more files, so this was not saved. Please tell the agency',
    `The disk is nearly full, and its last ${reserve} MB are kept for the database (DISK_RESERVE_MB).`,
  );
}

async function report(ctx, { code, advice }) {
  ctx.log.warn(`An upload was refused. ${advice}`);
  await ctx.write((tx) => warnOfSpace(tx, code, 'Uploads are being refused', advice));
}

/** Runs `store` if the disk has room for the request's file. It is judged by its stated length, before any is read. */
export async function withRoomFor(ctx, { headers, user }, store) {
  // Otherwise one stranger's stalled uploads could claim the whole disk.
  if (user.role === 'applicant' && [...arriving].filter(({ userId }) => userId === user.id).length >= MOST_AT_ONCE)
    throw tooOften('Wait for your other uploads to finish');

  const upload = { userId: user.id, bytes: Math.min(Number(headers['content-length'] ?? Infinity), LIMITS.fileBytes) };
  arriving.add(upload);
  try {
    await refuseIfDiskLow(ctx);
    return await store();
  } catch (error) {
    if (error instanceof NoRoom) await report(ctx, error);
    throw error;
  } finally {
    arriving.delete(upload);
  }
}
