import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { OperatorError } from '../errors.js';
import { all, first } from '../db/queries.js';
import { importInUse } from './lookup.js';

// SQLite has one writer at a time, so every transaction here is short, and a running server writes in between.

const DELETE_BATCH = 10_000;
const PAUSE_MS = 15;

const newest = async (ctx) => (await first(ctx, sql`select max(generation) as newest from postcode_imports`)).newest;

const begin = (ctx) =>
  ctx.write(async (tx) => {
    await tx.lockMatching();
    const generation = ((await newest(tx)) ?? 0) + 1;
    await tx.insertMany('postcode_imports', [{ generation }]);
    return generation;
  });

/** A later import takes this one for abandoned, and clears its rows. */
async function refuseIfOvertaken(tx, generation) {
  if ((await newest(tx)) !== generation) throw new OperatorError('Another import has started, so this one has stopped');
}

async function finish(ctx, generation) {
  const { postcodes } = await first(
    ctx,
    sql`select count(*) as postcodes from postcodes where generation = ${generation}`,
  );
  await ctx.write(async (tx) => {
    await tx.lockMatching();
    await refuseIfOvertaken(tx, generation);
    await tx.db
      .updateTable('postcode_imports')
      .set({ postcodes, finished_at: tx.now() })
      .where('generation', '=', generation)
      .execute();
  });
  return postcodes;
}

async function deleteGeneration(ctx, generation) {
  if (!(await first(ctx, sql`select min(postcode) as lowest from postcodes where generation = ${generation}`)).lowest)
    return;
  // A planner that has not counted the rows sorts them all to find each batch's edge.
  await ctx.engine.noteBulkLoad('postcodes');
  for (let after = ''; after !== undefined;) {
    const rest = sql`from postcodes where generation = ${generation} and postcode > ${after}`;
    const edge = await first(
      ctx,
      sql`select postcode ${rest} order by postcode limit 1 offset ${sql.lit(DELETE_BATCH)}`,
    );
    await sql`delete ${rest} ${edge ? sql`and postcode <= ${edge.postcode}` : sql``}`.execute(ctx.db);
    if (edge) await sleep(PAUSE_MS);
    after = edge?.postcode;
  }
}

/** Deletes the rows of replaced, failed and interrupted imports, up to generation `last`. */
async function sweep(ctx, last) {
  const inUse = (await importInUse(ctx))?.generation ?? 0;
  const unused = await all(
    ctx,
    sql`select generation from postcode_imports where generation <= ${last} and generation <> ${inUse}`,
  );
  for (const { generation } of unused) await deleteGeneration(ctx, generation);
}

/**
 * Replaces the table with `batches` of `{postcode, lat, lng}`, and returns how many it then holds. Of a postcode given
 * twice the first is kept. Lookups use the old rows until the last batch is in.
 */
export async function replacePostcodes(ctx, batches) {
  const generation = await begin(ctx);
  await sweep(ctx, generation - 1);
  try {
    for await (const batch of batches) {
      const rows = batch.map((place) => ({ generation, ...place }));
      await ctx.write(async (tx) => {
        await refuseIfOvertaken(tx, generation);
        await tx.insertMany('postcodes', rows, 'on conflict do nothing');
      });
    }
    return await finish(ctx, generation);
  } finally {
    await sweep(ctx, generation);
  }
}
