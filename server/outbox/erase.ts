// A text holds a mobile, and may hold an address or a code. Once it is old, only its kind and status are of use.
import { sql } from 'kysely';
import { DAY } from '../../domain/time';
import type { Context } from '../core/context';

export const WORDS_KEPT_DAYS = 30;
/** Takes the place of a text's words and of its number. */
export const ERASED = '';
const BATCH = 500;

// Both are written as in the index `messages_to_erase`, or it would not be used. Releases before 0.3.0 set no `queuedAt`.
const writtenAt = sql<number>`coalesce("queuedAt", "firstTriedAt", "sentAt", 0)`;
const hasWords = sql<boolean>`body != ''`;

/** Erases one batch. It asks for no second, so that the years of texts in an upgraded database crowd nothing out. */
export async function eraseOldTexts({ db, dialect, transact, now }: Context): Promise<void> {
  const old = await db
    .selectFrom('messages')
    .select(['seq', 'subject', 'superseded'])
    .where(hasWords)
    .where(writtenAt, '<=', now() - WORDS_KEPT_DAYS * DAY)
    .orderBy(writtenAt)
    .limit(BATCH)
    .execute();
  if (old.length === 0) return;

  const seqs = old.map(({ seq }) => seq);
  const subjects = old.filter((text) => !text.superseded).map(({ subject }) => subject);
  await transact(async (trx) => {
    // Nothing could now take the mark off a request that has ended. An open one keeps it until its next text.
    await trx
      .updateTable('requests')
      .set({ unreached: 0 })
      .where(dialect.isAmong('id', subjects))
      .where('unreached', '=', 1)
      .where('closedAt', 'is not', null)
      .execute();
    await trx
      .updateTable('messages')
      .set((eb) => ({
        to: ERASED,
        body: ERASED,
        status: eb
          .case()
          .when('status', '=', 'queued')
          .then('dropped' as const)
          .else(eb.ref('status'))
          .end(),
        superseded: 1,
        dueAt: null,
        followUpAt: null,
      }))
      .where(dialect.isAmong('seq', seqs))
      .execute();
  });
}
