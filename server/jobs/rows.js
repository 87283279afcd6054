import { sql } from 'kysely';
import { headlineOf } from '../../rules/wording.js';
import { first } from '../db/queries.js';
import { found } from '../errors.js';
import { JOB_COLUMNS } from '../matching/rule.js';

export const describe = (job) => `${headlineOf(job)} at ${job.school_name}`;

export const jobRow = async (ctx, id) =>
  found(
    await first(
      ctx,
      sql`select ${sql.raw(JOB_COLUMNS)} from jobs j join schools s on s.id = j.school_id where j.id = ${id}`,
    ),
    'job',
  );
