import { execFile } from 'node:child_process';
import { cpSync, existsSync, readdirSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { startTanker, tanker } from '../support/command';
import { people } from '../support/people';
import { startProviders } from '../support/providers';
import { scratchDir } from '../support/scratch';

// Without the variables that `npm run` sets, which would point a nested npm at this checkout.
const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^(npm_|NODE_ENV$)/.test(name)));
// Where no prebuilt SQLite can be fetched it is compiled, three times in all, and most of that time goes on optimising it.
const UNOPTIMISED = { CFLAGS: '-O0', CXXFLAGS: '-O0' };
const npm = (cwd, ...args) =>
  promisify(execFile)('npm', args, { cwd, env: { ...env, ...UNOPTIMISED }, maxBuffer: 1e8 });

/** Packing rebuilds dist, which other tests are running. */
async function copyOfCheckout() {
  const copy = scratchDir();
  const { stdout } = await promisify(execFile)('git', ['ls-files', '-z', '--cached', '--others', '--exclude-standard']);
  for (const file of stdout.split('\0').filter((file) => file !== 'node_modules' && existsSync(file)))
    cpSync(file, join(copy, file));
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
  return copy;
}

const sources = {
  'an npm pack tarball': async (dir) => {
    await npm(await copyOfCheckout(), 'pack', '--pack-destination', dir);
    return join(dir, readdirSync(dir)[0]);
  },
  // This installs the last commit, not the working tree.
  'a git URL': () => `git+file://${resolve('.')}`,
};

test.each(Object.keys(sources))(
  'installed from %s, tanker demo and tanker serve run and serve the app',
  async (source) => {
    const cwd = scratchDir();
    const spec = await sources[source](cwd);
    writeFileSync(join(cwd, 'package.json'), '{}');
    await npm(cwd, 'install', spec);
    expect(readdirSync(join(cwd, 'node_modules')).filter((name) => /react/.test(name))).toEqual([]);
    const { stdout: libraries } = await npm(cwd, 'ls', '--omit=dev', '--all', '--parseable');
    expect(libraries).toMatch(/node_modules\/fastify$/m);
    expect(readdirSync(join(cwd, 'node_modules/water-tanker-request/dist'))).toContain('tanker.js.map');

    const providers = await startProviders();
    onTestFinished(providers.stop);
    const options = { cwd, env: providers.env, command: [join(cwd, 'node_modules/.bin/tanker')] };
    expect((await tanker(['load', 'node_modules/water-tanker-request/demo/city.yaml'], options)).status).toBe(0);

    for (const name of ['demo', 'serve']) {
      const { url, stop } = await startTanker(name, options);
      onTestFinished(() => stop());
      const read = async (path) => (await fetch(url + path)).text();
      const entry = await read(/\/app\/assets\/index[^"]+\.js/.exec(await read(''))[0]);
      const chunks = await Promise.all(entry.match(/assets\/[\w.-]+\.js/g).map((chunk) => read(`/app/${chunk}`)));
      expect(entry).toContain('Request tanker');
      expect(chunks.some((chunk) => chunk.includes('NewRequest'))).toBe(true);
      if (name === 'serve') expect((await people(url, providers).trip('delivered')).request.totalCharge).toBe(1412);
      expect(await stop()).toBe(0);
    }
    expect(existsSync(join(cwd, 'tanker-demo.db'))).toBe(true);
  },
);
