import { expect } from 'vitest';
import { desktop } from './browser';
import { box, zone } from './city';

export async function chooseFile(app, name, text) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap('Choose a file')]);
  await chooser.setFiles({ name, buffer: Buffer.from(text), mimeType: 'application/octet-stream' });
}

/** An admin at a desk, with a colleague. `prepare` gives the rest of the scene. */
export const asAdmin = (prepare) => async (world) => {
  const as = await world.admin();
  const other = await world.admin(world.newMobile(), 'Deputy');
  const scene = typeof prepare === 'string' ? { path: prepare } : await prepare(world, other);
  return { as, other, options: desktop, ...scene };
};

export const column = async (world, table, name) => (await world.rows(table)).map((row) => row[name]);
export const holds =
  (table, name, values) =>
  async ({ world }) =>
    expect(await column(world, table, name)).toEqual(expect.arrayContaining(values));

export const ward = (name) => zone(name, box(67.3, 25.1, 67.4, 25.2));
export const wardZone = (name) => ({ name, shape: ward(name).geometry });

/** A trip that the desk marked delivered with no code, at once, and that its consumer says never came. */
export async function disputedTrip(world, who) {
  const { owner, desk, request } = await world.trip('delivered', who);
  const disputed = await owner.ok('POST', `/requests/${request.id}/dispute`, { text: 'No tanker came to our gate.' });
  return { owner, desk, request: disputed };
}

/** Leaves NIPA no room on any day, and puts a new resident on its waiting list for each of these sizes. */
export async function fillWaitlist(world, sizes) {
  await (await world.admin()).ok('PATCH', '/hydrants/nipa', { dailyCapacity: 0 });
  const waiters = [];
  for (const tankerSize of sizes) {
    const owner = await world.resident();
    const { quoteId } = (await owner.quote({ tankerSize })).body;
    await owner.ok('POST', '/waitlist', { quoteId, slot: 'morning' });
    waiters.push(owner);
  }
  return waiters;
}
