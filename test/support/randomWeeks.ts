// Plays random weeks through the API, and writes down apart from the service what each act should put in the books.
import fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '../../domain/time';
import { closeUnanswered } from '../../server/requests/actions';
import { startBooks } from './books';
import { HASSAN_DESK, pins, withClasses } from './city';

/** Karachi is five hours ahead all year. */
export const dayOf = (time) => new Date(time + 5 * HOUR).toISOString().slice(0, 10);

const HOUSEHOLDS = 8;
const contractors = ['Al-Noor & Sons', 'Baloch Water', null];
const other = { nipa: 'hassan', hassan: 'nipa' };

function withNoRation(city) {
  withClasses(city);
  delete city.classes[0].daysBetween;
}

async function castOf(world) {
  const { admin } = world;
  const desks = { nipa: world.desk, hassan: await world.clerk(HASSAN_DESK) };
  const crews = {};
  for (const [hydrant, desk] of Object.entries(desks)) crews[hydrant] = [desk.crew, await desk.newCrew()];
  for (const who of [admin, ...Object.values(desks)]) who.staffId = (await who.get('/me')).staff.id;
  await world.keepSessions();
  return { admin, desks, crews };
}

/** `atMidnight` is called with each day as soon as it has ended. */
export async function playWeeks({ seed, turns, atMidnight }) {
  const world = await startBooks({ city: withNoRation });
  const { admin, desks, crews } = await castOf(world);
  const now = world.ctx.now;
  const dice = fc.sample(fc.nat(1e6), { seed, numRuns: turns * 20, unbiased: true });
  const roll = (sides) => dice.pop() % sides;
  const oneOf = (list) => list[roll(list.length)];
  const staffAt = (hydrant) => oneOf([desks[hydrant], desks[hydrant], admin]);
  const act = (who, job, action, body) => who.ok('POST', `/requests/${job.id}/${action}`, { reason: 'Why', ...body });

  const households = [];
  const jobs = [];
  const trips = [];
  const cash = [];
  const played = new Set();

  function charge(trip, kind, owed) {
    if (owed === 0) return;
    trip.charged += owed;
    cash.push({ at: now(), hydrant: trip.hydrant, driver: trip.driver, kind, owed, trip });
  }

  function leave(job, crew, clerk, driver = crew.driver.id) {
    const { id, requestNo, hydrant, price, bookedAt, household } = job;
    const facts = { id, requestNo, hydrant, price, bookedAt, consumer: household.id, class: household.class };
    job.trip = { ...facts, clerk, driver, tanker: crew.tanker.id, owner: crew.owner ?? '', at: now(), charged: 0 };
    job.status = 'out';
    trips.push(job.trip);
  }

  function end(job, status, facts) {
    job.status = status;
    Object.assign(job.trip, { at: now(), ...facts });
    if (facts.outcome === 'delivered') charge(job.trip, 'charged', job.price);
  }

  function rule({ trip }, stands) {
    trip.ruling = stands ? 'stands' : 'void';
    if (stands) trip.outcome = 'delivered';
    charge(trip, 'adjusted', (stands ? trip.price : 0) - trip.charged);
  }

  const isIn = (status) => (job) => job.status === status;
  const isOverdue = (job) => job.status === 'out' && now() - job.trip.at >= 6 * HOUR;
  const isRulable = ({ status, trip }) =>
    (status === 'delivered' || status === 'ended') && (trip?.outcome === 'delivered' || trip?.disputed) && !trip.ruling;
  const isUnheard = (job) => now() - job.unheardSince < 7 * DAY && !job.household.isDeleted;

  /** Each move's weight, the requests that it can be made on, and the move. */
  const onRequests = {
    dispatch: [14, isIn('waiting'), dispatch],
    reject: [1, isIn('waiting'), reject],
    prove: [6, isIn('out'), (job) => deliver(job, true)],
    markDelivered: [5, isIn('out'), (job) => deliver(job, false)],
    fail: [2, isIn('out'), (job) => callBack(job, 'fail', 'failed')],
    recall: [1, isIn('out'), (job) => callBack(job, 'recall', 'recalled')],
    reassign: [1, (job) => job.status === 'out' && job.household.class === 'home', reassign],
    swapTanker: [1, isIn('out'), swapTanker],
    swapDriver: [1, isIn('out'), swapDriver],
    closeOnTheRoad: [1, isIn('out'), closeOnTheRoad],
    confirmOnTheRoad: [1, isOverdue, confirmOnTheRoad],
    disputeOnTheRoad: [3, isOverdue, disputeOnTheRoad],
    undo: [2, (job) => job.status === 'delivered' && !job.trip.proven && job.trip.ruling !== 'stands', undo],
    confirm: [4, isIn('delivered'), confirm],
    closeAndVoid: [1, isIn('delivered'), closeAndVoid],
    dispute: [3, isIn('delivered'), dispute],
    disputeLate: [1, isUnheard, dispute],
    ruleOnDispute: [2, (job) => isRulable(job) && job.trip.disputed, giveRuling],
    ruleOnAny: [2, isRulable, giveRuling],
  };

  async function dispatch(job) {
    const clerk = staffAt(job.hydrant);
    const crew = oneOf(crews[job.hydrant]);
    await act(clerk, job, 'accept');
    await act(clerk, job, 'dispatch', crew.anyway);
    leave(job, crew, clerk.staffId);
  }

  async function reject(job) {
    await act(admin, job, 'reject');
    Object.assign(job, { status: 'rejected', rejectedAt: now() });
  }

  async function deliver(job, proven) {
    const clerk = staffAt(job.hydrant);
    await act(clerk, job, 'deliver', proven ? { deliveryCode: (await job.household.read(job)).deliveryCode } : {});
    end(job, 'delivered', { outcome: 'delivered', proven, markedBy: clerk.staffId });
  }

  async function callBack(job, action, outcome) {
    await act(staffAt(job.hydrant), job, action, { cause: 'nobody_home' });
    end(job, 'waiting', { outcome });
  }

  async function reassign(job) {
    job.hydrant = other[job.hydrant];
    await act(admin, job, 'reassign', { hydrantId: job.hydrant, anyway: true });
    end(job, 'waiting', { outcome: 'recalled' });
  }

  async function swapTanker(job) {
    const { clerk, driver, tanker } = job.trip;
    const crew = crews[job.hydrant].find((one) => one.tanker.id !== tanker);
    await act(admin, job, 'assign', { tankerId: crew.tanker.id, anyway: true });
    end(job, 'waiting', { outcome: 'recalled' });
    leave(job, crew, clerk, driver);
  }

  async function swapDriver(job) {
    job.trip.driver = oneOf(crews[job.hydrant]).driver.id;
    await act(admin, job, 'assign', { driverId: job.trip.driver, anyway: true });
  }

  async function closeOnTheRoad(job) {
    await act(admin, job, 'close', { void: true });
    end(job, 'ended', { outcome: 'recalled' });
  }

  async function confirmOnTheRoad(job) {
    await act(job.household, job, 'confirm');
    end(job, 'ended', { outcome: 'delivered' });
  }

  async function disputeOnTheRoad(job) {
    await act(job.household, job, 'dispute');
    end(job, 'ended', { outcome: 'failed', disputed: true });
  }

  async function undo(job) {
    await act(staffAt(job.hydrant), job, 'recall');
    job.status = 'waiting';
    job.trip.outcome = 'recalled';
    charge(job.trip, 'adjusted', -job.trip.charged);
  }

  async function confirm(job) {
    await act(job.household, job, 'confirm');
    job.status = 'ended';
  }

  async function closeAndVoid(job) {
    await act(admin, job, 'close', { void: true });
    job.status = 'ended';
    if (!job.trip.ruling) rule(job, false);
  }

  async function dispute(job) {
    await act(job.household, job, 'dispute');
    Object.assign(job, { status: 'ended', unheardSince: undefined });
    job.trip.disputed = true;
    if (job.trip.ruling === 'stands') job.trip.ruling = undefined;
  }

  async function giveRuling(job) {
    const stands = roll(2) === 0;
    await act(admin, job, 'rule', { stands });
    rule(job, stands);
  }

  const isFree = (household) =>
    !household.isDeleted &&
    !jobs.some((job) => job.household === household && job.status !== 'ended' && job.status !== 'rejected');
  const isReversible = (entry) => entry.id && !entry.isReversed;

  const onOthers = {
    book: [9, () => households.filter(isFree), book],
    deleteAccount: [1, () => households.filter(isFree), deleteAccount],
    sellTanker: [1, () => Object.values(crews).flat(), sellTanker],
    handIn: [4, () => Object.keys(crews), handIn],
    reverse: [1, () => cash.filter(isReversible), reverse],
  };

  async function moveIn() {
    const code = oneOf(['home', 'home', 'home', 'shop', 'hospital']);
    const pin = code === 'home' ? oneOf([pins.east, pins.west, pins.west]) : pins.east;
    households.push({ ...(await world.residentOf(code, { pin })), class: code });
    await world.keepSessions();
  }

  async function book(household) {
    const { id, requestNo, hydrantId, totalCharge } = await household.book();
    jobs.push({ id, requestNo, household, hydrant: hydrantId, price: totalCharge, bookedAt: now(), status: 'waiting' });
  }

  async function deleteAccount(household) {
    await household.ok('DELETE', `/consumers/${household.id}`);
    household.isDeleted = true;
    await moveIn();
  }

  async function sellTanker(crew) {
    crew.owner = oneOf(contractors);
    await admin.ok('PATCH', `/fleet/tankers/${crew.tanker.id}`, { owner: crew.owner });
  }

  async function handIn(hydrant) {
    const driver = oneOf(crews[hydrant]).driver.id;
    const amount = 1 + roll(6000);
    const { id } = await staffAt(hydrant).ok('POST', '/cash', { driverId: driver, amount });
    cash.push({ id, at: now(), hydrant, driver, kind: 'handedIn', owed: -amount });
  }

  async function reverse(entry) {
    await staffAt(entry.hydrant).ok('POST', `/cash/${entry.id}/reverse`, { reason: 'Miscounted' });
    cash.push({ ...entry, id: undefined, at: now(), owed: -entry.owed });
    entry.isReversed = true;
  }

  async function passTime() {
    const today = dayOf(now());
    world.wait((1 + roll(120)) * MINUTE);
    if (dayOf(now()) !== today) await atMidnight(admin, today);
    const unanswered = jobs.filter((job) => job.status === 'delivered' && now() - job.trip.at >= DAY);
    for (const job of unanswered) Object.assign(job, { status: 'ended', unheardSince: now() });
    if (unanswered.length > 0) await closeUnanswered(world.ctx);
  }

  const moves = [
    ...Object.entries(onRequests).map(([name, [weight, fits, play]]) => [name, weight, () => jobs.filter(fits), play]),
    ...Object.entries(onOthers).map(([name, move]) => [name, ...move]),
  ];
  for (const crew of Object.values(crews).flat()) await sellTanker(crew);
  while (households.length < HOUSEHOLDS) await moveIn();
  for (let turn = 0; turn < turns; turn++) {
    await passTime();
    const open = moves.filter(([, , targets]) => targets().length > 0);
    const [name, , targets, play] = oneOf(open.flatMap((move) => Array(move[1]).fill(move)));
    await play(oneOf(targets()));
    played.add(name);
  }
  const unplayed = moves.map(([name]) => name).filter((name) => !played.has(name));
  return { admin, desks, today: dayOf(now()), jobs, trips, cash, unplayed };
}
