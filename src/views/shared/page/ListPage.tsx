import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStrings } from '../../../components/language/useStrings';
import { KeptPanes } from '../../../components/layout/KeptPanes';
import { listKeyboardProps } from '../../../components/layout/keyboard';
import { column, metrics } from '../../../components/theme/theme';
import type { List } from '../../../store/cache/lists';
import { LoadingOrError } from './LoadingOrError';
import { OnlineButton } from './OnlineButton';
import { Page, type PageProps } from './Page';

interface Props<T> extends Pick<PageProps, 'top' | 'footer'> {
  /** Ids, or records that have one. */
  list: List<T>;
  /** Which of the screen's lists this is. Each keeps its own place. */
  name?: string;
  /** What was searched for. A new search starts at its first row. */
  search?: string;
  row(item: T): ReactElement;
  empty: ReactElement;
}

/**
 * What stands in an empty list, and at the end of one that has more. Scrolling to the end loads more too: a long list
 * is drawn a few rows at a time, so on a slow phone its button slides away under a finger.
 */
export function useListEnds(list: List<unknown>, empty: ReactElement) {
  const strings = useStrings();
  const { data, more } = list;
  // Every row that was loaded has left the list, but there are more.
  const isDrained = data?.length === 0 && more?.isLoading === false && !list.error;
  const loadMore = useEffectEvent(() => more?.load());
  useEffect(() => void (isDrained && loadMore()), [isDrained]);
  return {
    empty: data && !more ? empty : <LoadingOrError on={list} />,
    footer: more && (
      <OnlineButton kind="secondary" label={strings.showMore} busy={more.isLoading} onPress={more.load} />
    ),
    onEndReached: list.error ? undefined : more?.load,
  };
}

export function ListPage<T extends string | { id: string }>({
  list,
  name = '',
  search,
  row,
  empty,
  ...page
}: Props<T>) {
  const ends = useListEnds(list, empty);
  return (
    <Page {...page} shows={list} isList>
      <KeptPanes id={search ? 'search' : name}>
        <FlatList
          key={search}
          {...listKeyboardProps}
          data={list.data}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          renderItem={({ item }) => row(item)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          ListEmptyComponent={ends.empty}
          ListFooterComponent={ends.footer}
          onEndReached={ends.onEndReached}
        />
      </KeptPanes>
    </Page>
  );
}

const styles = StyleSheet.create({ content: { ...column, flexGrow: 1, gap: 8, padding: metrics.gutter } });
