import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { groupThousands } from '../../../../domain/numbers';
import { cashTitles, groupTitles } from '../../../../domain/reportWords';
import type { CashFigure, CashFigures, CashRow } from '../../../../domain/schemas/cash';
import { Button } from '../../../components/controls/Button';
import { FigureLink } from '../../../components/controls/FigureLink';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Wrap } from '../../../components/layout/containers';
import { Table, type Column } from '../../../components/table/Table';
import { Heading, Text } from '../../../components/theme/Text';
import { readCashCsv, useCashBook } from '../../../store/queries/cash';
import { useCity } from '../../../store/queries/city';
import { useIsReadOnly } from '../../../store/queries/role';
import { isDriverFound } from '../../../utils/format/cash';
import { formatSpan } from '../../../utils/format/reports';
import { cashText as text } from '../../../utils/strings/cash';
import { reports } from '../../../utils/strings/reports';
import type { Open, TabParams } from '../../navigation/routes';
import { LoadingOrError } from '../../shared/page/LoadingOrError';
import { Page } from '../../shared/page/Page';
import { useAction } from '../../shared/page/useAction';
import { SearchTool, useSearch } from '../lists/SearchField';
import { DownloadButton } from '../reports/DownloadButton';
import { AboveTable, Footnote, RowName, Tiles } from '../reports/figureTable';
import { useScope, type ScopeProps } from '../reports/scope';
import { usePeriod } from '../reports/usePeriod';

type Line = CashRow & { id: string };

const figures = Object.keys(cashTitles) as CashFigure[];

/** What each driver owes. */
export function Cash(props: ScopeProps) {
  const { open, params = {}, onChange, hydrant } = props;
  const strings = useStrings();
  const { currency } = useCity();
  const period = usePeriod(params, onChange, 'today');
  const { query, isInView, fileName } = useScope(props, period.span);
  const book = useCashBook(query, isInView);
  const download = useAction();
  const search = useSearch();
  const mayWrite = !useIsReadOnly();
  // A driver has an account at each hydrant, so the sum of them all cannot be settled.
  const isOneHydrant = !hydrant || hydrant.id !== undefined;
  const mayTake = mayWrite && isOneHydrant;
  const { total, outstanding = 0 } = book.data ?? {};
  const lines = book.data?.items
    .filter((row) => isDriverFound(row, search.typed))
    .map((row) => ({ ...row, id: row.driverId }));

  function figureOf(row: CashFigures & Partial<CashRow>, figure: CashFigure, isTile?: true) {
    const value = groupThousands(row[figure]);
    // Entries can cancel out, as a hand-in and its reversal do, so these open at 0 unless the driver was idle.
    const mayCancelOut = figure === 'handedIn' || figure === 'balance';
    const hasRows = mayCancelOut ? figures.some((any) => row[any] !== 0) : row[figure] !== 0;
    return (
      <FigureLink
        value={value}
        title={isTile && cashTitles[figure]}
        label={reports.figure(row.name ? `${row.name} ${row.phone}` : reports.total, cashTitles[figure], value)}
        isNumber={!isTile}
        onPress={hasRows ? () => open('CashEntries', { ...query, driverId: row.driverId, figure }) : undefined}
      />
    );
  }
  const nameOf = ({ name, phone }: Line) => <RowName name={name} detail={phone} />;
  const handInOf = ({ driverId, name, phone }: Line) => (
    <View role="group" aria-label={`${name} ${phone}`}>
      <Button
        kind="secondary"
        label={text.handIn.title}
        onPress={() => open('HandIn', { driverId, hydrantId: hydrant?.id })}
      />
    </View>
  );
  const columns: Column<Line>[] = [
    { title: groupTitles.driver, width: 150, cell: nameOf },
    ...figures.map((figure) => ({
      title: cashTitles[figure],
      width: 80,
      isNumber: true,
      cell: (line: Line) => figureOf(line, figure),
    })),
    ...(mayTake ? [{ title: '', width: 110, isNumber: true, cell: handInOf }] : []),
  ];

  const header = (
    <AboveTable>
      <Wrap>
        {period.select}
        {hydrant?.filter}
        <DownloadButton
          label={reports.download}
          fileName={fileName('cash')}
          action={download}
          read={() => readCashCsv(query)}
        />
        <SearchTool label={text.search} placeholder={text.searchPlaceholder} inputMode="text" search={search} />
      </Wrap>
      {period.calendars}
      {total && search.typed === '' && (
        <Card>
          <Heading>{text.heading(formatSpan(strings, query), currency)}</Heading>
          <Tiles names={figures} tile={(figure) => figureOf(total, figure, true)} />
          {outstanding > 0 && outstanding !== total.balance && (
            <Text variant="small" color="muted">
              {text.netOf(groupThousands(outstanding), groupThousands(outstanding - total.balance))}
            </Text>
          )}
        </Card>
      )}
      {mayWrite && !isOneHydrant && <Notice tone="info" message={text.pickHydrant} />}
    </AboveTable>
  );
  const empty = search.typed ? (
    <EmptyState picture="search" title={text.noMatch} />
  ) : (
    <EmptyState picture="money" title={text.noDrivers} body={text.noDriversBody} />
  );

  return (
    <Page shows={book} error={download.error} isList>
      <Table
        columns={columns}
        summary={(line) => (
          <>
            <Wrap spread>
              {nameOf(line)}
              {mayTake && handInOf(line)}
            </Wrap>
            <Tiles names={figures} tile={(figure) => figureOf(line, figure, true)} />
          </>
        )}
        items={lines}
        header={header}
        empty={lines ? empty : <LoadingOrError on={book} />}
        footer={lines?.length ? <Footnote>{text.notes}</Footnote> : undefined}
      />
    </Page>
  );
}

export function CashScreen({ navigation, route }: BottomTabScreenProps<TabParams, 'Cash'>) {
  return <Cash open={useNavigation().navigate as Open} params={route.params} onChange={navigation.setParams} />;
}
