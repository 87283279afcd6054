import { isDeepStrictEqual } from 'node:util';
import { v7 as newId } from 'uuid';
import { EDITABLE, WAITING } from '../../rules/applications.js';
import { QUALIFICATIONS } from '../../rules/catalogue.js';
import { findPostcode, readPostcode } from '../../rules/postcodes.js';
import { formatDate, londonDate } from '../../rules/time.js';
import { conflict, invalid, refuseIfStale } from '../errors.js';
import { notifyCoordinators } from '../push/notify.js';
import { adoptName, applicationOf, gapsIn, moveTo, revise, summarise, withDetails } from './applications.js';
import { waitFor } from './rejections.js';

// What an applicant does with their own application.

const UNSTARTED = { status: 'draft', version: 1 };
const CHANGED = 'Your application was changed somewhere else. Check it, then try again';

export async function readOwnApplication(ctx, user_id) {
  const row = await applicationOf(ctx, user_id);
  if (row) return withDetails(ctx, row);
  const user = await ctx.db.selectFrom('users').select('withdrawn_at').where('id', '=', user_id).executeTakeFirst();
  return {
    ...UNSTARTED,
    user_id,
    withdrawn: Boolean(user?.withdrawn_at),
    subjects: [],
    timeline: [],
    documents: [],
    reapply_from: await waitFor(ctx, user_id),
  };
}

/**
 * The user's application, locked and open for changes. Starts one if they have none, or may now reapply.
 * `shownAs` is the version that an up-to-date screen had before that.
 */
export async function editableApplication(tx, user_id, version) {
  await tx.lockRow('users', user_id);
  const stored = await applicationOf(tx, user_id);
  if (EDITABLE.includes(stored?.status)) return { ...stored, shownAs: stored.version };
  if (stored && stored.status !== 'rejected') {
    refuseIfStale(version, stored.version, 'Your application has been submitted since you opened this');
    throw conflict('locked', 'Your application has been submitted, so it cannot be changed');
  }

  const from = stored ? summarise(stored).reapply_from : await waitFor(tx, user_id);
  if (from && londonDate(tx.now()) < from) {
    throw conflict('too_soon', `You can apply again from ${formatDate(from, 'D MMMM YYYY')}`);
  }
  const application = stored ?? { ...UNSTARTED, id: newId(), user_id, subjects: '[]', updated_at: tx.now() };
  if (!stored) await tx.insertMany('applications', [application]);
  await moveTo(tx, application, 'draft', { coordinator_note: null, legal_name: stored?.name ?? null });
  return { ...(await applicationOf(tx, user_id)), shownAs: application.version };
}

/** Home is typed as a postcode or an address. A postcode inside an address is picked out. */
function homeOf(typed) {
  if (!typed) return { postcode: null, address: null };
  return { postcode: findPostcode(typed) ?? typed, address: readPostcode(typed) ? null : typed };
}

export async function saveDraft(tx, user_id, { version, legal_name, phone, postcode, subjects, qualification }) {
  const application = await editableApplication(tx, user_id, version);
  const present = summarise(application);
  const home = homeOf(postcode);
  // A repeat after a lost reply overwrites nothing, whatever version it names.
  if (isDeepStrictEqual(present, { ...present, legal_name, phone, subjects, qualification, ...home })) {
    return revise(tx, application, { version: application.version });
  }
  refuseIfStale(version, application.shownAs, CHANGED);

  await tx.db.updateTable('users').set({ phone }).where('id', '=', user_id).execute();
  await revise(tx, application, { legal_name, ...home, qualification, subjects: JSON.stringify(subjects) });
}

export async function submitApplication(tx, user_id, version) {
  await tx.lockRow('users', user_id);
  const stored = await applicationOf(tx, user_id);
  // A second tap, or a retry after a lost reply.
  if (WAITING.includes(stored?.status) && (!version || version >= stored.version - 1)) return;

  const application = await withDetails(tx, await editableApplication(tx, user_id, version));
  refuseIfStale(version, application.shownAs, CHANGED);
  const gaps = gapsIn(application);
  if (gaps) throw invalid(gaps);
  await adoptName(tx, application);
  await moveTo(tx, application, 'submitted', { submitted_at: tx.now() });

  // It has no name in it, since it would outlive the applicant's account.
  await notifyCoordinators(tx, {
    kind: 'applied',
    title: application.status === 'info_needed' ? 'An applicant has answered' : 'New application',
    body: [QUALIFICATIONS[application.qualification], ...application.subjects].join(' · '),
  });
}
