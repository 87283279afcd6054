import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { USUAL_TIMES } from '../../rules/catalogue.js';
import { addDays, londonDate } from '../../rules/time.js';
import { digest } from '../../server/accounts/secrets.js';
import { issueTokens } from '../../server/accounts/sessions.js';
import { createUser, hashPassword } from '../../server/accounts/users.js';
import { apiClient, multipart } from './client.js';

export const PDF = readFileSync(new URL('../../server/demo/sample.pdf', import.meta.url));
export const PASSWORD = 'correct horse battery';
export const NEWPORT = { lat: 51.5842, lng: -2.9977 };

export const APPLICATION = {
  legal_name: 'Sample Teacher',
  phone: '07700 900123',
  postcode: 'NP20 4UR',
  subjects: ['Maths'],
  qualification: 'qts',
};

export const PROFILE = {
  subjects: ['Maths'],
  year_groups: [9],
  max_travel_min: 30,
  transport_mode: 'car',
  home_lat: NEWPORT.lat,
  home_lng: NEWPORT.lng,
  preferred_areas: [],
  favourite_school_ids: [],
};

const password_hash = await hashPassword(PASSWORD);

/**
 * Makes people, schools and jobs for the server at `url`, whose database `ctx` is open on. Accounts and their tokens
 * are written directly, to save hashing passwords; all else goes through the API. By default every teacher matches
 * every job: Maths, Year 9, all of `day(1)`, in Newport.
 */
export async function populate(ctx, url) {
  const today = londonDate(ctx.now());
  const day = (offset) => addDays(today, offset);

  /** Another sign-in for this person. Unless `expiring`, its token outlasts any moving of the clock. */
  async function signInAgain({ id, email }, { expiring } = {}) {
    const tokens = await ctx.write((tx) => issueTokens(tx, { user_id: id }));
    if (!expiring) {
      await ctx.db
        .updateTable('tokens')
        .set({ expires_at: '9999' })
        .where('access_hash', '=', digest(tokens.access_token))
        .execute();
    }
    return { id, email, tokens, ...apiClient(url, tokens.access_token) };
  }

  async function account(role = 'applicant') {
    const email = `${role}-${randomUUID().slice(0, 8)}@sample.example`;
    return signInAgain({ ...(await createUser(ctx, { email, password_hash, role })), email });
  }

  const coordinator = await account('coordinator');

  async function applicant(application) {
    const person = await account();
    await person.put('/applications/me', { ...APPLICATION, ...application });
    await person.post('/documents', multipart(PDF, { kind: 'id' }));
    return { ...person, application: await person.post('/applications/me/submit') };
  }

  async function teacher({ days = { [day(1)]: 'full' }, application, ...profile } = {}) {
    const person = await applicant(application);
    await coordinator.post(`/coordinator/applications/${person.application.id}/decision`, { status: 'approved' });
    await person.put('/me/profile', { ...PROFILE, ...profile });
    const mark = (marks) =>
      person.put('/me/availability', { days: Object.entries(marks).map(([date, slot]) => ({ date, slot })) });
    await mark(days);
    return {
      ...person,
      mark,
      matched: async () => (await person.list('/jobs/matched')).map((item) => item.id),
      alerts: async (kind = 'match') => (await person.list('/notifications')).filter((item) => item.kind === kind),
      accept: (item, body) => person.send('POST', `/jobs/${item.id}/accept`, body),
    };
  }

  /** Many teachers who match by default, made the quick way: added, with no application. */
  const crowd = (count, dates = [day(1)]) =>
    Promise.all(
      Array.from({ length: count }, async () => {
        const email = `${randomUUID()}@sample.example`;
        const form = { ...PROFILE, name: APPLICATION.legal_name, phone: APPLICATION.phone, email };
        const { user_id: id } = await coordinator.post('/coordinator/teachers', form);
        const person = await signInAgain({ id, email });
        await person.put('/me/availability', { days: dates.map((date) => ({ date, slot: 'full' })) });
        return person;
      }),
    );

  const school = (details) =>
    coordinator.post('/coordinator/schools', {
      name: 'Uskside High School',
      type: 'secondary',
      address: '1 Sample Road, Newport',
      lat: 51.5895,
      lng: -2.9765,
      ...details,
    });

  const usualSchool = await school();
  const jobForm = ({ slot = 'full', ...details } = {}) => ({
    school_id: usualSchool.id,
    subject: 'Maths',
    year_group: 9,
    date: day(1),
    slot,
    ...USUAL_TIMES[slot],
    ...details,
  });

  return {
    day,
    coordinator,
    usualSchool,
    account,
    signInAgain,
    applicant,
    teacher,
    crowd,
    school,
    jobForm,
    job: (details) => coordinator.post('/coordinator/jobs', jobForm(details)),
    edit: (item, details) =>
      coordinator.put(`/coordinator/jobs/${item.id}`, { ...item, revision: undefined, ...details }),
    attempt: (item, action, body) => coordinator.send('POST', `/coordinator/jobs/${item.id}/${action}`, body),
    act: (item, action, body) => coordinator.post(`/coordinator/jobs/${item.id}/${action}`, body),
  };
}
