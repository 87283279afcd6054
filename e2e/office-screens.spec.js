import { spawnServer } from '../test/support/processes.js';
import { button, expect, tab, test, text } from './support/fixtures.js';
import { lookAt } from './support/look.js';

// What the demo shows of covers, people and pay, and the manual. The checks are those of screens.spec.js.

const SIZES = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 640 },
  desktop: { width: 1280, height: 800 },
};

for (const [size, viewport] of Object.entries(SIZES)) {
  test(`the office’s screens and the manual, at ${size} size`, async ({ t, open }) => {
    const demo = await spawnServer({}, { command: 'demo' });
    t.after(demo.stop);
    const desk = await open(demo.url, { viewport });
    async function look(name, words, page = desk) {
      await expect(text(page, words).first()).toBeVisible();
      await lookAt(page, `${size}/office-${name}`, { axe: size === 'phone' });
    }
    const sheet = desk.getByRole('dialog');
    const press = (name) => button(desk, name).click();
    const follow = (name) => desk.getByRole('link', { name }).first().click();
    await press('Sign in');
    await press('Sample Coordinator');

    await desk.getByRole('button', { name: /needs? you/ }).click();
    await look('needs', 'To replace');
    await follow(/Reen Meadow/);
    await desk.getByRole('group', { name: 'Cover' }).scrollIntoViewIfNeeded();
    await look('cover', 'Cover: 5 days');
    await desk.getByRole('group', { name: 'Cover' }).getByRole('link').first().click();
    await expect(text(desk, 'needs replacing')).toBeHidden();
    await press('Replace');
    await sheet.getByText('This and 4 later days').click();
    await look('replace', 'This also replaces Sample Teacher K');
    await expect(button(sheet, 'Find a replacement')).toBeInViewport();
    await press('Go back');
    await press('Back');

    await tab(desk, 'People').click();
    await desk.getByRole('radio', { name: 'Teachers' }).click();
    await look('teachers', 'Sample Teacher A');
    await follow(/Sample Teacher A/);
    await look('teacher', 'Cleared until');
    await press('Back');

    await tab(desk, 'Timesheets').click();
    await look('timesheets', 'To pay: ');
    await text(desk, 'To pay: ').click();
    await look('to-pay', 'Close pay run');
    await press('Close pay run');
    await look('closing', 'Close and download');
    await button(sheet, 'Close').click();
    await press('Back');

    await tab(desk, 'Settings').click();
    await look('settings', 'Add a coordinator');
    const opening = desk.context().waitForEvent('page');
    await press('How to use this app');
    const manual = await opening;
    await manual.waitForLoadState();
    await look('manual', 'For coordinators', manual);
    const widths = await manual
      .getByRole('img')
      .evaluateAll((pictures) => pictures.map((each) => each.naturalWidth > 0));
    expect(widths).toEqual([true, true]);
  });
}
