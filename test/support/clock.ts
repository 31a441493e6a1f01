import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** 09:00 on Monday 4 January in Karachi. Every test's service starts then, so that none depends on when it is run. */
export const START = Date.parse('2027-01-04T04:00:00Z');

const PRELOAD = `const real = Date.now, fs = require('fs');
Date.now = () => real() + Number(fs.readFileSync(__dirname + '/skip'));`;

/** A running clock for the commands that are given its `env`. They read how far it is moved from a file in `dir`. */
export function startClock(dir: string) {
  let skipped = 0;
  function skip(span: number): void {
    writeFileSync(join(dir, 'skip.next'), String((skipped += span)));
    renameSync(join(dir, 'skip.next'), join(dir, 'skip'));
  }
  skip(START - Date.now());
  const preload = join(dir, 'clock.cjs');
  writeFileSync(preload, PRELOAD);
  return { env: { NODE_OPTIONS: `--require ${JSON.stringify(preload)}` }, now: () => Date.now() + skipped, skip };
}
