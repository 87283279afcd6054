import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const overflowing = () =>
  [...document.querySelectorAll('[dir=auto], input, h1, h2, p')]
    .filter((node) => node.checkVisibility() && node.getBoundingClientRect().right > window.innerWidth + 1)
    .map((node) => node.textContent);

/** Leaves a picture in test-results/screens, and checks for anything cut off at the side and, with `axe`, for access. */
export async function lookAt(page, name, { axe = true } = {}) {
  await page.evaluate(() =>
    Promise.all([
      document.fonts.ready,
      ...document
        .getAnimations()
        .filter((each) => each.effect.getTiming().iterations === 1)
        .map((each) => each.finished.catch(() => {})),
    ]),
  );
  await page.screenshot({ path: `test-results/screens/${name}.png` });
  expect.soft(await page.evaluate(overflowing), name).toEqual([]);
  if (!axe) return;
  const { violations } = await new AxeBuilder({ page }).exclude('iframe').analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect
    .soft(
      serious.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`)),
      name,
    )
    .toEqual([]);
}
