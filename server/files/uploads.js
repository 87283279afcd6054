import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { FILE_TOO_LARGE, LIMITS } from '../../rules/limits.js';
import { invalid, Refusal } from '../errors.js';
import { extensionOf, isPicture } from './kinds.js';
import { redrawIfOld } from './old-plans.js';
import { redraw } from './pictures.js';
import { withRoomFor } from './room.js';

export { DOCUMENTS, LESSON_PLANS, PHOTOS } from './kinds.js';

const PRIVATE = { mode: 0o600, flush: true };

export const MULTIPART_LIMITS = { fileSize: LIMITS.fileBytes, files: 1, fields: 10, fieldSize: 1000 };

export const uploadPath = (ctx, name) => path.join(ctx.uploadsDir, name);
export const removeUploads = (ctx, names) =>
  Promise.all(names.filter(Boolean).map((name) => rm(uploadPath(ctx, name), { force: true })));

/** Removes what a crash left of files that were arriving. No request lasts an hour. */
export async function removeAbandonedUploads(ctx) {
  for (const name of await readdir(ctx.uploadsDir)) {
    const file = name.endsWith('.part') && (await stat(uploadPath(ctx, name)).catch(() => undefined));
    if (file && file.mtimeMs < Date.now() - 3_600_000) await removeUploads(ctx, [name]);
  }
}

/** Errors of the disk are ours. Any other while a body is read means that the body is broken. */
function blameSender(error) {
  if (error.syscall || error.statusCode === 413) throw error;
  throw invalid({ file: 'Attach one file' });
}

/** React Native percent-encodes a file's name, and browsers do not. Only what it could have written is decoded. */
function nameOf({ filename }) {
  try {
    const decoded = decodeURIComponent(filename);
    return encodeURIComponent(decoded) === filename ? decoded : filename;
  } catch {
    return filename;
  }
}

/** Judges a file by its content, leaves it as it is to be stored, and gives its extension. */
async function prepare(file, kind) {
  const extension = await extensionOf(file);
  if (!kind.extensions.includes(extension)) throw invalid({ file: kind.message });
  if (!kind.longestSide || !isPicture(extension)) return extension;
  await writeFile(file, await redraw(file, kind.longestSide), PRIVATE);
  return 'jpg';
}

async function partOf(request) {
  const part = await request.file().catch(blameSender);
  if (!part) throw invalid({ file: 'Attach one file' });
  return part;
}

function refuseIfCutShort(part) {
  if (part.file.truncated) throw new Refusal(413, 'too_large', FILE_TOO_LARGE);
}

/** Streams the request's file to disk, and calls `keep` to record it. Unless `keep` succeeds, nothing of it stays. */
export const receiveUpload = (ctx, request, kind, keep) =>
  withRoomFor(ctx, request, async () => {
    const part = await partOf(request);
    const stem = randomUUID();
    let stored = `${stem}.part`;
    try {
      const arrived = uploadPath(ctx, stored);
      await pipeline(part.file, createWriteStream(arrived, PRIVATE)).catch(blameSender);
      refuseIfCutShort(part);

      const file_path = `${stem}.${await prepare(arrived, kind)}`;
      const { size } = await stat(arrived);
      await rename(arrived, uploadPath(ctx, file_path));
      stored = file_path;

      const fields = Object.fromEntries(Object.entries(part.fields).map(([name, { value }]) => [name, value]));
      return await keep({ file_path, size_bytes: size, filename: nameOf(part), fields });
    } catch (error) {
      await removeUploads(ctx, [stored]);
      throw error;
    }
  });

/** The request's file, in memory, for one that is read and not kept. */
export async function receiveBytes(request) {
  const part = await partOf(request);
  const bytes = await buffer(part.file).catch(blameSender);
  refuseIfCutShort(part);
  return bytes;
}

/** Sends a stored file so that no browser will run it as a page. */
export async function sendUpload(ctx, reply, name) {
  await redrawIfOld(ctx, name, reply.request.user);
  return reply
    .header('content-disposition', 'attachment')
    .header('content-security-policy', "default-src 'none'; sandbox")
    .sendFile(name, ctx.uploadsDir, { cacheControl: false });
}
