// Playwright's own click waits until a guarded button is ready. A finger does not. These taps are timed inside the
// page, so that a slow machine cannot stretch the gaps.

export const nudge = (page) => page.getByTestId('nudge');

/** The middle of a control, once it is ready to be pressed. */
export async function spotOf(control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const tapInPage = (page, taps) =>
  page.evaluate(async ({ x, y, gaps, words }) => {
    const under = () => document.elementFromPoint(x, y);
    const control = () => under()?.closest('[role=button]');
    const first = control();
    const arrived = () => control() !== first && control()?.textContent.includes(words);
    for (const start = performance.now(); words && !arrived(); await new Promise(requestAnimationFrame)) {
      if (performance.now() - start > 30_000) throw new Error(`No other "${words}" came under the finger`);
    }
    const began = performance.now();
    for (const gap of gaps) {
      if (gap) await new Promise((resolve) => setTimeout(resolve, gap));
      const tap = new MouseEvent('click', { bubbles: true, clientX: x, clientY: y });
      // A real tap that a busy page keeps waiting still has the time when it was made.
      under().dispatchEvent(Object.defineProperty(tap, 'timeStamp', { value: began + gap }));
    }
    await new Promise(requestAnimationFrame);
    return document.querySelector('[data-testid=nudge]') ? 'nudged' : 'pressed';
  }, taps);

/** Two taps in one place, `gap` milliseconds apart. The second lands on whatever is there by then. */
export const doubleTap = async (control, gap = 250) =>
  tapInPage(control.page(), { ...(await spotOf(control)), gaps: [0, gap] });

/**
 * Taps `spot` in the moment that another button, saying `words`, comes under it, or `delay` milliseconds later. Start
 * it before causing that. It resolves to 'nudged' or 'pressed'.
 */
export const tapOnArrival = (page, spot, words, delay = 0) => tapInPage(page, { ...spot, gaps: [delay], words });

/** Resolves once a `tapOnArrival` that was just started is watching. Only a cause outside the page can overtake it. */
export const poised = (page) => page.evaluate(() => new Promise(requestAnimationFrame));
