import { expect, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/views/App';
import { totpAt } from '../support/authenticator';
import { sees, signIn, tap, type, useService } from './support';

const service = useService();

async function go(section) {
  await tap('Menu');
  await tap(section, 'link');
}

test('an admin signs in with a second factor, draws a zone, pauses a hydrant, moves its requests and adds a key', async () => {
  const { stdout } = await service.run('admin', 'add', '0300 1110000', '--name', 'Head office');
  const city = service.people;
  const trips = [await city.trip(), await city.trip('accepted')];
  render(<App />);
  await signIn(service, '+923001110000');
  await type('Code from your authenticator app', totpAt(/^otpauth:\S+/m.exec(stdout)[0], service.now()));
  await tap('Sign in');
  await sees('2 requests');

  await go('Zones');
  await tap('Import zones');
  await sees(/Files are imported in a browser/);
  await tap('Back');
  await tap('Draw a zone');
  await type('Name', 'North');
  const at = (latitude, longitude) => ({ nativeEvent: { coordinate: { latitude, longitude } } });
  for (const corner of [at(25.1, 67), at(25.1, 67.1), at(25.2, 67.1)])
    await act(async () => fireEvent.press(screen.getByLabelText('Map'), corner));
  await act(async () => fireEvent(screen.getByLabelText('Corner 3'), 'dragEnd', at(25.3, 67.1)));
  await tap('Save');
  await screen.findByRole('button', { name: /North/ });
  await act(async () => fireEvent.press(screen.getByLabelText('Map'), at(25.24, 67.09)));
  await sees(/^In North\./);

  await go('Hydrants');
  await tap(/^NIPA/);
  await tap('Paused', 'radio');
  await tap('Save');
  await tap('Move or postpone them');
  await tap('Select all', 'checkbox');
  await tap('Reassign');
  await tap('Sakhi Hassan', 'radio');
  await type('Reason', 'The pump has failed');
  await tap('Reassign 2 requests');
  await sees(/2 requests reassigned/);
  for (const { owner, request } of trips) {
    expect(await owner.read(request)).toMatchObject({ hydrantId: 'hassan', status: 'pending', totalCharge: 2700 });
  }
  await tap('Done');

  await go('Keys');
  await tap('Add key');
  await type('Name', 'Billing');
  await tap(/^Agent/, 'radio');
  await tap('Save');
  await sees(/^tanker_/);
});
