import { sql } from 'kysely';
import { statusOf, WAITING } from '../../rules/applications.js';
import { APPLICATION_STATUSES } from '../../rules/catalogue.js';
import { first, page } from '../db/queries.js';
import { containsWords } from '../db/search.js';
import { conflict, found, refuseIfStale } from '../errors.js';
import { notify } from '../push/notify.js';
import { admitTeacher, changeDetails, lockTeacher, TEACHER_CHANGED, withdrawTeacher } from '../roster/standing.js';
import { startProfile } from '../teachers/profile.js';
import {
  adoptName,
  applicationOf,
  APPLICATIONS,
  gapsIn,
  moveTo,
  reapplyAfter,
  summarise,
  withDetails,
} from './applications.js';
import { recordRejection, reverseRejection } from './rejections.js';

/** Drafts are the applicant's own until they submit them. */
const SENT = Object.keys(APPLICATION_STATUSES).filter((status) => status !== 'draft');
export const QUEUE_FILTERS = ['waiting', ...SENT];

const NEWS = {
  approved: ['Your application is approved', 'Set up your profile to start getting jobs.'],
  rejected: ['Your application was not successful', 'Open the app for the details.'],
  info_needed: ['We need more information', 'Open your application to see what to add.'],
  withdrawn: ['Your approval has been withdrawn', 'You can still send timesheets for jobs that you have worked.'],
  restored: ['You are approved again', 'Check your availability to start getting jobs.'],
};

const GAPS = {
  legal_name: 'a name',
  phone: 'a phone number',
  postcode: 'a home postcode',
  subjects: 'a subject',
  qualification: 'a qualification',
  documents: 'a document',
};

export function queue(ctx, { status, search, ...query }) {
  const inQueue = status ? sql`in (${sql.join(status === 'waiting' ? WAITING : [status])})` : sql`<> 'draft'`;
  return page(ctx, sql`${APPLICATIONS} where a.status ${inQueue} and ${containsWords('u.search_name', search)}`, {
    ...query,
    order: { submitted_at: 'text', id: 'text' },
    present: summarise,
  });
}

const sentRow = async (ctx, id) =>
  found(await first(ctx, sql`${APPLICATIONS} where a.id = ${id} and a.status <> 'draft'`), 'application');

export const sentApplication = async (ctx, id) => withDetails(ctx, await sentRow(ctx, id));

async function lockApplication(tx, id) {
  await tx.lockRow('users', (await sentRow(tx, id)).user_id);
  return sentApplication(tx, id);
}

/** An application is in review from when a coordinator first opens it. No decision rests on that, so the version stays. */
export async function openApplication(tx, id) {
  const application = await lockApplication(tx, id);
  if (application.status === 'submitted') await moveTo(tx, application, 'in_review', { version: application.version });
}

function refuseIfUnseen(application, coordinator, { status, version }) {
  const possible = application.status === 'approved' ? status === 'rejected' : status !== application.status;
  // Overturning a colleague's decision needs proof of having seen it.
  const seen = version
    ? version === application.version
    : WAITING.includes(application.status) || application.decided_by === coordinator.id;
  if (!seen || !possible) {
    const now = statusOf(application).toLowerCase();
    throw conflict('changed', `This application has changed since you opened it. It is now: ${now}`);
  }
}

function refuseIfIncomplete(application) {
  const gaps = gapsIn(application);
  if (!gaps) return;
  const missing = Object.keys(GAPS).flatMap((name) => (gaps[name] ? GAPS[name] : []));
  throw conflict('incomplete', `This application lacks ${new Intl.ListFormat('en-GB').format(missing)}`);
}

const isRepeat = (application, coordinator, { status, note, version }) =>
  version === application.version - 1 &&
  application.decided_by === coordinator.id &&
  application.status === status &&
  application.coordinator_note === note;

function outcomeOf(application, status) {
  if (application.status === 'approved') return 'withdrawn';
  return application.withdrawn && status === 'approved' ? 'restored' : status;
}

/** What a decision does to the person, whether or not they have an application. */
async function carryOut(tx, { user_id, email }, outcome, { status, note }, at = tx.now()) {
  await (status === 'rejected' ? recordRejection(tx, email, reapplyAfter(at)) : reverseRejection(tx, email));
  if (status === 'approved') await admitTeacher(tx, user_id);
  if (outcome === 'withdrawn') await withdrawTeacher(tx, user_id);
  const [title, body] = NEWS[outcome];
  await notify(tx, [{ user_id, kind: 'application', title, body: note ?? body }]);
}

/** Rejecting an approved application withdraws it. Any other decision on a rejected one reverses that. */
export async function decide(tx, coordinator, id, decision) {
  await tx.lockMatching();
  const application = await lockApplication(tx, id);
  if (isRepeat(application, coordinator, decision)) return;
  refuseIfUnseen(application, coordinator, decision);

  const { status, note } = decision;
  if (status === 'approved') {
    refuseIfIncomplete(application);
    await adoptName(tx, application);
    await startProfile(tx, application.user_id, application);
  }
  const updated_at = tx.now();
  await moveTo(tx, application, status, { coordinator_note: note, decided_by: coordinator.id, updated_at });
  await carryOut(tx, application, outcomeOf(application, status), decision, updated_at);
}

/** Withdraws or restores any teacher. If they have sent an application, it is the decision on that too. */
export async function decideOnTeacher(tx, coordinator, user_id, decision) {
  await tx.lockMatching();
  const { role, email, revision } = await lockTeacher(tx, user_id);
  const restoring = decision.status === 'approved';
  if (restoring === (role === 'teacher')) return;
  refuseIfStale(decision.revision, revision, TEACHER_CHANGED);

  const { id, version, status = 'draft' } = (await applicationOf(tx, user_id)) ?? {};
  if (status === 'draft') await carryOut(tx, { user_id, email }, restoring ? 'restored' : 'withdrawn', decision);
  else if (['approved', 'rejected'].includes(status)) await decide(tx, coordinator, id, { ...decision, version });
  else throw conflict('applied', 'They have applied again. Open their application to decide');
}

export async function renameTeacher(tx, id, { legal_name, version }) {
  const application = await lockApplication(tx, id);
  if (application.status !== 'approved') throw conflict('not_approved', 'Only an approved teacher can be renamed');
  if (application.legal_name === legal_name) return;
  refuseIfStale(version, application.version, TEACHER_CHANGED);
  await changeDetails(tx, application.user_id, { name: legal_name });
}
