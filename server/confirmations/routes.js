import { sql } from 'kysely';
import { first } from '../db/queries.js';
import { found } from '../errors.js';
import { allow } from '../http/access.js';
import { flag, listOf, maybe, record, text } from '../http/replies.js';
import { isAmong, newsOf } from './news.js';
import { bookedDays, confirmedDays, mayBelieve, readersOf } from './rows.js';
import { isOnItsWay } from './tasks.js';
import { wordNews } from './wording.js';

const CONFIRMATION = record({
  mail: flag,
  contacts: listOf(record({ email: text, state: text, sent_at: maybe(text), refusal: maybe(text) })),
  subject: maybe(text),
  text: maybe(text),
});

/** What one contact knows of a job's date: sent, waiting, refused or not_sent. Nothing, if there is nothing to know. */
function stateOf(rows, booked, waiting) {
  const sure = rows.filter((row) => row.stands && row.sent_at);
  const upToDate =
    booked.every((day) => isAmong(sure, day)) && rows.filter(mayBelieve).every((row) => isAmong(booked, row));
  const sent_at = rows
    .flatMap((row) => row.sent_at ?? [])
    .sort()
    .at(-1);
  if (upToDate) return sent_at && { state: 'sent', sent_at, refusal: null };
  if (waiting) return { state: 'waiting', sent_at: null, refusal: null };
  const refusal = rows.find((row) => row.refusal)?.refusal ?? null;
  return { state: refusal ? 'refused' : 'not_sent', sent_at: null, refusal };
}

/** The message for someone who knows nothing of a booked job, or who still expects the last holder of any other. */
async function messageAbout(ctx, job, booked) {
  const last = await first(
    ctx,
    sql`select b.user_id, u.name from bookings b left join users u on u.id = b.user_id
      where b.job_id = ${job.id} and b.ended_at is not null order by b.ended_at desc limit 1`,
  );
  const told = last && job.status !== 'assigned' ? [{ ...job, ...last }] : [];
  const news = newsOf(booked, told, [ctx.now(), job.starts_at].sort()[0]);
  const worthSaying = job.assigned_to || news.lost.length;
  return worthSaying ? wordNews(ctx, job.school_id, news) : { subject: null, text: null };
}

async function confirmationOf(ctx, id) {
  const job = found(await first(ctx, sql`select * from jobs where id = ${id}`), 'job');
  const mail = Boolean(ctx.config.mail);
  const waiting = mail && job.ends_at > ctx.now() && (await isOnItsWay(ctx, job.cover_id));
  const booked = await bookedDays(ctx, job);
  const thatDay = (days) => days.filter((day) => day.date === job.date);

  const contacts = [];
  for (const reader of await readersOf(ctx, job.cover_id)) {
    if (reader.school_id !== job.school_id) continue;
    const state = stateOf(thatDay(await confirmedDays(ctx, reader)), thatDay(booked), waiting);
    if (state) contacts.push({ email: reader.to, ...state });
  }
  return { mail, contacts, ...(await messageAbout(ctx, job, booked)) };
}

export function confirmationRoutes(app, ctx) {
  app.get(
    '/coordinator/jobs/:id/confirmation',
    allow('coordinator', 'Whether the school has been told who is coming, and the words to tell it', {
      reply: CONFIRMATION,
    }),
    ({ params }) => confirmationOf(ctx, params.id),
  );
}
