import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { groupThousands } from '../../../domain/numbers';
import type { CountsQuery } from '../../../domain/schemas/request';
import { FilterTabs } from '../../components/controls/FilterTabs';
import { useKeys } from '../../components/controls/shortcuts';
import { Wrap } from '../../components/layout/containers';
import { useIsWide } from '../../components/layout/SplitView';
import { Placard } from '../../components/feedback/EmptyState';
import { useStrings } from '../../components/language/useStrings';
import { setQueueOrder } from '../../store/ui/queue';
import { useListedRequests, useQueueCounts, useRequests } from '../../store/queries/requests';
import { RequestSummary } from '../shared/requests/RequestRow';
import { useOpen, useOpenId } from '../navigation/panels';
import { CallerButtons } from './CallerButtons';
import { DayFilter, SizeFilter, SlotFilter } from '../staff/lists/filters';
import { queueTabs, searched, type Tab } from './queueTabs';
import { SearchTool, useSearch } from '../staff/lists/SearchField';
import { TablePage } from '../staff/lists/TablePage';
import { useRequestColumns } from '../staff/requests/useRequestColumns';
import { useTicks } from '../staff/requests/useBulkSelection';

function useQueueKeys(ids: string[], selection: ReturnType<typeof useTicks>['selection']): void {
  const [open, openId, isWide] = [useOpen(), useOpenId(), useIsWide()];
  const isShown = useNavigationState(({ routes, index }) => routes[index]?.name === 'Queue');
  const place = ids.indexOf(openId ?? '');
  const openAt = (id: string | undefined) => () => id && open('Request', { id });
  useKeys(
    {
      arrowdown: openAt(ids[place + 1]),
      arrowup: openAt(ids[place - 1]),
      x: () => openId && selection?.onChange(openId, !selection.ids.has(openId)),
      escape: () => open(),
    },
    isWide && isShown,
  );
}

export function QueueScreen() {
  const [strings, open, isWide, search] = [useStrings(), useOpen(), useIsWide(), useSearch()];
  const text = strings.queue;
  const { q } = search;
  const [tab, setTab] = useState<Tab>('pending');
  const [narrowed, setNarrowed] = useState<CountsQuery>({});
  const narrow = (more: CountsQuery): void => setNarrowed({ ...narrowed, ...more });

  const shown = q ? searched(q) : queueTabs[tab];
  const filter = { ...shown.filter, ...(!q && narrowed) };
  const name = JSON.stringify(filter);
  const list = useRequests(filter);
  const items = useListedRequests(list.data ?? []);
  const ticks = useTicks(list, name, shown.actions);
  const columns = useRequestColumns();
  useQueueKeys(list.data ?? [], ticks.selection);
  useEffect(() => {
    if (!q) setQueueOrder(list.data);
    return setQueueOrder;
  }, [q, list.data]);

  const counts: Partial<Record<Tab, number>> = useQueueCounts(narrowed) ?? {};
  const labels = { ...strings.requestStatus, late: text.late, unreached: text.unreached };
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
      summary={(request) => <RequestSummary request={request} />}
      onOpen={({ id }) => open('Request', { id })}
      selection={ticks.selection}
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
        </>
      }
      empty={
        q ? (
          <Placard picture="search" title={text.noMatch} body={text.noMatchBody} />
        ) : (
          <Placard
            picture="list"
            title={tab === 'unreached' ? text.noneUnreached : text.none(labels[tab])}
            body={text.noneBody}
          />
        )
      }
      footer={ticks.bar || (!isWide && <CallerButtons kind="secondary" />)}
    />
  );
}
