import { existsSync, statfsSync } from 'node:fs';
import { basename } from 'node:path';
import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

type Options = TestProjectInlineConfiguration['test'];

const PROJECTS = ['release', 'sqlite', 'postgres', 'browser'];
/** Short files that run for long. On a first run Vitest judges by size, and would leave one worker to finish them alone. */
const SLOW = [
  ...['access', 'input', 'invariants', 'crash', 'dryFortnight', 'reports', 'flags', 'slowClients', 'bookingRush'],
  ...['textOutages', 'importCommand', 'files'],
  ...['everyWrite', 'auditor', 'screens', 'adminScreens', 'urdu'],
];

const projectRank = ({ project }: TestSpecification): number => PROJECTS.indexOf(project.name);
const isSlow = ({ moduleId }: TestSpecification): number => Number(SLOW.includes(basename(moduleId, '.test.ts')));

/** A project's files stay together, since a worker is kept only for more of the same. */
class SlowFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    return (await super.sort(files)).sort((a, b) => projectRank(a) - projectRank(b) || isSlow(b) - isSlow(a));
  }
}

/** Scratch databases are kept in memory where there is room, so that no commit waits for the disk. */
function scratchInMemory(): Options {
  const TMPDIR = '/dev/shm';
  const disk = existsSync(TMPDIR) && statfsSync(TMPDIR);
  return disk && disk.bavail * disk.bsize > 2e9 ? { env: { TMPDIR } } : {};
}

const project = (name: string, folders: string[], options: Options): TestProjectInlineConfiguration => ({
  test: {
    name,
    include: folders.map((folder) => `test/${folder}/*.test.ts`),
    // Generous on purpose: no test measures speed.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { requireAssertions: true, poll: { timeout: 30_000 } },
    // Loading the server takes longer than most files' tests, so a worker keeps it from one file to the next.
    isolate: false,
    restoreMocks: true,
    ...options,
  },
});

export default defineConfig({
  test: {
    maxWorkers: 4,
    sequence: { sequencer: SlowFirst },
    projects: [
      project('sqlite', ['unit', 'server', 'sqlite'], scratchInMemory()),
      project('postgres', ['server', 'postgres'], {
        ...scratchInMemory(),
        globalSetup: 'test/support/postgresSetup.ts',
      }),
      project('browser', ['browser'], scratchInMemory()),
      project('release', ['release'], { testTimeout: 1_200_000 }),
    ],
  },
});
