import { expect, test } from 'vitest';
import { figureTitles } from '../../domain/reportWords';
import { groupings, tripFigures } from '../../domain/schemas/report';
import { MINUTE } from '../../domain/time';
import { allRows, readCsv, sum } from '../support/books';
import { dayOf, playWeeks } from '../support/randomWeeks';

/** Both ends fall within the weeks played, so that trips and their adjustments lie on either side of each. */
const FROM = '2027-01-08';
const TO = '2027-01-25';
const PERIOD = `from=${FROM}&to=${TO}`;
const isInPeriod = (time) => time !== undefined && dayOf(time) >= FROM && dayOf(time) <= TO;

/** What each trip adds to each figure, and in which row. */
function linesOf({ trips, cash }, by) {
  const line = (figure, trip, amount, at = trip.at) => {
    const clerk = (figure === 'unproven' && trip.markedBy) || trip.clerk;
    return { figure, trip, amount, at, key: { ...trip, clerk, day: dayOf(at) }[by] };
  };
  const ofTrips = trips.flatMap((trip) => {
    const isDelivered = trip.outcome === 'delivered';
    return [
      isDelivered && line('delivered', trip, 1),
      isDelivered && line('volume', trip, 1000),
      isDelivered && line(trip.proven ? 'proven' : 'unproven', trip, 1),
      trip.outcome === 'failed' && line('failed', trip, 1),
      trip.disputed && line('disputed', trip, 1),
      trip.disputed && !trip.ruling && line('inDispute', trip, trip.price),
    ];
  });
  const ofCash = cash.flatMap(({ kind, trip, owed, at }) => [
    trip && line('cashDue', trip, owed, at),
    kind === 'adjusted' && line('adjusted', trip, owed, at),
  ]);
  return [...ofTrips, ...ofCash].filter((one) => one && isInPeriod(one.at));
}

const only = (figure, lines) => lines.filter((line) => line.figure === figure);

function figuresOf(lines) {
  let minutes = only('delivered', lines).map(({ trip }) => (trip.at - trip.bookedAt) / MINUTE);
  minutes.sort((a, b) => a - b);
  while (minutes.length > 2) minutes = minutes.slice(1, -1);
  return {
    ...Object.fromEntries(tripFigures.map((figure) => [figure, sum(only(figure, lines), 'amount')])),
    medianHours: minutes.length > 0 ? Math.round((minutes[0] + minutes.at(-1)) / 12) / 10 : null,
  };
}

function bookingsOf({ jobs }, by, key) {
  if (by !== 'day' && by !== 'hydrant') return {};
  const count = (name) =>
    jobs.filter((job) => isInPeriod(job[name]) && [undefined, dayOf(job[name]), job.hydrant].includes(key)).length;
  return { booked: count('bookedAt'), rejected: count('rejectedAt') };
}

/** Each trip once, with the sum of what it adds. */
function amountsByTrip(lines) {
  const trips = [...new Set(lines.map(({ trip }) => trip))];
  const amountOf = (trip) =>
    sum(
      lines.filter((line) => line.trip === trip),
      'amount',
    );
  return trips.map((trip) => `${trip.requestNo} ${amountOf(trip)}`).sort();
}

async function checkSummary(who, books, by) {
  const lines = linesOf(books, by);
  const { items, total } = await who.get(`/reports/summary?${PERIOD}&by=${by}`);
  expect(total, by).toMatchObject({ ...figuresOf(lines), ...bookingsOf(books, by) });
  const listed = by === 'consumer' ? only('delivered', lines) : lines;
  expect(items.map(({ key }) => key)).toEqual(expect.arrayContaining(listed.map(({ key }) => key)));

  for (const row of [...items, { ...total, key: undefined }]) {
    const { key } = row;
    const own = lines.filter((line) => key === undefined || line.key === key);
    expect(row, `${by} ${key}`).toMatchObject({ ...figuresOf(own), ...bookingsOf(books, by, key) });
    if (key === undefined && by !== 'day') continue;
    const ofRow = by === 'day' ? `from=${key}&to=${key}` : `${PERIOD}&by=${by}&key=${encodeURIComponent(key)}`;
    const query = key === undefined ? PERIOD : ofRow;
    for (const figure of tripFigures) {
      const behind = await allRows(who, `/reports/figure?${query}&figure=${figure}`, key === undefined ? 7 : 50);
      const amounts = behind.map(({ requestNo, amount }) => `${requestNo} ${amount}`).sort();
      expect(amounts, `${figure} of ${by} ${key}`).toEqual(amountsByTrip(only(figure, own)));
    }
  }

  const file = readCsv(await who.get(`/reports/summary?${PERIOD}&by=${by}&format=csv`));
  const titles = Object.entries(figureTitles('Rs')).filter(([name]) => name in total);
  expect(file).toMatchObject(
    [...items, total].map((row) => Object.fromEntries(titles.map(([name, title]) => [title, row[name] ?? '']))),
  );
}

