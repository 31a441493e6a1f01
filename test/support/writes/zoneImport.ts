import { asAdmin, chooseFile, holds, ward, wardZone } from '../adminScenes';

export const writes = [
  {
    route: 'POST /zones/import',
    setUp: asAdmin('import-zones'),
    fillIn: (app) =>
      chooseFile(app, 'wards.geojson', JSON.stringify({ type: 'FeatureCollection', features: [ward('Ward 7')] })),
    button: 'Import',
    done: /1 added|1 unchanged/,
    colleague: {
      change: ({ other }) => other.ok('POST', '/zones', wardZone('Ward 8')),
      kept: holds('zones', 'name', ['Ward 7', 'Ward 8']),
    },
  },
];
