import { beforeEach, expect, test, vi } from 'vitest';
import { HOUR, MINUTE } from '../../domain/time';
import { hashToken } from '../../server/auth/tokens';
import { readCsv } from '../support/books';
import { restore } from '../support/fixtures';
import { caller, refusal } from '../support/people';
import { startWorld } from '../support/world';

const time = (clock) => Date.parse(`2027-01-04T${clock}:00+05:00`);
const TODAY = 'from=2027-01-04&to=2027-01-04';
const CREW = { plateNo: 'TK-1', driverName: 'Driver 1' };
const NO_CASH = { opening: 0, charged: 0, adjusted: 0, handedIn: 0, balance: 0 };

// Keeps each upgrade's progress out of the test report.
beforeEach(() => {
  const errors = vi.spyOn(console, 'error').mockReturnValue();
  return () => errors.mockRestore();
});

/** Serves a release's database on the evening of its day. */
async function upgrade(release, more) {
  const { databaseUrl, env, tokens, ...fixture } = await restore(release, more);
  const world = await startWorld({ databaseUrl, env });
  world.setTime(new Date(time('18:00')).toISOString());
  const admin = tokens.admin ? caller(world.url, tokens.admin) : await world.admin();
  const request = async (seq) => admin.read((await world.rows('requests')).find((row) => row.seq === seq));
  async function trips(...columns) {
    const rows = readCsv(await admin.get(`/reports/trips?${TODAY}`));
    return rows.map((row) => columns.map((name) => row[name].replace(/^2027-01-04 |:00$/g, '')).join()).sort();
  }
  return { world, admin, clerk: caller(world.url, tokens.clerk), request, trips, ...fixture };
}

function event(requestSeq, clock, action, by, details) {
  const staffId = by === 'consumer' ? 'null' : `(select id from staff where name = '${by}')`;
  const party = { consumer: 'consumer', 'Head office': 'admin' }[by] ?? 'staff';
  return `insert into events ("requestSeq", at, action, "by", "staffId", details)
    values (${requestSeq}, ${time(clock)}, '${action}', '${party}', ${staffId}, ${details ? `'${JSON.stringify(details)}'` : 'null'})`;
}

/**
 * The fixture has a dispute after delivery (1), a plain delivery (3), a recall (4) and a trip that is out (5). This adds
 * what 0.2.0 wrote for a reassignment from the road (2), and for a recall after delivery and a dispute on the road (4).
 */
const more = [
  event(2, '10:10', 'accept', 'Hassan desk'),
  event(2, '10:11', 'dispatch', 'Hassan desk', { plateNo: 'HS-9', driverName: 'Akram' }),
  event(2, '10:30', 'reassign', 'Head office', { hydrantId: 'nipa', reason: 'Pump failed' }),
  `update requests set "hydrantId" = 'nipa' where seq = 2`,
  event(4, '10:40', 'dispatch', 'NIPA desk', CREW),
  event(4, '11:00', 'deliver', 'NIPA desk'),
  event(4, '11:10', 'recall', 'Head office', { reason: 'A slip' }),
  event(4, '11:20', 'dispatch', 'NIPA desk', CREW),
  event(4, '17:30', 'dispute', 'consumer'),
  `update requests set status = 'closed', "closeReason" = 'disputed', "dispatchedAt" = ${time('11:20')},
    "closedAt" = ${time('17:30')}, ("tankerId", "driverId", "plateNo", "driverName") =
      (select "tankerId", "driverId", "plateNo", "driverName" from requests where seq = 1) where seq = 4`,
  `insert into trips select 4, ${time('17:30')}, 'nipa', "driverId", "clerkId", 0, 1, 2700, null from trips where "requestSeq" = 1`,
].join(';');

