import { beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter, FlatList, Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';
import { App } from '../../src/views/App';
import { forgetSession, restart, sees, setAppState, signIn, tap, type, useService } from './support';

const service = useService();
const WORDS = 'The tanker came hours late.';

beforeEach(async () => {
  jest.restoreAllMocks();
  forgetSession();
  Keychain.entries.clear();
  await AsyncStorage.clear();
  service.link.set('up');
});

async function launchAs({ token }) {
  await AsyncStorage.setItem('installed', 'yes');
  Keychain.entries.set('session', { password: JSON.stringify({ token, id: token.slice(0, 8) }) });
  render(<App />);
}

/** Android's Back button, or iOS's swipe from the edge, as each system reports it. */
function systemBack() {
  if (Platform.OS === 'android') return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  const top = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
  const event = top.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  return act(async () => fireEvent(top, event, { nativeEvent: { dismissCount: 1 } }));
}

async function typeComplaint() {
  await tap(/Complaints/, /button|tab/);
  await tap('New complaint');
  await type('What happened?', WORDS);
}

test("the system's Back asks before it discards unsaved words", async () => {
  await launchAs(await service.people.resident());
  await typeComplaint();
  await systemBack();
  await sees('Discard what you typed?');
  await tap('Keep editing');
  expect(screen.getByLabelText('What happened?').props.value).toBe(WORDS);

  await systemBack();
  await tap('Discard');
  await waitFor(() => expect(screen.queryAllByLabelText('What happened?').length).toBe(0));
  await sees('No complaints');
});

test('back from the background, the app keeps what was typed and shows what changed meanwhile', async () => {
  const { people, link } = service;
  const { owner, desk, request } = await people.trip();
  const waits = () => link.calls.filter((call) => call.includes('wait=true')).length;
  const waitsBefore = waits();
  // The call that waits for news dies unnoticed, as it does while a phone sleeps.
  link.set('hang', /wait=true/);
  await launchAs(owner);
  await sees('Waiting for the hydrant');
  await typeComplaint();
  await waitFor(() => expect(waits()).toBeGreaterThan(waitsBefore));

  await setAppState('background');
  await desk.advance(request, 'dispatched');
  link.set('up');
  await setAppState('active');
  // Sooner than the dead call would time out.
  await screen.findByText('Your delivery code', { includeHiddenElements: true }, { timeout: 15_000 });
  expect(screen.getByLabelText('What happened?').props.value).toBe(WORDS);
});

// Jest lays nothing out. A phone's list stays where it is for as long as it is the same list, and nothing scrolls it.
test('a list keeps its place while a record is opened, changed by a colleague and closed', async () => {
  const { people } = service;
  const { desk, request } = await people.trip();
  const opened = (await people.trip()).request;
  await launchAs(desk);
  const row = new RegExp(opened.requestNo);
  await screen.findByRole('button', { name: row });
  const queue = () => screen.UNSAFE_getAllByType(FlatList).find((list) => within(list).queryAllByText(row).length > 0);
  const before = queue().instance;
  const scrolls = ['scrollToOffset', 'scrollToIndex'].map((method) => jest.spyOn(before, method));

  await tap(row);
  await screen.findByRole('button', { name: 'Accept' });
  await desk.advance(request, 'accepted');
  await systemBack();
  // These count, since describing an element at each failed try is so slow that it starves the app.
  await waitFor(() => expect(screen.queryAllByRole('button', { name: 'Accept' }).length).toBe(0));
  await waitFor(() => expect(screen.queryAllByText(new RegExp(request.requestNo)).length).toBe(0));
  expect(queue().instance === before).toBe(true);
  for (const scroll of scrolls) expect(scroll).not.toHaveBeenCalled();
});

test('a phone whose storage is full still starts, signs in, books and signs out', async () => {
  const owner = await service.people.resident();
  await launchAs(owner);
  await sees('No open request');
  const full = () => Promise.reject(new Error('database or disk is full'));
  for (const method of ['setItem', 'removeItem']) jest.spyOn(AsyncStorage, method).mockImplementation(full);
  jest.spyOn(Keychain, 'setGenericPassword').mockImplementation(full);
  restart();
  await tap('Request tanker');
  await tap('Confirm for Rs 2,700');
  await sees('Waiting for the hydrant');

  await systemBack();
  await tap(/^Profile/, /button|tab/);
  await tap('Sign out');
  await tap('Sign out');
  await waitFor(async () => expect((await owner.call('GET', '/me')).status).toBe(401));
  await signIn(service, '+923001234599');
  await screen.findByLabelText('Full name');
});
