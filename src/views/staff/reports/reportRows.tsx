// A report's rows: their names, their figures, and the requests that each figure leads to.
import { StyleSheet, View } from 'react-native';
import { groupThousands } from '../../../../domain/numbers';
import type { Figure, Report, ReportQuery, ReportRow } from '../../../../domain/schemas/report';
import { FigureLink } from '../../../components/controls/FigureLink';
import { Chip } from '../../../components/feedback/Chip';
import { Stack, Wrap } from '../../../components/layout/containers';
import type { Column } from '../../../components/table/Table';
import { Text } from '../../../components/theme/Text';
import { formatDay } from '../../../utils/format/dates';
import { doubtsOf, formatHours, formatShare, worstFirst, type Doubt } from '../../../utils/format/reports';
import type { Strings } from '../../../utils/strings';
import { reports } from '../../../utils/strings/reports';
import type { Open, StackParams } from '../../navigation/routes';

export type Grouping = NonNullable<ReportQuery['by']>;
type Measure = keyof typeof reports.figures;

export interface Line extends ReportRow {
  id: string;
  doubts: Doubt[];
  /** Which requests are this row's. */
  among: Omit<StackParams['Figure'], 'figure'>;
}

const isOfPeople = (by: Grouping): boolean => by === 'driver' || by === 'clerk';

export function linesOf(strings: Strings, { items, total }: Report, { by, ...all }: Line['among'] & { by: Grouping }) {
  const lineOf = (row: ReportRow): Line => {
    const { key } = row;
    if (by === 'day')
      return { ...row, id: key, name: formatDay(strings, key), doubts: [], among: { ...all, from: key, to: key } };
    const name = row.name || reports.unnamed;
    return { ...row, id: key, name, doubts: doubtsOf(row, total), among: { ...all, name, [`${by}Id`]: key } };
  };
  return {
    rows: (isOfPeople(by) ? worstFirst(items, total) : items).map(lineOf),
    total: { ...total, id: 'total', name: reports.total, doubts: [], among: all } satisfies Line,
  };
}

const isOfBookings = (measure: Measure): boolean => measure === 'booked' || measure === 'rejected';

const isOfWaitlist = (measure: Measure) => measure === 'waiting' || measure === 'longestWaitHours';

const measuresOf = ({ by, hasWaitlist }: Omit<Props, 'line'>): Measure[] =>
  (Object.keys(reports.figures) as Measure[]).filter((measure) =>
    isOfWaitlist(measure) ? hasWaitlist : !(isOfPeople(by) && isOfBookings(measure)),
  );

interface Props {
  line: Line;
  by: Grouping;
  /** Someone in this report is on a waiting list. */
  hasWaitlist: boolean;
  money(amount: number): string;
  open: Open;
}

function valueOf({ line, money }: Props, measure: Measure): string {
  if (measure === 'cashDue') return money(line.cashDue);
  if (measure === 'medianHours') return line.medianHours?.toFixed(1) ?? '–';
  if (measure === 'longestWaitHours') return line.waiting ? formatHours(line.longestWaitHours ?? 0) : '–';
  if (measure === 'proven') return line.delivered > 0 ? formatShare(line.proven, line.delivered) : '–';
  return groupThousands(line[measure] ?? 0);
}

/** Which requests a measure counts. Those on a waiting list have none yet. */
function figureBehind(measure: Measure): Figure | undefined {
  if (isOfWaitlist(measure)) return undefined;
  return measure === 'cashDue' || measure === 'medianHours' ? 'delivered' : measure;
}

function Value({ measure, isTile, ...props }: Props & { measure: Measure; isTile?: boolean }) {
  const { line, open } = props;
  const title = reports.figures[measure];
  const value = valueOf(props, measure);
  const figure = figureBehind(measure);
  // No filter finds the trips that have no driver or clerk on record.
  const hasRequests = figure !== undefined && line.id !== '' && Boolean(line[figure]);
  const isDoubted = line.doubts.some((doubt) => measure === (doubt === 'unproved' ? 'proven' : 'disputed'));
  return (
    <FigureLink
      value={value}
      title={isTile ? title : undefined}
      label={reports.figure(line.name, title, value)}
      isNumber={!isTile}
      isBad={isOfWaitlist(measure) ? Boolean(line.waiting) : isDoubted}
      onPress={hasRequests ? () => open('Figure', { ...line.among, figure }) : undefined}
    />
  );
}

function Name({ line }: { line: Line }) {
  return (
    <Wrap>
      <Text variant="label">{line.name}</Text>
      {line.doubts.map((doubt) => (
        <Chip key={doubt} label={reports.doubts[doubt]} tone="bad" />
      ))}
    </Wrap>
  );
}

/** A row's figures side by side, each under its name. */
export function Tiles(props: Props) {
  return (
    <View style={styles.tiles}>
      {measuresOf(props).map((measure) => (
        <View key={measure} style={styles.tile}>
          <Value {...props} measure={measure} isTile />
        </View>
      ))}
    </View>
  );
}

/** Where it is narrow a row is one cell of tiles: a line for each figure would fill a phone with two rows. */
export function columnsOf(props: Omit<Props, 'line'>, isNarrow: boolean): Column<Line>[] {
  const slip = (line: Line) => (
    <Stack gap={4} style={styles.slip}>
      <Name line={line} />
      <Tiles {...props} line={line} />
    </Stack>
  );
  const first = { title: reports.groups[props.by], width: isOfPeople(props.by) ? 260 : 110 };
  if (isNarrow) return [{ ...first, cell: slip }];
  return [
    { ...first, cell: (line) => <Name line={line} /> },
    ...measuresOf(props).map((measure) => ({
      title: reports.figures[measure],
      width: measure === 'cashDue' || measure === 'medianHours' || isOfWaitlist(measure) ? 110 : 65,
      isNumber: true,
      isOptional: isOfBookings(measure),
      cell: (line: Line) => <Value {...props} line={line} measure={measure} />,
    })),
  ];
}

const styles = StyleSheet.create({
  slip: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  tile: { width: '31%', maxWidth: 120 },
});