test("0.2.0's reports keep their figures, all its trips are in the record, and balances start at 0", async () => {
  const { world, admin, trips, driverLink, deliveryCode } = await upgrade('0.2.0', more);

  const old = { delivered: 2, proven: 1, disputed: 2, cashDue: 2700, medianHours: 0.5 };
  for (const by of ['day', 'driver', 'clerk']) {
    const { items } = await admin.get(`/reports/summary?${TODAY}&by=${by}`);
    expect(items, by).toMatchObject([{ ...old, adjusted: -2700, inDispute: 0, failed: 1 }]);
  }
  const columns = ['Request', 'Hydrant', 'Plate', 'Dispatched by', 'Ended by', 'Left', 'Ended', 'Outcome', 'Ruling'];
  expect(await trips(...columns)).toEqual([
    'R-100001,NIPA,TK-1,NIPA desk,driver,09:00,10:00,delivered,void',
    'R-100002,Sakhi Hassan,HS-9,Hassan desk,Head office,10:11,10:30,recalled,',
    'R-100003,NIPA,TK-1,NIPA desk,NIPA desk,10:02,10:02,delivered,',
    'R-100004,NIPA,TK-1,NIPA desk,Head office,10:40,11:10,recalled,',
    'R-100004,NIPA,TK-1,NIPA desk,NIPA desk,10:03,10:03,recalled,',
    'R-100004,NIPA,TK-1,NIPA desk,consumer,11:20,17:30,failed,void',
    'R-100005,NIPA,TK-1,NIPA desk,,10:06,,out,',
  ]);
  expect((await admin.get('/cash')).total).toEqual(NO_CASH);
  expect((await admin.get('/overview')).items).toMatchObject(Array(2).fill({ disputesToRule: 0, newFlags: 0 }));
  const disputed = await admin.get(`/requests?${TODAY}&figure=disputed`);
  expect(disputed.items).toMatchObject(Array(2).fill({ ruling: 'void', actions: [] }));

  await world.pass(HOUR + MINUTE);
  await world.nobody.ok('POST', `${driverLink}/deliver`, { deliveryCode });
  expect((await admin.get('/cash')).total).toEqual({ ...NO_CASH, charged: 2700, balance: 2700 });
  expect((await admin.get('/reports/flags')).items).toMatchObject([{ kind: 'out_long', staffName: 'NIPA desk' }]);
});

test("all of 0.1.0's trips are in the reports and the record, and balances start at 0", async () => {
  // The fixture has a dispute after delivery (1) and a plain delivery (4). This adds a trip that is out (3).
  const { admin, clerk, request, trips } = await upgrade(
    '0.1.0',
    `insert into events ("requestSeq", at, action, "by", "staffMobile") values
       (3, ${time('09:02')}, 'accept', 'staff', '+923001110001'), (3, ${time('09:02')}, 'dispatch', 'staff', '+923001110001');
     update requests set status = 'dispatched', "acceptedAt" = ${time('09:02')}, "dispatchedAt" = ${time('09:02')},
       ("tankerId", "driverId", "plateNo", "driverName", "driverPhone") =
       (select "tankerId", "driverId", "plateNo", "driverName", "driverPhone" from requests where seq = 1) where seq = 3`,
  );
  for (const by of ['day', 'driver', 'clerk']) {
    const { items } = await admin.get(`/reports/summary?${TODAY}&by=${by}`);
    expect(items, by).toMatchObject([{ delivered: 2, proven: 0, disputed: 1, cashDue: 2700, inDispute: 0 }]);
  }
  expect(await trips('Request', 'Plate', 'Dispatched by', 'Ended by', 'Left', 'Ended', 'Outcome', 'Ruling')).toEqual([
    'R-100001,TK-2,NIPA desk,NIPA desk,09:00,09:00,delivered,void',
    'R-100003,TK-2,NIPA desk,,09:02,,out,',
    'R-100004,TK-2,NIPA desk,NIPA desk,09:01,09:02,delivered,',
  ]);
  expect((await admin.get('/cash')).total).toEqual(NO_CASH);

  await clerk.ok('POST', `/requests/${(await request(3)).id}/deliver`);
  expect((await admin.get('/cash')).total).toEqual({ ...NO_CASH, charged: 2700, balance: 2700 });
});

