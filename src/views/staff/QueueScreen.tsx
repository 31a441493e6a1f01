import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { openStatuses } from '../../../domain/requestStatus';
import { Button } from '../../components/Button';
import type { Option } from '../../components/Choices';
import { FilterTabs } from '../../components/FilterTabs';
import { Wrap } from '../../components/layout';
import { Placard } from '../../components/states';
import { column, metrics } from '../../components/theme';
import { useStrings } from '../../components/useStrings';
import { useClaimCount } from '../../store/consumers';
import { useRequests, type RequestFilter } from '../../store/requests';
import { ListPage } from '../common/ListPage';
import { RequestRow } from '../common/RequestRow';
import { DayFilter } from './DayFilter';
import { SearchField, useSearch } from './SearchField';

const statuses = [...openStatuses, 'closed'] as const;
type Tab = (typeof statuses)[number] | 'unreached';

function filterOf(tab: Tab): RequestFilter {
  if (tab === 'unreached') return { state: 'open', unreached: true };
  return tab === 'closed' ? { state: tab } : { status: tab };
}

function DeskButtons() {
  const strings = useStrings();
  const navigation = useNavigation();
  const claims = useClaimCount();
  return (
    <Wrap>
      <Button
        grow
        kind="secondary"
        icon="phone"
        label={strings.callers.title}
        onPress={() => navigation.navigate('Consumers')}
      />
      {claims && (
        <Button kind="secondary" label={strings.claims.counted(claims)} onPress={() => navigation.navigate('Claims')} />
      )}
    </Wrap>
  );
}

export function QueueScreen() {
  const strings = useStrings();
  const text = strings.queue;
  const [tab, setTab] = useState<Tab>('pending');
  const tabs: Option<Tab>[] = statuses.map((value) => ({ value, label: strings.requestStatus[value] }));
  // A sixth tab takes a second line on a phone, so it shows only while there is someone to call.
  const unreached = useRequests(filterOf('unreached'));
  if (unreached.data?.length || unreached.more || tab === 'unreached')
    tabs.push({ value: 'unreached', label: text.unreached });
  const [date, setDate] = useState<string>();
  const search = useSearch();
  const { q } = search;

  // A caller's request may be in any state, so a search leaves the filters aside.
  const filter: RequestFilter = q ? { q, order: 'newest' } : { ...filterOf(tab), date };

  return (
    <ListPage
      top={
        <>
          <FilterTabs
            options={tabs}
            value={q ? undefined : tab}
            onChange={(next) => {
              search.setTyped('');
              setTab(next);
            }}
          />
          <View style={styles.search}>
            <SearchField label={text.search} search={search} beside={<DayFilter value={date} onChange={setDate} />} />
          </View>
        </>
      }
      name={`${tab} ${date}`}
      footer={<DeskButtons />}
      search={q}
      list={useRequests(filter)}
      row={(id) => <RequestRow id={id} />}
      empty={
        q ? (
          <Placard picture="search" title={text.noMatch} body={text.noMatchBody} />
        ) : (
          <Placard
            picture="list"
            title={tab === 'unreached' ? text.noneUnreached : text.none(strings.requestStatus[tab])}
            body={text.noneBody}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { ...column, paddingHorizontal: metrics.gutter, paddingTop: 12, paddingBottom: 4 },
});
