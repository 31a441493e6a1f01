import PQueue from 'p-queue';
import { expect, onTestFinished, test } from 'vitest';
import { hashToken } from '../../server/auth/tokens';
import { caller } from '../support/people';
import { startPostgres } from '../support/postgres';
import { workerCluster } from '../support/scratch';
import { startSite } from '../support/site';

const RESIDENTS = 5000;
const PLACES = 300;

/** Copies of one resident who holds a quote, since signing thousands in would take minutes. Each id is also a token. */
async function copyResident(site, ids) {
  const rowOf = async (table) => (await site.rows(table))[0];
  const [consumer, address, quote, session] = await Promise.all(
    ['consumers', 'addresses', 'quotes', 'sessions'].map(rowOf),
  );
  const copies = {
    consumers: (id) => ({ ...consumer, id, consumerNo: id, mobile: id, defaultAddressId: id }),
    addresses: (id) => ({ ...address, id, consumerId: id }),
    quotes: (id) => ({ ...quote, id, consumerId: id, addressId: id }),
    sessions: (id) => ({ ...session, tokenHash: hashToken(id), mobile: id, consumerId: id }),
  };
  for (const [table, copy] of Object.entries(copies)) {
    for (let first = 0; first < ids.length; first += 500)
      await site.db
        .insertInto(table)
        .values(ids.slice(first, first + 500).map(copy))
        .execute();
  }
}

test('5,000 residents who race for 300 places get exactly 300, and the database logs no error', async () => {
  const cluster = workerCluster() && (await startPostgres());
  onTestFinished(() => cluster?.stop());
  const city = ({ hydrants }) => (hydrants[0].dailyCapacity = PLACES);
  const site = await startSite({ city, cluster: cluster?.url, processes: cluster ? 2 : 1 });
  const booking = await (await site.resident()).booking();
  const ids = Array.from({ length: RESIDENTS }, (_, index) => `resident${index}`);
  await copyResident(site, ids);

  const logBefore = cluster?.log().length;
  const book = (id, index) => () =>
    caller(site.servers[index % site.servers.length].url, id).post('/requests', { ...booking, quoteId: id });
  const answers = await new PQueue({ concurrency: 100 }).addAll(ids.map(book));
  const count = (outcome) => answers.filter(({ body }) => (body.code ?? body.status) === outcome).length;
  expect([count('pending'), count('fully_booked')]).toEqual([PLACES, RESIDENTS - PLACES]);
  expect([(await site.rows('requests')).length, (await site.rows('events')).length]).toEqual([PLACES, PLACES]);
  expect(await site.rows('dayLoads')).toMatchObject([{ booked: PLACES }]);
  expect((cluster?.log().slice(logBefore) ?? '') + site.servers[0].output()).not.toMatch(/ERROR|"level":50/);
});
