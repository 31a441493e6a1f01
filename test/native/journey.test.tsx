import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';
import { entries as keychain } from 'react-native-keychain';
import { useSession } from '../../src/store/session/session';
import { App } from '../../src/views/App';
import { phone } from './firebase';
import { restart, sees, signIn, tap, type, useService } from './support';

Linking.openURL.mockResolvedValue();
const service = useService();

const savedCache = async () => (await AsyncStorage.getItem('cache')) ?? '';

test('a resident books, a clerk dispatches, and the resident confirms', async () => {
  const { providers, link } = service;
  // The phone could take pushes, and this service sends none.
  phone.reset({ hasFiles: true });
  render(<App />);
  await signIn(service, '+923001234567');
  await type('Full name', 'Test resident');
  await type('Address', 'House 1, Street 2');

  // The pin is dragged before the GPS fix arrives.
  fireEvent.press(screen.getByLabelText('Map'), { nativeEvent: { coordinate: { latitude: 24.9, longitude: 67.1 } } });
  fireEvent(screen.getByLabelText('Delivery pin'), 'dragEnd', {
    nativeEvent: { coordinate: { latitude: 24.93, longitude: 67.123 } },
  });
  await act(async () =>
    Geolocation.getCurrentPosition.mock.calls[0][0]({ coords: { latitude: 24.85, longitude: 67 } }),
  );
  expect(screen.getByLabelText('Delivery pin').props.coordinate).toEqual({ latitude: 24.93, longitude: 67.123 });

  // On a phone the map is Google's, so its results may be shown.
  await type('Find your area', 'clifton');
  await tap('Search');
  await sees('Clifton');
  expect(providers.calls.places).toHaveLength(1);

  await tap('Register');
  await tap('Keep the old pin');
  await tap('Request tanker');
  await tap('Confirm for Rs 2,700');
  await sees('Waiting for the hydrant');
  await waitFor(async () => expect(await savedCache()).toContain('R-100001'));
  expect(screen.queryByText('Turn on')).toBeNull();
  phone.permission = 'granted';
  const residentPhone = new Map(keychain);
  expect(await savedCache()).not.toContain(JSON.parse(keychain.get('session').password).token);

  // With no radio, two starts in a row both show what was saved.
  link.set('down');
  for (let start = 0; start < 2; start++) {
    restart();
    await act(async () => NetInfo.addEventListener.mock.calls.at(-1)[0]({ isConnected: false }));
    await sees('Waiting for the hydrant');
    await sees('You are offline');
  }
  link.set('up');

  keychain.clear();
  restart();
  await signIn(service, '+923001110001');
  await tap(/^Fleet/, /button|tab/);
  await tap('Add tanker');
  await type('Number plate', 'ju 1234');
  await tap('Save');
  await tap('Drivers', 'tab');
  await tap('Add driver');
  await type("Driver's name", 'First driver');
  await type("Driver's mobile", '0300 2223334');
  await tap('Save');
  await sees('+923002223334');
  await tap(/^Queue/, /button|tab/);
  await tap(/R-100001/);
  await tap('Accept');
  await tap('JU 1234', 'radio');
  await tap('First driver', 'radio');
  await tap('Dispatch');
  // The service runs on the real clock, and late in the evening its first slot is tomorrow's.
  await screen.findByRole('button', { name: /^(Send anyway|Mark delivered)$/ });
  if (screen.queryByText('Send anyway')) await tap('Send anyway');
  await tap('Mark delivered');
  await sees('Mark R-100001 delivered?');
  await tap('Mark delivered');
  await waitFor(() => expect(providers.textsAbout({ requestNo: 'R-100001' })).toHaveLength(3));

  keychain.set('session', residentPhone.get('session'));
  restart();
  await tap('Confirm or report');
  await tap('Call driver');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+923002223334');
  await tap('Confirm received');
  await sees('Confirmed as received');

  restart();
  await tap(/^Profile/, /button|tab/);
  await tap('Sign out');
  await tap('Sign out');
  await sees('Send code');
  await waitFor(async () => expect([[...keychain.keys()], await savedCache()]).toEqual([['device'], '']));
  expect([phone.token, phone.deleted]).toEqual([undefined, []]);
});

test('on a phone: a network fix, a spoken error, a recreated activity and a reinstall', async () => {
  keychain.clear();
  useSession.setState(undefined, true);
  render(<App />);
  await tap('Send code');
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter the mobile number.'),
  );

  // GPS times out indoors, and the network's fix is too wide to be a pin.
  Geolocation.getCurrentPosition.mockImplementation((found, failed, { enableHighAccuracy }) =>
    enableHighAccuracy ? failed({ code: 3 }) : found({ coords: { latitude: 24.93, longitude: 67.123, accuracy: 900 } }),
  );
  await signIn(service, '+923001234568');
  await sees(/Your location is only rough/);
  expect(screen.queryByLabelText('Delivery pin')).toBeNull();
  await tap('Place pin here');
  await type('Full name', 'Second resident');
  await type('Address', 'House 2');
  await tap('Register');
  await sees('No open request');

  // Android mounts the app again, and its JavaScript lives on.
  screen.unmount();
  render(<App />);
  await tap('Request tanker');
  await tap('Confirm for Rs 2,700');
  await sees('Waiting for the hydrant');

  // iOS deletes everything but the keychain.
  screen.unmount();
  useSession.getState().signIn.stopSaving();
  useSession.setState(undefined, true);
  await AsyncStorage.clear();
  render(<App />);
  await sees('Send code');
  expect(keychain.has('session')).toBe(false);
});
