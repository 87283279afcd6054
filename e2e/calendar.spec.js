import { calendarFrom } from '../rules/availability.js';
import { formatDate, weekdayOf } from '../rules/time.js';
import { BANK_HOLIDAYS } from '../server/holidays/holidays.js';
import { remindToMark } from '../server/teachers/reminder.js';
import { button, card, expect, tab, test, text } from './support/fixtures.js';
import { lookAt } from './support/look.js';
import { addLatency, loseRequest } from './support/signal.js';

const day = (page, date) => page.getByRole('button', { name: `${formatDate(date, 'dddd D MMMM')}:` });
const marksOf = async (teacher) =>
  Object.fromEntries((await teacher.get('/me/availability')).days.map(({ date, slot }) => [date, slot]));

test('tapped days are saved on leaving the tab, and on leaving the app', async ({ agency, signIn }) => {
  const teacher = await agency.teacher({ days: {} });
  const job = await agency.job();
  const phone = await signIn(teacher);
  await addLatency(phone);
  await expect(text(phone, 'You have no days marked')).toBeVisible();
  await lookAt(phone, 'jobs-no-days');
  await tab(phone, 'Availability').click();
  await day(phone, agency.day(1)).click();
  await expect(text(phone, 'Not sent')).toBeVisible();
  expect(await marksOf(teacher)).toEqual({});

  await tab(phone, 'Jobs').click();
  await expect(card(phone, job)).toBeVisible();
  await expect(text(phone, `Your marked days end on ${formatDate(agency.day(1))}`)).toBeVisible();

  await phone.getByRole('link', { name: 'Mark more days' }).click();
  await day(phone, agency.day(9)).click();
  await expect(button(phone, 'Save 1 day')).toBeVisible();
  await phone.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(() => marksOf(teacher)).toEqual({ [agency.day(1)]: 'full', [agency.day(9)]: 'full' });
  await tab(phone, 'Jobs').click();
  await expect(text(phone, 'Your marked days end')).toBeHidden();
});

test('days that could not be saved are kept through a restart, and Jobs says so', async ({ agency, signIn }) => {
  const teacher = await agency.teacher({ days: {} });
  const phone = await signIn(teacher);
  const mend = await loseRequest(phone, 'PUT /me/availability', { times: Infinity });
  await tab(phone, 'Availability').click();
  await day(phone, agency.day(2)).click();
  await tab(phone, 'Jobs').click();
  const warning = text(phone, 'Your availability for 1 day is only on this device');
  await expect(warning).toBeVisible();
  await lookAt(phone, 'jobs-days-not-sent');

  await phone.reload();
  await mend();
  await button(phone, 'Save now').click();
  await expect(warning).toBeHidden();
  expect(await marksOf(teacher)).toEqual({ [agency.day(2)]: 'full' });

  // Once saved they are forgotten, so they do not undo a change made elsewhere.
  await teacher.mark({ [agency.day(2)]: 'none' });
  await tab(phone, 'Availability').click();
  await expect(day(phone, agency.day(2))).toHaveAccessibleName(/Unavailable$/);
  await expect(text(phone, 'Not sent')).toBeHidden();
});

test('three headings and Repeat this week mark Tuesdays to Thursdays for a term', async ({ agency, signIn }) => {
  const calendar = calendarFrom(agency.day(0));
  const wanted = calendar.filter((date) => [1, 2, 3].includes(weekdayOf(date)) && !BANK_HOLIDAYS[date]);
  const dayOff = wanted.at(-2);
  const teacher = await agency.teacher({ days: { [dayOff]: 'none' } });
  const phone = await signIn(teacher, { viewport: { width: 320, height: 640 } });
  await tab(phone, 'Availability').click();

  // The first month with a whole week left in it.
  const month = calendar[6].slice(0, 7);
  for (const weekday of ['Tuesdays', 'Wednesdays', 'Thursdays']) {
    await button(phone, `${weekday} in ${formatDate(calendar[6], 'MMMM')}`).click();
  }
  await lookAt(phone, 'calendar-columns');
  await phone.getByRole('button', { name: 'Repeat this week', disabled: false }).click();
  await phone.getByRole('button', { name: /^Save \d+ days/ }).click();
  await expect(text(phone, 'Availability saved')).toBeVisible();
  const expected = wanted.filter((date) => date >= month).map((date) => [date, date === dayOff ? 'none' : 'full']);
  expect(await marksOf(teacher)).toEqual(Object.fromEntries(expected));
  await phone.setViewportSize({ width: 390, height: 844 });
  await lookAt(phone, 'calendar-saved');
});

test('a reminder opens the one calendar, which does not save a day in passing', async ({ agency, signIn }) => {
  const teacher = await agency.teacher();
  await agency.ctx.write((tx) => remindToMark(tx, teacher.id));
  const phone = await signIn(teacher);
  await tab(phone, 'Availability').click();
  await phone.getByRole('button', { name: /^Notifications/ }).click();
  await phone.getByRole('button', { name: /Your marked days end/ }).click();
  await day(phone, agency.day(3)).click();
  await expect(button(phone, 'Save 1 day')).toBeVisible();
  await expect(phone.locator('[role=tablist]')).toHaveCount(1);
  expect(await marksOf(teacher)).toEqual({ [agency.day(1)]: 'full' });
});
