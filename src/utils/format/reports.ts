import { limits } from '../../../domain/limits';
import type { ReportRow } from '../../../domain/schemas/report';
import type { Strings } from '../strings';
import { reports } from '../strings/reports';
import { count } from '../strings/staff';
import { addDays, formatDate, formatDay } from './dates';

export interface Span {
  from: string;
  to: string;
}

export function periodsUpTo(today: string) {
  const monthTo = (to: string): Span => ({ from: `${to.slice(0, 8)}01`, to });
  const yesterday = addDays(today, -1);
  const month = monthTo(today);
  return {
    week: { from: addDays(today, -6), to: today },
    today: { from: today, to: today },
    yesterday: { from: yesterday, to: yesterday },
    month,
    lastMonth: monthTo(addDays(month.from, -1)),
  };
}

/** Sets one end of a span. The other follows as far as it must for the span to be one that a report covers. */
export function withEnd({ from, to }: Span, end: keyof Span, date: string): Span {
  const most = limits.listDays - 1;
  const middle = (...dates: string[]) => dates.sort()[1] as string;
  return end === 'from'
    ? { from: date, to: middle(date, to, addDays(date, most)) }
    : { from: middle(addDays(date, -most), from, date), to: date };
}

export const formatSpan = (strings: Strings, { from, to }: Span): string =>
  from === to ? formatDate(strings, to) : reports.between(formatDay(strings, from), formatDate(strings, to));

export const isTooLongToSum = ({ from, to }: Span): boolean => addDays(from, limits.reportDays) <= to;

/** A download's name, which says whose figures it holds and of which days. */
export function csvName(subject: string, hydrant: string, { from, to }: Span): string {
  return `${[subject, hydrant, from, 'to', to].join('-').replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')}.csv`;
}

export const sumOf = (amounts: number[]): number => amounts.reduce((sum, amount) => sum + amount, 0);

/** How long someone has waited, rounded down. */
export function formatHours(hours: number): string {
  if (hours === 0) return reports.underAnHour;
  return hours < 48 ? count(hours, 'hour') : count(Math.floor(hours / 24), 'day');
}

/** Fewer than this may well be chance. */
export const LEAST_OFTEN = 3;

const doubts = ['unproven', 'disputed'] as const;
export type Doubt = (typeof doubts)[number];

/** A trip that was disputed on the road is not among the delivered. */
const ownTrips = (row: ReportRow): number => Math.max(row.delivered, row.disputed);

/** A clerk also answers for a colleague's trips that they marked delivered with no code. */
const tripsOf = (row: ReportRow): number => Math.max(ownTrips(row), row.unproven, 1);

/** What befalls this row's trips at least twice as often as everyone else's. */
export function doubtsOf(row: ReportRow, total: ReportRow): Doubt[] {
  const otherTrips = ownTrips(total) - ownTrips(row);
  return doubts.filter((doubt) => {
    const own = row[doubt];
    return own >= LEAST_OFTEN && otherTrips > 0 && own * otherTrips >= 2 * (total[doubt] - own) * tripsOf(row);
  });
}

/** Those who stand out, and then by their share of unproved and disputed trips. */
export function worstFirst(rows: ReportRow[], total: ReportRow): ReportRow[] {
  const share = (row: ReportRow): number => (row.unproven + row.disputed) / tripsOf(row);
  return [...rows].sort((a, b) => doubtsOf(b, total).length - doubtsOf(a, total).length || share(b) - share(a));
}
