import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { ur } from '../../src/utils/strings/ur';
import { App } from '../../src/views/App';
import { englishIn } from '../support/english';
import { restart, sees, tap, type, useService } from './support';

const MOBILE = '+923001234567';
const service = useService({ city: (city) => (city.languages = ['en', 'ur']) });

jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ locale: 'ur-PK' });

function wording(node) {
  if (typeof node === 'string') return [node];
  const { title, accessibilityLabel, 'aria-label': label } = node.props ?? {};
  return [
    title,
    accessibilityLabel,
    label,
    ...[node.children ?? node]
      .flat()
      .filter((child) => child !== node)
      .flatMap(wording),
  ];
}

function directionAround(node) {
  return node && (StyleSheet.flatten(node.props.style)?.direction ?? directionAround(node.parent));
}

async function seesInUrdu(words) {
  await sees(words);
  expect(englishIn([screen.toJSON()].flat().flatMap(wording).join(' '))).toEqual([]);
  expect(directionAround(screen.getAllByText(words)[0])).toBe('rtl');
}

const openTab = (name) => tap(name, /button|tab/);

test("a resident's whole journey on a phone that is set to Urdu", async () => {
  const { providers, people, link } = service;
  render(<App />);
  await seesInUrdu(ur.signIn.tagline);
  await type(ur.signIn.mobile, MOBILE);
  await tap(ur.signIn.send);
  await seesInUrdu(ur.signIn.sentTo);
  await type(ur.signIn.code, providers.lastCode(MOBILE));
  await tap(ur.signIn.title);

  await type(ur.register.name, 'آمنہ خان');
  await type(ur.address.text, 'مکان 1، گلی 2');
  const map = screen.getByLabelText(ur.pin.map);
  expect(directionAround(map)).toBe('ltr');
  fireEvent.press(map, { nativeEvent: { coordinate: { latitude: 24.93, longitude: 67.123 } } });
  await seesInUrdu(ur.pin.placed);
  await tap(ur.register.title);
  await seesInUrdu(ur.home.emptyTitle);
  await tap(ur.home.request);
  await seesInUrdu(ur.booking.confirmAt('Rs 2,700', false));
  await tap(ur.booking.confirmAt('Rs 2,700', false));
  await seesInUrdu(ur.headline.pending);

  const desk = await people.clerk();
  await desk.ok('PATCH', `/fleet/drivers/${desk.crew.driver.id}`, { name: 'غلام مصطفیٰ' });
  const [request] = (await desk.get('/requests')).items;
  await desk.advance(request, 'dispatched');
  await seesInUrdu(ur.progress.code);
  await desk.advance(request, 'delivered');
  await seesInUrdu(ur.headline.delivered);
  await tap(ur.request.confirm);
  await seesInUrdu(ur.closeReason.confirmed);
  await waitFor(() => expect(providers.textsTo(MOBILE).length).toBeGreaterThan(1));
  expect(providers.textsTo(MOBILE).flatMap(englishIn)).toEqual([]);

  await tap(ur.request.complain);
  await tap(ur.categories.late, 'radio');
  await type(ur.complaint.text, 'ٹینکر کئی گھنٹے دیر سے آیا۔');
  await seesInUrdu(ur.complaint.category);
  await tap(ur.complaint.send);
  await seesInUrdu(ur.complaint.sendReply);

  restart();
  await openTab(ur.request.listTitle);
  await seesInUrdu(ur.filters.all);
  await openTab(ur.profile.title);
  await seesInUrdu(ur.profile.consumerNo);
  await tap('English');
  await sees('Consumer number');
  expect(directionAround(screen.getByText('Consumer number'))).toBe('ltr');

  // The choice beats the phone's own language, with no signal too.
  link.set('down');
  restart();
  await sees('Request tanker');
  await sees('You are offline');
  link.set('up');
  await waitFor(() => expect(screen.queryByText('You are offline')).toBeNull());
});
