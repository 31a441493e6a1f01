import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '../../domain/time';
import { closeAsAdmin } from '../../server/requests/actions';
import { Refusal } from '../../server/refusal';
import { HASSAN_DESK, pins, tariff } from '../support/city';
import { loadsOf, placesHeld } from '../support/loads';
import { noRoute, route, sms } from '../support/providers';
import { startWorld } from '../support/world';

/** Written apart from the product's own table: for each action, the statuses it may follow and the one it gives. */
const legal = {
  book: [[undefined], 'pending'],
  accept: [['pending'], 'accepted'],
  reject: [['pending', 'accepted'], 'rejected'],
  cancel: [['pending', 'accepted'], 'cancelled'],
  assign: [['accepted', 'dispatched']],
  dispatch: [['accepted'], 'dispatched'],
  deliver: [['dispatched'], 'delivered'],
  fail: [['dispatched'], 'accepted'],
  recall: [['dispatched', 'delivered'], 'accepted'],
  confirm: [['dispatched', 'delivered'], 'closed'],
  dispute: [['dispatched', 'delivered', 'closed'], 'closed'],
  postpone: [['pending', 'accepted']],
  correct: [['pending', 'accepted', 'dispatched']],
  urgent: [['pending', 'accepted']],
  reassign: [['pending', 'accepted', 'dispatched'], 'pending'],
  autoClose: [['delivered'], 'closed'],
  close: [['pending', 'accepted', 'dispatched', 'delivered'], 'closed'],
  rule: [['delivered', 'closed']],
};
const CAPACITY = 12;
const classes = [
  { code: 'free', name: 'No ration' },
  { code: 'rationed', name: 'Rationed', daysBetween: 2 },
];
const moveTexts = { postpone: 'postponed', reassign: 'reassigned', recall: 'recalled', fail: 'failed', rule: 'ruled' };
const often = ['book', 'accept', 'dispatch', 'deliver', 'wait'];
const kinds = [
  ...often,
  ...often,
  ...often,
  ...often,
  ...often,
  'assign',
  'assign',
  'assign',
  'reject',
  'cancel',
  'confirm',
  'confirm',
  'dispute',
  'dispute',
  'close',
  'outage',
  'load',
  'move',
  ...[
    'postpone',
    'postpone',
    'reassign',
    'reassign',
    'bulk',
    'closure',
    'pause',
    'tariff',
    'recall',
    'recall',
    'recall',
  ],
  ...['correct', 'urgent', 'dry', 'dry', 'leave', 'moveList', 'suspend', 'class', 'lend'],
  ...['fail', 'fail', 'fail', 'rule', 'rule'],
];
const step = fc.record({ kind: fc.constantFrom(...kinds), who: fc.nat(4), pick: fc.nat(11) });

/** As a clerk would work it out: Rs 2,000, and the rate for each tenth of a kilometre past the fifth, halves going up. */
function fare(perKm, distanceKm) {
  let tenthsOfRupee = 20_000;
  for (let tenth = 51; tenth / 10 <= distanceKm; tenth++) tenthsOfRupee += perKm;
  return Math.floor((tenthsOfRupee + 5) / 10);
}

function checkHistory(request, seen, isErased) {
  let status;
  const texts = [];
  for (const [index, { action, at, by }] of request.events.entries()) {
    const [from, to = status] = legal[action];
    expect(from, `${action} after ${status}`).toContain(status);
    if (status === 'dispatched' && ['confirm', 'dispute'].includes(action)) {
      expect(Date.parse(at) - Date.parse(request.dispatchedAt)).toBeGreaterThanOrEqual(6 * HOUR);
    }
    if (status === 'closed' && action === 'dispute') {
      const closing = request.events.slice(0, index).findLast((event) => event.action !== 'rule');
      expect(`${closing.action} by ${closing.by}`).toMatch(/^autoClose|^confirm by (staff|admin)/);
    }
    const isSilent = ['correct', 'urgent'].includes(action) || (action === 'book' && by === 'consumer');
    if (moveTexts[action]) texts.push(moveTexts[action]);
    else if (!isSilent && (to !== status || to === 'dispatched' || action === 'dispute')) texts.push(to);
    status = to;
    seen.add(action).add(`${action} by ${by}`);
  }
  expect(request.status).toBe(status);
  const { hydrantId, preferredDate, slot } = Object.assign({}, ...request.events.map(({ details }) => details));
  expect(request).toMatchObject({ hydrantId, preferredDate, slot });
  if (status === 'pending') expect([request.driverId, request.tankerId]).toEqual([null, null]);
  const messages = request.messages.filter(({ kind }) => kind !== 'late');
  // A text that failed can be followed by its copy.
  const isCopy = (index) =>
    messages[index - 1]?.status === 'failed' &&
    messages[index].status === 'sent' &&
    messages[index].kind === messages[index - 1].kind;
  let next = 0;
  for (const [index, { kind }] of messages.entries()) {
    const isNext = kind === texts[next] && !(isCopy(index) && messages.length - index > texts.length - next);
    if (isNext) next += 1;
    else expect([isCopy(index), kind]).toEqual([true, texts[next - 1]]);
  }
  expect(next).toBe(texts.length);
  const newest = request.messages.at(-1);
  const isForgotten = isErased && request.closedAt !== null;
  if (!isForgotten)
    expect(request.notReached?.consumer ?? false).toBe(newest !== undefined && newest.status !== 'sent');
  expect(request.complaintId !== null).toBe(request.closeReason === 'disputed');
}

