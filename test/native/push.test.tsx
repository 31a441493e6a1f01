import { beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import { entries as keychain } from 'react-native-keychain';
import { useSession } from '../../src/store/session/session';
import { App } from '../../src/views/App';
import { caller, people } from '../support/people';
import { phone } from './firebase';
import { forgetSession, quit, restart, sees, signIn, tap, type, useService } from './support';

const OFFER = 'Know when your tanker is coming?';
const service = useService({ push: true });

if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
jest
  .spyOn(PermissionsAndroid, 'request')
  .mockImplementation(async (name) => (name === 'android.permission.POST_NOTIFICATIONS' ? phone.ask() : 'denied'));
Linking.openSettings.mockResolvedValue();

beforeEach(async () => {
  forgetSession();
  phone.reset({ hasFiles: true });
  keychain.clear();
  await AsyncStorage.clear();
  await AsyncStorage.setItem('installed', 'yes');
  service.link.set('up');
  service.link.calls.length = 0;
});

/** Starts the app with this person's session stored on the phone. */
function startAs({ token }) {
  keychain.set('session', { password: JSON.stringify({ token, id: token.slice(-8) }) });
  render(<App />);
}

const pause = () => act(() => new Promise((done) => setTimeout(done, 500)));
const tokensSent = () => service.link.calls.filter((call) => call === 'POST /device-tokens').length;
const pushesAbout = ({ id }) => service.providers.pushes.filter(({ data }) => Object.values(data).includes(id));
const tab = (name) => tap(new RegExp(`^${name}`), /button|tab/);

async function tokenIsSent(before = 0) {
  await waitFor(() => expect(tokensSent()).toBeGreaterThan(before));
  await pause();
}

/** Moves a request on, and gives the push that FCM took for it. */
async function pushOf({ desk, request }, status) {
  await desk.advance(request, status);
  const find = () => pushesAbout(request).find(({ data }) => data.status === status);
  await waitFor(() => expect(find()).toBeDefined());
  return find();
}

async function startWithTrip() {
  const trip = await service.people.trip();
  phone.permission = 'granted';
  startAs(trip.owner);
  await sees('Waiting for the hydrant');
  await tokenIsSent();
  return trip;
}

async function book() {
  await tap('Request tanker');
  await tap('Confirm for Rs 2,700');
  await sees('Cancel request');
  await pause();
}

async function cancel() {
  await tap('Cancel request');
  await tap('Cancel request');
  await sees('Cancelled before dispatch');
}

async function signOut() {
  await tab('Profile');
  await tap('Sign out');
  await tap('Sign out');
  await sees('Send code');
}

const comeBack = () =>
  act(async () => ['background', 'active'].forEach(AppState.addEventListener.mock.calls.at(-1)[1]));

test('the first booking brings the question, and pushes then follow the token as it changes', async () => {
  const owner = await service.people.resident();
  startAs(owner);
  await sees('No open request');
  await pause();
  expect([screen.queryByText(OFFER), phone.token]).toEqual([null, undefined]);

  await book();
  await sees(OFFER);
  expect(phone.questions).toBe(0);
  await tap('Turn on');
  await tokenIsSent();
  const trip = { desk: await service.people.clerk(), request: (await owner.get('/requests')).items[0] };
  const first = phone.token;
  expect([phone.questions, (await pushOf(trip, 'accepted')).token]).toEqual([1, first]);

  // The new token's first try meets a lost signal.
  service.link.set('down', /device-tokens/);
  const before = tokensSent();
  phone.renewToken();
  await waitFor(() => expect(tokensSent()).toBeGreaterThan(before));
  service.link.set('up');
  await tokenIsSent(tokensSent());
  expect((await pushOf(trip, 'dispatched')).token).toBe(phone.token);
  expect(phone.token).not.toBe(first);

  const beforeStart = tokensSent();
  restart();
  await tokenIsSent(beforeStart);
  expect(phone.deleted).toEqual([]);
});

test('Not now is not asked again, and the settings screen can still turn pushes on', async () => {
  startAs(await service.people.resident());
  await book();
  await tap('Not now');
  await cancel();
  restart();
  await book();
  expect([screen.queryByText(OFFER), phone.questions, tokensSent()]).toEqual([null, 0, 0]);

  restart();
  await tab('Profile');
  await tap('Notifications');
  await tap('Turn on notifications');
  await tokenIsSent();
  expect([phone.questions, screen.queryByText('Turn on notifications')]).toEqual([1, null]);
});

test("with permission denied no token is made, until the system's settings allow it", async () => {
  phone.answer = 'denied';
  startAs(await service.people.resident());
  await book();
  await tap('Turn on');
  await cancel();
  expect([phone.permission, phone.token]).toEqual(['denied', undefined]);
  expect(Linking.openSettings).not.toHaveBeenCalled();

  restart();
  await tab('Profile');
  await tap('Notifications');
  await sees(/turned off on this phone/);
  await tap('Turn on notifications');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalledTimes(1));
  phone.permission = 'granted';
  await comeBack();
  await tokenIsSent();
  expect(screen.queryByText(/turned off on this phone/)).toBeNull();
});

