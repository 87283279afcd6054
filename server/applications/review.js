import { sql } from 'kysely';
import { APPLICATION_STATUSES } from '../../rules/catalogue.js';
import { first, page } from '../db/queries.js';
import { containsWords } from '../db/search.js';
import { conflict, found } from '../errors.js';
import { replaceJobsOf } from '../jobs/replacing.js';
import { rematch } from '../jobs/rematch.js';
import { notify } from '../push/notify.js';
import { APPLICATIONS, moveTo, summarise, WAITING, withDetails } from './applications.js';

/** Drafts are the applicant's own until they submit them. */
const SENT = Object.keys(APPLICATION_STATUSES).filter((status) => status !== 'draft');
export const QUEUE_FILTERS = ['waiting', ...SENT];

const NEWS = {
  approved: ['Your application is approved', 'Set up your profile to start getting jobs.'],
  rejected: ['Your application was not successful', 'Open the app for the details.'],
  info_needed: ['We need more information', 'Open your application to see what to add.'],
};

export function queue(ctx, { status, search, ...query }) {
  const statuses = status === 'waiting' ? WAITING : [status ?? SENT].flat();
  return page(
    ctx,
    sql`${APPLICATIONS} where a.status in (${sql.join(statuses)}) and ${containsWords('a.search_name', search)}`,
    { ...query, order: { submitted_at: 'text', id: 'text' }, present: summarise },
  );
}

const sentApplication = async (ctx, id) =>
  found(await first(ctx, sql`${APPLICATIONS} where a.id = ${id} and a.status <> 'draft'`), 'application');

async function lockApplication(tx, id) {
  await tx.lockRow('users', (await sentApplication(tx, id)).user_id);
  return sentApplication(tx, id);
}

/** An application is in review from when a coordinator first opens it. */
export const openApplication = (ctx, id) =>
  ctx.write(async (tx) => {
    const application = await lockApplication(tx, id);
    if (application.status === 'submitted') {
      await moveTo(tx, application, 'in_review');
      tx.publish({ type: 'changed', user_ids: [application.user_id] });
      tx.publish({ type: 'desk' });
    }
    return withDetails(tx, await sentApplication(tx, id));
  });

function refuseIfStale(application, coordinator, { status, version }) {
  const withdrawing = application.status === 'approved' && status === 'rejected';
  const undecided =
    WAITING.includes(application.status) || (application.status === 'info_needed' && status !== 'info_needed');
  // Overturning a colleague's decision needs proof of having seen it.
  const seen = version
    ? version === application.version
    : WAITING.includes(application.status) || application.decided_by === coordinator.id;
  if (!seen || !(undecided || withdrawing)) {
    const now = APPLICATION_STATUSES[application.status].toLowerCase();
    throw conflict('changed', `This application has changed since you opened it. It is now: ${now}`);
  }
}

export const decide = (ctx, coordinator, id, decision) =>
  ctx.write(async (tx) => {
    await tx.lockMatching();
    const application = await lockApplication(tx, id);
    refuseIfStale(application, coordinator, decision);

    const { status, note } = decision;
    const { user_id } = application;
    await moveTo(tx, application, status, { coordinator_note: note, decided_by: coordinator.id });
    const role = status === 'approved' ? 'teacher' : 'applicant';
    await rematch(tx, { user_id }, 'none', () =>
      tx.db.updateTable('users').set({ role }).where('id', '=', user_id).execute(),
    );
    if (application.status === 'approved') await replaceJobsOf(tx, user_id, 'withdrawn');

    const [title, body] = NEWS[status];
    await notify(tx, [{ user_id, kind: 'application', title, body: note ?? body }]);
    tx.publish({ type: 'desk' });
    return withDetails(tx, await sentApplication(tx, id));
  });
