import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { LIMITS } from '../../rules/limits.js';
import { first } from '../db/queries.js';
import { PHOTOS, receiveUpload, removeUploads } from '../files/uploads.js';
import { conflict, found } from '../errors.js';
import { reviseSchool, schoolRow } from './schools.js';

async function keepPhoto(tx, school_id, file_path) {
  await tx.lockRow('schools', school_id);
  await schoolRow(tx, school_id);
  const { held } = await first(tx, sql`select count(*) as held from school_photos where school_id = ${school_id}`);
  if (held >= LIMITS.photos) throw conflict('too_many', `A school can have at most ${LIMITS.photos} photos`);
  await tx.insertMany('school_photos', [{ id: newId(), school_id, file_path }]);
  await reviseSchool(tx, school_id);
}

export const addPhoto = (ctx, school_id, request) =>
  receiveUpload(ctx, request, PHOTOS, ({ file_path }) => ctx.write((tx) => keepPhoto(tx, school_id, file_path)));

export const photoRow = async (ctx, id) =>
  found(await first(ctx, sql`select * from school_photos where id = ${id}`), 'photo');

export const removePhoto = (ctx, id) =>
  ctx.write(async (tx) => {
    const { school_id, file_path } = await photoRow(tx, id);
    await reviseSchool(tx, school_id);
    await tx.db.deleteFrom('school_photos').where('id', '=', id).execute();
    tx.afterCommit(() => removeUploads(ctx, [file_path]));
  });
