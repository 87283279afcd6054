import { sql } from 'kysely';
import { minutesAfter } from '../../rules/time.js';
import { removeAbandonedUploads } from '../files/uploads.js';

const EVERY_MS = 30_000;
const WEEK_MINUTES = 7 * 24 * 60;

/** Tells phones of the open jobs that ended after `since`. No list or accept depends on this having run. */
export async function withdrawEndedJobs(ctx, since) {
  const now = ctx.now();
  await ctx.write(async (tx) => {
    const ended = await tx.db
      .selectFrom('jobs')
      .select('id')
      .where((eb) => eb.and([eb('status', '=', 'open'), eb('ends_at', '>', since), eb('ends_at', '<=', now)]))
      .execute();
    for (const { id } of ended) tx.publish({ type: 'closed', job_id: id, reason: 'expired' });
  });
  return now;
}

export async function dropExpired(ctx) {
  await removeAbandonedUploads(ctx);
  const now = ctx.now();
  for (const table of ['sessions', 'sign_in_codes', 'password_links', 'attempts']) {
    await ctx.db.deleteFrom(table).where('expires_at', '<', now).execute();
  }
  await ctx.db.deleteFrom('tokens').where('expires_at', '<', now).where('refresh_hash', 'is', null).execute();
  await sql`
    delete from deliveries where exists (
      select 1 from notifications n join jobs j on j.id = n.job_id
      where n.id = deliveries.notification_id and n.kind = 'match' and j.ends_at < ${minutesAfter(now, -WEEK_MINUTES)}
    )`.execute(ctx.db);
  await ctx.engine.refreshStatistics();
}

/** Returns the function that stops it. */
export function startHousekeeping(ctx) {
  const report = (error) => ctx.log.error(error);
  let since = ctx.now();
  const timers = [
    setInterval(() => withdrawEndedJobs(ctx, since).then((now) => (since = now), report), EVERY_MS),
    setInterval(() => dropExpired(ctx).catch(report), 120 * EVERY_MS),
  ];
  return () => timers.forEach(clearInterval);
}
