import type { Migration } from 'kysely';
import { run } from './statements';

export const time = (): Migration => ({
  async up(db) {
    await run(
      db,
      `create index requests_unanswered on requests ("closedAt") where "closeReason" = 'auto'`,
      'create index complaints_resolved on complaints ("resolvedAt") where "resolvedAt" is not null',
      'create index changes_of_consumer on changes ("consumerId", position) where "consumerId" is not null',
    );
  },
});
