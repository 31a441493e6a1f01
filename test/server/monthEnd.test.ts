import { expect, test } from 'vitest';
import { HOUR } from '../../domain/time';
import { readCsv, startBooks } from '../support/books';
import { HASSAN_DESK, pins } from '../support/city';
import { tanker } from '../support/command';
import { at, day } from '../support/drought';
import { refusal } from '../support/people';
import { scratchDir } from '../support/scratch';

const TODAY = `from=${day(4)}&to=${day(4)}`;

async function download({ url }, { token }, path) {
  const response = await fetch(url + path, { headers: { authorization: `Bearer ${token}` } });
  const text = Buffer.from(await response.arrayBuffer()).toString();
  return { text, lines: text.split('\r\n'), headers: Object.fromEntries(response.headers) };
}

test('a summary covers 1 to 31 days, and a list or file up to 92', async () => {
  const { desk } = await startBooks();
  const ask = (path, to) => desk.call('GET', `${path}from=2027-01-01&to=${to}`);
  const tooLong = refusal(422, 'invalid_input', { field: 'to' });
  expect((await ask('/reports/summary?', '2027-01-31')).body.items).toHaveLength(31);
  for (const to of ['2027-02-01', '2026-12-31']) expect(await ask('/reports/summary?', to)).toMatchObject(tooLong);
  for (const path of ['/reports/trips?', '/reports/figure?figure=failed&', '/reports/complaints?', '/cash?']) {
    expect((await ask(path, '2027-04-02')).status, path).toBe(200);
    for (const to of ['2027-04-03', '2026-12-31']) expect(await ask(path, to), path).toMatchObject(tooLong);
  }
  expect((await desk.call('GET', '/requests?figure=proven')).status).toBe(422);
});

test("each CSV is marked as UTF-8, names its hydrant, tells namesakes apart, and keeps people's text as text", async () => {
  const { desk, admin, ...world } = await startBooks();
  const crews = [desk.crew, await desk.newCrew(), await desk.newCrew()];
  for (const [index, name] of ['=گل "خان", 1', '=گل "خان", 1', '007'].entries()) {
    await desk.ok('PATCH', `/fleet/drivers/${crews[index].driver.id}`, { name });
    await (await world.send({ crew: crews[index] })).prove();
  }
  const [first, second, third] = crews.map(({ driver }) => `"'${driver.phone}"`);
  const name = `"'=گل ""خان"", 1"`;

  const summary = await download(world, desk, `/reports/summary?${TODAY}&by=driver&format=csv`);
  expect(summary.headers).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': 'attachment; filename="trips-by-driver-nipa-2027-01-04-to-2027-01-04.csv"',
  });
  expect(summary.lines).toEqual([
    '\ufeff"Driver","Delivered","Proved by code","Disputed","Median hours to deliver","Cash due (Rs)",' +
      '"Of it, adjusted (Rs)","In dispute (Rs)","Unproved","Failed","Volume","Phone","Hydrant"',
    `${name},1,1,0,0,2700,0,0,0,0,1000,${first},"NIPA"`,
    `${name},1,1,0,0,2700,0,0,0,0,1000,${second},"NIPA"`,
    `"'007",1,1,0,0,2700,0,0,0,0,1000,${third},"NIPA"`,
    '"Total",3,3,0,0,8100,0,0,0,0,3000,,"NIPA"',
    '',
  ]);
  const cash = await download(world, admin, '/cash?hydrantId=nipa&format=csv');
  expect(cash.lines[0]).toBe('\ufeff"Driver","Phone","Opening","Charged","Adjusted","Handed in","Balance","Hydrant"');
  expect(cash.lines.slice(1).sort()).toEqual([
    '',
    `"'007",${third},0,2700,0,0,2700,"NIPA"`,
    `${name},${first},0,2700,0,0,2700,"NIPA"`,
    `${name},${second},0,2700,0,0,2700,"NIPA"`,
    '"Total",,0,8100,0,0,8100,"NIPA"',
  ]);
  expect(readCsv(await desk.get(`/reports/trips?${TODAY}`))).toMatchObject(
    [`'=گل "خان", 1`, `'=گل "خان", 1`, "'007"].map((Driver) => ({ Driver })),
  );
});

test("the trips file has a trip's facts as they were, in the city's time, and the command prints the same", async () => {
  const { desk, admin, ...world } = await startBooks();
  const { tanker: vehicle, driver } = desk.crew;
  const sell = (owner) => desk.ok('PATCH', `/fleet/tankers/${vehicle.id}`, { owner });
  await sell('Al-Noor');
  await world.addRows({ number: '0100231', mobile: '+923451234567' });
  const owner = await world.resident({ mobile: '+923451234567', existingConsumerNo: '0100231' });
  world.setTime(at(4, '23:30'));
  const request = await desk.advance(await owner.book(), 'dispatched');
  await sell('Baloch Water');
  world.wait(HOUR);
  await (await world.nightClerk()).act(request, 'deliver');
  await owner.act(request, 'dispute');
  world.setTime(at(7));
  await admin.act(request, 'rule', { stands: false, reason: 'Never came' });

  const { text } = await download(world, admin, `/reports/trips?from=${day(5)}&to=${day(5)}`);
  expect(readCsv(text)).toEqual([
    {
      Request: 'R-100001',
      'Consumer No': owner.consumerNo,
      'Bill No': "'0100231",
      'Bill link': 'verified',
      Class: 'home',
      Hydrant: 'NIPA',
      'Size (gallons)': 1000,
      Km: 12,
      'Base charge (Rs)': 2000,
      'Transport charge (Rs)': 700,
      'Total charge (Rs)': 2700,
      Plate: vehicle.plateNo,
      Owner: 'Al-Noor',
      Driver: driver.name,
      'Dispatched by': 'NIPA desk',
      'Ended by': 'Night desk',
      Booked: '2027-01-04 23:30:00',
      Left: '2027-01-04 23:30:00',
      Ended: '2027-01-05 00:30:00',
      Outcome: 'delivered',
      Cause: '',
      Proved: 'no',
      Disputed: 'yes',
      Ruling: 'void',
      'Charged (Rs)': 2700,
      'Adjustment (Rs)': -2700,
      Adjusted: '2027-01-07 09:00:00',
      'Nearest metres': '',
      'Driver phone': `'${driver.phone}`,
    },
  ]);
  const options = { cwd: scratchDir(), env: { DATABASE_URL: world.databaseUrl } };
  const print = (...more) => tanker(['report', 'trips', '--from', day(5), ...more], options);
  const refused = (words) => ({ status: 1, stdout: '', stderr: expect.stringContaining(words) });
  expect(
    await Promise.all([
      print('--to', day(5), '--hydrant', 'NIPA'),
      print('--to', '2027-06-01'),
      print('--to', day(5), '--hydrant', 'nowhere'),
    ]),
  ).toEqual([{ status: 0, stdout: text, stderr: '' }, refused('92 days'), refused('hydrant')]);
  const hassan = await world.clerk(HASSAN_DESK);
  expect(readCsv(await hassan.get(`/reports/trips?from=${day(5)}&to=${day(5)}`))).toEqual([]);
});

