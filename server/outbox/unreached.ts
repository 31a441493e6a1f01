// A request is marked while someone has not had its news: its consumer, or a driver who was told to stop.
// The mark is stored, so that lists need no join.
import { sql, type SqlBool } from 'kysely';
import { limits } from '../../domain/limits';
import { DAY } from '../../domain/time';
import type { Context } from '../core/context';
import { flag, type Db, type Reader, type Row } from '../db/tables';

type TextRow = Row<'messages'>;
type Marked = Pick<Row<'requests'>, 'seq' | 'id' | 'unreached'>;

/** The newest text to each person that has failed, is being tried again or was undelivered. */
export function stuckTexts(db: Reader) {
  return db
    .selectFrom('messages')
    .select(['to', 'forDriver'])
    .where((eb) => eb.and({ channel: 'text', superseded: 0 }))
    .where((eb) => eb('forDriver', '=', 0).or('messages.kind', '=', 'recalled'))
    .where((eb) =>
      eb.or([
        eb('messages.status', '=', 'failed'),
        eb('messages.status', '=', 'queued').and('attempts', '>', 0),
        eb('delivery', '=', 'undelivered'),
      ]),
    );
}

/** Of the marked requests, those that a call still helps: the open ones, and for some days those that ended in bad news. */
export function isWorthACall({ db, now }: Context) {
  const stops = stuckTexts(db).where('subject', '=', sql.ref<string>('requests.id')).where('forDriver', '=', 1);
  return sql<SqlBool>`("closedAt" is null or ("closedAt" > ${now() - limits.unreachedDays * DAY}
    and ("closeReason" in ('rejected', 'admin') or exists ${stops})))`;
}

async function updateMark(trx: Db, request: Marked): Promise<void> {
  const stuck = await stuckTexts(trx).where('subject', '=', request.id).executeTakeFirst();
  const unreached = flag(stuck !== undefined);
  if (request.unreached === unreached) return;
  await trx.updateTable('requests').set({ unreached }).where('seq', '=', request.seq).execute();
}

/** Follows the queueing of new texts, which may have replaced all those that were stuck. */
export async function unmarkIfReplaced(trx: Db, request: Marked): Promise<void> {
  if (request.unreached) await updateMark(trx, request);
}

/** Stores what became of a text. `outcome` gets the text as it is now: a newer one may have been queued meanwhile. */
export async function updateText(
  { dialect }: Context,
  trx: Db,
  { seq, subject }: TextRow,
  outcome: (text: TextRow) => Partial<TextRow> | Promise<Partial<TextRow>>,
): Promise<void> {
  // The request is locked first, as in a change to it.
  const requests = trx.selectFrom('requests').select(['seq', 'id', 'unreached']).where('id', '=', subject);
  const request = await requests.modifyEnd(dialect.lockRows).executeTakeFirst();
  const texts = trx.selectFrom('messages').selectAll().where('seq', '=', seq);
  const before = await texts.modifyEnd(dialect.lockRows).executeTakeFirst();
  if (!before) return;
  // Setting `attempts` is what tells staff's screens.
  const columns = { attempts: before.attempts, ...(await outcome(before)) };
  await trx.updateTable('messages').set(columns).where('seq', '=', seq).execute();
  if (request && !before.superseded) await updateMark(trx, request);
}
