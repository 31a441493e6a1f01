import { test } from 'vitest';
import { openApp, useChromium } from '../support/browser';
import { startWorld } from '../support/world';

useChromium();

test('a browser whose storage is full still signs in', async () => {
  const world = await startWorld();
  const app = await openApp(world.url);
  await app.page.addInitScript(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await app.page.reload();
  await app.signIn('+923007654321', () => world.providers.lastCode('+923007654321'));
  await app.sees('Full name');
});
