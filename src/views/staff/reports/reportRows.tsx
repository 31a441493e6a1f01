// A report's rows: their names, their figures, and what each figure opens.
import { groupThousands } from '../../../../domain/numbers';
import { figureTitles, groupTitles } from '../../../../domain/reportWords';
import type { Grouping, Report, ReportRow } from '../../../../domain/schemas/report';
import { FigureLink } from '../../../components/controls/FigureLink';
import { Chip } from '../../../components/feedback/Chip';
import type { Column } from '../../../components/table/Table';
import { formatDay } from '../../../utils/format/dates';
import { doubtsOf, worstFirst, type Doubt } from '../../../utils/format/reports';
import type { Strings } from '../../../utils/strings';
import { reports } from '../../../utils/strings/reports';
import type { Open, StackParams } from '../../navigation/routes';
import { RowName, Tiles } from './figureTable';
import { lesserMeasures, type Measure } from './measures';

export interface Line extends ReportRow {
  id: string;
  doubts: Doubt[];
  /** Which trips are this row's. */
  among: Omit<StackParams['Figure'], 'figure'>;
}

const isOfPeople = (by: Grouping): boolean => by === 'driver' || by === 'clerk';
export const hasDoubts = (by: Grouping): boolean => isOfPeople(by) || by === 'hydrant';

export function linesOf(strings: Strings, { items, total }: Report, by: Grouping, all: Line['among']) {
  function lineOf(row: ReportRow): Line {
    const { key, detail } = row;
    const line = { ...row, id: `row ${key}`, doubts: hasDoubts(by) ? doubtsOf(row, total) : [] };
    if (by === 'day') return { ...line, name: formatDay(strings, key), among: { ...all, from: key, to: key } };
    if (by === 'hydrant') return { ...line, among: { ...all, name: row.name, hydrantId: key } };
    const name = row.name || reports.unnamed;
    return { ...line, name, among: { ...all, by, key, name: detail ? `${name}, ${detail}` : name } };
  }
  return {
    rows: (isOfPeople(by) ? worstFirst(items, total) : items).map(lineOf),
    total: { ...total, id: 'total', name: reports.total, doubts: [], among: all } satisfies Line,
  };
}

export interface Figures {
  measures: Measure[];
  currency: string;
  open: Open;
  /** Only the head office has a screen for each hydrant. */
  opensHydrants: boolean;
}

function valueOf(line: Line, measure: Measure): string {
  const value = line[measure];
  if (value === undefined || value === null) return '–';
  return measure === 'medianHours' ? value.toFixed(1) : groupThousands(value);
}

function openerOf(line: Line, measure: Measure, { open, opensHydrants }: Figures): (() => void) | undefined {
  if (measure === 'waiting' || measure === 'longestWaitHours') {
    // A waiting list has no rows to show. Its hydrant's screen is where it is given room or moved.
    const id = line.among.hydrantId;
    return opensHydrants && id && line.waiting ? () => open('Hydrant', { id }) : undefined;
  }
  if (measure === 'flags') {
    const { by, key, ...among } = line.among;
    const whose = by && { [by === 'clerk' ? 'staffId' : 'driverId']: key };
    return line.flags ? () => open('Flags', { ...among, ...whose }) : undefined;
  }
  const figure = measure === 'medianHours' ? 'delivered' : measure;
  // A charge and its adjustment can make nothing.
  const hasRows = Boolean(line[figure]) || (figure === 'cashDue' && line.adjusted !== 0);
  return hasRows ? () => open('Figure', { ...line.among, figure }) : undefined;
}

function Value({ line, measure, isTile, ...figures }: Figures & { line: Line; measure: Measure; isTile?: true }) {
  const title = figureTitles(figures.currency)[measure];
  const value = valueOf(line, measure);
  const isWait = measure === 'waiting' || measure === 'longestWaitHours';
  return (
    <FigureLink
      value={value}
      title={isTile && title}
      label={reports.figure([line.name, line.detail].join(' ').trim(), title, value)}
      isNumber={!isTile}
      isBad={isWait ? Boolean(line.waiting) : line.doubts.some((doubt) => doubt === measure)}
      onPress={openerOf(line, measure, figures)}
    />
  );
}

export function LineName({ line }: { line: Line }) {
  return (
    <RowName name={line.name} detail={line.detail}>
      {line.doubts.map((doubt) => (
        <Chip key={doubt} label={reports.doubts[doubt]} tone="bad" />
      ))}
    </RowName>
  );
}

export function LineTiles(props: Figures & { line: Line }) {
  return <Tiles names={props.measures} tile={(measure) => <Value {...props} measure={measure} isTile />} />;
}

/** What a heading needs to stay on one line, where that is more than usual. */
const widths: Partial<Record<Measure, number>> = {
  medianHours: 150,
  adjusted: 125,
  longestWaitHours: 135,
  samePin: 115,
  cashDue: 95,
  inDispute: 100,
  waiting: 85,
};

export function columnsOf(by: Grouping, figures: Figures): Column<Line>[] {
  const titles = figureTitles(figures.currency);
  return [
    {
      title: groupTitles[by],
      width: by === 'day' ? 100 : isOfPeople(by) ? 230 : 140,
      cell: (line) => <LineName line={line} />,
    },
    ...figures.measures.map((measure) => ({
      title: titles[measure],
      width: widths[measure] ?? 70,
      isNumber: true,
      isOptional: lesserMeasures.includes(measure),
      cell: (line: Line) => <Value {...figures} line={line} measure={measure} />,
    })),
  ];
}
