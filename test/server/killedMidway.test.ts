// Each kill -9 lands at a chosen point inside a piece of work.
import { expect, test } from 'vitest';
import { MINUTE } from '../../domain/time';
import { pushAccepted } from '../support/fcm';
import { contents } from '../support/fixtures';
import { loadsOf, placesHeld } from '../support/loads';
import { startSite } from '../support/site';
import { stall } from '../support/stall';

const hold = (person) => person.ok('POST', '/device-tokens', { token: person.id, platform: 'android' });
const allSent = (site) =>
  expect.poll(async () => (await site.rows('messages')).filter(({ status }) => status !== 'sent')).toEqual([]);

async function killDuring(site, call, ...point) {
  const { reached, endOrphan, lift } = await stall(site, site.env.DATABASE_URL, ...point);
  const answer = call().catch((error) => error);
  await reached();
  await site.servers[0].stop('SIGKILL');
  expect(await answer).toBeInstanceOf(TypeError);
  await endOrphan();
  await lift();
  site.servers[0] = await site.serve();
  // Past the lease of whatever was being sent.
  site.skip(2 * MINUTE);
}

test('a bulk action leaves each request done whole or untouched, and sent again does the rest', async () => {
  const site = await startSite({ push: true });
  const trips = [await site.trip(), await site.trip(), await site.trip()];
  const [admin, ids] = [await site.admin(), trips.map(({ request }) => request.id)];
  for (const { owner } of trips) await hold(owner);
  async function states() {
    const [messages, audit] = [await site.rows('messages'), await site.rows('audit')];
    expect(await loadsOf(site)).toEqual(await placesHeld(site));
    return (await site.rows('requests'))
      .sort((a, b) => a.seq - b.seq)
      .map(({ id, hydrantId, status }) => {
        const texts = messages.filter(({ subject, channel }) => subject === id && channel === 'text');
        return [hydrantId, status, texts.length, audit.filter(({ recordId }) => recordId === id).length].join(' ');
      });
  }

  for (const [action, before, after] of [
    ['reassign', 'nipa pending 0 0', 'hassan pending 1 1'],
    ['reject', 'hassan pending 1 1', 'hassan rejected 2 2'],
  ]) {
    const send = () => admin.ok('POST', '/requests/bulk', { action, ids, hydrantId: 'hassan', reason: 'Pump failed' });
    // The second request's row, event, record and text have been written by then.
    await killDuring(site, send, 'insert', 'messages', `new.subject = '${ids[1]}' and new.channel = 'push'`);
    expect(await states()).toEqual([after, before, before]);
    expect(await send()).toEqual({ done: ids, refused: [] });
    expect(await states()).toEqual([after, after, after]);
    await allSent(site);
  }
  const pushed = new Set(site.providers.pushes.map(({ data }) => `${data.requestId} ${data.status}`));
  expect(pushed).toEqual(new Set(ids.flatMap((id) => [`${id} pending`, `${id} rejected`])));
});

test('a push that was being sent goes out after the restart', async () => {
  const { providers, ...site } = await startSite({ push: true });
  const { owner, desk, request } = await site.trip();
  await hold(owner);
  providers.answers.push = 'hang';
  await desk.advance(request, 'accepted');
  await expect.poll(() => providers.calls.push).toHaveLength(1);
  await site.servers[0].stop('SIGKILL');
  providers.answers.push = pushAccepted;
  site.servers[0] = await site.serve();
  site.skip(2 * MINUTE);
  await allSent(site);
  expect(providers.pushes).toMatchObject([{ token: owner.id, data: { requestId: request.id, status: 'accepted' } }]);
});

test('a deletion erases nothing, and sent again erases everything', async () => {
  const site = await startSite();
  const [admin, { owner, request }] = [await site.admin(), await site.trip('delivered')];
  await owner.act(request, 'dispute', { text: 'Nothing ever came' });
  await allSent(site);
  async function stored() {
    const { consumers, addresses, sessions, requests, complaints, messages } = await contents(site.env.DATABASE_URL);
    const texts = messages.map(({ to, body }) => `${to} ${body}`).sort();
    return { consumers, addresses, sessions, requests, complaints, texts };
  }
  const before = await stored();

  // Putting it on record is the last thing that a deletion does.
  const erase = () => admin.call('DELETE', `/consumers/${owner.id}`);
  await killDuring(site, erase, 'insert', 'audit');
  expect(await stored()).toEqual(before);
  expect((await erase()).status).toBe(204);
  expect(JSON.stringify(await stored())).not.toMatch(
    new RegExp(`${owner.mobile.slice(1)}|${owner.name}|House 1|ever came`),
  );
});
