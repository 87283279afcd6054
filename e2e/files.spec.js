import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { multipart } from '../test/support/client.js';
import { zipOf } from '../test/support/zip.js';
import { button, expect, test, text } from './support/fixtures.js';
import { lookAt } from './support/look.js';

const WORD = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

async function openPlan({ agency, signIn }, bytes) {
  const teacher = await agency.teacher();
  const job = await agency.job();
  await agency.coordinator.post(`/coordinator/jobs/${job.id}/lesson-plan`, multipart(bytes));
  const phone = await signIn(teacher);
  const fetched = [];
  phone.on('request', (request) => fetched.push(request.url()));
  await phone.goto(`${agency.url}/app/job/${job.id}`);
  await phone.getByRole('link', { name: /Lesson plan/ }).click();
  return { phone, usedPdfReader: () => fetched.some((url) => url.includes('/pdfjs/')) };
}

async function saved(phone, name) {
  const downloading = phone.waitForEvent('download');
  await button(phone, name).click();
  const download = await downloading;
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

const widthOf = async (locator) => (await locator.boundingBox()).width;

const inkOn = (sheet) =>
  sheet.locator('canvas').evaluate((canvas) => {
    const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    return data.filter((value, index) => index % 4 === 0 && data[index + 3] && value < 100).length;
  });

test('every page of a PDF can be read, zoomed and saved', async ({ agency, signIn, page }) => {
  const lessons = [1, 2, 3, 4, 5].map((number) => `<h1 style="break-before: page">Sample lesson ${number}</h1>`);
  await page.setContent(lessons.join(''));
  const bytes = await page.pdf({ format: 'A4' });
  const { phone, usedPdfReader } = await openPlan({ agency, signIn }, bytes);
  const sheet = (number) => phone.getByRole('region', { name: `Page ${number} of 5` });

  await expect(sheet(1)).toContainText('Sample lesson 1');
  await lookAt(phone, 'file-pdf');
  await sheet(5).scrollIntoViewIfNeeded();
  await expect(sheet(5)).toContainText('Sample lesson 5');
  expect(await inkOn(sheet(5))).toBeGreaterThan(50);
  await expect(sheet(1).locator('canvas')).toHaveCount(0);

  await button(phone, 'Zoom in').click();
  await expect.poll(() => widthOf(sheet(5))).toBeGreaterThan(550);
  expect(await saved(phone, 'Save a copy')).toEqual({ name: 'Lesson plan.pdf', bytes });
  expect(usedPdfReader()).toBe(true);
});

test('a damaged PDF says so, and can still be saved', async ({ agency, signIn }) => {
  const { phone } = await openPlan({ agency, signIn }, Buffer.from('%PDF-1.4\nand no more'));
  await expect(text(phone, 'This PDF could not be shown')).toBeVisible();
  expect((await saved(phone, 'Save a copy')).name).toBe('Lesson plan.pdf');
});

test('a picture can be zoomed and saved', async ({ agency, signIn }) => {
  const bytes = await sharp(readFileSync(new URL('../mobile/assets/icon.png', import.meta.url)))
    .jpeg()
    .toBuffer();
  const { phone, usedPdfReader } = await openPlan({ agency, signIn }, bytes);
  const picture = phone.getByRole('img', { name: 'Lesson plan' });
  await expect.poll(() => widthOf(picture)).toBe(390);
  await lookAt(phone, 'file-picture');
  await button(phone, 'Zoom in').click();
  await expect.poll(() => widthOf(picture)).toBe(585);
  expect((await saved(phone, 'Save a copy')).name).toBe('Lesson plan.jpg');
  expect(usedPdfReader()).toBe(false);
});

test('a Word lesson plan is handed to another app', async ({ agency, signIn }) => {
  const part = `<Override PartName="/word/document.xml" ContentType="${WORD}.main+xml"/>`;
  const bytes = zipOf({ '[Content_Types].xml': `<Types>${part}</Types>` });
  const { phone } = await openPlan({ agency, signIn }, bytes);
  await expect(text(phone, 'This is a Word document')).toBeVisible();
  await lookAt(phone, 'file-word');
  expect(await saved(phone, 'Open in another app')).toEqual({ name: 'Lesson plan.docx', bytes });
});
