import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { countAttempt } from '../server/accounts/attempts.js';
import { tablesOf } from '../server/db/copy.js';
import { FORMATS } from '../server/db/migrate.js';
import { replacePostcodes } from '../server/places/postcode-table.js';
import { multipart } from '../test/support/client.js';
import { agencyWithMail } from '../test/support/mail.js';
import { NEWPORT, PASSWORD, PDF, PROFILE } from '../test/support/people.js';
import { visitSignIn } from '../test/support/sign-in.js';
import { playStory } from '../test/support/story.js';
import { ROOT } from './steps.js';

// Writes a few rows of every table, as this release stores them, for test/formats.test.js. Run it at each release
// that adds a migration. Each line is a table's name and a row, so the file loads into either engine.

/** An added teacher, with checks and an invitation, who has been paid for one day and is booked for and offered others. */
async function playAddedTeacher(agency) {
  const { coordinator, day } = agency;
  const add = (name, details) =>
    coordinator.post('/coordinator/teachers', {
      name,
      email: `${name.split(' ')[0]}@sample.example`,
      phone: '07700 900124',
      ...details,
    });
  await add('Unready Sample', { subjects: ['Art'] });
  const { user_id } = await add('Added Sample', { ...PROFILE, subjects: ['Art'] });
  const theirs = `/coordinator/teachers/${user_id}`;
  await coordinator.put(`${theirs}/availability`, { days: [{ date: day(4), slot: 'full' }] });
  await coordinator.put(`${theirs}/checks`, { cleared_until: day(300), dates: { dbs: day(-30) } });
  await coordinator.post(`${theirs}/invitation`);
  await coordinator.put('/holidays', { items: [{ from: day(35), to: day(39), label: 'Half-term' }] });

  const contacts = [{ role: 'Office', email: 'office@school.example', confirmations: true }];
  const art = { subject: 'Art', school_id: (await agency.school({ name: 'Sample Academy', contacts })).id };
  const first = await agency.job({
    ...art,
    date: day(1),
    slot: 'pm',
    start_time: '18:05',
    end_time: '18:20',
    book_user_id: user_id,
  });
  await agency.act(first, 'extend', { dates: [day(2), day(3)], book_user_id: user_id });
  await agency.job({ ...art, date: day(4), first_user_ids: [user_id], first_minutes: 120 });
  agency.setClock(day(1), '18:25');
  const { id } = await coordinator.post('/coordinator/timesheets', {
    job_id: first.id,
    actual_start: '18:05',
    actual_end: '18:20',
    break_min: 0,
  });
  await coordinator.post(`/coordinator/timesheets/${id}/decision`, { status: 'approved' });
  await coordinator.post('/coordinator/pay-runs', await coordinator.get('/coordinator/pay-runs/next'));
  await agency.mailAfter(0);
  await agency.worker.stop();
  await coordinator.post(`${theirs}/invitation`, { send: true });
  await coordinator.post('/coordinator/lesson-plans', multipart(PDF));
}

const endings = [];
const agency = await agencyWithMail({ after: (end) => endings.unshift(end) });
try {
  const { ctx, coordinator } = agency;
  const { teacher, school } = await playStory(agency);
  await replacePostcodes(ctx, [[{ postcode: 'NP20 4UR', ...NEWPORT }]]);
  await coordinator.post('/coordinator/password-links', { email: teacher.email });
  await visitSignIn(agency.url).codeFor({ email: teacher.email, password: PASSWORD });
  await countAttempt(ctx, 'testAlert', teacher.id);
  await teacher.post('/me/push', { device_id: 'story-laptop', platform: 'web' });
  await teacher.post('/me/push/test');
  const device = { device_id: 'story-phone' };
  const { owed } = await teacher.post('/me/push/poll', device);
  await teacher.post('/me/push/ack', { ...device, ids: [owed.at(-1).id] });
  await teacher.post('/me/email/confirm');
  await agency.mailAfter(0);
  await coordinator.put(`/coordinator/schools/${agency.usualSchool.id}/barred/${teacher.id}`, {});
  const { application } = await agency.applicant();
  await coordinator.post(`/coordinator/applications/${application.id}/decision`, { status: 'rejected' });

  await playAddedTeacher(agency);

  // No request makes these without a road map, an upgrade or a wait.
  await ctx.write(async (tx) => {
    const journey = { user_id: teacher.id, school_id: school.id, mode: 'car', minutes: 11, computed_at: tx.now() };
    await tx.insertMany('travel_estimates', [journey]);
    await tx.insertMany('plans_to_redraw', [{ file_path: 'sample.jpg' }]);
    await tx.insertMany('upkeep', [{ name: 'swept_to', at: tx.now() }], 'on conflict do nothing');
  });

  const lines = [];
  for (const { name } of await tablesOf(ctx)) {
    const rows = await ctx.db.selectFrom(name).selectAll().execute();
    if (!rows.length) throw new Error(`Give ${name} a row here first`);
    lines.push(...rows.map((row) => `${JSON.stringify([name, row])}\n`));
  }
  writeFileSync(path.join(ROOT, 'test/formats', `${FORMATS.at(-1)}.jsonl`), lines.join(''));
} finally {
  for (const end of endings) await end();
}
