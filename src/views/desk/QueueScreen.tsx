import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { groupThousands } from '../../../domain/numbers';
import type { CountsQuery } from '../../../domain/schemas/request';
import { FilterTabs } from '../../components/controls/FilterTabs';
import { useShortcuts } from '../../components/controls/shortcuts';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useStrings } from '../../components/language/useStrings';
import { Wrap } from '../../components/layout/containers';
import { useIsWide } from '../../components/layout/SplitView';
import { useListedRequests, useQueueCounts, useRequests } from '../../store/queries/requests';
import { setQueueOrder } from '../../store/ui/queue';
import { staffText } from '../../utils/strings/staff';
import { useOpen, useOpenId } from '../navigation/panels';
import { RequestSummary } from '../shared/requests/RequestRow';
import { ClassLine } from '../staff/lists/ClassLine';
import { DayFilter, SizeFilter, SlotFilter } from '../staff/lists/filters';
import { SearchTool, useSearch } from '../staff/lists/SearchField';
import { TablePage } from '../staff/lists/TablePage';
import { AssignedCrew } from '../staff/requests/AssignedCrew';
import { TripMarks } from '../staff/requests/tripNotes';
import { useBulkSelection } from '../staff/requests/useBulkSelection';
import { useRequestColumns } from '../staff/requests/useRequestColumns';
import { CallerButtons } from './CallerButtons';
import { queueTabs, searched, type Tab } from './queueTabs';
import { WaitlistSummary } from './WaitlistSummary';

function useQueueShortcuts(ids: string[], selection: ReturnType<typeof useBulkSelection>['selection']): void {
  const open = useOpen();
  const openId = useOpenId();
  const isWide = useIsWide();
  const isShown = useNavigationState(({ routes, index }) => routes[index]?.name === 'Queue');
  const openIndex = ids.indexOf(openId ?? '');
  const openAt = (id: string | undefined) => () => id && open('Request', { id });
  useShortcuts(
    {
      arrowdown: openAt(ids[openIndex + 1]),
      arrowup: openAt(ids[openIndex - 1]),
      x: () => openId && openIndex >= 0 && selection?.onChange(openId, !selection.ids.has(openId)),
      escape: () => open(),
    },
    isWide && isShown,
  );
}

export function QueueScreen() {
  const strings = useStrings();
  const open = useOpen();
  const isWide = useIsWide();
  const search = useSearch();
  const text = staffText.queue;
  const { q } = search;
  const [tab, setTab] = useState<Tab>('pending');
  const [narrowed, setNarrowed] = useState<CountsQuery>({});
  const narrow = (more: CountsQuery): void => setNarrowed({ ...narrowed, ...more });

  const shown = q ? searched(q) : queueTabs[tab];
  const filter = { ...shown.filter, ...(!q && narrowed) };
  const name = JSON.stringify(filter);
  const list = useRequests(filter);
  const items = useListedRequests(list.data ?? []);
  const bulk = useBulkSelection(list, name, shown.actions);
  const columns = useRequestColumns();
  useQueueShortcuts(list.data ?? [], bulk.selection);
  useEffect(() => {
    if (!q) setQueueOrder(list.data);
    return setQueueOrder;
  }, [q, list.data]);

  const counted = useQueueCounts(narrowed);
  const counts: Partial<Record<Tab, number>> = counted ?? {};
  const labels = { ...strings.requestStatus, late: text.late, unreached: strings.consumers.unreached };
  const tabs = (Object.keys(queueTabs) as Tab[])
    // More than five take a second line on a phone, so these two show only while they hold something.
    .filter((value) => (value !== 'late' && value !== 'unreached') || value === tab || counts[value])
    .map((value) => ({
      value,
      label: labels[value],
      detail: counts[value] === undefined ? undefined : groupThousands(counts[value]),
    }));

  return (
    <TablePage
      list={list}
      name={name}
      search={q}
      items={list.data && items}
      columns={shown.columns.map((column) => columns[column])}
      summary={(request) => (
        <>
          <RequestSummary request={request} />
          <ClassLine code={request.class} />
          <AssignedCrew request={request} />
          <TripMarks request={request} />
        </>
      )}
      onOpen={({ id }) => open('Request', { id })}
      selection={bulk.selection}
      tabs={
        <FilterTabs
          options={tabs}
          value={q ? undefined : tab}
          onChange={(next) => (search.setTyped(''), setTab(next))}
        />
      }
      tools={
        <>
          <SearchTool label={text.search} placeholder={text.searchAnything} inputMode="text" search={search} />
          {!q && (
            <Wrap>
              <DayFilter value={narrowed.date} onChange={(date) => narrow({ date })} />
              <SlotFilter value={narrowed.slot} onChange={(slot) => narrow({ slot })} />
              <SizeFilter value={narrowed.tankerSize} onChange={(tankerSize) => narrow({ tankerSize })} />
            </Wrap>
          )}
          {counted && <WaitlistSummary {...counted} />}
        </>
      }
      empty={
        q ? (
          <EmptyState picture="search" title={text.noMatch} body={text.noMatchBody} />
        ) : (
          <EmptyState
            picture="list"
            title={tab === 'unreached' ? text.noneUnreached : text.none(labels[tab])}
            body={text.noneBody}
          />
        )
      }
      notice={bulk.notice}
      footer={bulk.bar || (!isWide && <CallerButtons kind="secondary" />)}
    />
  );
}
