import { onTestFinished } from 'vitest';
import { openApp } from './browser';
import { startClock } from './clock';
import { startTanker } from './command';
import { scratchDir } from './scratch';

export async function startDemo() {
  const cwd = scratchDir();
  const demo = await startTanker('demo', { cwd, env: startClock(cwd).env });
  onTestFinished(() => demo.stop());
  /** A window that is signed in as one of the sample accounts, with no tap counted yet. */
  async function openAs(account, options) {
    const app = await openApp(demo.url, options);
    await app.tap(account);
    await app.tap('Use this code');
    app.taps = 0;
    return app;
  }
  return { ...demo, openAs };
}
