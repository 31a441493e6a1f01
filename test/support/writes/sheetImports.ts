import { asAdmin, chooseFile, holds } from '../adminScenes';

export const writes = [
  {
    route: 'POST /register/import',
    setUp: asAdmin('register'),
    fillIn: (app) => chooseFile(app, 'register.csv', 'Consumer No,Name\n001,Ali'),
    button: 'Import 1 row',
    done: 'Imported: ',
    colleague: {
      change: ({ other }) => other.ok('POST', '/register/import', 'Consumer No,Name\n002,Sara'),
      kept: holds('register', 'name', ['Ali', 'Sara']),
    },
  },
  {
    route: 'POST /fleet/import',
    setUp: asAdmin('import-fleet?hydrantId=nipa'),
    fillIn: (app) => chooseFile(app, 'fleet.csv', 'Plate,Size,Driver,Phone\nJU-1,1000,Gul Khan,03001234567'),
    button: 'Import 1 row',
    done: 'Imported: ',
    colleague: {
      change: ({ other }) => other.ok('POST', '/fleet/tankers', { plateNo: 'JU-2', size: 1000, hydrantId: 'nipa' }),
      kept: holds('tankers', 'plateNo', ['JU-1', 'JU-2']),
    },
  },
];
