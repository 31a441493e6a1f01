// Who hears of a change, and by which channel.
import { plainText } from '../../domain/texts';
import type { Context } from '../core/context';
import type { Db, Row } from '../db/tables';
import { en, wordsIn, type Phrase, type Words } from '../words';
import type { WayBack } from '../words/en/texts';
import { preferencesOf, readPreferences } from './preferences';
import { queuePush, type PushContent } from './pushes';
import { priorities, queueMessage, supersede, type NewMessage } from './queue';

export interface Notification {
  /** The id of the request or complaint. */
  subject: string;
  /** One of `priorities`, where it is not the usual. */
  priority?: number;
  notBefore?: number;
  text?: Pick<NewMessage, 'kind' | 'keepsEarlier'> & {
    say(words: Words, wayBack: WayBack): string;
    isOptional: boolean;
  };
  /** With no new text: the last one is no longer true. */
  withdrawsText?: boolean;
  push: { topic: 'pushRequests' | 'pushComplaints'; say(words: Words): PushContent };
}

export const queueText = (ctx: Context, trx: Db, text: Omit<NewMessage, 'channel'>) =>
  queueMessage(ctx, trx, { ...text, channel: 'text', body: plainText(text.body) });

export async function notifyConsumer(
  ctx: Context,
  trx: Db,
  consumerId: string,
  notification: Notification,
): Promise<void> {
  const { subject, text, push, notBefore, priority = priorities.usual } = notification;
  const devices = await trx
    .selectFrom('consumers')
    .leftJoin('preferences', 'ownerId', 'consumers.id')
    .leftJoin('sessions', (join) =>
      join
        .onRef('sessions.mobile', '=', 'consumers.mobile')
        .onRef('consumerId', '=', 'consumers.id')
        .on('pushToken', 'is not', null),
    )
    .select(['consumers.mobile', 'usesApp', 'language', 'optionalTexts', 'pushRequests', 'pushComplaints', 'tokenHash'])
    .where('consumers.id', '=', consumerId)
    .execute();
  const [consumer] = devices;
  if (!consumer) return;
  const preferences = preferencesOf(ctx.city, consumer);
  const words = wordsIn(preferences.language);
  const wayBack = { usesApp: consumer.usesApp === 1, helpline: ctx.city.helpline };

  const thread = { channel: 'text', subject, to: consumer.mobile } as const;
  if (text && (!text.isOptional || preferences.optionalTexts))
    await queueText(ctx, trx, { ...thread, ...text, priority, notBefore, body: text.say(words, wayBack) });
  else if (text || notification.withdrawsText) await supersede(ctx, trx, thread);
  for (const { tokenHash } of preferences[push.topic] ? devices : []) {
    if (tokenHash) await queuePush(ctx, trx, tokenHash, { subject, priority, notBefore }, push.say(words));
  }
}

/** A text about the account itself, which no setting turns off. */
export async function textAccount(
  ctx: Context,
  trx: Db,
  to: Pick<Row<'consumers'>, 'id' | 'mobile'>,
  say: Phrase,
  notBefore?: number,
) {
  const words = wordsIn((await readPreferences(ctx.city, trx, to.id)).language);
  await queueText(ctx, trx, {
    subject: to.id,
    to: to.mobile,
    priority: priorities.usual,
    kind: 'account',
    body: say(words),
    notBefore,
  });
}

export async function notifyStaff(ctx: Context, trx: Db, hydrantId: string, notification: Notification): Promise<void> {
  const { subject, push, priority = priorities.usual } = notification;
  const devices = await trx
    .selectFrom('sessions')
    .leftJoin('preferences', 'ownerId', 'staffId')
    .select(['tokenHash', 'pushRequests', 'pushComplaints'])
    .where('hydrantId', '=', hydrantId)
    .where('pushToken', 'is not', null)
    .execute();
  for (const device of devices) {
    if (preferencesOf(ctx.city, device)[push.topic])
      await queuePush(ctx, trx, device.tokenHash, { subject, priority }, push.say(en));
  }
}
