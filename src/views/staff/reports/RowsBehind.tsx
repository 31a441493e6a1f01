import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useStrings } from '../../../components/language/useStrings';
import { Wrap } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { column, metrics } from '../../../components/theme/theme';
import type { List } from '../../../store/cache/lists';
import { formatSpan, type Span } from '../../../utils/format/reports';
import { reports } from '../../../utils/strings/reports';
import { ListPage } from '../../shared/page/ListPage';

interface Props<T> extends Partial<Span> {
  list: List<T>;
  /** Whose figure it is. */
  name?: string;
  /** What one row is. */
  noun: string;
  /** What the rows add up to, where that is not their number. */
  sum?: string;
  /** What the sum holds besides the rows. */
  carried?: ReactNode;
  row(item: T): ReactElement;
}

/** The rows that a figure counts, and their sum, which is worked out from the rows themselves. */
export function RowsBehind<T extends string | { id: string }>(props: Props<T>) {
  const { list, name, from, to, noun, sum, carried, row } = props;
  const strings = useStrings();
  // The dates may be from the address bar, and are sound once the service has taken them.
  const caption = [name, list.data && from && to && formatSpan(strings, { from, to })].filter(Boolean).join(' · ');
  return (
    <ListPage
      list={list}
      top={
        <Text variant="label" style={styles.caption}>
          {caption}
        </Text>
      }
      row={row}
      empty={<EmptyState picture="list" title={reports.noRows} />}
      footer={
        list.data && (
          <>
            {carried}
            <Wrap spread>
              <Text variant="strong">{reports.sum(list.data.length, noun, list.more !== undefined)}</Text>
              {sum !== undefined && (
                <Text variant="title" testID="sum">
                  {sum}
                </Text>
              )}
            </Wrap>
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  caption: { ...column, flexShrink: 0, paddingHorizontal: metrics.gutter, paddingTop: metrics.gap, paddingBottom: 4 },
});
