// What the service needs of a text provider, and the pace at which it uses one.
import PQueue from 'p-queue';
import type { TextFault } from '../../domain/schemas/account';
import type { Message } from '../../domain/schemas/request';
import { SECOND } from '../../domain/time';

/** With a provider's timeout, it is within both the outbox's lease and the time that the app waits for an answer. */
const LONGEST_WAIT = 4 * SECOND;

export interface Text {
  /** The same on every attempt, so that the provider can drop a duplicate. */
  id: string;
  to: string;
  body: string;
  validMinutes: number;
}

export interface SmsProvider {
  /** Resolves once the provider has taken the text. */
  send(text: Text): Promise<void>;
  /** What became of these texts, as far as the provider knows. */
  deliveries(ids: string[]): Promise<Map<string, Message['delivery']>>;
}

export class TextRefused extends Error {
  /** With no `fault`, other texts can still go. */
  constructor(
    message: string,
    readonly fault?: TextFault,
  ) {
    super(message);
  }
}

/** Too many texts at once. Nothing is wrong with this one. */
export class TooFast extends TextRefused {}

export const faultOf = (error: unknown): TextFault | undefined =>
  error instanceof TextRefused ? error.fault : 'unreachable';

export interface Sms extends SmsProvider {
  send(text: Text, options?: { goesFirst: boolean }): Promise<void>;
  /** How many more texts would get their turn within a second. */
  room(): number;
}

/** Spaces texts evenly. When the provider says that it is still too fast, all of them rest for a second. */
export function paced(provider: SmsProvider, perSecond: number): Sms {
  // A timer is too coarse to space more than a hundred a second.
  const intervalCap = Math.ceil(perSecond / 100);
  const turns = new PQueue({ intervalCap, interval: Math.ceil((intervalCap * SECOND) / perSecond), strict: true });
  let taken = 0;

  async function send(text: Text, { goesFirst } = { goesFirst: false }): Promise<void> {
    const [signal, takenBefore] = [AbortSignal.timeout(LONGEST_WAIT), taken];
    for (;;) {
      await turns
        .add(() => {}, { priority: Number(goesFirst), signal })
        .catch(() => {
          throw new TooFast("The provider's rate limit left no turn", taken === takenBefore ? 'busy' : undefined);
        });
      try {
        await provider.send(text);
        return void (taken += 1);
      } catch (error) {
        if (!(error instanceof TooFast)) throw error;
        if (!turns.isPaused) setTimeout(() => turns.start(), SECOND);
        turns.pause();
      }
    }
  }
  return { ...provider, send, room: () => perSecond - turns.size };
}
