import { asAdmin, chooseFile, ward, wardZone } from '../adminScenes';

export const writes = [
  {
    route: 'POST /zones/import',
    setUp: asAdmin('import-zones'),
    fillIn: (app) =>
      chooseFile(app, 'wards.geojson', JSON.stringify({ type: 'FeatureCollection', features: [ward('Ward 7')] })),
    button: 'Import 1 zone',
    done: 'Imported: 1 zone added and 0 replaced.',
    colleague: {
      change: ({ other }) => other.ok('POST', '/zones', wardZone('WARD 7')),
      told: /Someone else has just changed/,
    },
  },
];
