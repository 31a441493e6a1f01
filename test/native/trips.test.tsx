import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { App } from '../../src/views/App';
import { north, phoneOf } from '../support/trackers';
import { register, sees, tap, useService } from './support';

const service = useService();

test('a resident watches the tanker on the map, reads why its trip failed, and cancels', async () => {
  render(<App />);
  await register(service);
  await tap('Request tanker');
  await tap(/^Confirm for/);
  await sees('Waiting for the hydrant');

  const desk = await service.people.clerk();
  const [request] = (await desk.get('/requests')).items;
  const { report } = await phoneOf(service.people, desk);
  // Held back, so that the app's first question finds a fix.
  service.link.set('late', /^GET \/changes/);
  await desk.advance(request, 'dispatched');
  await report(north(2100), { at: service.now() });
  service.link.set('up');
  await sees('2.1 km away, less than a minute ago');
  const { coordinate } = (await screen.findByLabelText('Tanker')).props;
  expect(coordinate.latitude).toBeCloseTo(24.9489, 3);
  expect(coordinate.longitude).toBe(67.123);
  expect(screen.getByLabelText('Delivery pin').props.coordinate).toEqual({ latitude: 24.93, longitude: 67.123 });

  await desk.ok('POST', `/requests/${request.id}/fail`, { cause: 'breakdown' });
  await sees(/^The cause given: The tanker broke down\./);
  expect(screen.queryByLabelText('Map')).toBeNull();
  expect(screen.queryByText(/km away/)).toBeNull();
  await tap('Cancel request');
  await sees('No tanker will come, and there is nothing to pay.');
  await tap('Cancel request');
  await sees('Cancelled before dispatch');
});
