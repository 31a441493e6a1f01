// A hydrant that is short of water, and the people who ask it for some.
import { withClasses } from './city';
import { startWorld } from './world';

/** A world starts on Monday 4 January, and `day(4)` to `day(11)` can be booked. */
export const day = (number) => `2027-01-${String(number).padStart(2, '0')}`;

/** A moment of that month, by Karachi's clocks. */
export const at = (number, time = '09:00') => `${day(number)}T${time}:00+05:00`;

/** A day's state in this consumer's quote, as `{'01-04': 'open'}`. */
export async function statesFor(owner) {
  const { days } = (await owner.quote()).body;
  return Object.fromEntries(days.map(({ date, state }) => [date.slice(5), state]));
}

export async function joinList(owner, values) {
  return owner.post('/waitlist', { quoteId: (await owner.quote()).body.quoteId, slot: 'evening', ...values });
}

/** Staff book for a caller. */
export async function bookFor(staff, caller, values) {
  const quote = { consumerId: caller.id, addressId: caller.defaultAddressId, tankerSize: 1000 };
  const { quoteId } = await staff.ok('POST', '/quotes', quote);
  return staff.post('/requests', { consumerId: caller.id, quoteId, preferredDate: day(5), slot: 'evening', ...values });
}

/** A city with classes, whose NIPA takes `capacity` a day. Its sessions outlast the test. */
export async function startDrought(capacity = 600, options = {}) {
  const city = (edited) => {
    withClasses(edited);
    edited.hydrants[0].dailyCapacity = capacity;
  };
  const world = await startWorld({ city, ...options, env: { CODES_PER_IP_HOUR: '9999', ...options.env } });
  const admin = await world.admin();
  const desk = await world.clerk();
  await world.ctx.transact((trx) =>
    trx
      .updateTable('sessions')
      .set({ expiresAt: Date.parse('2030') })
      .execute(),
  );

  async function residentOf(code, who) {
    const owner = await world.resident(who);
    await admin.ok('PATCH', `/consumers/${owner.id}`, { class: code });
    return owner;
  }

  /** A whole trip for today, which its consumer confirms. */
  async function serve(owner) {
    const request = await owner.book({ preferredDate: world.ctx.city.today() });
    await desk.advance(request, 'delivered');
    return owner.ok('POST', `/requests/${request.id}/confirm`);
  }

  /** New residents book these days, one each. Answers with their requests, each with its `owner`. */
  async function fill(...days) {
    const requests = [];
    for (const number of days) {
      const owner = await world.resident();
      requests.push({ ...(await owner.book({ preferredDate: day(number) })), owner });
    }
    return requests;
  }

  /** The texts that this mobile has had, but its sign-in codes. */
  async function textsTo({ mobile, phone }) {
    await world.runJobs();
    return world.providers.textsTo(mobile ?? phone).filter((text) => !/^\d{6} /.test(text));
  }

  const setCapacity = (dailyCapacity) => admin.ok('PATCH', '/hydrants/nipa', { dailyCapacity });
  return { ...world, city, admin, desk, residentOf, serve, fill, textsTo, setCapacity };
}
