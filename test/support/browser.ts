import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { launchChromium } from './chromium';

let browser;

export function useChromium() {
  beforeAll(async () => void (browser = await launchChromium()));
  afterAll(() => browser.close());
}

/** The app in a window the size of a cheap phone, with ways to use it as a person does. */
export async function openApp(url, { as, ...options } = {}) {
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
  await page.goto(`${url}/app/`);
  if (as) {
    // A session that was opened through the API, stored as the app stores its own.
    await page.evaluate((token) => sessionStorage.setItem('session', JSON.stringify({ token, id: 'test' })), as.token);
    await page.reload();
  }

  const visible = (locator) => locator.filter({ visible: true });
  const role = (kind, name) => visible(page.getByRole(kind, { name, exact: typeof name === 'string' }));
  const text = (words) => visible(page.getByText(words)).and(page.locator(':not([aria-hidden=true] *)'));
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
    back: () => role('link', /back/i).click(),
    type: (label, value) => app.field(label).fill(value),
    sees: (words) => expect.poll(() => text(words).count(), { message: `sees ${words}` }).toBeGreaterThan(0),
    seesNo: (words) => expect.poll(() => text(words).count(), { message: `does not see ${words}` }).toBe(0),
    isDisabled: (name) => expect.poll(() => app.button(name).isDisabled(), { message: name }).toBe(true),
    isEnabled: (name) => expect.poll(() => app.button(name).isEnabled(), { message: name }).toBe(true),

    async signIn(typed, readCode) {
      await app.type('Mobile number', typed);
      await app.tap('Send code');
      await app.field('6-digit code').waitFor();
      await app.type('6-digit code', readCode());
      await app.tap('Sign in');
    },
    async pinBySearch(place) {
      await app.type('Find your area', place.slice(0, 5).toLowerCase());
      await app.tap('Search');
      await app.tap(place);
      await app.tap('Place pin here');
    },
  };
  return app;
}
