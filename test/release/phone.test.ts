// What a phone is sent: the native builds, as far as they can be checked without either SDK, and the browser's.
import { execFile } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import { HOUR } from '../../domain/time';
import { openApp, useChromium } from '../support/browser';
import { startMeter } from '../support/meter';
import { scratchDir } from '../support/scratch';
import { startWorld } from '../support/world';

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

    // Gradle's flags. With a source map, debug information stays out of the bytecode.
    await run(hermesc, ['-O', '-output-source-map', '-w', '-emit-binary', '-out', bytecode, script]);
    console.log(`${platform}: ${statSync(bytecode).size} bytes of Hermes bytecode`);
    expect(statSync(bytecode).size).toBeLessThanOrEqual(4_000_000);
  },
);

describe("in a resident's browser", () => {
  useChromium();

  /** The bytes that a new browser receives, from opening the app through signing in to Home. */
  async function firstLoad(options) {
    const world = await startWorld();
    const { mobile } = await world.resident();
    await world.pass(HOUR);
    const { url, bytes } = await startMeter(world.url);
    const app = await openApp(url, options);
    // Home has read all that it will by the time that it waits for news.
    const isIdle = app.page.waitForRequest(/wait=true/);
    await app.signIn(mobile, () => world.providers.lastCode(mobile));
    await Promise.all([app.sees('No open request'), isIdle]);
    if (!options) await app.page.evaluate(() => navigator.serviceWorker.ready);
    return bytes.received;
  }

  test("the first load is at most 250 kB on the wire, with every one of the resident's screens", async () => {
    const brotli = await firstLoad({ serviceWorkers: 'block' });
    const gzip = await firstLoad({ serviceWorkers: 'block', extraHTTPHeaders: { 'accept-encoding': 'gzip' } });
    const later = (await firstLoad()) - brotli;
    console.log(`first load: ${brotli} bytes, or ${gzip} with only gzip; the service worker then adds ${later}`);
    expect(brotli).toBeGreaterThan(100_000);
    expect(brotli).toBeLessThanOrEqual(250_000);
    expect(gzip).toBeGreaterThan(brotli);
  });
});

test("the browser's app is served with the licences of its libraries, its font and its service worker", async () => {
  const { url } = await startWorld();
  const read = async (file) => (await fetch(`${url}/app/${file}`)).text();
  const licenseOf = (name) => readFileSync(`node_modules/${name}/LICENSE`, 'utf8').trim();
  const served = await read('licenses.txt');
  for (const name of ['react', 'react-native-web', 'leaflet', 'lucide-react', '@fontsource/noto-naskh-arabic'])
    expect(served, name).toContain(licenseOf(name));
  expect(await read('sw-licenses.txt')).toContain(licenseOf('workbox-core'));
});

test("an iPhone's Home Screen is offered a PNG icon of 180 pixels", async () => {
  const { url } = await startWorld();
  const [, path] = /rel="apple-touch-icon" href="(.+?)"/.exec(await (await fetch(`${url}/app/`)).text());
  const icon = await fetch(url + path);
  const header = Buffer.from(await icon.arrayBuffer());
  expect(icon.headers.get('content-type')).toBe('image/png');
  expect([header.readUInt32BE(16), header.readUInt32BE(20)]).toEqual([180, 180]);
});

test("Info.plist names a scene delegate that starts the app, and explains what the app's libraries link", () => {
  const plist = readFileSync('ios/WaterTanker/Info.plist', 'utf8');
  const [, name] = /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/.exec(plist);
  const classes = readFileSync('ios/WaterTanker/AppDelegate.swift', 'utf8').split(/^class /m);
  const starters = classes.filter((source) => source.includes('startReactNative('));
  expect(starters.map((source) => source.split(' {')[0])).toEqual([`${name}: UIResponder, UIWindowSceneDelegate`]);
  // With NSLocationAlways among them, the geolocation library would ask to follow people at all times.
  expect([...plist.matchAll(/<key>(\w+)UsageDescription/g)].map(([, key]) => key)).toEqual([
    'NSLocationAlwaysAndWhenInUse',
    'NSLocationWhenInUse',
    'NSPhotoLibrary',
  ]);
});