test.each([1, 2, 3])(
  'random actions by residents, clerks and an admin, with time passing and providers failing, break no rule: seed %i',
  async (seed) => {
    const city = (perKm) => (edited) => {
      edited.classes = classes;
      for (const hydrant of edited.hydrants)
        Object.assign(hydrant, { dailyCapacity: CAPACITY, tariffs: [tariff({ perKm })] });
    };
    const world = await startWorld({ city: city(100) });
    const desks = { nipa: await world.clerk(), hassan: await world.clerk(HASSAN_DESK) };
    const crews = { nipa: await desks.nipa.newCrew(), hassan: await desks.hassan.newCrew() };
    const owners = [];
    while (owners.length < 5) owners.push(await world.resident());
    const admin = await world.admin();
    const agent = await world.member('agent');
    const spare = await desks.nipa.newCrew();
    // The run lasts longer than a session, and nobody can sign in again while texts are down.
    await world.ctx.transact((trx) =>
      trx
        .updateTable('sessions')
        .set({ expiresAt: Date.parse('2028') })
        .execute(),
    );

    /** The rates that a quote can have now: those in force, and any whose change races with it. */
    let rates = [100];
    const quotes = new Map();

    async function play({ kind, who, pick }) {
      const owner = owners[who];
      const [request] = (await owner.get('/requests?limit=1')).items;
      const { today, days } = await world.nobody.get('/city');
      const hydrantId = pick % 2 ? 'nipa' : 'hassan';
      const fields = { reason: 'No water', hydrantId, preferredDate: days.at(-7 + (pick % 3)).date, slot: 'morning' };
      switch (kind) {
        case 'book': {
          const { quoteId, distanceKm, days: offered = days } = (await owner.quote()).body;
          quotes.set(quoteId, { distanceKm, rates: [...rates] });
          const asker = pick < 9 ? owner : agent;
          const asked = { consumerId: owner.id, quoteId, slot: 'evening' };
          if (!offered.some(({ state }) => state === 'open')) return asker.post('/waitlist', asked);
          return asker.post('/requests', { ...asked, preferredDate: days.at(-7).date });
        }
        case 'dry':
          return admin.patch(`/hydrants/${hydrantId}`, { dailyCapacity: who < 2 ? 0 : CAPACITY });
        case 'leave': {
          const { waiting } = await owner.get('/me');
          return waiting ? (pick % 2 ? owner : agent).call('DELETE', `/waitlist/${waiting.id}`) : undefined;
        }
        case 'moveList':
          return admin.post('/waitlist/move', { fromHydrantId: pick % 2 ? 'hassan' : 'nipa', hydrantId });
        case 'suspend':
          return admin.post(`/consumers/${owner.id}/${pick < 8 ? 'suspend' : 'unsuspend'}`, {
            ...fields,
            until: today,
          });
        case 'class':
          return admin.patch(`/consumers/${owner.id}`, { class: pick < 4 ? 'rationed' : null });
        case 'lend':
          return admin.patch(`/fleet/tankers/${spare.tanker.id}`, { hydrantId });
        case 'wait':
          return world.pass([MINUTE, 4 * MINUTE, 7 * HOUR, 20 * HOUR][pick % 4]);
        case 'outage':
          return void Object.assign(world.providers.answers, {
            sms: [sms.accepted, sms.noCredit, 'drop'][pick % 3],
            route: pick % 2 ? noRoute : route(4000 + pick * 1777),
          });
        case 'load':
          rates.push(33 + pick);
          return void (await world.loadCity(city(33 + pick), { overwrite: true }));
        case 'move':
          return owner.call('PATCH', `/addresses/${owner.defaultAddressId}`, pick % 2 ? pins.west : pins.east);
        case 'tariff':
          rates.push(50 + pick);
          return admin.post('/tariffs', tariff({ hydrantId, perKm: 50 + pick, effectiveFrom: today }));
        case 'pause':
          return admin.patch(`/hydrants/${hydrantId}`, { active: who > 0 });
        case 'closure':
          if (who > 1) {
            for (const { id } of await world.rows('closures')) await admin.ok('DELETE', `/closures/${id}`);
            return;
          }
          return admin.post('/closures', {
            hydrantId,
            from: fields.preferredDate,
            to: fields.preferredDate,
            notice: 'Repairs',
          });
        case 'bulk': {
          const ids = (await world.rows('requests')).filter(({ closedAt }) => !closedAt).map(({ id }) => id);
          const action = ['accept', 'reject', 'postpone', 'reassign', 'close'][who];
          return admin.post('/requests/bulk', { ...fields, action, ids });
        }
      }
      if (!request) return;
      if (kind === 'close' && pick % 2)
        return void (await closeAsAdmin(world.ctx, request.requestNo, 'Stuck').catch((error) =>
          expect(error).toBeInstanceOf(Refusal),
        ));
      const desk = desks[request.hydrantId];
      const crew = pick % 2 ? desk.crew : crews[request.hydrantId];
      const body = {
        ...fields,
        ...crew.anyway,
        ...(pick === 6 && { tankerId: spare.tanker.id }),
        note: `Gate ${pick}`,
        cause: 'nobody_home',
        stands: pick < 6,
      };
      if (['cancel', 'confirm', 'dispute', 'correct'].includes(kind))
        return [owner, owner, desk, agent][pick % 4].act(request, kind, { ...body, consumerId: owner.id });
      const isOwn = kind === 'postpone' && pick < 4;
      const isAdmin = ['close', 'reassign', 'urgent', 'rule'].includes(kind) || pick > 8;
      return (isOwn ? owner : isAdmin ? admin : desk).act(request, kind, body);
    }

    // Three steps run at once, so that they race.
    for (const steps of fc.sample(fc.tuple(step, step, step), { seed, numRuns: 500, unbiased: true })) {
      // A clerk gets a 404 for a request that has just been reassigned.
      for (const answer of await Promise.all(steps.map(play)))
        expect([undefined, 200, 201, 204, 404, 409, 422]).toContain(answer?.status);
      rates = [...world.ctx.city.hydrants.values()].map(({ tariffs }) => tariffs.at(-1).perKm);
      const open = (await world.rows('requests')).filter(({ status }) => legal.close[0].includes(status));
      const entries = await world.rows('waitlist');
      const asking = [...open, ...entries].map(({ consumerId }) => consumerId);
      expect(new Set(asking).size).toBe(asking.length);
      for (const { consumerId } of entries) expect((await admin.get(`/consumers/${consumerId}`)).suspension).toBeNull();
    }

    for (let round = 0; round < 3; round++) await world.pass(10 * MINUTE);
    const rows = await world.rows('requests');
    const seen = new Set();
    // An ended request loses its mark as its texts are erased, and its driver's may go first.
    const erased = new Set((await world.rows('messages')).flatMap(({ subject, body }) => (body ? [] : subject)));
    for (const row of rows) {
      const [request, quote] = [await desks[row.hydrantId].read(row), quotes.get(row.quoteId)];
      checkHistory(request, seen, erased.has(request.id));
      // An estimate that was routed later costs its road distance, and at most a fifth more than was quoted.
      const totalAt = (rate) =>
        Math.min(fare(rate, request.distanceKm), Math.floor((fare(rate, quote.distanceKm) * 6) / 5));
      expect(request.totalCharge).toBeOneOf(quote.rates.map(totalAt));
    }
    expect([...seen]).toEqual(expect.arrayContaining([...Object.keys(moveTexts), 'book by system', 'book by staff']));
    const unseen = Object.keys(legal).filter((action) => !seen.has(action));
    expect(unseen.length, `the run reaches nearly every action, but not ${unseen}`).toBeLessThanOrEqual(1);
    expect((await world.rows('messages')).filter(({ status }) => status === 'queued')).toEqual([]);
    const loads = await loadsOf(world);
    expect(loads).toEqual(await placesHeld(world));
    expect(Math.max(...Object.values(loads))).toBeLessThanOrEqual(CAPACITY);
  },
);
