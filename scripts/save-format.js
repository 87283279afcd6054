import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { countAttempt } from '../server/accounts/attempts.js';
import { tablesOf } from '../server/db/copy.js';
import { FORMATS } from '../server/db/migrate.js';
import { replacePostcodes } from '../server/places/postcode-table.js';
import { agencyWithMail } from '../test/support/mail.js';
import { NEWPORT, PASSWORD } from '../test/support/people.js';
import { visitSignIn } from '../test/support/sign-in.js';
import { playStory } from '../test/support/story.js';
import { ROOT } from './steps.js';

// Writes a few rows of every table, as this release stores them, for test/formats.test.js. Run it at each release
// that adds a migration. Each line is a table's name and a row, so the file loads into either engine.

const endings = [];
const agency = await agencyWithMail({ after: (end) => endings.unshift(end) });
try {
  const { ctx, coordinator } = agency;
  const { teacher, school } = await playStory(agency);
  await replacePostcodes(ctx, [[{ postcode: 'NP20 4UR', ...NEWPORT }]]);
  await coordinator.post('/coordinator/password-links', { email: teacher.email });
  await visitSignIn(agency.url).codeFor({ email: teacher.email, password: PASSWORD });
  await countAttempt(ctx, 'testAlert', teacher.id);
  const device = { device_id: 'story-phone' };
  const { owed } = await teacher.post('/me/push/poll', device);
  await teacher.post('/me/push/ack', { ...device, ids: [owed[0].id] });
  await teacher.post('/me/email/confirm');
  await agency.mailAfter(0);
  await coordinator.put(`/coordinator/schools/${agency.usualSchool.id}/barred/${teacher.id}`, {});
  const { application } = await agency.applicant();
  await coordinator.post(`/coordinator/applications/${application.id}/decision`, { status: 'rejected' });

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
