import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { openStatuses } from '../../../domain/requestStatus';
import { FilterTabs } from '../../components/FilterTabs';
import { Placard } from '../../components/states';
import { column, metrics } from '../../components/theme';
import { useStrings } from '../../components/useStrings';
import { useRequests, type RequestFilter } from '../../store/requests';
import { ListPage } from '../common/ListPage';
import { RequestRow } from '../common/RequestRow';
import { DayFilter } from './DayFilter';
import { SearchField, useSearch } from './SearchField';

export function QueueScreen() {
  const strings = useStrings();
  const text = strings.queue;
  const tabs = [...openStatuses, 'closed' as const].map((value) => ({ value, label: strings.requestStatus[value] }));
  const [status, setStatus] = useState<(typeof tabs)[number]['value']>('pending');
  const [date, setDate] = useState<string>();
  const search = useSearch();
  const { q } = search;

  // A caller's request may be in any state, so a search leaves the filters aside.
  const filter: RequestFilter = q
    ? { q, order: 'newest' }
    : status === 'closed'
      ? { state: status, date }
      : { status, date };

  return (
    <ListPage
      top={
        <>
          <FilterTabs
            options={tabs}
            value={q ? undefined : status}
            onChange={(next) => {
              search.setTyped('');
              setStatus(next);
            }}
          />
          <View style={styles.search}>
            <SearchField label={text.search} search={search} beside={<DayFilter value={date} onChange={setDate} />} />
          </View>
        </>
      }
      name={`${status} ${date}`}
      search={q}
      list={useRequests(filter)}
      row={(id) => <RequestRow id={id} />}
      empty={
        q ? (
          <Placard picture="search" title={text.noMatch} body={text.noMatchBody} />
        ) : (
          <Placard picture="list" title={text.none(strings.requestStatus[status])} body={text.noneBody} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { ...column, paddingHorizontal: metrics.gutter, paddingTop: 12, paddingBottom: 4 },
});
