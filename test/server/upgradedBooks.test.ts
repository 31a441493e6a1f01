import { expect, test, vi } from 'vitest';
import { HOUR, MINUTE } from '../../domain/time';
import { readCsv } from '../support/books';
import { restore } from '../support/fixtures';
import { caller } from '../support/people';
import { startWorld } from '../support/world';

const time = (clock) => Date.parse(`2027-01-04T${clock}:00+05:00`);
const TODAY = 'from=2027-01-04&to=2027-01-04';
const CREW = { plateNo: 'TK-1', driverName: 'Driver 1' };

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
  vi.spyOn(console, 'error').mockReturnValue();
  const { databaseUrl, env, tokens, driverLink, deliveryCode } = await restore('0.2.0', more);
  const world = await startWorld({ databaseUrl, env });
  world.setTime(new Date(time('18:00')).toISOString());
  const admin = caller(world.url, tokens.admin);

  const old = { delivered: 2, proven: 1, disputed: 2, cashDue: 2700, medianHours: 0.5 };
  for (const by of ['day', 'driver', 'clerk']) {
    const { items } = await admin.get(`/reports/summary?${TODAY}&by=${by}`);
    expect(items, by).toMatchObject([{ ...old, adjusted: -2700, inDispute: 0, failed: 1 }]);
  }
  const columns = ['Request', 'Hydrant', 'Plate', 'Dispatched by', 'Ended by', 'Left', 'Ended', 'Outcome', 'Ruling'];
  const trips = readCsv(await admin.get(`/reports/trips?${TODAY}`));
  expect(trips.map((row) => columns.map((name) => row[name].replace(/^2027-01-04 |:00$/g, '')).join()).sort()).toEqual([
    'R-100001,NIPA,TK-1,NIPA desk,driver,09:00,10:00,delivered,void',
    'R-100002,Sakhi Hassan,HS-9,Hassan desk,Head office,10:11,10:30,recalled,',
    'R-100003,NIPA,TK-1,NIPA desk,NIPA desk,10:02,10:02,delivered,',
    'R-100004,NIPA,TK-1,NIPA desk,Head office,10:40,11:10,recalled,',
    'R-100004,NIPA,TK-1,NIPA desk,NIPA desk,10:03,10:03,recalled,',
    'R-100004,NIPA,TK-1,NIPA desk,consumer,11:20,17:30,failed,void',
    'R-100005,NIPA,TK-1,NIPA desk,,10:06,,out,',
  ]);
  const none = { opening: 0, charged: 0, adjusted: 0, handedIn: 0, balance: 0 };
  expect((await admin.get('/cash')).total).toEqual(none);
  expect((await admin.get('/overview')).items).toMatchObject(Array(2).fill({ disputesToRule: 0, newFlags: 0 }));
  const disputed = await admin.get(`/requests?${TODAY}&figure=disputed`);
  expect(disputed.items).toMatchObject(Array(2).fill({ ruling: 'void', actions: [] }));

  await world.pass(HOUR + MINUTE);
  await world.nobody.ok('POST', `${driverLink}/deliver`, { deliveryCode });
  expect((await admin.get('/cash')).total).toEqual({ ...none, charged: 2700, balance: 2700 });
  expect((await admin.get('/reports/flags')).items).toMatchObject([{ kind: 'out_long', staffName: 'NIPA desk' }]);
});
