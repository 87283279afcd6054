import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { countAttempt } from '../server/accounts/attempts.js';
import { tablesOf } from '../server/db/copy.js';
import { FORMATS } from '../server/db/migrate.js';
import { replacePostcodes } from '../server/places/postcode-table.js';
import { startAgency } from '../test/support/agency.js';
import { NEWPORT, PASSWORD } from '../test/support/people.js';
import { visitSignIn } from '../test/support/sign-in.js';
import { playStory } from '../test/support/story.js';
import { ROOT } from './steps.js';

// Writes a few rows of every table, as this release stores them, for test/formats.test.js. Run it once for each new
// migration. Each line is a table's name and a row, so the file loads into either engine.

let finish;
const agency = await startAgency({ after: (end) => (finish = end) });
try {
  const { ctx, coordinator } = agency;
  const { teacher, school } = await playStory(agency);
  await replacePostcodes(ctx, [[{ postcode: 'NP20 4UR', ...NEWPORT }]]);
  await coordinator.post('/coordinator/password-links', { email: teacher.email });
  await visitSignIn(agency.url).codeFor({ email: teacher.email, password: PASSWORD });
  await countAttempt(ctx, 'testAlert', teacher.id);
  await ctx.db
    .insertInto('travel_estimates')
    .values({ user_id: teacher.id, school_id: school.id, mode: 'car', minutes: 11, computed_at: ctx.now() })
    .execute();

  const lines = [];
  for (const { name } of await tablesOf(ctx)) {
    const rows = await ctx.db.selectFrom(name).selectAll().execute();
    if (!rows.length) throw new Error(`Give ${name} a row here first`);
    lines.push(...rows.map((row) => `${JSON.stringify([name, row])}\n`));
  }
  writeFileSync(path.join(ROOT, 'test/formats', `${FORMATS.at(-1)}.jsonl`), lines.join(''));
} finally {
  await finish();
}
