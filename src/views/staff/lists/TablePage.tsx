import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeptPanes } from '../../../components/layout/KeptPanes';
import { Table, type TableProps } from '../../../components/table/Table';
import { metrics } from '../../../components/theme/theme';
import type { List } from '../../../store/cache/lists';
import { useOpenId } from '../../navigation/panels';
import { useListEnds } from '../../shared/page/ListPage';
import { Page } from '../../shared/page/Page';

interface Props<T> extends Pick<TableProps<T>, 'columns' | 'items' | 'summary' | 'onOpen' | 'selection' | 'header'> {
  list: List<unknown>;
  /** Which of the screen's lists this is. Each keeps its own place. */
  name?: string;
  /** What was searched for. A new search starts at its first row. */
  search?: string;
  tabs?: ReactNode;
  /** Filters and actions, above the table. */
  tools?: ReactNode;
  empty: ReactElement;
  /** Above the footer. */
  notice?: ReactNode;
  footer?: ReactNode;
}

export function TablePage<T extends { id: string }>({
  list,
  name = '',
  search,
  tabs,
  tools,
  empty,
  notice,
  footer,
  ...table
}: Props<T>) {
  const ends = useListEnds(list, empty);
  const top = (
    <>
      {tabs}
      {tools && <View style={styles.tools}>{tools}</View>}
    </>
  );
  return (
    <Page
      shows={list}
      top={top}
      footer={
        (notice || footer) && (
          <>
            {notice}
            {footer}
          </>
        )
      }
      isList
    >
      <KeptPanes id={search ? 'search' : name}>
        <Table key={search} {...table} {...ends} openId={useOpenId()} />
      </KeptPanes>
    </Page>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: metrics.gutter,
    paddingTop: 8,
    paddingBottom: 4,
  },
});
