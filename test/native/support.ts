import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, expect } from '@jest/globals';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../../src/store/session/session';
import { App } from '../../src/views/App';
import { writeCity } from '../support/city';
import { startClock } from '../support/clock';
import { startTanker, tanker } from '../support/command';
import { startLink } from '../support/link';
import { people } from '../support/people';
import { startProviders } from '../support/providers';

configure({ asyncUtilTimeout: 30_000 });
// The app follows a real server, so its updates arrive at any moment and not only inside act().
const logError = console.error;
const errors = [];
console.error = (...parts) => /not wrapped in act/.test(parts[0]) || (errors.push(parts[0]), logError(...parts));
afterEach(() => expect(errors.splice(0)).toEqual([]));

/** The built service with the test city, for the tests of one file. */
export function useService({ push = false, city } = {}) {
  const cwd = mkdtempSync(join(tmpdir(), 'tanker-native-'));
  const clock = startClock(cwd);
  const baseEnv = () => ({ ...service.providers.env, ...clock.env });
  const service = { now: clock.now, run: (...args) => tanker(args, { cwd, env: baseEnv() }) };
  beforeAll(async () => {
    service.providers = await startProviders();
    await service.run('load', writeCity(cwd, city));
    const env = { ...baseEnv(), ...(push && service.providers.pushEnv()), CODES_PER_IP_HOUR: '999' };
    service.server = await startTanker('serve', { cwd, env });
    service.people = people(service.server.url, service.providers);
    service.link = await startLink(service.server.url);
    process.env.TANKER_API_URL = service.link.url;
  });
  afterAll(async () => {
    await Promise.all([service.link.stop(), service.server.stop(), service.providers.stop()]);
    rmSync(cwd, { recursive: true });
  });
  return service;
}

export function forgetSession() {
  useSession.getState()?.signIn?.stopSaving();
  useSession.setState(undefined, true);
}

/** Tells the app that it is now `active`, or in the `background`. */
export const setAppState = (state) => act(async () => AppState.addEventListener.mock.calls.at(-1)[1](state));

/** Ends the app, leaving only what the device stored. */
export function quit() {
  screen.unmount();
  forgetSession();
}

export function restart() {
  quit();
  render(createElement(App));
}

export const sees = async (text) => expect(await screen.findAllByText(text)).not.toHaveLength(0);
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

export async function tap(name, role = 'button') {
  const found = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(found.at(-1), { nativeEvent: { pageX: 180, pageY: 400 } }));
}

export async function signIn({ providers }, mobile) {
  await type('Mobile number', mobile);
  await tap('Send code');
  await screen.findByLabelText('6-digit code');
  await type('6-digit code', providers.lastCode(mobile));
  await tap('Sign in');
}

/** Signs a new resident in, with a pin in the East zone. */
export async function register(service) {
  await signIn(service, '+923001234567');
  await type('Full name', 'Test resident');
  await type('Address', 'House 1, Street 2');
  await type('Find your area', '24.93, 67.123');
  await tap('Search');
  await tap('Place pin here');
  await tap('Register');
}
