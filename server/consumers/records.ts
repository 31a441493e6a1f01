// A consumer as staff and admins see them.
import type { ConsumerPage, ConsumerQuery, ConsumerRecord } from '../../domain/schemas/account';
import { numberSecret } from '../auth/choose';
import { triesLeftAt } from '../auth/guesses';
import { findLock } from '../auth/locks';
import { matchesOf, registerRows } from '../auth/matches';
import { checkMayBrowse, scopeOf, type Viewer } from '../core/access/actors';
import { may } from '../core/access/roles';
import type { Context } from '../core/context';
import { searchFor } from '../core/lookup/search';
import type { Reader } from '../db/tables';
import { readPage, requestNo } from '../db/values';
import { readPreferences } from '../outbox/preferences';
import { invalid, notFound } from '../refusal';
import { billClass, presentConsumer, type Classed } from './consumers';
import { readEntitlement } from './entitlement';
import { countLookUps } from './lookUps';

const lastRequest = (db: Reader, consumerId: string) =>
  db
    .selectFrom('requests')
    .select(['seq', 'id', 'hydrantId', 'closedAt', 'closeReason'])
    .where('consumerId', '=', consumerId)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();

/** Whether this viewer may book for the consumer on a day that is full: a clerk only to make up for a lost load. */
export async function mayBookAnyway(db: Reader, viewer: Viewer, consumerId: string): Promise<boolean> {
  if (may(viewer, 'requests.bookAnyway')) return true;
  return may(viewer, 'requests.makeUpLostLoad') && (await lastRequest(db, consumerId))?.closeReason === 'disputed';
}

const withClaims = (db: Reader) =>
  db
    .selectFrom('consumers')
    .leftJoin('claims', 'claims.consumerId', 'consumers.id')
    .selectAll('consumers')
    .select(['claims.hydrantId', billClass]);

async function present(
  ctx: Context,
  viewer: Viewer,
  consumer: Classed & { hydrantId: string | null },
): Promise<ConsumerRecord> {
  const { db, city, now } = ctx;
  const { id, mobile, existingConsumerNo } = consumer;
  const isVisible = (hydrantId: string | null): boolean => (scopeOf(viewer).hydrantId ?? hydrantId) === hydrantId;
  const [row, last, lock, numberTries] = await Promise.all([
    existingConsumerNo ? registerRows(db).where('number', '=', existingConsumerNo).executeTakeFirst() : undefined,
    lastRequest(db, id),
    findLock(db, { mobile }, now()),
    triesLeftAt(db, numberSecret(mobile), now()),
  ]);
  return {
    ...presentConsumer(city, consumer),
    ...(await readEntitlement(ctx, consumer)),
    givenClass: consumer.givenClass,
    usesApp: consumer.usesApp === 1,
    language: (await readPreferences(city, db, id)).language,
    isDeleted: consumer.deletedAt !== null,
    isLocked: lock !== undefined || numberTries === 0,
    row: row ? { ...row, isTaken: (row.holderId ?? id) !== id } : null,
    mayJudge: may(viewer, 'claims.judge') && consumer.link === 'claimed' && isVisible(consumer.hydrantId),
    mayBookAnyway: await mayBookAnyway(db, viewer, id),
    openRequest:
      last?.closedAt === null
        ? { requestNo: requestNo(last.seq), id: isVisible(last.hydrantId) ? last.id : null }
        : null,
  };
}

export async function readRecord(ctx: Context, viewer: Viewer, id: string): Promise<ConsumerRecord> {
  const select = withClaims(ctx.db).where('consumers.id', '=', id);
  return present(ctx, viewer, await select.executeTakeFirstOrThrow(() => notFound('consumer')));
}

/** Only a whole mobile or number finds anyone, so that the register cannot be browsed. */
async function search(ctx: Context, viewer: Viewer, typed: string) {
  const { db } = ctx;
  const { consumers, mobile, number } = searchFor(ctx, typed);
  const found = withClaims(db).where('consumers.id', 'in', consumers);
  const byNumber = await registerRows(db).where('number', '=', number).where('holder.id', 'is', null).execute();
  const people = [...(await found.execute()), ...byNumber.map((row) => ({ ...row, id: row.number }))];
  const foundByNumber = people.filter((person) => person.mobile !== mobile).map(({ id }) => id);
  await countLookUps(ctx, viewer, foundByNumber);
  const byMobile = mobile ? (await matchesOf(db, mobile)).rows : [];
  return { found, rows: [...byNumber, ...byMobile.filter((row) => row.number !== number)] };
}

export async function listConsumers(ctx: Context, viewer: Viewer, query: ConsumerQuery): Promise<ConsumerPage> {
  const { q, link, ids, cursor = 0 } = query;
  if (q === undefined && link === undefined) throw invalid((say) => say.input.missing('q'), 'q');
  if (q === undefined) checkMayBrowse(viewer);
  const { found, rows } = q === undefined ? { found: withClaims(ctx.db), rows: [] } : await search(ctx, viewer, q);
  const select = ids ? found.where(ctx.dialect.isAmong('consumers.id', ids)) : found;

  const page = await readPage(query, true, async (count) => {
    if (!link) {
      const few = await select
        .orderBy('consumers.id')
        .limit(cursor + count)
        .execute();
      return few.map((consumer, index) => ({ ...consumer, seq: index + 1 })).slice(cursor);
    }
    return select
      .select('claims.seq')
      .$narrowType<{ seq: number }>()
      .where((eb) => eb.and({ hydrantId: scopeOf(viewer, query.hydrantId).hydrantId }))
      .where('claims.seq', '>', cursor)
      .orderBy('claims.seq')
      .limit(count)
      .execute();
  });
  return { ...page, rows, items: await Promise.all(page.items.map((consumer) => present(ctx, viewer, consumer))) };
}