async function checkCash(who, { cash }) {
  const entriesOf = (driverId) => {
    const own = cash.filter(({ driver }) => driver === (driverId ?? driver));
    const ofKind = (name) => own.filter(({ kind, at }) => kind === name && isInPeriod(at));
    return {
      opening: own.filter(({ at }) => dayOf(at) < FROM),
      charged: ofKind('charged'),
      adjusted: ofKind('adjusted'),
      handedIn: ofKind('handedIn'),
      balance: own.filter(({ at }) => dayOf(at) <= TO),
    };
  };
  const { items, total } = await who.get(`/cash?${PERIOD}`);
  expect(new Set(items.map(({ driverId }) => driverId))).toEqual(new Set(cash.map(({ driver }) => driver)));
  for (const row of [...items, total]) {
    for (const [figure, entries] of Object.entries(entriesOf(row.driverId))) {
      const owed = sum(entries, 'owed');
      expect(row[figure], figure).toBe(figure === 'handedIn' ? 0 - owed : owed);
      const behind = await allRows(who, `/cash/entries?${PERIOD}&figure=${figure}&driverId=${row.driverId ?? ''}`);
      expect(behind.map((entry) => entry.owed).reverse(), figure).toEqual(entries.map((entry) => entry.owed));
      expect(sum(behind, figure === 'handedIn' ? 'amount' : 'owed'), figure).toBe(row[figure]);
    }
  }
  expect(readCsv(await who.get(`/cash?${PERIOD}&format=csv`))).toMatchObject(
    [...items, total].map((row) => ({
      Driver: row.name ?? 'Total',
      Opening: row.opening,
      Charged: row.charged,
      Adjusted: row.adjusted,
      'Handed in': row.handedIn,
      Balance: row.balance,
    })),
  );
}

async function checkTripsFile(who, { trips, cash }) {
  const clock = (time) => new Date(time).toLocaleString('sv', { timeZone: 'Asia/Karachi' });
  const rowOf = (trip) => {
    const entry = (name) => cash.find((one) => one.trip === trip && one.kind === name);
    return {
      Request: trip.requestNo,
      Hydrant: { nipa: 'NIPA', hassan: 'Sakhi Hassan' }[trip.hydrant],
      Owner: trip.owner,
      'Total charge (Rs)': trip.price,
      Booked: clock(trip.bookedAt),
      Ended: trip.outcome ? clock(trip.at) : '',
      Outcome: trip.outcome ?? 'out',
      Proved: trip.proven ? 'yes' : 'no',
      Disputed: trip.disputed ? 'yes' : 'no',
      Ruling: trip.ruling ?? '',
      'Charged (Rs)': entry('charged')?.owed ?? 0,
      'Adjustment (Rs)': entry('adjusted')?.owed ?? 0,
      Adjusted: entry('adjusted') ? clock(entry('adjusted').at) : '',
    };
  };
  const inOrder = (rows) => rows.toSorted((a, b) => (a.Request + a.Ended).localeCompare(b.Request + b.Ended));
  const file = readCsv(await who.get(`/reports/trips?${PERIOD}`));
  expect(inOrder(file)).toMatchObject(inOrder(trips.filter(({ at }) => isInPeriod(at)).map(rowOf)));
}

async function moneyOn(admin, date) {
  const day = `from=${date}&to=${date}`;
  const { items } = await admin.get(`/reports/summary?${day}&by=driver`);
  const drivers = items.filter(({ cashDue, adjusted }) => cashDue !== 0 || adjusted !== 0);
  return {
    drivers: drivers.map(({ key, cashDue, adjusted }) => ({ key, cashDue, adjusted })),
    book: await admin.get(`/cash?${day}`),
  };
}

test("over random weeks no past day's money changes, and every report matches books kept apart", async () => {
  const closed = new Map();
  const atMidnight = async (admin, date) => closed.set(date, await moneyOn(admin, date));
  const { admin, desks, today, unplayed, ...books } = await playWeeks({ seed: 1, turns: 600, atMidnight });
  expect(unplayed).toEqual([]);
  expect(today > TO).toBe(true);

  for (const [date, money] of closed) {
    expect(await moneyOn(admin, date), date).toEqual(money);
    expect(sum(money.drivers, 'cashDue'), date).toBe(money.book.total.charged + money.book.total.adjusted);
  }
  const atHassan = Object.entries(books).map(([name, rows]) => [name, rows.filter((row) => row.hydrant === 'hassan')]);
  for (const [who, own] of [
    [admin, books],
    [desks.hassan, Object.fromEntries(atHassan)],
  ]) {
    await Promise.all([
      ...groupings.map((by) => checkSummary(who, own, by)),
      checkCash(who, own),
      checkTripsFile(who, own),
    ]);
  }
});
