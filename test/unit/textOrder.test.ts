import { expect, test } from 'vitest';
import { inTypedOrder } from '../../domain/textOrder';

test.each([
  'House 12-B, call 0321 7654321',
  'مکان 12، گلی 4، قیمت Rs 2,700، صبح 9:30 بجے',
  'گاڑی JU-1234، بکنگ R-100001',
  'لنک https://water.example/app/trip/1_2-3~4',
])('what needs no mark gets none, so a text costs no more: %s', (text) => {
  expect(inTypedOrder(text)).toBe(text);
});

test('a number costs one mark, however often its text is put in order', () => {
  const once = inTypedOrder('مکان 13-D/2، فون +92 321 7654321 یا (021) 3000 0000');
  expect(once).toBe('مکان \u200e13-D/2، فون \u200e+92 321 7654321 یا \u200e(021) 3000 0000');
  expect(inTypedOrder(once)).toBe(once);
});
