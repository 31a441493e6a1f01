// What can be checked of the phone builds without either platform's SDK.
import { execFile } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { scratchDir } from '../support/scratch';

const API_URL = 'https://tanker.example.org';
const hermesc = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

const run = (program, args, env) =>
  promisify(execFile)(program, args, {
    env: { PATH: process.env.PATH, HOME: process.env.HOME, ...env },
    maxBuffer: 1e8,
  });
const reactNative = (args, env) => run('node_modules/.bin/react-native', args, env);
const bundle = (platform, file, env) =>
  reactNative(
    [
      'bundle',
      '--platform',
      platform,
      '--dev',
      'false',
      '--minify',
      'false',
      '--entry-file',
      'index.js',
      '--bundle-output',
      file,
    ],
    env,
  );

test.each(['android', 'ios'])(
  '%s: the release bundle holds the address, and compiles to at most 4 MB of bytecode',
  async (platform) => {
    const dir = scratchDir();
    const [script, bytecode] = [join(dir, 'index.js'), join(dir, 'index.hbc')];
    await bundle(platform, script, { TANKER_API_URL: API_URL });
    const source = readFileSync(script, 'utf8');
    expect([source.includes(API_URL), source.includes('ZodError'), source.includes('leaflet')]).toEqual([
      true,
      false,
      false,
    ]);

    await run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, script]);
    console.log(`${platform}: ${statSync(bytecode).size} bytes of Hermes bytecode`);
    expect(statSync(bytecode).size).toBeLessThanOrEqual(4_000_000);
  },
);

test('a release bundle is refused without an https address', async () => {
  const made = bundle('android', join(scratchDir(), 'index.js'), { TANKER_API_URL: 'http://plain.example.org' });
  await expect(made).rejects.toThrow('A release build needs TANKER_API_URL');
});

test('autolinking finds every native library on both platforms', async () => {
  const { dependencies, project } = JSON.parse((await reactNative(['config'])).stdout);
  const linked = Object.values(dependencies).filter(({ platforms }) => platforms.android && platforms.ios);
  expect(linked.map(({ name }) => name).sort()).toEqual([
    '@react-native-async-storage/async-storage',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    'react-native-keyboard-controller',
    'react-native-keychain',
    'react-native-maps',
    'react-native-reanimated',
    'react-native-safe-area-context',
    'react-native-screens',
    'react-native-svg',
    'react-native-worklets',
  ]);
  expect([project.android.packageName, project.ios.xcodeProject.name]).toEqual([
    'org.watertanker.app',
    'WaterTanker.xcodeproj',
  ]);
});

test.each(['android', 'ios'])('%s: codegen writes the native interfaces', async (platform) => {
  const dir = scratchDir();
  await reactNative(['codegen', '--platform', platform, '--outputPath', dir]);
  const written = readdirSync(dir, { recursive: true }).join('\n');
  for (const library of [/rnscreens/i, /Keychain/, /rnsvg/i, /RNKC/]) expect(written).toMatch(library);
});
