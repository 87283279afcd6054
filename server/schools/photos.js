import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { LIMITS } from '../../rules/limits.js';
import { first } from '../db/queries.js';
import { IMAGES, receiveUpload, removeUploads, uploadPath } from '../files/uploads.js';
import { conflict, found, invalid } from '../errors.js';
import { schoolRow } from './schools.js';

const LONGEST_SIDE = 1600;
const MOST_PIXELS = 120_000_000;

/** Upright, small enough for a phone, and with no metadata: sharp drops it all unless asked, location included. */
async function shrink(file) {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp(file, { limitInputPixels: MOST_PIXELS })
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer()
    .catch(() => {
      throw invalid({ file: 'This picture is damaged, or has too many pixels' });
    });
}

export const addPhoto = (ctx, school_id, request) =>
  receiveUpload(ctx, request, IMAGES, async ({ file_path }) => {
    // The smaller picture replaces the upload under a name of its own, since it is a JPEG whatever that was.
    const photo = { id: newId(), school_id, file_path: `${randomUUID()}.jpg` };
    try {
      await writeFile(uploadPath(ctx, photo.file_path), await shrink(uploadPath(ctx, file_path)), {
        mode: 0o600,
        flush: true,
      });
      await ctx.write(async (tx) => {
        await tx.lockRow('schools', school_id);
        await schoolRow(tx, school_id);
        const { held } = await first(
          tx,
          sql`select count(*) as held from school_photos where school_id = ${school_id}`,
        );
        if (held >= LIMITS.photos) throw conflict('too_many', `A school can have at most ${LIMITS.photos} photos`);
        await tx.insertMany('school_photos', [photo]);
      });
    } catch (error) {
      await removeUploads(ctx, [photo.file_path]);
      throw error;
    }
    await removeUploads(ctx, [file_path]);
  });

export const photoRow = async (ctx, id) =>
  found(await first(ctx, sql`select * from school_photos where id = ${id}`), 'photo');

export async function removePhoto(ctx, id) {
  const { file_path } = await photoRow(ctx, id);
  await ctx.db.deleteFrom('school_photos').where('id', '=', id).execute();
  await removeUploads(ctx, [file_path]);
}
