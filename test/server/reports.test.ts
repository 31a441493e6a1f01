import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../domain/time';
import { HASSAN_DESK, pins } from '../support/city';
import { refusal } from '../support/people';
import { startWorld } from '../support/world';

const [FROM, TO] = ['2027-01-06', '2027-02-02'];
/** Karachi is five hours ahead all year. */
const dayOf = (time) => new Date(time + 5 * HOUR).toISOString().slice(0, 10);

const endings = [
  'proven',
  'proven',
  'noCode',
  'disputed',
  'provenDisputed',
  'onRoad',
  'confirmedOnRoad',
  'rejected',
  'cancelled',
  'closed',
];
const story = fc.record({
  ending: fc.constantFrom(...endings),
  detour: fc.constantFrom('none', 'none', 'recall', 'recallDelivered', 'reassign', 'swap'),
  pick: fc.nat(99),
  waits: fc.array(fc.integer({ min: 1, max: 150 }), { minLength: 3, maxLength: 3 }),
});

/** Lives a month through the API, and keeps its own ledger of what happened. */
async function liveMonth(world, seed) {
  const admin = await world.admin();
  const desks = { nipa: await world.clerk(), hassan: await world.clerk(HASSAN_DESK) };
  const crews = {};
  for (const [id, desk] of Object.entries(desks)) crews[id] = [desk.crew, await desk.newCrew()];
  const owners = [];
  while (owners.length < 6) owners.push(await world.resident({ pin: owners.length % 3 ? pins.east : pins.west }));
  await world.ctx.transact((trx) =>
    trx
      .updateTable('sessions')
      .set({ expiresAt: Date.parse('2028') })
      .execute(),
  );
  const wait = (span) => world.setTime(new Date(world.ctx.now() + span).toISOString());
  const ledger = [];

  for (const [turn, { ending, detour, pick, waits }] of fc
    .sample(story, { seed, numRuns: 130, unbiased: true })
    .entries()) {
    const owner = owners[turn % 6];
    const request = await owner.book();
    const act = (who, action, body) => who.ok('POST', `/requests/${request.id}/${action}`, { reason: 'Why', ...body });
    const entry = {
      id: request.id,
      bookedAt: world.ctx.now(),
      hydrant: request.hydrantId,
      charge: request.totalCharge,
    };
    ledger.push(entry);
    async function send(offset) {
      const [clerk, crew] = [
        (pick + offset) % 3 ? desks[entry.hydrant] : admin,
        crews[entry.hydrant][(pick + offset) % 2],
      ];
      await act(clerk, 'accept');
      await act(clerk, 'dispatch', crew.anyway);
      Object.assign(entry, { clerk: (await clerk.get('/me')).staff.id, driver: crew.driver.id });
    }

    wait(waits[0] * MINUTE);
    if (ending === 'cancelled' || ending === 'rejected') {
      await (ending === 'rejected' ? act(admin, 'reject') : act(owner, 'cancel'));
      if (ending === 'rejected') entry.rejectedAt = world.ctx.now();
      continue;
    }
    await send(0);
    if (detour === 'recallDelivered') await act(admin, 'deliver');
    wait(waits[1] * MINUTE);
    if (detour.startsWith('recall')) await act(admin, 'recall');
    if (detour === 'reassign')
      await act(admin, 'reassign', { hydrantId: (entry.hydrant = entry.hydrant === 'nipa' ? 'hassan' : 'nipa') });
    if (detour === 'swap')
      await act(admin, 'assign', { driverId: (entry.driver = crews[entry.hydrant][(pick + 1) % 2].driver.id) });
    else if (detour !== 'none') await send(1);

    wait(waits[2] * MINUTE + (/nRoad/.test(ending) ? 6 * HOUR : 0));
    if (ending === 'closed') {
      await act(admin, 'close');
      continue;
    }
    Object.assign(entry, {
      at: world.ctx.now(),
      proven: /proven/.test(ending),
      disputed: /isputed|^onRoad/.test(ending),
      delivered: ending !== 'onRoad',
    });
    if (!/nRoad/.test(ending)) {
      await act(admin, 'deliver', entry.proven ? { deliveryCode: (await owner.read(request)).deliveryCode } : {});
      wait(pick * MINUTE);
    }
    await act(owner, entry.disputed ? 'dispute' : 'confirm');
  }
  return { admin, desks, ledger };
}

