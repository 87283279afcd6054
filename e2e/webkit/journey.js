import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import sharp from 'sharp';
import { multipart } from '../../test/support/client.js';
import { agencyWithMail } from '../../test/support/mail.js';
import { PASSWORD } from '../../test/support/people.js';
import { eventually, openWebKit } from './driver.js';

// A teacher's morning in Safari's engine: npm run check:webkit

const PICTURES = new URL('../../test-results/webkit/', import.meta.url);

const words = (text) => `//*[text()[contains(., "${text}")]]`;
const button = (title) => `//button[.//text()="${title}"]`;
const ready = (xpath) => `${xpath}[not(@aria-disabled="true")]`;

/** A4, A4 on its side, and the longer US Legal. */
const PAGE_SIZES = [
  [595, 842],
  [842, 595],
  [612, 1008],
];

/** Each page has a title, and a black band along its foot. */
function lessonPlan() {
  const pages = PAGE_SIZES.flatMap(([width, height], index) => {
    const drawing = `BT /F1 24 Tf 50 ${height - 80} Td (Sample lesson ${index + 1}) Tj ET 0 0 ${width} 40 re f`;
    return [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}] /Contents ${4 + 2 * index} 0 R
        /Resources << /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >> >>`,
      `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
    ];
  });
  const kids = PAGE_SIZES.map((_, index) => `${3 + 2 * index} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${kids.join(' ')}] /Count ${kids.length} >>`,
    ...pages,
  ].map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`);
  return Buffer.from(`%PDF-1.4\n${objects.join('')}trailer\n<< /Root 1 0 R >>\n%%EOF\n`);
}

async function showsWhole(picture, [width, height]) {
  const { data, info } = await sharp(picture).greyscale().raw().toBuffer({ resolveWithObject: true });
  const shadeAt = (depth) => data[Math.floor(info.height * depth) * info.width + Math.floor(info.width / 4)];
  return Math.abs(info.width / info.height - width / height) < 0.02 && shadeAt(0.985) < 50 && shadeAt(0.9) > 200;
}

test('a teacher in WebKit', async (t) => {
  const agency = await agencyWithMail(t, { startAt: Date.now() });
  const teacher = await agency.teacher();
  const browser = await openWebKit(t);
  t.diagnostic(`WebKitGTK ${browser.version}`);

  mkdirSync(PICTURES, { recursive: true });
  const step = (name, act) =>
    t.test(name, () =>
      act().finally(async () => writeFileSync(new URL(`${name}.png`, PICTURES), await browser.picture('//body'))),
    );

  await step('signs in', async () => {
    await browser.goto(agency.url);
    await browser.click('//*[@role="switch"]');
    await browser.click(ready(button('Sign in')));
    await browser.type('//input[@name="email"]', teacher.email);
    await browser.type('//input[@name="password"]', PASSWORD);
    await browser.click('//form//button');
    await browser.find(words('No matching jobs yet'));
  });

  const job = await agency.job();
  await agency.coordinator.post(`/coordinator/jobs/${job.id}/lesson-plan`, multipart(lessonPlan()));

  await step('accepts a job that arrives', async () => {
    await browser.click(ready(button('Accept')));
    await browser.find(words('Job is yours'));
    assert.equal((await agency.coordinator.get(`/jobs/${job.id}`)).assigned_to, teacher.id);
  });

  await step('reads each page of a PDF to its foot', async () => {
    await browser.goto(`${agency.url}/app/job/${job.id}`);
    await browser.click('//*[@role="link"][contains(., "Lesson plan")]');
    for (let number = 1; number <= PAGE_SIZES.length; number++) {
      const page = `//section[@aria-label="Page ${number} of ${PAGE_SIZES.length}"]`;
      await eventually(async () =>
        assert.ok(await showsWhole(await browser.picture(page), PAGE_SIZES[number - 1]), `Page ${number} is not whole`),
      );
      await browser.find(page + words(`Sample lesson ${number}`));
    }
  });

  await step('starts with the server out of reach', async () => {
    await eventually(async () => assert.ok(await browser.run(() => Boolean(navigator.serviceWorker.controller))));
    await eventually(async () => assert.match(await browser.run(() => localStorage['saved-data']), /"assigned"/));
    await agency.close();
    await browser.goto('about:blank');
    await browser.goto(`${agency.url}/app/my-jobs`);
    await browser.find(words('Offline — showing saved data'));
    await browser.find(`//*[@data-testid="job-${job.id}"]`);
  });
});
