import type { ReactNode } from 'react';
import { groupTitles } from '../../../../domain/reportWords';
import type { Grouping, ReportRow } from '../../../../domain/schemas/report';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Stack, Wrap } from '../../../components/layout/containers';
import { Table } from '../../../components/table/Table';
import { Heading, Text } from '../../../components/theme/Text';
import { useCity } from '../../../store/queries/city';
import { readReportCsv, readTripsCsv, useReport } from '../../../store/queries/reports';
import { formatMoment } from '../../../utils/format/dates';
import { formatSpan, isTooLongToSum, LEAST_OFTEN } from '../../../utils/format/reports';
import { reports as text } from '../../../utils/strings/reports';
import { LoadingOrError } from '../../shared/page/LoadingOrError';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { Page } from '../../shared/page/Page';
import { useAction } from '../../shared/page/useAction';
import { DownloadButton } from './DownloadButton';
import { AboveTable, Footnote } from './figureTable';
import { groupingOf } from './grouping';
import { measuresOfRows, measuresOfTotal } from './measures';
import { columnsOf, hasDoubts, LineName, linesOf, LineTiles } from './reportRows';
import { useScope, type ScopeProps } from './scope';
import { Trend } from './Trend';
import { usePeriod } from './usePeriod';

const hasFigures = (row: ReportRow): boolean =>
  [
    row.delivered,
    row.disputed,
    row.failed,
    row.cashDue,
    row.adjusted,
    row.flags,
    row.booked,
    row.rejected,
    row.waiting,
  ].some(Boolean);

const notesOf = (by: Grouping, unit: string): string =>
  [text.noteBy[by], hasDoubts(by) && text.doubtsNote(LEAST_OFTEN), text.notes(unit)].filter(Boolean).join(' ');

export function TripsReport(props: ScopeProps & { tabs: ReactNode }) {
  const { open, params = {}, onChange, hydrant, tabs } = props;
  const strings = useStrings();
  const { currency, unit, classes } = useCity();
  const period = usePeriod(params, onChange);
  const { query, isInView, fileName } = useScope(props, period.span);
  const download = useAction();
  const offered = (Object.keys(groupTitles) as Grouping[]).filter((value) => value !== 'class' || classes.length > 1);
  const { by, select } = groupingOf(props, offered);
  const isTooLong = isTooLongToSum(query);
  const report = useReport({ ...query, by }, isInView && !isTooLong);
  const { data, refetch } = report;

  const hasAny = data && [data.total, ...data.items].some(hasFigures);
  const lines = hasAny ? linesOf(strings, data, by, { ...query, name: hydrant?.name }) : undefined;
  const figures = {
    measures: measuresOfRows(by, data?.items ?? []),
    currency,
    open,
    opensHydrants: hydrant !== undefined,
  };
  /** The screen is read again with the file, so that the two agree. */
  async function readSummary(): Promise<string> {
    const [csv] = await Promise.all([readReportCsv({ ...query, by }), refetch()]);
    return csv;
  }

  const header = (
    <AboveTable>
      <Wrap spread>
        <Wrap>
          {select}
          {period.select}
          {hydrant?.filter}
        </Wrap>
        <Wrap>
          {!isTooLong && (
            <DownloadButton
              label={text.download}
              fileName={fileName(`trips-by-${by}`)}
              action={download}
              read={readSummary}
            />
          )}
          <DownloadButton
            label={text.downloadTrips}
            fileName={fileName('trips')}
            action={download}
            read={() => readTripsCsv(query)}
          />
        </Wrap>
      </Wrap>
      {period.calendars}
      {data && (
        <Card>
          <Wrap spread>
            <Stack gap={0}>
              <Heading>{formatSpan(strings, query)}</Heading>
              <Text variant="small" color="muted">
                {text.asOf(formatMoment(strings, report.dataUpdatedAt))}
              </Text>
            </Stack>
            <OnlineButton
              kind="plain"
              icon="refresh"
              iconOnly
              label={text.refresh}
              busy={report.isFetching}
              onPress={() => refetch()}
            />
          </Wrap>
          {lines && <LineTiles {...figures} measures={measuresOfTotal(by, lines.total)} line={lines.total} />}
        </Card>
      )}
      {lines && by === 'day' && lines.rows.length > 1 && <Trend days={lines.rows} />}
    </AboveTable>
  );
  const empty = isTooLong ? (
    <EmptyState picture="calendar" title={text.tooLong} body={text.tooLongBody} />
  ) : (
    data && <EmptyState picture="chart" title={text.none} body={text.noneBody} />
  );

  return (
    <Page shows={report} error={download.error} top={tabs} isList>
      <Table
        key={by}
        columns={columnsOf(by, figures)}
        summary={(line) => (
          <>
            <LineName line={line} />
            <LineTiles {...figures} line={line} />
          </>
        )}
        items={lines?.rows}
        header={header}
        empty={empty ?? <LoadingOrError on={report} />}
        footer={lines && <Footnote>{notesOf(by, strings.units[unit])}</Footnote>}
      />
    </Page>
  );
}
