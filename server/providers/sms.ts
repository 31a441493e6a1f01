// What the service needs of a text provider, and the pace at which it uses one.
import PQueue from 'p-queue';
import type { TextFault } from '../../domain/schemas/account';
import type { Message } from '../../domain/schemas/request';
import { SECOND } from '../../domain/time';
import { countFailure } from './failures';

/** With a provider's timeout, it is within both the outbox's lease and the time that the app waits for an answer. */
const LONGEST_WAIT = 4 * SECOND;

export interface Text {
  /** The same on every attempt, so that the provider can drop a duplicate. */
  id: string;
  to: string;
  body: string;
  validMinutes: number;
}

/** What became of a text that the provider took. It may refuse the text afterwards, as it may at sending. */
export type Report = Message['delivery'] | 'withOperator' | TextRefused;

export interface SmsProvider {
  /** Resolves once the provider has taken the text. */
  send(text: Text): Promise<void>;
  /** What became of these texts, as far as the provider knows. */
  deliveries(ids: string[]): Promise<Map<string, Report>>;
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

interface Turn {
  /** Before every other text, whatever its priority. */
  goesFirst?: boolean;
  /** The highest goes next. */
  priority?: number;
  /** Runs when the text's turn has come, and throws if it must no longer go. */
  check?(): Promise<void>;
}

export interface Sms extends SmsProvider {
  send(text: Text, turn?: Turn): Promise<void>;
  /** How many more texts would get their turn within a second. */
  room(): number;
}

/** Spaces texts evenly. When the provider says that it is still too fast, all of them rest for a second. */
export function paced(provider: SmsProvider, perSecond: number): Sms {
  // A timer is too coarse to space more than a hundred a second.
  const intervalCap = Math.ceil(perSecond / 100);
  const turns = new PQueue({ intervalCap, interval: Math.ceil((intervalCap * SECOND) / perSecond), strict: true });
  let taken = 0;

  async function send(text: Text, { goesFirst, priority = 0, check }: Turn = {}): Promise<void> {
    const signal = AbortSignal.timeout(LONGEST_WAIT);
    const takenBefore = taken;
    for (;;) {
      await turns
        .add(() => {}, { priority: goesFirst ? Number.MAX_SAFE_INTEGER : priority, signal })
        .catch(() => {
          throw new TooFast("The provider's rate limit left no turn", taken === takenBefore ? 'busy' : undefined);
        });
      await check?.();
      try {
        await provider.send(text);
        return void (taken += 1);
      } catch (error) {
        if (faultOf(error)) countFailure('texts');
        if (!(error instanceof TooFast)) throw error;
        if (!turns.isPaused) setTimeout(() => turns.start(), SECOND);
        turns.pause();
      }
    }
  }

  async function deliveries(ids: string[]): Promise<Map<string, Report>> {
    const reports = await provider.deliveries(ids);
    for (const report of reports.values()) if (report instanceof TextRefused && report.fault) countFailure('texts');
    return reports;
  }
  return { send, deliveries, room: () => perSecond - turns.size };
}
