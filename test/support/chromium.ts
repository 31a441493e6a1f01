import { spawnSync } from 'node:child_process';
import { chromium, type Browser } from 'playwright-core';

/** The browser in CHROMIUM, or else one on the PATH. The headless shell opens a window for a third of the work. */
export function launchChromium(): Promise<Browser> {
  const found = spawnSync('which', ['chromium-headless-shell', 'chromium'], { encoding: 'utf8' }).stdout;
  const executablePath = process.env.CHROMIUM ?? found.split('\n')[0];
  if (!executablePath) throw new Error('No Chromium is on the PATH, and CHROMIUM is not set');
  return chromium.launch({ executablePath });
}