test('a release bundle is refused without an https address', async () => {
  const made = bundle('android', join(scratchDir(), 'index.js'), { TANKER_API_URL: 'http://plain.example.org' });
  await expect(made).rejects.toThrow('A release build needs TANKER_API_URL');
});

test("Xcode's bundling step stops a release build that has no Maps key, and no other build", async () => {
  const project = readFileSync('ios/WaterTanker.xcodeproj/project.pbxproj', 'utf8');
  const script = JSON.parse(/shellScript = (".*react-native-xcode\.sh.*");/.exec(project)[1]);
  const unset = /^MAPS_API_KEY = (.*)$/m.exec(readFileSync('ios/Config.xcconfig', 'utf8'))[1];
  // React Native's own script, which the step ends with, needs Xcode.
  const REACT_NATIVE_PATH = scratchDir();
  mkdirSync(join(REACT_NATIVE_PATH, 'scripts/xcode'), { recursive: true });
  writeFileSync(join(REACT_NATIVE_PATH, 'scripts/xcode/with-environment.sh'), 'echo bundling', { mode: 0o755 });
  const build = (CONFIGURATION, MAPS_API_KEY) =>
    run('sh', ['-c', script], { REACT_NATIVE_PATH, CONFIGURATION, MAPS_API_KEY });

  for (const key of [unset, ''])
    await expect(build('Release', key)).rejects.toMatchObject({
      stderr: expect.stringContaining('error: A release build needs MAPS_API_KEY'),
    });
  expect((await build('Release', 'a-key')).stdout).toBe('bundling\n');
  expect((await build('Debug', unset)).stdout).toBe('bundling\n');
});

test("Xcode's copying step puts the Firebase file in the app only while there is one", async () => {
  const project = readFileSync('ios/WaterTanker.xcodeproj/project.pbxproj', 'utf8');
  const script = JSON.parse(/shellScript = (".*GoogleService-Info.*");/.exec(project)[1]);
  const [SRCROOT, TARGET_BUILD_DIR] = [scratchDir(), scratchDir()];
  async function build() {
    await run('sh', ['-c', script], { SRCROOT, TARGET_BUILD_DIR, UNLOCALIZED_RESOURCES_FOLDER_PATH: '.' });
    return readdirSync(TARGET_BUILD_DIR);
  }

  writeFileSync(join(SRCROOT, 'GoogleService-Info.plist'), '<plist/>');
  expect(await build()).toEqual(['GoogleService-Info.plist']);
  rmSync(join(SRCROOT, 'GoogleService-Info.plist'));
  expect(await build()).toEqual([]);
});

test('the privacy manifest declares what the app sends: linked to its user, for the app to work, with no tracking', () => {
  const manifest = readFileSync('ios/WaterTanker/PrivacyInfo.xcprivacy', 'utf8')
    .replace(/NSPrivacyCollectedData|<\/?(key|string|array)>/g, ' ')
    .replace(/\s+/g, ' ');
  const entry =
    /<dict> Type Type(\w+) TypeLinked <true\/> TypeTracking <false\/> TypePurposes TypePurposeAppFunctionality <\/dict>/g;
  expect([...manifest.matchAll(entry)].map(([, type]) => type)).toEqual([
    'Name',
    'PhoneNumber',
    'PhysicalAddress',
    'PreciseLocation',
    'UserID',
    'DeviceID',
    'PurchaseHistory',
    'CustomerSupport',
    'OtherUserContent',
  ]);
});

test('autolinking finds every native library on both platforms', async () => {
  const { dependencies, project } = JSON.parse((await reactNative(['config'])).stdout);
  const linked = Object.values(dependencies).filter(({ platforms }) => platforms.android && platforms.ios);
  expect(linked.map(({ name }) => name).sort()).toEqual([
    '@react-native-async-storage/async-storage',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    '@react-native-firebase/app',
    '@react-native-firebase/messaging',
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
