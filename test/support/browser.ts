import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { launchChromium } from './chromium';
import { inViewCheck } from './inView';
import { startLink } from './link';

let browser;

export function useChromium() {
  beforeAll(async () => void (browser = await launchChromium()));
  afterAll(() => browser.close());
}

export const desktop = { viewport: { width: 1366, height: 768 } };

/** Stores a session that was opened through the API, as the app stores its own. It runs in the page. */
const storeSession = (token) => sessionStorage.setItem('session', JSON.stringify({ token, id: String(Math.random()) }));

/** The app in a window the size of a cheap phone, with ways to use it as a person does. */
export async function openApp(url, { as, path = '', ...options } = {}) {
  const context = await browser.newContext({
    viewport: { width: 360, height: 740 },
    timezoneId: 'Asia/Karachi',
    ...options,
  });
  onTestFinished(() => context.close());
  const page = await context.newPage();
  const errors = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.on('pageerror', (error) => errors.push(error.message));
  // For the first load only, so that a sign-out holds over a reload.
  const seeding = as && (await page.addInitScript(storeSession, as.token));
  await page.goto(`${url}/app/${path}`);
  await seeding?.dispose();

  const visible = (locator) => locator.filter({ visible: true });
  const role = (kind, name) => visible(page.getByRole(kind, { name, exact: typeof name === 'string' }));
  const text = (words) => visible(page.getByText(words)).and(page.locator(':not([aria-hidden=true] *)'));
  const checkProblemsInView = inViewCheck(page);
  const app = {
    page,
    context,
    errors,
    taps: 0,
    role,
    text,
    button: (name) => role('button', name).last(),
    field: (label) => role('textbox', label),
    async tap(name, kind = 'button') {
      await role(kind, name).last().click();
      app.taps += 1;
    },
    choose: (name) => app.tap(name, 'radio'),
    tab: (name) => app.tap(name, 'tab'),
    back: () =>
      role('button', /^(Go back|Back|Close panel)$/)
        .last()
        .click(),
    type: (label, value) => app.field(label).fill(value),
    async sees(words) {
      await expect.poll(() => text(words).count(), { message: `sees ${words}` }).toBeGreaterThan(0);
      await checkProblemsInView();
    },
    seesNo: (words) => expect.poll(() => text(words).count(), { message: `does not see ${words}` }).toBe(0),
    isDisabled: (name) => expect.poll(() => app.button(name).isDisabled(), { message: name }).toBe(true),
    isEnabled: (name) => expect.poll(() => app.button(name).isEnabled(), { message: name }).toBe(true),

    async becomes({ token }) {
      await page.evaluate(storeSession, token);
      await page.reload();
    },
    /** Opens one of an admin's sections, from the side bar or the menu. */
    async go(section) {
      await role('link', section).or(role('button', 'Menu')).first().waitFor();
      if (await role('button', 'Menu').count()) await app.tap('Menu');
      await app.tap(section, 'link');
    },
    /** Scrolls down until this is drawn: a phone's list, or the panel at a desk's right. */
    async scrollUntil(locator) {
      await page.mouse.move(page.viewportSize().width - 180, 400);
      await expect.poll(() => page.mouse.wheel(0, 600).then(() => locator.count())).toBe(1);
    },
    /** Taps the map, at shares of its width and height. */
    async tapMap(x, y) {
      const map = role('group', 'Map').last();
      const { width, height } = await map.boundingBox();
      await map.click({ position: { x: x * width, y: y * height } });
    },
    async search(words) {
      await app.type('Find your area', words);
      await app.tap('Search');
    },
    async signIn(typed, readCode) {
      await app.type('Mobile number', typed);
      await app.tap('Send code');
      await app.field('6-digit code').waitFor();
      await app.type('6-digit code', readCode());
      await app.tap('Sign in');
    },
    async pinBySearch(place) {
      await app.search(place.slice(0, 5).toLowerCase());
      await app.tap(place);
      await app.tap('Place pin here');
    },
  };
  return app;
}

/** The app behind a link that the test can break. */
export async function openLinkedApp(world, options) {
  const link = await startLink(world.url);
  onTestFinished(link.stop);
  return { link, app: await openApp(link.url, options) };
}
