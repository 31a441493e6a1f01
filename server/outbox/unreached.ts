// A request is marked while its newest text has not got through. The mark is stored, so that lists need no join.
import type { Context } from '../core/context';
import { flag, type Db, type Row } from '../db/tables';

type TextRow = Row<'messages'>;

const isStuck = ({ superseded, status, attempts, delivery }: TextRow): boolean =>
  !superseded && (status === 'sent' ? delivery === 'undelivered' : attempts > 0);

export async function markUnreached(
  trx: Db,
  request: Pick<Row<'requests'>, 'seq' | 'unreached'>,
  isUnreached: boolean,
): Promise<void> {
  const unreached = flag(isUnreached);
  if (request.unreached === unreached) return;
  await trx.updateTable('requests').set({ unreached }).where('seq', '=', request.seq).execute();
}

/** Stores what became of a text. `outcome` gets the text as it is now: a newer one may have been queued meanwhile. */
export async function updateText(
  { dialect }: Context,
  trx: Db,
  { seq, subject }: TextRow,
  outcome: (text: TextRow) => Partial<TextRow> | Promise<Partial<TextRow>>,
): Promise<void> {
  // The request is locked first, as in a change to it.
  const requests = trx.selectFrom('requests').select(['seq', 'unreached']).where('id', '=', subject);
  const request = await requests.modifyEnd(dialect.lockRows).executeTakeFirst();
  const texts = trx.selectFrom('messages').selectAll().where('seq', '=', seq);
  const before = await texts.modifyEnd(dialect.lockRows).executeTakeFirst();
  if (!before) return;
  // Setting `attempts` is what tells staff's screens.
  const columns = { attempts: before.attempts, ...(await outcome(before)) };
  await trx.updateTable('messages').set(columns).where('seq', '=', seq).execute();
  if (request && !before.superseded && !before.forDriver)
    await markUnreached(trx, request, isStuck({ ...before, ...columns }));
}
