import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setUpPhone, until } from './support/phone';

const world = setUpPhone();
const PDF = readFileSync(path.join(__dirname, '../../server/demo/sample.pdf'));
const PNG = readFileSync(path.join(__dirname, '../assets/tray.png'));

async function openPlan(bytes) {
  const { agency, phone } = world;
  await agency.attachPlan(await agency.job(), bytes.toString('base64'));
  const app = phone.open();
  await app.press(/Maths, Year 9/, 'link');
  await app.press(/Lesson plan/, 'link');
  return app;
}

test('a PDF lesson plan opens, goes to another app, and is gone from the phone after signing out', async () => {
  const { phone } = world;
  const app = await openPlan(PDF);
  await app.findByTestId('pdf-pages');
  await app.press('Save or share');
  await until(() => phone.shared.length);
  expect(phone.shared).toEqual([{ name: 'Lesson plan.pdf', mimeType: 'application/pdf' }]);
  expect([...phone.files.values()]).toEqual([PDF]);

  await require('@/context/lifecycle').signOut();
  expect(phone.files.size).toBe(0);
});

test('a damaged PDF says so, and its copy goes at the next start', async () => {
  await (await openPlan(PDF.subarray(0, 100))).see('This PDF could not be shown');
  await world.phone.open().see('Maths, Year 9');
  expect(world.phone.files.size).toBe(0);
});

test('a photographed plan can be zoomed', async () => {
  const app = await openPlan(PNG);
  app.fireEvent(await app.findByTestId('zoom'), 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  await app.press('Zoom in');
  await until(() => app.getByLabelText('Lesson plan').props.style.width === 585);
});

test('an applicant’s files reach the server under their own names, an iPhone photo as a JPEG', async () => {
  const { agency, phone } = world;
  const applicant = await agency.account();
  phone.holdsSignInOf(applicant);
  const app = phone.open();

  phone.willPick('DBS check – Siân 100%.pdf', 'application/pdf', PDF);
  await app.press('Choose a file');
  await app.see('DBS check – Siân 100%.pdf');
  phone.willPick('IMG_1.HEIC', 'image/heic', PNG);
  await app.press('Choose a file');
  await app.see('IMG_1.jpg');
  phone.willPick('Scan.pdf', 'application/pdf', Buffer.alloc(10 * 2 ** 20 + 1));
  await app.press('Choose a file');
  await app.see('File must be under 10 MB');

  const { documents } = await agency.call(applicant, 'get', '/applications/me');
  expect(documents).toMatchObject([
    { name: 'DBS check – Siân 100%.pdf', size_bytes: PDF.length },
    { name: 'IMG_1.jpg' },
  ]);
});

test('a lesson plan of a type that the server would refuse is refused when picked', async () => {
  const { phone } = world;
  phone.startHeadless();
  const { pickLessonPlan } = require('@/device/pickers');
  phone.willPick('Plan.DOCX', undefined, PDF);
  expect(await pickLessonPlan()).toMatchObject({ name: 'Plan.DOCX' });
  phone.willPick('Plan.doc', 'application/msword', PDF);
  await expect(pickLessonPlan()).rejects.toThrow(/^Choose a PDF/);
});

test('hours go to the share sheet as a CSV file, and a refusal keeps its words', async () => {
  const { agency, phone } = world;
  phone.holdsSignInOf(agency.coordinator);
  const app = phone.open();
  await app.see('Post a job');
  app.router.push('/hours');
  await app.press('Download CSV');
  await until(() => phone.shared.length);
  expect(phone.shared).toEqual([{ name: expect.stringMatching(/^timesheets-.*\.csv$/), mimeType: 'text/csv' }]);
  expect(String([...phone.files.values()])).toMatch(/teacher/i);

  const { download } = require('@/net/downloads');
  const hours = (range) => download({ path: `/coordinator/timesheets.csv?${range}`, name: '../Week 1/2' });
  expect((await hours('from=2027-01-04&to=2027-01-08')).name).toBe('Week 1 2.csv');
  await expect(hours('from=2027-01-08&to=2027-01-04')).rejects.toMatchObject({
    response: { data: { fields: { to: expect.any(String) } } },
  });
});
