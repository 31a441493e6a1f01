// Which figures a report shows. Its CSV has them all.
import type { figureTitles } from '../../../../domain/reportWords';
import type { Grouping, ReportRow } from '../../../../domain/schemas/report';

export type Measure = keyof ReturnType<typeof figureTitles>;

const ofMoney: Measure[] = ['cashDue', 'adjusted', 'inDispute'];
const ofCrew: Measure[] = ['delivered', 'flags', 'unproven', 'disputed', 'failed'];
const ofService: Measure[] = ['booked', 'rejected', 'delivered', 'unproven', 'disputed', 'failed', 'medianHours'];
const ofHaulage: Measure[] = ['delivered', 'volume', 'disputed', 'failed', ...ofMoney];

const inRows: Record<Grouping, Measure[]> = {
  day: [...ofService, 'cashDue', 'adjusted'],
  hydrant: [...ofService, 'cashDue', 'waiting', 'longestWaitHours'],
  driver: [...ofCrew, ...ofMoney],
  clerk: [...ofCrew, 'medianHours'],
  tanker: ofHaulage,
  owner: ofHaulage,
  class: ['delivered', 'volume', 'medianHours', ...ofMoney],
  consumer: ['delivered', 'volume', 'samePin', 'disputed', 'cashDue'],
};

/** The first report's total is the place for the figures that no table has room for. */
const inFirstTotal: Measure[] = [...ofService, 'proven', ...ofMoney, 'volume'];

/** These give way where a table is narrow. */
export const lesserMeasures: Measure[] = ['booked', 'rejected', 'failed', 'medianHours', 'adjusted', 'inDispute'];

function hasAny(measure: Measure, rows: ReportRow[]): boolean {
  if (measure === 'adjusted' || measure === 'inDispute') return rows.some((row) => row[measure] !== 0);
  if (measure === 'waiting' || measure === 'longestWaitHours') return rows.some((row) => row.waiting);
  return rows.some((row) => row[measure] !== undefined);
}

export const measuresOfRows = (by: Grouping, rows: ReportRow[]): Measure[] =>
  inRows[by].filter((measure) => hasAny(measure, rows));

export const measuresOfTotal = (by: Grouping, total: ReportRow): Measure[] =>
  (by === 'day' ? inFirstTotal : inRows[by]).filter((measure) => hasAny(measure, [total]));