test('by consumer, the most loads come first, with how many others took loads within 30 m', async () => {
  const world = await startBooks();
  // A thousandth of a degree of latitude is 111 m. These pins lie on either side of a whole half-thousandth.
  const north = (metres) => ({ pin: { ...pins.east, lat: 24.9304 + metres / 111_195 } });
  const reseller = await world.residentOf('shop', { name: 'Reseller', ...north(0) });
  await world.serve(reseller);
  const last = await world.serve(reseller);
  for (const metres of [0, 29, -31])
    await world.serve(await world.resident({ name: `At ${metres}`, ...north(metres) }));
  await (await world.resident(north(1))).book();

  const { items, total } = await world.summary(day(4), 'consumer');
  expect(items[0]).toMatchObject({ name: 'Reseller', detail: reseller.consumerNo, delivered: 2, volume: 2000 });
  expect(Object.fromEntries(items.map(({ name, samePin }) => [name, samePin]))).toEqual({
    Reseller: 2,
    'At 0': 2,
    'At 29': 2,
    'At -31': 0,
  });
  expect(total.delivered).toBe(5);

  const othersNear = (key) => world.admin.call('GET', `/reports/figure?${TODAY}&figure=samePin${key}`);
  const listed = async (name) => (await othersNear(`&key=${items.find((row) => row.name === name).key}`)).body.items;
  expect(await listed('At 0')).toMatchObject([
    { consumerName: 'At 29', amount: 1 },
    { consumerName: 'Reseller', requestNo: last.requestNo, amount: 1 },
  ]);
  expect(await listed('At -31')).toEqual([]);
  expect((await othersNear('')).status).toBe(422);
  const elsewhere = await world.clerk(HASSAN_DESK);
  expect((await elsewhere.get(`/reports/figure?${TODAY}&figure=samePin&key=${reseller.id}`)).items).toEqual([]);
});

test('complaints are counted by category, hydrant and driver, and each count opens its complaints', async () => {
  const { desk, admin, ...world } = await startBooks();
  const trip = await world.send();
  await trip.owner.complain({ requestId: trip.id });
  await trip.prove();
  await trip.act(trip.owner, 'dispute');
  await (await world.resident({ pin: pins.west })).complain();
  world.setTime(at(5, '00:00'));
  await trip.owner.complain({ requestId: trip.id });

  const counts = async (who, query) =>
    (await who.get(`/reports/complaints?${TODAY}&${query}`)).items.map(({ key, count }) => [key, count]);
  const driverId = desk.crew.driver.id;
  for (const [by, filter, rows] of [
    ['category', 'category', { late: 2, not_delivered: 1 }],
    ['hydrant', 'hydrantId', { nipa: 2, hassan: 1 }],
    ['driver', 'driverId', { [driverId]: 2, '': 1 }],
  ]) {
    expect(await counts(admin, `by=${by}`)).toEqual(Object.entries(rows));
    for (const [key, count] of Object.entries(rows).filter(([name]) => name))
      expect((await admin.get(`/complaints?${TODAY}&${filter}=${key}`)).items, key).toHaveLength(count);
  }
  expect(await counts(desk, 'by=hydrant')).toEqual([['nipa', 2]]);
  expect(await counts(admin, `category=late&driverId=${driverId}`)).toEqual([['late', 1]]);
});

test("a whole plate, however it is typed, finds its hydrant's closed requests and failed trips", async () => {
  const { desk, ...world } = await startBooks();
  await desk.ok('PATCH', `/fleet/tankers/${desk.crew.tanker.id}`, { plateNo: 'JU-4521' });
  const closed = await world.serve(await world.resident());
  const failed = await world.send();
  await failed.act(desk, 'fail', { cause: 'breakdown' });
  await desk.advance(failed, 'dispatched');
  await failed.act(desk, 'fail', { cause: 'breakdown' });
  await world.send({ crew: await desk.newCrew() });
  const found = async (who, text) => (await who.get(`/requests?q=${text}`)).items.map(({ id }) => id).sort();
  for (const text of ['JU-4521', 'ju+4521', 'ju4521']) expect(await found(desk, text)).toEqual([closed.id, failed.id]);
  expect(await found(await world.clerk(HASSAN_DESK), 'JU-4521')).toEqual([]);
});
