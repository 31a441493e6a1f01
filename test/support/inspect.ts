import axe from 'axe-core';
import { expect } from 'vitest';

/** Text that runs off the screen or is cut short. It runs in the page. */
function clippedText() {
  return [...document.querySelectorAll('[dir=auto], h1, h2')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => !element.matches('input, textarea'))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const isCut = element.scrollWidth > element.clientWidth + 1 && element.clientWidth > 0;
      return left < 0 || right > innerWidth + 0.5 || isCut || element.scrollHeight > element.clientHeight + 6;
    })
    .map((element) => element.textContent);
}

/** What can be tapped and is smaller than LOOK.md says. It runs in the page. */
function smallTargets() {
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'].map((role) => `[role=${role}]`);
  // A desk's table has rows of 44, and a calendar's days share its width.
  const leastHeight = innerWidth >= 1000 ? 44 : 48;
  const isCalendarDay = (name) => /^\w{3} \d+ \w{3} \d{4}$/.test(name);
  return [...document.querySelectorAll(['a', 'button', 'input', 'textarea', ...roles].join())]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .map((element) => ({ name: element.ariaLabel ?? element.textContent, box: element.getBoundingClientRect() }))
    .filter(({ name, box }) => box.height < leastHeight - 0.5 || (box.width < 47.5 && !isCalendarDay(name)))
    .map(({ name, box }) => `${name}: ${box.width} by ${box.height}`);
}

/** Ends once nothing has changed or moved for three frames, as when a pressed button has faded. It runs in the page. */
async function stillness() {
  let stillFrames = 0;
  const changes = new MutationObserver(() => (stillFrames = 0));
  changes.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (stillFrames < 3) {
    await new Promise(requestAnimationFrame);
    const isMoving = document.getAnimations().some((animation) => animation instanceof CSSTransition);
    stillFrames = isMoving ? 0 : stillFrames + 1;
  }
  changes.disconnect();
}

/**
 * Gives a check that a screen passes axe, clips nothing and has no small target. With SCREENSHOTS set to a folder, it
 * saves a picture too.
 */
export function inspector(look) {
  return async function check(app, screen, words) {
    await app.sees(words);
    await expect.poll(() => app.role('progressbar').count()).toBe(0);
    await app.page.evaluate(stillness);
    if (process.env.SCREENSHOTS)
      await app.page.screenshot({ path: `${process.env.SCREENSHOTS}/${look}-${screen}.png` });
    if (!(await app.page.evaluate('Boolean(window.axe)'))) await app.page.evaluate(axe.source);
    const violations = await app.page.evaluate(
      "axe.run({ resultTypes: ['violations'] }).then((all) => all.violations)",
    );
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
        screen,
      )
      .toEqual([]);
    expect.soft(await app.page.evaluate(clippedText), screen).toEqual([]);
    expect.soft(await app.page.evaluate(smallTargets), screen).toEqual([]);
  };
}
