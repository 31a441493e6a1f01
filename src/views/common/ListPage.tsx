import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { column, metrics } from '../../components/theme';
import type { List } from '../../store/records';
import { strings } from '../../utils/strings';
import { OnlineButton } from './OnlineButton';
import { Page, type PageProps } from './Page';
import { Waiting } from './Waiting';

interface Props<T> extends Pick<PageProps, 'top' | 'footer'> {
  list: List<T>;
  row(item: T): ReactElement;
  empty: ReactElement;
}

export function ListPage<T extends { id: string }>({ list, row, empty, ...page }: Props<T>) {
  const { data, more } = list;
  return (
    <Page {...page} shows={list} isList>
      <FlatList
        data={data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => row(item)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListEmptyComponent={data ? empty : <Waiting on={list} />}
        ListFooterComponent={
          more && <OnlineButton kind="secondary" label={strings.showMore} busy={more.isLoading} onPress={more.load} />
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ content: { ...column, flexGrow: 1, gap: 8, padding: metrics.gutter } });
