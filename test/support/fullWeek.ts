// A hydrant with no room left, for the screens of the waiting list.

/** An edit for the test city: NIPA takes one booking a day. */
export const oneADay = (city) => void (city.hydrants[0].dailyCapacity = 1);

/** Books each day's one place, earliest first. `world` needs only `nobody` and `resident`. */
export async function fillEveryDay(world) {
  const others = [];
  for (const { date } of (await world.nobody.get('/city')).days) {
    const owner = await world.resident();
    others.push({ owner, request: await owner.book({ preferredDate: date }) });
  }
  return others;
}

export const joinWaitlist = async (resident) =>
  resident.ok('POST', '/waitlist', { quoteId: (await resident.quote()).body.quoteId, slot: 'evening' });
