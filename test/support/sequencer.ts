import { basename } from 'node:path';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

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
export class SlowFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    return (await super.sort(files)).sort((a, b) => projectRank(a) - projectRank(b) || isSlow(b) - isSlow(a));
  }
}
