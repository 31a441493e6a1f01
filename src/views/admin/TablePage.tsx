import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Table, type TableProps } from '../../components/Table';
import { metrics } from '../../components/theme';
import type { List } from '../../store/lists';
import { useListEnds } from '../common/ListPage';
import { Page } from '../common/Page';
import { useOpenId } from './routes';

interface Props<T> extends Pick<TableProps<T>, 'columns' | 'items' | 'onOpen' | 'selection' | 'header'> {
  list: List<unknown>;
  /** Another name starts the table at its first row. */
  name?: string;
  tabs?: ReactNode;
  /** Filters and actions, above the table. */
  tools?: ReactNode;
  empty: ReactElement;
  footer?: ReactNode;
}

export function TablePage<T extends { id: string }>({ list, name, tabs, tools, empty, footer, ...table }: Props<T>) {
  const ends = useListEnds(list, empty);
  const top = (
    <>
      {tabs}
      {tools && <View style={styles.tools}>{tools}</View>}
    </>
  );
  return (
    <Page shows={list} top={top} footer={footer} isList>
      <Table
        key={name}
        {...table}
        {...ends}
        openId={useOpenId()}
        onEndReached={list.error ? undefined : list.more?.load}
      />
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
    paddingTop: 12,
    paddingBottom: 4,
  },
});
