import { compactNumber } from '../../../domain/numbers';
import type { ConsumerContact, ConsumerRecord } from '../../../domain/schemas/account';
import type { Strings } from '../strings';

export const isErased = ({ mobile }: ConsumerContact): boolean => mobile === '';

export const nameOf = (strings: Strings, consumer: ConsumerContact): string =>
  isErased(consumer) ? strings.consumers.deleted : consumer.name;

export const describeOpenRequest = (
  { callers }: Strings,
  { id, requestNo }: NonNullable<ConsumerRecord['openRequest']>,
): string => (id ? callers.isOpen(requestNo) : callers.isOpenElsewhere(requestNo));

/** Only a guess, to start a form with: our own numbers are shorter, but a bill's can be as long. */
export const looksLikeMobile = (typed: string): boolean => /^\+?\d{9,15}$/.test(compactNumber(typed));

/** The same words, whatever their case, spacing and punctuation. */
export function readAlike(a: string, b: string): boolean {
  const bare = (text: string): string => text.toLowerCase().replace(/[\s.,#/-]/g, '');
  return bare(a) === bare(b);
}
