import { useState } from 'react';
import { openStatuses } from '../../../../domain/requestStatus';
import { Button } from '../../../components/controls/Button';
import { Check } from '../../../components/controls/Check';
import { FilterTabs } from '../../../components/controls/FilterTabs';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useStrings } from '../../../components/language/useStrings';
import { useListedRequests, useRequests, type RequestFilter } from '../../../store/queries/requests';
import { formatDay } from '../../../utils/format/dates';
import type { KnownRequest } from '../../../utils/format/timeline';
import { admin } from '../../../utils/strings/admin';
import { staffText } from '../../../utils/strings/staff';
import { useOpen } from '../../navigation/panels';
import type { ScreenProps } from '../../navigation/routes';
import { DayFilter } from '../../staff/lists/filters';
import { SearchTool, useSearch } from '../../staff/lists/SearchField';
import { TablePage } from '../../staff/lists/TablePage';
import { MoveScreen } from '../../staff/requests/MoveScreen';
import { useBulkSelection } from '../../staff/requests/useBulkSelection';
import { useRequestColumns } from '../../staff/requests/useRequestColumns';
import { HydrantFilter } from '../shared/hydrantChoices';
import { ReassignFields } from './ReassignFields';

export function AllRequestsScreen({ navigation, route: { params } }: ScreenProps<'AllRequests'>) {
  const strings = useStrings();
  const text = admin.requests;
  const open = useOpen();
  const search = useSearch();
  const [isUnreached, setIsUnreached] = useState(false);
  const { tab = 'open', hydrantId, from, to } = params ?? {};
  const tabs = [
    { value: 'open', label: strings.filters.open },
    ...openStatuses.map((value) => ({ value, label: strings.requestStatus[value] })),
    { value: 'closed', label: strings.filters.closed },
    { value: 'all', label: strings.filters.all },
  ] as const;

  // A caller's request may be anywhere and in any state, so a search leaves the filters aside, and hides them.
  const state: RequestFilter =
    tab === 'all' ? { order: 'newest' } : tab === 'open' || tab === 'closed' ? { state: tab } : { status: tab };
  const filter: RequestFilter = search.q
    ? { q: search.q, order: 'newest' }
    : { ...state, hydrantId, unreached: isUnreached || undefined, ...(from === to ? { date: from } : { from, to }) };
  const list = useRequests(filter);
  const items = useListedRequests(list.data ?? []);
  const name = JSON.stringify(filter);
  const bulk = useBulkSelection(list, name, tab === 'closed' ? [] : ['reassign', 'postpone', 'close']);
  const { number, status, visit, consumer, size, address, charge } = useRequestColumns();
  const hydrant = { title: admin.hydrant, width: 95, cell: (request: KnownRequest) => request.hydrant.name };
  const [firstDay, lastDay] = [from, to].map((date) => date && formatDay(strings, date));
  const spanName = firstDay && lastDay ? text.between(firstDay, lastDay) : staffText.queue.openSpan(firstDay, lastDay);
  const setDays = (date?: string): void => navigation.setParams({ from: date, to: date });

  return (
    <TablePage
      list={list}
      name={name}
      search={search.q}
      items={list.data && items}
      columns={[number, status, hydrant, visit, consumer, size, address, charge]}
      onOpen={({ id }) => open('Request', { id })}
      selection={bulk.selection}
      tabs={
        <FilterTabs
          options={[...tabs]}
          value={search.q ? undefined : tab}
          onChange={(next) => (search.setTyped(''), navigation.setParams({ tab: next }))}
        />
      }
      tools={
        <>
          <SearchTool
            label={staffText.queue.search}
            placeholder={staffText.queue.searchAnything}
            inputMode="text"
            search={search}
          />
          {!search.q && (
            <>
              <HydrantFilter value={hydrantId} onChange={(id) => navigation.setParams({ hydrantId: id })} />
              {from !== to ? (
                <Button icon="close" label={spanName} onPress={() => setDays()} />
              ) : (
                <DayFilter value={from} onChange={setDays} />
              )}
              <Check label={strings.consumers.unreached} value={isUnreached} onChange={setIsUnreached} />
            </>
          )}
        </>
      }
      empty={
        <EmptyState
          picture="list"
          title={search.q ? staffText.queue.noMatch : text.none}
          body={search.q ? staffText.queue.noMatchBody : text.noneBody}
        />
      }
      notice={bulk.notice}
      footer={bulk.bar}
    />
  );
}

export function AdminMoveScreen(props: ScreenProps<'Move'>) {
  return <MoveScreen {...props} destination={ReassignFields} />;
}
