import { compiledOnce } from '../db/compiled';
import type { Row } from '../db/tables';

export const recordEvent = compiledOnce((db, { requestSeq, at, action, by, staffMobile }: Omit<Row<'events'>, 'seq'>) =>
  db.insertInto('events').values({ requestSeq, at, action, by, staffMobile }),
);