test.each([
  ['no Firebase files', { hasFiles: false }],
  ['a Firebase whose calls all fail', { isBroken: true }],
])('with %s, a resident books and signs out, and is asked nothing', async (_, state) => {
  phone.reset({ hasFiles: true, ...state });
  startAs(await service.people.resident());
  await book();
  expect(screen.queryByText(OFFER)).toBeNull();
  restart();
  await signOut();
  expect([phone.questions, tokensSent()]).toEqual([0, 0]);
});

test('a push brings the open screen and its lists up to date, with the change feed cut', async () => {
  const trip = await startWithTrip();
  await tap('View details');
  await sees('Cancel request');
  await pause();
  service.link.set('hang', /changes/);
  const push = await pushOf(trip, 'accepted');
  await pause();
  expect(screen.queryByText('The hydrant has accepted')).toBeNull();
  phone.receive(push);
  await sees('The hydrant has accepted');

  // Only a list can bring a request that was booked elsewhere.
  await trip.owner.act(trip.request, 'cancel');
  const request = await trip.owner.book();
  phone.receive(await pushOf({ ...trip, request }, 'accepted'));
  await screen.findAllByText(new RegExp(request.requestNo), { includeHiddenElements: true });
});

test('a tap opens its record, from the background and from a cold start, and a malformed one opens nothing', async () => {
  const trip = await startWithTrip();
  const push = await pushOf(trip, 'accepted');
  for (const data of [undefined, {}, { requestId: '..' }, { complaintId: { id: 1 } }]) {
    await act(async () => (phone.receive({ data }), phone.tap({ data })));
  }
  await sees('View details');

  await act(async () => (phone.tap(push), phone.tap(push)));
  await sees('Cancel request');
  expect(screen.getAllByText('Cancel request', { includeHiddenElements: true })).toHaveLength(1);

  restart();
  await sees('View details');
  await pause();
  expect(screen.queryByText('Cancel request')).toBeNull();

  const { body: complaint } = await trip.owner.complain();
  await trip.desk.ok('POST', `/complaints/${complaint.id}/replies`, { text: 'We are looking into it.' });
  await waitFor(() => expect(pushesAbout(complaint)).not.toEqual([]));
  quit();
  phone.tap(pushesAbout(complaint)[0]);
  render(<App />);
  await sees('Send reply');
  await sees('We are looking into it.');
});

