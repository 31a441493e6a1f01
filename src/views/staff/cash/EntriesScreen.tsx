import { cashTitles } from '../../../../domain/reportWords';
import type { CashEntry } from '../../../../domain/schemas/cash';
import { FigureLink } from '../../../components/controls/FigureLink';
import { Wrap } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { useCashBook, useCashEntries } from '../../../store/queries/cash';
import { useMoney } from '../../../store/queries/city';
import { sumOf } from '../../../utils/format/reports';
import { cashText as text } from '../../../utils/strings/cash';
import type { ScreenProps } from '../../navigation/routes';
import { LoadingPage } from '../../shared/page/Page';
import { RowsBehind } from '../reports/RowsBehind';
import { EntryRow } from './EntryRow';

export const entriesOptions = ({ route }: Pick<ScreenProps<'CashEntries'>, 'route'>) => ({
  title: cashTitles[route.params.figure],
});

/** The entries that add up to one figure of the cash book. A balance is its opening and these days' entries. */
export function EntriesScreen({ navigation, route: { params } }: ScreenProps<'CashEntries'>) {
  const { figure, driverId, ...query } = params;
  const money = useMoney();
  const isBalance = figure === 'balance';
  const book = useCashBook(query);
  const list = useCashEntries({ ...query, driverId, figure: isBalance ? undefined : figure });
  if (!book.data) return <LoadingPage on={book} />;

  const { items, total } = book.data;
  const rowOf = (id: string) => items.find((row) => row.driverId === id);
  function nameOf(id: string): string | undefined {
    const row = rowOf(id);
    return row && `${row.name}, ${row.phone}`;
  }
  const opening = isBalance ? ((driverId ? rowOf(driverId) : total)?.opening ?? 0) : 0;
  const amountOf = (entry: CashEntry): number => (figure === 'handedIn' ? entry.amount : entry.owed);
  return (
    <RowsBehind
      {...query}
      list={list}
      name={driverId ? nameOf(driverId) : text.allDrivers}
      noun="row"
      sum={money(opening + sumOf(list.data?.map(amountOf) ?? []))}
      carried={
        opening !== 0 && (
          <Wrap spread>
            <Text>{text.carried}</Text>
            <FigureLink
              value={money(opening)}
              label={`${cashTitles.opening}: ${money(opening)}`}
              isNumber
              onPress={() => navigation.push('CashEntries', { ...params, figure: 'opening' })}
            />
          </Wrap>
        )
      }
      row={(entry) => (
        <EntryRow
          entry={entry}
          amount={amountOf(entry)}
          driver={driverId ? undefined : (nameOf(entry.driverId) ?? entry.driverName)}
        />
      )}
    />
  );
}
