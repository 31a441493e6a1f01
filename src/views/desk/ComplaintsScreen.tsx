import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { FilterTabs } from '../../components/controls/FilterTabs';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useStrings } from '../../components/language/useStrings';
import { column, metrics } from '../../components/theme/theme';
import { turnPushOn, usePushPermission } from '../../store/push/pushPermission';
import { useCity } from '../../store/queries/city';
import { useComplaints } from '../../store/queries/complaints';
import { staffText } from '../../utils/strings/staff';
import { complaintRow } from '../shared/complaints/ComplaintRow';
import { ListPage } from '../shared/page/ListPage';
import { SearchField, useSearch } from '../staff/lists/SearchField';

export function ComplaintsScreen() {
  const strings = useStrings();
  const text = strings.complaint;
  const [state, setState] = useState<'open' | 'closed'>('open');
  const search = useSearch();
  const { q } = search;
  const { push } = useCity();
  const permission = usePushPermission();
  const canTurnOn = push && (permission === 'askable' || permission === 'off');
  const options = [
    { value: 'open' as const, label: strings.filters.open },
    { value: 'closed' as const, label: strings.filters.resolved },
  ];
  return (
    <ListPage
      top={
        <>
          <FilterTabs
            options={options}
            value={q ? undefined : state}
            onChange={(next) => (search.setTyped(''), setState(next))}
          />
          <View style={styles.search}>
            <SearchField label={staffText.queue.searchComplaints} inputMode="text" search={search} />
          </View>
        </>
      }
      name={state}
      search={q}
      list={useComplaints(q ? { q } : { state })}
      row={complaintRow}
      empty={
        q ? (
          <EmptyState picture="search" title={staffText.queue.noMatch} body={staffText.queue.noComplaintBody} />
        ) : (
          <EmptyState picture="complaint" title={text.none} body={text.noneForStaff} />
        )
      }
      footer={canTurnOn && <Button kind="plain" label={strings.notifications.unblock} onPress={turnPushOn} />}
    />
  );
}

const styles = StyleSheet.create({ search: { ...column, paddingHorizontal: metrics.gutter, paddingTop: 12 } });
