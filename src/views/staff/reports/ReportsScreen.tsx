import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { FilterTabs } from '../../../components/controls/FilterTabs';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Stack, Wrap } from '../../../components/layout/containers';
import { LEAST_TABLE_WIDTH, Table } from '../../../components/table/Table';
import { Heading, Text } from '../../../components/theme/Text';
import { metrics } from '../../../components/theme/theme';
import { saveCsv } from '../../../store/device/files';
import { useMoney } from '../../../store/queries/city';
import { readReportCsv, useReport } from '../../../store/queries/reports';
import { formatMoment } from '../../../utils/format/dates';
import { formatSpan, LEAST_OFTEN } from '../../../utils/format/reports';
import { reports as text } from '../../../utils/strings/reports';
import type { Open, ReportParams, TabParams } from '../../navigation/routes';
import { LoadingOrError } from '../../shared/page/LoadingOrError';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { Page } from '../../shared/page/Page';
import { useAction } from '../../shared/page/useAction';
import { columnsOf, linesOf, Tiles, type Grouping } from './reportRows';
import { Trend } from './Trend';
import { usePeriod } from './usePeriod';

interface Props {
  open: Open;
  params: ReportParams | undefined;
  onChange(params: ReportParams): void;
  /** An admin's choice of hydrant. A clerk has their own alone. */
  hydrant?: { id?: string; name?: string; filter: ReactNode };
}

export function Reports({ open, params = {}, onChange, hydrant }: Props) {
  const strings = useStrings();
  const money = useMoney();
  const period = usePeriod(params, onChange);
  const download = useAction();
  const isNarrow = useWindowDimensions().width < LEAST_TABLE_WIDTH;
  const tabs = (Object.keys(text.by) as Grouping[])
    .filter((value) => hydrant || value !== 'hydrant')
    .map((value) => ({ value, label: text.by[value] }));
  const by = tabs.find(({ value }) => value === params.by)?.value ?? 'day';
  // A clerk's tab stays mounted when it is out of view. An admin's report stays in view beside its panel.
  const isInView = useIsFocused() || hydrant !== undefined;
  const query = { ...period.span, by, hydrantId: hydrant?.id };
  const report = useReport(query, isInView);
  const { data, refetch } = report;

  const lines = data && linesOf(strings, data, { ...query, name: hydrant?.name });
  const hasFigures = lines?.rows.some(({ delivered, disputed, booked, rejected, waiting }) =>
    [delivered, disputed, booked, rejected, waiting].some(Boolean),
  );
  const shown = hasFigures ? lines : undefined;
  const figures = { by, hasWaitlist: Boolean(data?.total.waiting), money, open };
  /** The screen is read again with the file, so that the two agree. */
  async function save(): Promise<void> {
    const [csv] = await Promise.all([readReportCsv(query), refetch()]);
    saveCsv?.(text.file(by, query.from, query.to), csv);
  }

  const header = (
    <Stack style={styles.header}>
      <Wrap spread>
        <Wrap>
          {period.select}
          {hydrant?.filter}
        </Wrap>
        {saveCsv && (
          <OnlineButton
            kind="secondary"
            label={text.download}
            busy={download.isBusy}
            onPress={() => download.run(save)}
          />
        )}
      </Wrap>
      {period.calendars}
      {lines && (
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
          {shown && <Tiles line={shown.total} {...figures} />}
        </Card>
      )}
      {shown && by === 'day' && shown.rows.length > 1 && <Trend days={shown.rows} />}
    </Stack>
  );

  return (
    <Page
      shows={report}
      error={download.error}
      top={<FilterTabs options={tabs} value={by} onChange={(next) => onChange({ by: next })} />}
      isList
    >
      <Table
        key={by}
        columns={columnsOf(figures, isNarrow)}
        items={shown && (isNarrow ? shown.rows : [...shown.rows, shown.total])}
        header={header}
        empty={
          data ? <EmptyState picture="chart" title={text.none} body={text.noneBody} /> : <LoadingOrError on={report} />
        }
        footer={
          shown && (
            <Text variant="small" color="muted" style={styles.notes}>
              {text.notes} {by !== 'day' && text.doubtsNote(LEAST_OFTEN)}
            </Text>
          )
        }
      />
    </Page>
  );
}

export function ReportsScreen({ navigation, route }: BottomTabScreenProps<TabParams, 'Reports'>) {
  return <Reports open={useNavigation().navigate as Open} params={route.params} onChange={navigation.setParams} />;
}

const styles = StyleSheet.create({ header: { paddingBottom: metrics.gap }, notes: { paddingTop: metrics.gap } });