test("after a sign-out, the next person's phone gets none of the first one's pushes, and opens none", async () => {
  const first = await startWithTrip();
  const [firstToken, oldPush] = [phone.token, await pushOf(first, 'accepted')];

  // Google is slow, so the deletion is still under way when the next person signs in.
  let answer;
  const answered = new Promise((done) => (answer = done));
  phone.network = () => answered;
  await signOut();
  const firstOnesCalls = service.link.calls.length;
  await act(async () => phone.tap(oldPush));
  const before = tokensSent();
  await signIn(service, service.people.newMobile());
  await type('Full name', 'Second resident');
  await type('Address', 'House 2');
  fireEvent.press(screen.getByLabelText('Map'), {
    nativeEvent: { coordinate: { latitude: 24.93, longitude: 67.123 } },
  });
  await tap('Register');
  await sees('No open request');
  await pause();
  expect(tokensSent()).toBe(before);
  answer();
  await tokenIsSent(before);
  expect(phone.deleted).toEqual([firstToken]);
  expect(service.link.calls.slice(firstOnesCalls)).not.toContain(`GET /requests/${first.request.id}`);

  await book();
  const { token } = useSession.getState().signIn;
  const second = { desk: first.desk, request: (await caller(service.server.url, token).get('/requests')).items[0] };
  await first.desk.advance(first.request, 'dispatched');
  expect((await pushOf(second, 'accepted')).token).toBe(phone.token);
  await pause();
  expect(pushesAbout(first.request)).toEqual([oldPush]);

  await act(async () => phone.tap(oldPush));
  await sees('Try again');
  expect(screen.queryByText(new RegExp(first.request.requestNo))).toBeNull();
});

test('a sign-out with no signal deletes the token at the next start, though the service is still out of reach', async () => {
  await startWithTrip();
  const { token } = phone;
  service.link.set('down');
  phone.network = () => Promise.reject(new Error('[messaging/unknown] SERVICE_NOT_AVAILABLE'));
  await signOut();
  await pause();
  expect(phone.deleted).toEqual([]);

  quit();
  phone.network = async () => {};
  render(<App />);
  await waitFor(() => expect([phone.deleted, phone.token]).toEqual([[token], undefined]));
  service.link.set('up');
  await waitFor(() => expect(keychain.has('signedOut')).toBe(false));
});

test("after a switch, the phone gets the new consumer's pushes and not the last one's", async () => {
  const [first, second] = [await service.people.trip(), await service.people.trip()];
  const addAdmin = async (mobile, name) =>
    /otpauth:\S+/.exec((await service.run('admin', 'add', mobile, '--name', name)).stdout)[0];
  const admin = await people(service.server.url, service.providers, { now: service.now, addAdmin }).admin();
  await admin.ok('PATCH', `/consumers/${second.owner.id}`, { mobile: first.owner.mobile });
  phone.permission = 'granted';
  startAs(first.owner);
  await tokenIsSent();
  await tab('Profile');
  await tap('Switch consumer');
  await type('Whole consumer number', second.owner.consumerNo);
  await tap('Continue');
  await sees(second.request.requestNo);
  expect(screen.queryByText(first.request.requestNo)).toBeNull();

  await first.desk.advance(first.request, 'accepted');
  expect((await pushOf(second, 'accepted')).token).toBe(phone.token);
  expect(pushesAbout(first.request)).toEqual([]);
});

test('a session that the service ends loses its token too', async () => {
  const { owner } = await startWithTrip();
  const { token } = phone;
  await owner.ok('POST', '/auth/sign-out');
  await comeBack();
  await sees('Send code');
  await waitFor(() => expect([phone.deleted, useSession.getState().signIn]).toEqual([[token], undefined]));
});

test('a clerk is asked on first opening Complaints, and a new complaint opens from its push', async () => {
  startAs(await service.people.clerk());
  await tab('Fleet');
  await pause();
  expect(screen.queryByText('Hear of new complaints?')).toBeNull();
  await tab('Complaints');
  await sees('Hear of new complaints?');
  await tap('Turn on');
  await tokenIsSent();

  const { body: complaint } = await (await service.people.resident()).complain();
  await waitFor(() => expect(pushesAbout(complaint).map(({ token }) => token)).toEqual([phone.token]));
  await act(async () => phone.tap(pushesAbout(complaint)[0]));
  await sees('Reply and resolve');
});

test('a clerk who said Not now can turn pushes on from Complaints', async () => {
  startAs(await service.people.clerk());
  await tab('Complaints');
  await tap('Not now');
  await tap('Turn on notifications');
  await tokenIsSent();
  expect([phone.questions, screen.queryByText('Turn on notifications')]).toEqual([1, null]);
});
