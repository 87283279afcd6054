import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileTypeFromFile } from 'file-type';
import { FILE_TOO_LARGE, LIMITS } from '../../rules/limits.js';
import { invalid, Refusal } from '../errors.js';

export const IMAGES = { extensions: ['jpg', 'png', 'webp'], message: 'Choose a JPEG, PNG or WebP picture' };
export const DOCUMENTS = {
  extensions: ['pdf', ...IMAGES.extensions],
  message: 'Choose a PDF, or a JPEG, PNG or WebP picture',
};

export const LESSON_PLANS = DOCUMENTS;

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

/**
 * Streams the request's file to disk, judges its type by its content, and calls `keep` to record it.
 * Unless `keep` succeeds, nothing of the file stays.
 */
export async function receiveUpload(ctx, request, accepted, keep) {
  const part = await request.file().catch(blameSender);
  if (!part) throw invalid({ file: 'Attach one file' });

  const stem = randomUUID();
  let stored = `${stem}.part`;
  try {
    const target = createWriteStream(uploadPath(ctx, stored), { mode: 0o600, flush: true });
    await pipeline(part.file, target).catch(blameSender);
    if (part.file.truncated) throw new Refusal(413, 'too_large', FILE_TOO_LARGE);

    const type = await fileTypeFromFile(uploadPath(ctx, stored));
    if (!accepted.extensions.includes(type?.ext)) throw invalid({ file: accepted.message });
    await rename(uploadPath(ctx, stored), uploadPath(ctx, `${stem}.${type.ext}`));
    stored = `${stem}.${type.ext}`;

    const fields = Object.fromEntries(Object.entries(part.fields).map(([name, { value }]) => [name, value]));
    return await keep({ file_path: stored, size_bytes: target.bytesWritten, filename: part.filename, fields });
  } catch (error) {
    await removeUploads(ctx, [stored]);
    throw error;
  }
}

/** Sends a stored file so that no browser will run it as a page. */
export const sendUpload = (ctx, reply, name) =>
  reply
    .header('content-disposition', 'attachment')
    .header('content-security-policy', "default-src 'none'; sandbox")
    .sendFile(name, ctx.uploadsDir, { cacheControl: false });
