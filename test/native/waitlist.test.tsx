import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { App } from '../../src/views/App';
import { fillEveryDay, oneADay } from '../support/fullWeek';
import { register, sees, tap, useService } from './support';

const service = useService({ city: oneADay });

test('with every day full, a resident leaves the waiting list, joins again, and is booked from it', async () => {
  const others = await fillEveryDay(service.people);
  render(<App />);
  await register(service);

  await tap('Request tanker');
  await tap('Join the waiting list');
  await sees('First on the list');
  await tap('Leave the waiting list');
  await sees('Leave the waiting list?');
  await tap('Leave the waiting list');
  await tap('Request tanker');
  await tap('Join the waiting list');
  await sees('First on the list');

  const { owner, request } = others.at(-1);
  await owner.act(request, 'cancel', {});
  await sees('Waiting for the hydrant');
  expect(screen.queryByText('On the waiting list')).toBeNull();
  await tap('View details');
  await sees('Booked from the waiting list');
});
