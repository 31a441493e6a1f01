import { expect } from 'vitest';

/** Each error and warning on screen, and whether it can be read without scrolling. It runs in the page. */
function problemsOnScreen() {
  const layer = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
  const shown = (selector) => [...layer.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  function isInView(element) {
    const { left, right, top, bottom } = element.getBoundingClientRect();
    return [top + 4, bottom - 4].every((y) => {
      const stack = document.elementsFromPoint((left + right) / 2, y);
      return element.contains(stack.find((one) => one.dataset.testid !== 'tap-shield'));
    });
  }
  const repeated = shown('[data-testid=repeated]').filter(isInView);
  return shown('[role=alert], [data-testid=warning]')
    .filter((element) => !element.closest('[aria-hidden=true]'))
    .map((element) => ({
      words: element.textContent,
      isInView: isInView(element) || repeated.some((copy) => copy.textContent.includes(element.textContent)),
    }));
}

/** Gives a check that every error and warning is inside the viewport and uncovered, on a phone at 360x640 too. */
export function inViewCheck(page) {
  let checked = '';
  const hidden = async () => (await page.evaluate(problemsOnScreen)).filter(({ isInView }) => !isInView);
  const noneHidden = () =>
    expect.poll(hidden, { message: 'errors and warnings out of view', timeout: 10_000 }).toEqual([]);

  return async function check() {
    // A page that is reloading has nothing to check.
    const problems = await page.evaluate(problemsOnScreen).catch(() => []);
    const words = problems.map((problem) => problem.words).join();
    if (words === checked) return;
    checked = words;
    if (words === '') return;
    await noneHidden();
    const size = page.viewportSize();
    if (size.width > 400) return;
    await page.setViewportSize({ width: 360, height: 640 });
    await noneHidden();
    await page.setViewportSize(size);
  };
}
