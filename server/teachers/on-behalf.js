import { sql } from 'kysely';
import { AVAILABILITY_SLOTS } from '../../rules/catalogue.js';
import { profileInWords } from '../../rules/profiles.js';
import { formatDate, minutesAfter } from '../../rules/time.js';
import { countOf } from '../../rules/wording.js';
import { ADDRESS_TAKEN, freeAddress } from '../accounts/users.js';
import { first } from '../db/queries.js';
import { conflict, invalid } from '../errors.js';
import { mailLater } from '../push/mail-due.js';
import { notify } from '../push/notify.js';
import { addTeachers } from '../roster/adding.js';
import { saveAvailability } from './availability.js';
import { replaceFavourites } from './favourites.js';
import { saveProfile, storedProfile, withHomePlaced } from './profile.js';

// What a coordinator does for a teacher, who is told.

const MOST_DAYS_NAMED = 10;
// Someone who has only ever rung in is not sent months of these when they first sign in.
const NEWS_MINUTES = 7 * 24 * 60;

/** Returns the teacher's id. A repeat with the same `key` returns the first one's, and makes nothing. */
export async function addTeacher(tx, coordinatorId, form, key) {
  await freeAddress(tx, form.email);
  const [added] = await addTeachers(tx, coordinatorId, [{ ...(await withHomePlaced(tx, form)), idempotency_key: key }]);
  if (added) {
    await replaceFavourites(tx, added.user_id, form.favourite_school_ids ?? []);
    return added.user_id;
  }
  const holder = await first(tx, sql`select * from users where email = ${form.email}`);
  if (!key || holder?.idempotency_key !== key) throw invalid({ email: ADDRESS_TAKEN });
  if (holder.name === form.name && holder.phone === form.phone) return holder.id;
  throw conflict('already_added', 'This teacher was already added with other details. Change them on their page');
}

async function tell(tx, user_id, kind, title, lines) {
  if (!lines.length) return;
  const live_until = minutesAfter(tx.now(), NEWS_MINUTES);
  await mailLater(tx, await notify(tx, [{ user_id, kind, title, body: lines.join('\n'), live_until }]));
  tx.publish({ type: 'desk' });
}

export async function saveProfileFor(tx, user_id, form) {
  const before = profileInWords(await saveProfile(tx, user_id, form));
  const lines = Object.entries(profileInWords(await storedProfile(tx, user_id)))
    .filter(([title, words]) => words !== before[title])
    .map(([title, words]) => `${title}: ${words || 'none'}`);
  await tell(tx, user_id, 'preferences', 'Your coordinator changed your preferences', lines);
}

export async function saveAvailabilityFor(tx, user_id, form) {
  const changed = await saveAvailability(tx, user_id, form);
  const lines = changed
    .toSorted((a, b) => a.date.localeCompare(b.date))
    .slice(0, MOST_DAYS_NAMED)
    .map(({ date, slot }) => `${formatDate(date)}: ${AVAILABILITY_SLOTS[slot]}`);
  if (changed.length > lines.length) lines.push(`and ${countOf(changed.length - lines.length, 'later day')}`);
  await tell(tx, user_id, 'marked', 'Your coordinator changed your availability', lines);
}
