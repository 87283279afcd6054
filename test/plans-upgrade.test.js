import assert from 'node:assert/strict';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import sharp from 'sharp';
import { uploadPath } from '../server/files/uploads.js';
import { refused } from './support/client.js';
import { contentsOf } from './support/contents.js';
import { savedRows, serveUpgraded } from './support/formats.js';
import { populate } from './support/people.js';
import { photographOf } from './support/story.js';

/** The saved agency, upgraded, with `bytes` as the lesson plan of its teacher's coming job. */
async function upgradedWithPlan(t, name, bytes) {
  const rows = savedRows();
  const [, job] = rows.find(([, row]) => row.lesson_plan_path);
  job.lesson_plan_path = name;
  const { ctx, url, worker } = await serveUpgraded(t, { rows });
  await worker.catchUp();
  const file = uploadPath(ctx, name);
  await writeFile(file, bytes);
  const { coordinator, signInAgain } = await populate(ctx, url);
  const teacher = await signInAgain({ id: job.assigned_to });
  return { ctx, file, coordinator, teacher, plan: `/jobs/${job.id}/lesson-plan` };
}

for (const [extension, format] of Object.entries({ jpg: 'jpeg', png: 'png', webp: 'webp' })) {
  test(`a .${extension} plan stored by 0.1.0 loses its position before anyone gets it, and is news to nobody`, async (t) => {
    const name = `plan.${extension}`;
    const { ctx, file, teacher, plan } = await upgradedWithPlan(t, name, await photographOf(format));
    const before = (await contentsOf(ctx)).tables;

    const replies = await Promise.all([1, 2, 3].map(() => teacher.send('GET', plan)));
    for (const { headers, body } of replies) {
      const sent = await sharp(body).metadata();
      assert.deepEqual([sent.width, sent.height, sent.exif, sent.format], [20, 30, undefined, format]);
      assert.equal(headers.get('content-type'), `image/${format}`);
    }
    assert.equal((await sharp(await readFile(file)).metadata()).exif, undefined);
    assert.deepEqual(await readdir(ctx.uploadsDir), [name]);

    const after = (await contentsOf(ctx)).tables;
    assert.deepEqual([after.jobs, after.plans_to_redraw], [before.jobs, []]);
    assert.equal(after.notifications.length, before.notifications.length);
  });
}

test('a stored plan that cannot be redrawn is left whole and logged, and only a coordinator gets it', async (t) => {
  const cutShort = (await photographOf('jpeg')).subarray(0, -20);
  const { ctx, file, coordinator, teacher, plan } = await upgradedWithPlan(t, 'plan.jpg', cutShort);
  const warn = t.mock.method(ctx.log, 'warn');

  assert.deepEqual(await coordinator.get(plan), cutShort);
  assert.match((await refused(teacher.send('GET', plan), 409, 'unreadable')).message, /attach it again/);
  assert.match(warn.mock.calls[0].arguments[0], /plan\.jpg could not be redrawn/);
  assert.deepEqual(await readFile(file), cutShort);
});

test('a redrawing that is cut short sends nothing, and is done again at the next request', async (t) => {
  const { ctx, teacher, plan } = await upgradedWithPlan(t, 'plan.jpg', await photographOf('jpeg'));
  const write = t.mock.method(ctx, 'write', () => Promise.reject(new Error('Cut short, as this test meant')));

  await refused(teacher.send('GET', plan), 500);
  write.mock.restore();
  assert.equal((await contentsOf(ctx)).tables.plans_to_redraw.length, 1);
  const { width, height, exif } = await sharp(await teacher.get(plan)).metadata();
  assert.deepEqual([width, height, exif], [20, 30, undefined]);
});
