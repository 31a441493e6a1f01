// Walks every write that the app can make: once with its answer lost, and once with a colleague's change made first.
import { basename } from 'node:path';
import { describe, expect, test } from 'vitest';
import { openLinkedApp, useChromium } from '../support/browser';
import { routeTable } from '../support/routeTable';
import { startWorld } from '../support/world';

useChromium();

const files = import.meta.glob('../support/writes/*.ts', { eager: true });
const areas = Object.fromEntries(Object.entries(files).map(([path, { writes }]) => [basename(path, '.ts'), writes]));
const withoutButton = Object.assign({}, ...Object.values(files).map((file) => file.withoutButton));
/** Reading and waiting write to these, and so does a write that is refused or repeated. */
const BOOKKEEPING = ['changes', 'quotes', 'lookUps', 'writeKeys', 'jobTurns', 'sessions', 'devices'];

test('every write of the API is walked, or has no button', () => {
  const walked = Object.values(areas).flatMap((writes) => writes.map(({ route }) => route));
  const published = Object.keys(routeTable).filter((route) => !route.startsWith('GET'));
  expect([...new Set([...walked, ...Object.keys(withoutButton)])].sort()).toEqual(published.sort());
});

async function stored({ ctx, rows }) {
  const tables = (await ctx.db.introspection.getTables()).filter(({ name }) => !BOOKKEEPING.includes(name));
  const unmarked = (row) => ({ ...row, readByConsumer: undefined, readByStaff: undefined });
  return Object.fromEntries(
    await Promise.all(tables.map(async ({ name }) => [name, (await rows(name)).map(unmarked)])),
  );
}

/** Opens the write's screen and fills it in, as far as its last tap. */
async function begin(write) {
  const world = await startWorld(write.world);
  const scene = { world, ...(await write.setUp(world)) };
  const { app, link } = await openLinkedApp(world, { as: scene.as, path: scene.path, ...scene.options });
  await write.fillIn(app, scene);
  const [name, role = 'button'] = [write.button].flat();
  const button = app.role(role, name).last();
  await expect.poll(() => button.isEnabled(), { message: `${name} is enabled` }).toBe(true);
  const isOffered = async () =>
    (await button.count()) > 0 && (await button.isEnabled({ timeout: 1000 }).catch(() => false));
  return { world, scene, app, link, button, isOffered };
}

/** Waits until the app has taken in what has changed, and is waiting for more. */
async function caughtUp({ world, scene, link }) {
  if (!scene.as || scene.isOutsideFeed) return;
  const isCurrent = async () => {
    const cursor = /cursor=([^&]+)&wait=true/.exec(link.calls.findLast((call) => call.includes('/changes')))?.[1];
    const { status, body } = await scene.as.call('GET', `/changes?cursor=${cursor}`);
    return status === 401 || (cursor !== undefined && !body.city && body.changed?.length === 0);
  };
  await expect.poll(isCurrent, { message: `the app follows ${world.url}` }).toBe(true);
}

const callsOf = (route) => new RegExp(`^${route.replace(/:\w+/, '[^/]+')}(\\?(?!.*dryRun=true).*)?$`);

describe.each(Object.keys(areas))('%s', (area) => {
  const named = areas[area].map((write) => [`${write.route} ${write.name ?? ''}`.trim(), write]);

  test.each(named)('%s, with its answer lost, is made once and shown as made', async (_name, write) => {
    const walk = await begin(write);
    const { world, scene, app, link, button, isOffered } = walk;
    const isWrite = callsOf(write.route);
    link.set('lose-answers', new RegExp(`${isWrite.source}|^GET /changes`));
    const lost = app.page.waitForEvent('requestfailed', (call) => {
      const { pathname, search } = new URL(call.url());
      return isWrite.test(`${call.method()} ${pathname}${search}`);
    });
    await button.click();
    await lost;
    const afterFirstTap = await stored(world);

    link.set('up');
    await caughtUp(walk);
    const isDone = async () => (await app.text(write.done).count()) > 0;
    await expect.poll(async () => write.again !== undefined || (await isDone()) || isOffered()).toBe(true);
    // The screen may move on by itself, just as the button is pressed.
    if (!(await isDone()))
      await (write.again?.(app, scene) ?? button.click({ timeout: 5000 })).catch(() => app.sees(write.done));
    await app.sees(write.done);
    await app.seesNo(/It has not been saved|did not answer/);
    expect(await stored(world)).toEqual(afterFirstTap);
  });

  const shared = named.filter(([, { colleague }]) => !colleague.none);
  test.each(shared)("%s, after a colleague's change, overwrites nothing unseen", async (_name, write) => {
    const walk = await begin(write);
    const { world, scene, app, button, isOffered } = walk;
    const { change, told, kept } = write.colleague;
    await change(scene);
    await caughtUp(walk);
    const before = await stored(world);
    if (await isOffered()) await button.click({ timeout: 5000 }).catch(() => app.sees(told ?? write.done));

    await app.sees(told ?? write.done);
    await expect.poll(() => app.page.locator('[aria-busy=true]').count()).toBe(0);
    if (told) expect(await stored(world)).toEqual(before);
    else await kept(scene);
  });
});
