import { expect, test } from 'vitest';
import { pins } from '../support/city';
import { refusal } from '../support/people';
import { prepare, routeTable, senderOf } from '../support/routeTable';
import { startWorld } from '../support/world';

const oddValues = [
  null,
  '',
  'a\0b',
  '\ud800',
  "'; drop table requests; --",
  '9'.repeat(30),
  '2027-02-30',
  'x'.repeat(600),
  -1,
  1e308,
  5e-324,
  true,
  [],
  { $gt: '' },
];

/** The value with one of its fields, at any depth, replaced. */
function* spoiled(value) {
  for (const key of Object.keys(value ?? {})) {
    const inner = typeof value[key] === 'object' ? [...spoiled(value[key])] : [];
    for (const odd of [...oddValues, ...inner]) yield { ...value, [key]: odd };
  }
}

const variantsOf = ({ body, query }) => [
  ...[...spoiled(body), '[]', 'null', '"text"', '{"a":', '{"__proto__":{"x":1}}'].map((odd) => ({ body: odd })),
  ...[...spoiled(query)].map((odd) => ({ query: odd })),
  ...['%00', '%zz', '%ED%A0%80', "'", 'x'.repeat(500)].map((id) => ({ id })),
];

test.each(Object.keys(routeTable).filter((route) => routeTable[route][1]))(
  'no input to %s gives a 500',
  async (route) => {
    const world = await startWorld({ env: { CODES_PER_IP_HOUR: '9999' } });
    async function fresh() {
      const { prepared, send, ...people } = await prepare(world, route);
      const who = await senderOf(world, route, people);
      return { variants: variantsOf(prepared), send: (variant) => send(who, { ...prepared, ...variant }) };
    }
    let call = await fresh();
    for (let index = 0; index < call.variants.length; index++) {
      const variant = call.variants[index];
      const { status, body } = await call.send(variant);
      // A write that went through may have used its record up, and the next value would never reach storage.
      if (status < 300 && !route.startsWith('GET')) call = await fresh();
      expect(status, JSON.stringify(variant)).toBeLessThan(500);
      if (status >= 400)
        expect(body).toMatchObject({ code: expect.any(String), message: expect.stringMatching(/\w+ \w+/) });
    }
  },
);

test('each text limit holds at its edge, and names its field', async () => {
  const world = await startWorld();
  const { owner, desk, request } = await world.trip();
  const other = await world.resident();
  const booking = await other.booking();
  const address = { label: 'Shop', text: 'Shop 4', ...pins.east };
  for (const [field, most, send] of [
    ['name', 80, (name) => owner.call('PATCH', `/consumers/${owner.id}`, { name })],
    ['label', 40, (label) => owner.post('/addresses', { ...address, label })],
    ['text', 300, (text) => owner.post('/addresses', { ...address, text })],
    ['note', 200, (note) => other.post('/requests', { ...booking, note })],
    ['reason', 200, (reason) => desk.act(request, 'reject', { reason })],
  ]) {
    expect(await send('ب'.repeat(most + 1))).toMatchObject(
      refusal(422, 'invalid_input', { field, message: expect.stringContaining(String(most)) }),
    );
    expect((await send('ب'.repeat(most))).status).toBeLessThan(300);
  }
  expect(await owner.complain({ text: 'x'.repeat(16 * 1024) })).toMatchObject(refusal(413, 'too_large'));
});

test('what people paste is tidied, and the rest stays as typed', async () => {
  const world = await startWorld();
  const owner = await world.resident({
    name: '\u202b  محمد\u00a0 علی\0 \u202c',
    existingConsumerNo: ' ۱۲۳۴-۵۶۷۸ ',
    pin: { lat: '۲۴.۹۳', lng: ' 67.123' },
  });
  expect(owner).toMatchObject({ name: 'محمد علی', existingConsumerNo: '12345678' });
  const note = `<b>"Gate" & 50%</b>\n{x} $& '); --\u200c`;
  expect(await owner.book({ note: ` ${note.replace('\n', '\r\n')} ` })).toMatchObject({ note, ...pins.east });
});

test('an action needs no body, even one labelled as JSON; another kind of body gets a message', async () => {
  const { desk, request } = await (await startWorld()).trip();
  expect((await desk.act(request, 'accept', '')).status).toBe(200);
  const form = await desk.post(`/requests/${request.id}/reject`, 'reason=x', {
    'content-type': 'application/x-www-form-urlencoded',
  });
  expect(form).toMatchObject(refusal(422, 'invalid_input', { message: expect.stringContaining('must be JSON') }));
});
