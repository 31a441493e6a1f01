export const writes = [
  {
    route: 'POST /fleet/tankers/:id/phone-secret',
    async setUp(world) {
      const as = await world.clerk();
      return { as, path: `tanker?id=${as.crew.tanker.id}` };
    },
    fillIn: (app) => app.sees('It has never reported.'),
    button: 'Make phone secret',
    done: 'The answer that held the secret was lost',
    colleague: {
      change: ({ as }) => as.ok('POST', `/fleet/tankers/${as.crew.tanker.id}/phone-secret`),
      told: 'A phone secret has been made',
    },
  },
];

export const withoutButton = { 'POST /positions': 'A tracker sends it.' };