test('a trip that was called back stays with the hydrant and the crew that it had', async () => {
  const reassigned = (clock, from, to) => [
    event(4, clock, 'reassign', 'Head office', { hydrantId: to, reason: 'Pump failed' }),
    `insert into audit (at, "by", kind, "recordId", label, action, before, after)
      select ${time(clock)}, 'admin', 'request', id, 'R-100004', 'reassign', '{"hydrantId":"${from}"}', '{"hydrantId":"${to}"}'
      from requests where seq = 4`,
  ];
  const history = [
    // It was booked and first dispatched under 0.1.0, whose events have no details.
    `update events set details = null where "requestSeq" = 4 and action != 'recall'`,
    event(4, '10:40', 'dispatch', 'NIPA desk', CREW),
    event(4, '10:45', 'assign', 'NIPA desk', { plateNo: 'TK-7', driverName: 'Relief' }),
    ...reassigned('10:50', 'nipa', 'hassan'),
    event(4, '11:00', 'accept', 'Hassan desk'),
    event(4, '11:00', 'dispatch', 'Hassan desk', { plateNo: 'HS-9', driverName: 'Akram' }),
    event(4, '11:30', 'close', 'Head office', { reason: 'Moved away' }),
    `update requests set "hydrantId" = 'hassan', status = 'closed', "closeReason" = 'admin', "plateNo" = 'HS-9',
      "driverName" = 'Akram', "dispatchedAt" = ${time('11:00')}, "closedAt" = ${time('11:30')} where seq = 4`,
  ];
  const { request, trips } = await upgrade('0.2.0', history.join(';'));
  const rows = await trips('Request', 'Left', 'Hydrant', 'Plate', 'Driver', 'Outcome');
  expect(rows.filter((row) => row.startsWith('R-100004'))).toEqual([
    'R-100004,10:03,NIPA,,,recalled',
    'R-100004,10:40,NIPA,TK-7,Relief,recalled',
    'R-100004,11:00,Sakhi Hassan,HS-9,Akram,recalled',
  ]);
  expect([await request(4), await request(5)]).toMatchObject([{ reassigned: true }, { reassigned: false }]);
});

test('a driver who settled for a trip before the upgrade does not owe for it twice if it is sent again', async () => {
  const { admin, clerk, request } = await upgrade('0.1.0');
  const delivered = await request(4);
  const { tankers, drivers } = await clerk.get('/fleet');
  const crew = { tankerId: tankers[0].id, driverId: drivers[0].id, anyway: true };
  await clerk.ok('POST', `/requests/${delivered.id}/recall`, { reason: 'Marked by mistake' });
  expect((await admin.get('/cash')).total).toEqual({ ...NO_CASH, adjusted: -2700, balance: -2700 });

  await clerk.ok('POST', `/requests/${delivered.id}/dispatch`, crew);
  await clerk.ok('POST', `/requests/${delivered.id}/deliver`);
  expect((await admin.get('/cash')).total).toEqual({ ...NO_CASH, charged: 2700, adjusted: -2700 });
});

test('a link that had ended says how, and a code that was locked stays so', async () => {
  const { world, request, driverLink, deliveryCode } = await upgrade(
    '0.2.0',
    `update requests set "tripHash" = '${hashToken('a'.repeat(22))}', "wrongCodes" = 4 where seq = 1;
     update requests set "wrongCodes" = 5 where seq = 5`,
  );
  expect(await world.nobody.call('GET', `/trips/${'a'.repeat(22)}`)).toMatchObject(
    refusal(404, 'not_found', { requestNo: 'R-100001', outcome: 'delivered' }),
  );
  expect([await request(1), await request(5)]).toMatchObject([{ codeLocked: false }, { codeLocked: true }]);
  expect((await world.nobody.post(`${driverLink}/deliver`, { deliveryCode })).body.code).toBe('wrong_code');
});
