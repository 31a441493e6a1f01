import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { openStatuses } from '../../../domain/requestStatus';
import { Button } from '../../components/Button';
import { FilterTabs } from '../../components/FilterTabs';
import { Placard } from '../../components/states';
import { TextField } from '../../components/TextField';
import { column, metrics } from '../../components/theme';
import { useStrings } from '../../components/useStrings';
import { useSettled } from '../../store/clock';
import { useRequests, type RequestFilter } from '../../store/requests';
import { ListPage } from '../common/ListPage';
import { RequestRow } from '../common/RequestRow';
import { DayFilter } from './DayFilter';

const TYPING_PAUSE = 250;

export function QueueScreen() {
  const strings = useStrings();
  const text = strings.queue;
  const tabs = [...openStatuses, 'closed' as const].map((value) => ({ value, label: strings.requestStatus[value] }));
  const [status, setStatus] = useState<(typeof tabs)[number]['value']>('pending');
  const [date, setDate] = useState<string>();
  const [typed, setTyped] = useState('');
  const settled = useSettled(typed.trim(), TYPING_PAUSE);
  const q = typed === '' ? '' : settled;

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
              setTyped('');
              setStatus(next);
            }}
          />
          <View style={styles.search}>
            <TextField
              label={text.search}
              hideLabel
              placeholder={text.searchPlaceholder}
              value={typed}
              onChangeText={setTyped}
              inputMode="tel"
              action={
                typed ? (
                  <Button kind="secondary" icon="close" iconOnly label={text.clear} onPress={() => setTyped('')} />
                ) : (
                  <DayFilter value={date} onChange={setDate} />
                )
              }
            />
          </View>
        </>
      }
      name={`${status} ${date}`}
      search={q || undefined}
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
