import axe from 'axe-core';
import { expect } from 'vitest';

/** Text that runs off the screen or is cut short. It runs in the page. */
function clippedText() {
  const isInStrip = (element) =>
    element &&
    ((getComputedStyle(element).overflowX === 'auto' && element.querySelector('[role=radiogroup]')) ||
      isInStrip(element.parentElement));
  return [...document.querySelectorAll('[dir=auto], h1, h2')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => !element.matches('input, textarea') && !isInStrip(element))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const isCut = element.scrollWidth > element.clientWidth + 1 && element.clientWidth > 0;
      return left < 0 || right > innerWidth + 0.5 || isCut || element.scrollHeight > element.clientHeight + 6;
    })
    .map((element) => element.textContent);
}

/** Gives a check that a screen passes axe and clips nothing. With SCREENSHOTS set to a folder, it saves a picture too. */
export function inspector(look) {
  return async function check(app, screen, words) {
    await app.sees(words);
    await expect.poll(() => app.role('progressbar').count()).toBe(0);
    // A button fades for a moment after it is pressed.
    await app.page.waitForTimeout(300);
    if (process.env.SCREENSHOTS)
      await app.page.screenshot({ path: `${process.env.SCREENSHOTS}/${look}-${screen}.png` });
    await app.page.evaluate(axe.source);
    const { violations } = await app.page.evaluate('axe.run()');
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
        screen,
      )
      .toEqual([]);
    expect.soft(await app.page.evaluate(clippedText), screen).toEqual([]);
  };
}