/** The ledger's entries behind each figure of one row. */
function entriesOf(ledger, by, key) {
  const at = (name) =>
    ledger.filter((entry) => {
      const day = entry[name] && dayOf(entry[name]);
      return day >= FROM && day <= TO && (key === undefined || (by === 'day' ? day : entry[by]) === key);
    });
  const trips = (name) => at('at').filter((entry) => entry[name]);
  const bookings = by === 'day' || by === 'hydrant' ? { booked: at('bookedAt'), rejected: at('rejectedAt') } : {};
  return { delivered: trips('delivered'), proven: trips('proven'), disputed: trips('disputed'), ...bookings };
}

function figuresOf(entries) {
  const minutes = entries.delivered.map(({ at, bookedAt }) => (at - bookedAt) / MINUTE).sort((a, b) => a - b);
  while (minutes.length > 2) minutes.splice(0, minutes.length, ...minutes.slice(1, -1));
  return {
    ...Object.fromEntries(Object.entries(entries).map(([figure, list]) => [figure, list.length])),
    cashDue: entries.delivered.reduce((sum, { charge, disputed }) => sum + (disputed ? 0 : charge), 0),
    medianHours: minutes.length > 0 ? Math.round((minutes[0] + minutes.at(-1)) / 12) / 10 : null,
  };
}

test.each([1, 2])(
  "a random month's figures match a ledger kept apart, and each leads to its requests: seed %i",
  async (seed) => {
    const world = await startWorld();
    const { admin, desks, ledger } = await liveMonth(world, seed);
    expect(world.ctx.now()).toBeGreaterThan(Date.parse(FROM) + 24 * DAY);

    for (const [who, own] of [
      [admin, ledger],
      [desks.hassan, ledger.filter(({ hydrant }) => hydrant === 'hassan')],
    ]) {
      for (const by of ['day', 'hydrant', 'driver', 'clerk']) {
        const { items, total } = await who.get(`/reports/summary?from=${FROM}&to=${TO}&by=${by}`);
        const noList = by === 'hydrant' ? { waiting: 0, longestWaitHours: null } : {};
        expect(total).toEqual({ key: '', name: '', ...noList, ...figuresOf(entriesOf(own, by)) });
        expect(items.reduce((sum, row) => sum + row.delivered + row.disputed, 0)).toBe(
          total.delivered + total.disputed,
        );
        for (const { key, name, ...figures } of items) {
          const entries = entriesOf(own, by, key);
          expect(figures, `${by} ${name}`).toEqual({ ...noList, ...figuresOf(entries) });
          const row = by === 'day' ? `from=${key}&to=${key}` : `from=${FROM}&to=${TO}&${by}Id=${key}`;
          for (const [figure, list] of Object.entries(entries)) {
            const listed = await who.get(`/requests?figure=${figure}&${row}&order=oldest`);
            expect(listed.items.map(({ id }) => id)).toEqual(list.slice(0, 50).map(({ id }) => id));
          }
        }
      }
    }
  },
);

test('a report covers 1 to 31 days', async () => {
  const desk = await (await startWorld()).clerk();
  const report = (to) => desk.call('GET', `/reports/summary?from=2027-01-01&to=${to}`);
  expect((await report('2027-01-31')).body.items).toHaveLength(31);
  for (const to of ['2027-02-01', '2026-12-31'])
    expect(await report(to)).toMatchObject(refusal(422, 'invalid_input', { field: 'to' }));
  expect((await desk.call('GET', '/requests?figure=proven')).status).toBe(422);
});

test('the CSV is marked as UTF-8, keeps Urdu names, and holds no formula', async () => {
  const world = await startWorld();
  const { desk, request } = await world.trip('accepted');
  await desk.patch(`/fleet/drivers/${desk.crew.driver.id}`, { name: '=گل "خان", 1' });
  await desk.advance(request, 'delivered');
  const response = await fetch(`${world.url}/reports/summary?from=2027-01-04&to=2027-01-04&by=driver&format=csv`, {
    headers: { authorization: `Bearer ${desk.token}` },
  });
  expect(response.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(
    Buffer.from(await response.arrayBuffer())
      .toString()
      .split('\r\n'),
  ).toEqual([
    '\ufeff"Driver","Delivered","Proved by code","Disputed","Median hours to deliver","Cash due (Rs)"',
    `"'=گل ""خان"", 1",1,0,0,0,2700`,
    '"Total",1,0,0,0,2700',
    '',
  ]);
});
