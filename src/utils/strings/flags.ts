// Flags are for administrators and auditors, so English only. Each says what happened, and never why.
import { limits } from '../../../domain/limits';
import { OVERDUE_AFTER } from '../../../domain/requestStatus';
import { HOUR } from '../../../domain/time';
import type { FlagKind } from '../../../domain/trips';
import { count } from './staff';

export const tooLongOut = `over ${OVERDUE_AFTER / HOUR} hours`;

/** `clerk` did the act. With none, the driver did it on his page. */
export interface Named {
  clerk: string | null;
  driver: string;
  passed: number;
}

const A_CLERK = 'A clerk';

export const flagsText = {
  title: 'Flags',
  one: 'Flag',
  tabs: { new: 'New', all: 'All' },
  columns: { kind: 'Flag', what: 'What happened', request: 'Request', when: 'When' },
  kind: 'Kind of flag',
  anyKind: 'All kinds',
  kinds: {
    out_of_turn: 'Out of turn',
    unproven: 'No code',
    too_fast: 'Very quick',
    own_mobile: "A colleague's mobile",
    undone: 'Undone',
    out_long: 'Out for long',
    code_locked: 'Code locked',
    own_dispute: 'Own dispute',
    far_away: 'Far from the pin',
  } satisfies Record<FlagKind, string>,
  happened: {
    out_of_turn: ({ clerk, passed }) => `${clerk ?? A_CLERK} sent it ahead of ${count(passed, 'waiting request')}.`,
    unproven: ({ clerk }) => `${clerk ?? A_CLERK} marked it delivered with no code.`,
    too_fast: ({ clerk, driver }) => `${clerk ?? driver} marked it delivered sooner than the drive would take.`,
    own_mobile: ({ clerk }) =>
      `${clerk ?? A_CLERK} sent it to a consumer whose mobile is a driver's or a member of staff's.`,
    undone: ({ clerk }) =>
      `${clerk ?? A_CLERK} recalled it after it was marked delivered, or over an hour after it left.`,
    out_long: ({ clerk, driver }) => `${driver} was out for ${tooLongOut}. ${clerk ?? A_CLERK} dispatched it.`,
    code_locked: ({ clerk, driver }) =>
      `Its code was locked by ${limits.wrongGuesses} wrong tries. ${clerk ?? driver} made the last.`,
    own_dispute: ({ clerk }) => `${clerk ?? A_CLERK} handled the trip, and then resolved the complaint about it.`,
    far_away: ({ clerk, driver }) =>
      `${driver} was not seen near the pin before the trip ended.${clerk ? ` ${clerk} ended it.` : ''}`,
  } satisfies Record<FlagKind, (named: Named) => string>,
  theDriver: 'The driver',
  driver: 'Driver',
  reason: (words: string) => `The reason given: ${words}`,
  accusesNobody: 'A flag shows where to look. It does not say that anyone did wrong.',
  onlyOf: (name: string) => `Only ${name}`,
  onePerson: 'one person',
  others: 'Other flags on this request',
  note: 'What you found',
  noteHint: 'Administrators and auditors read this. It cannot be changed afterwards.',
  review: 'Mark as looked into',
  reviewed: 'Looked into',
  reviewedBy: (name: string, moment: string) => `Looked into by ${name}, ${moment}`,
  noneNew: 'No new flags',
  none: 'No flags here',
  noneBody: 'Try another period, hydrant or kind.',
  gone: 'There is no such flag',
};
