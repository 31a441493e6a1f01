// Trips at a hydrant, and ways to read what the books then say.
import Papa from 'papaparse';
import { day, startDrought } from './drought';

export const sum = (rows, name) => rows.reduce((total, row) => total + row[name], 0);

/** Every row of a list, read a page at a time. */
export async function allRows(who, path, limit = 50) {
  const rows = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await who.get(`${path}&limit=${limit}${cursor && `&cursor=${cursor}`}`);
    rows.push(...page.items);
    cursor = page.nextCursor;
  }
  return rows;
}

/** A CSV's rows, by their headings. Only a cell that has no quotes is a number. */
export function readCsv(text) {
  const marked = text.replace(/"(?:[^"]|"")*"|-?[\d.]+/g, (cell) => (cell.startsWith('"') ? cell : `#${cell}`));
  const transform = (cell) => (cell.startsWith('#') ? Number(cell.slice(1)) : cell);
  return Papa.parse(marked, { header: true, skipEmptyLines: true, transform }).data;
}

export async function startBooks(options) {
  const world = await startDrought(600, options);
  const { admin, desk, nobody } = world;
  /** Moves the clock on, and runs no job. */
  const wait = (span) => world.setTime(new Date(world.ctx.now() + span).toISOString());

  /** Makes those who are signed in stay so, for however long the test lasts. */
  const keepSessions = () =>
    world.ctx.transact((trx) => trx.updateTable('sessions').set('expiresAt', Date.parse('2030')).execute());

  /** A request for today that has just left, with a new resident unless one is given. */
  async function send({ owner, by = desk, crew = desk.crew, reason } = {}) {
    owner ??= await world.resident();
    const booked = await owner.book({ preferredDate: world.ctx.city.today() });
    const act = (who, action, body) => who.ok('POST', `/requests/${booked.id}/${action}`, { reason: 'Why', ...body });
    await act(by, 'accept');
    const request = await act(by, 'dispatch', { ...crew.anyway, reason });
    const { deliveryCode } = await owner.read(request);
    const link = `/trips/${await world.tripToken(crew.driver)}`;
    const prove = () => nobody.ok('POST', `${link}/deliver`, { deliveryCode });
    return { ...request, owner, act, deliveryCode, link, prove };
  }

  /** Accepted requests for this morning, each of its own consumer, copied in the database from one that was booked. */
  async function fillLine(count, vary = () => ({})) {
    const owner = await world.resident();
    const { id } = await desk.advance(await owner.book({ preferredDate: day(4) }), 'accepted');
    const { seq, ...request } = (await world.rows('requests')).find((row) => row.id === id);
    const consumer = (await world.rows('consumers')).find((row) => row.id === owner.id);
    await owner.act({ id }, 'cancel');
    return world.ctx.transact(async (trx) => {
      const line = [];
      while (line.length < count) {
        const copy = `copy-${seq}-${line.length}`;
        const person = { ...consumer, id: copy, consumerNo: copy, mobile: world.newMobile() };
        line.push({ ...request, id: copy, quoteId: copy, consumerId: copy, slot: 'morning', ...vary() });
        await trx.insertInto('consumers').values(person).execute();
        await trx.insertInto('requests').values(line.at(-1)).execute();
      }
      return line;
    });
  }

  /** A second clerk at the same hydrant. */
  async function nightClerk() {
    const details = { name: 'Night desk', mobile: world.newMobile(), role: 'staff', hydrantId: 'nipa' };
    const { id, mobile } = await admin.ok('POST', '/staff', details);
    return { ...(await world.signIn(mobile)), id };
  }

  const flags = async (query = '') => (await allRows(admin, `/reports/flags?${query}`)).reverse();
  const summary = (date, by = 'day') => admin.get(`/reports/summary?from=${date}&to=${date}&by=${by}`);
  const overview = async () => (await admin.get('/overview')).items.find(({ id }) => id === 'nipa');
  return { ...world, wait, keepSessions, send, fillLine, nightClerk, flags, summary, overview };
}
