import { expect } from 'vitest';

/** A driver who owes Rs 2,700 for one trip. */
async function owing(world) {
  const { desk } = await world.trip('delivered');
  return { desk, as: desk, driverId: desk.crew.driver.id };
}

export const writes = [
  {
    route: 'POST /cash',
    async setUp(world) {
      const scene = await owing(world);
      return { ...scene, path: `hand-in/${scene.driverId}` };
    },
    fillIn: (app) => app.type('Amount (Rs)', '2000'),
    button: 'Record Rs 2,000',
    done: 'The hand-in is recorded.',
    colleague: {
      change: async ({ world, driverId }) => (await world.admin()).ok('POST', '/cash', { driverId, amount: 500 }),
      kept: async ({ desk }) => expect((await desk.ok('GET', '/cash')).total.balance).toBe(200),
    },
  },
  {
    route: 'POST /cash/:id/reverse',
    async setUp(world) {
      const scene = await owing(world);
      const { id } = await scene.desk.ok('POST', '/cash', { driverId: scene.driverId, amount: 2000 });
      return { ...scene, id, path: 'cash' };
    },
    async fillIn(app) {
      await app.tap('Total, Handed in: 2,000');
      await app.tap('Reverse');
      await app.type('Reason', 'It was 200');
    },
    button: 'Reverse hand-in',
    done: 'Reversal',
    colleague: {
      change: async ({ world, id }) => (await world.admin()).ok('POST', `/cash/${id}/reverse`, { reason: 'A slip' }),
      told: 'This hand-in has been reversed.',
    },
  },
];
