import { defineConfig } from 'vitest/config';

const postgres = { globalSetup: 'test/support/postgresSetup.ts' };

export default defineConfig({
  test: {
    // Generous on purpose: no test measures speed.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { requireAssertions: true, poll: { timeout: 30_000 } },
    projects: [
      { extends: true, test: { name: 'sqlite', include: ['test/{unit,server,sqlite}/*.test.ts'] } },
      { extends: true, test: { name: 'postgres', include: ['test/{server,postgres}/*.test.ts'], ...postgres } },
      {
        extends: true,
        test: { name: 'browser', include: ['test/browser/*.test.ts'], maxWorkers: 4, sequence: { groupOrder: 1 } },
      },
      {
        extends: true,
        test: {
          name: 'release',
          include: ['test/release/*.test.ts'],
          testTimeout: 1_200_000,
          // Packing rebuilds dist, which the other files run.
          fileParallelism: false,
          sequence: { groupOrder: 2 },
        },
      },
    ],
  },
});
