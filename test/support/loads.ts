/** The places taken, as `{'nipa 01-05': 2}`. */
export async function loadsOf({ rows }) {
  const taken = (await rows('dayLoads')).filter(({ booked }) => booked !== 0);
  return Object.fromEntries(taken.map(({ hydrantId, date, booked }) => [`${hydrantId} ${date.slice(5)}`, booked]));
}

/** The same, counted from the requests: each holds a place while it is open, or if it was dispatched. */
export async function placesHeld({ rows }) {
  const held = {};
  for (const { hydrantId, preferredDate, closedAt, dispatchedAt } of await rows('requests')) {
    const key = `${hydrantId} ${preferredDate.slice(5)}`;
    if (closedAt === null || dispatchedAt !== null) held[key] = (held[key] ?? 0) + 1;
  }
  return held;
}
