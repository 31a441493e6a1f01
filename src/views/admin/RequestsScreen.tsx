import { useEffect, useMemo, useState } from 'react';
import { openStatuses } from '../../../domain/requestStatus';
import { Button } from '../../components/Button';
import { Check } from '../../components/Check';
import { StatusChip, UnreachedChip } from '../../components/Chip';
import { FilterTabs } from '../../components/FilterTabs';
import { Wrap } from '../../components/layout';
import { useIsWide } from '../../components/SplitView';
import { Placard } from '../../components/states';
import type { Column } from '../../components/Table';
import { Text } from '../../components/Text';
import { useStrings } from '../../components/useStrings';
import { select, useSelection } from '../../store/admin/bulk';
import { useMoney } from '../../store/city';
import { useListedRequests, useRequests, type RequestFilter } from '../../store/requests';
import { nameOf } from '../../utils/consumers';
import { formatDay } from '../../utils/dates';
import { admin } from '../../utils/strings/admin';
import type { KnownRequest } from '../../utils/timeline';
import { OnlineButton } from '../common/OnlineButton';
import { useSize } from '../common/useSize';
import type { ScreenProps } from '../navigation/routes';
import { DayFilter } from '../staff/DayFilter';
import { useSearch } from '../staff/SearchField';
import { HydrantFilter, Marked, SearchTool } from './parts';
import { useOpen } from './routes';
import { TablePage } from './TablePage';

/** Select all takes this many, and the rest come up once those are moved. */
const MOST_SELECTED = 1000;

function useColumns(): Column<KnownRequest>[] {
  const [strings, money, sizeOf] = [useStrings(), useMoney(), useSize()];
  const titles = admin.requests.columns;
  return [
    { title: titles.number, width: 80, cell: ({ requestNo }) => requestNo },
    { title: admin.status, width: 95, cell: ({ status }) => <StatusChip status={status} /> },
    { title: admin.hydrant, width: 95, cell: ({ hydrant }) => hydrant.name },
    {
      title: titles.visit,
      width: 150,
      cell: ({ preferredDate, slot }) => `${formatDay(strings, preferredDate)}, ${strings.slots[slot]}`,
    },
    {
      title: titles.consumer,
      width: 130,
      cell: ({ consumer, unreached }) => (
        <Marked text={consumer && nameOf(strings, consumer)}>{unreached && <UnreachedChip />}</Marked>
      ),
    },
    { title: titles.size, width: 95, isOptional: true, cell: ({ tankerSize }) => sizeOf(tankerSize) },
    { title: titles.address, width: 200, isOptional: true, cell: ({ addressSnapshot }) => addressSnapshot },
    {
      title: titles.charge,
      width: 70,
      isOptional: true,
      isNumber: true,
      cell: ({ totalCharge }) => money(totalCharge),
    },
  ];
}

export function AllRequestsScreen({ navigation, route: { params } }: ScreenProps<'AllRequests'>) {
  const [strings, text] = [useStrings(), admin.requests];
  const open = useOpen();
  const search = useSearch();
  const isWide = useIsWide();
  const [isUnreached, setIsUnreached] = useState(false);
  const { tab = 'open', hydrantId, from, to } = params ?? {};
  const tabs = [
    { value: 'open', label: strings.filters.open },
    ...openStatuses.map((value) => ({ value, label: strings.requestStatus[value] })),
    { value: 'closed', label: strings.filters.closed },
    { value: 'all', label: strings.filters.all },
  ] as const;

  // A caller's request may be anywhere and in any state, so a search leaves the filters aside.
  const state: RequestFilter =
    tab === 'all' ? { order: 'newest' } : tab === 'open' || tab === 'closed' ? { state: tab } : { status: tab };
  const filter: RequestFilter = search.q
    ? { q: search.q, order: 'newest' }
    : { ...state, hydrantId, unreached: isUnreached || undefined, ...(from === to ? { date: from } : { from, to }) };
  const list = useRequests(filter);
  const items = useListedRequests(list.data ?? []);

  // A request that leaves the list, or a list that is left, takes its ticks with it.
  const name = JSON.stringify(filter);
  const ticked = useSelection(({ ids }) => ids);
  const selected = useMemo(() => new Set(ticked), [ticked]);
  useEffect(() => () => select([]), [name]);
  useEffect(() => {
    const listed = new Set(list.data);
    if (ticked.some((id) => !listed.has(id))) select(ticked.filter((id) => listed.has(id)));
  }, [list.data, ticked]);

  const all = (
    <Check
      hideLabel={isWide}
      label={text.selectAll}
      value={ticked.length > 0 && ticked.length >= Math.min(MOST_SELECTED, items.length)}
      onChange={async (isOn) => select(isOn ? await list.upTo(MOST_SELECTED) : [])}
    />
  );
  const selection = {
    all,
    ids: selected,
    labelOf: ({ requestNo }: KnownRequest) => text.select(requestNo),
    onChange: (id: string, isOn: boolean) => select(isOn ? [...ticked, id] : ticked.filter((other) => other !== id)),
  };
  const setDays = (date?: string): void => navigation.setParams({ from: date, to: date });

  return (
    <TablePage
      list={list}
      name={name}
      items={list.data && items}
      columns={useColumns()}
      onOpen={({ id }) => open('Request', { id })}
      selection={tab === 'closed' ? undefined : selection}
      tabs={
        <FilterTabs
          options={[...tabs]}
          value={search.q ? undefined : tab}
          onChange={(next) => (search.setTyped(''), navigation.setParams({ tab: next }))}
        />
      }
      tools={
        <>
          <SearchTool label={strings.queue.search} search={search} />
          <HydrantFilter value={hydrantId} onChange={(id) => navigation.setParams({ hydrantId: id })} />
          {from && to && from !== to ? (
            <Button
              icon="close"
              label={text.between(formatDay(strings, from), formatDay(strings, to))}
              onPress={() => setDays()}
            />
          ) : (
            <DayFilter value={from} onChange={setDays} />
          )}
          <Check label={strings.queue.unreached} value={isUnreached} onChange={setIsUnreached} />
        </>
      }
      empty={
        <Placard
          picture="list"
          title={search.q ? strings.queue.noMatch : text.none}
          body={search.q ? strings.queue.noMatchBody : text.noneBody}
        />
      }
      footer={
        ticked.length > 0 && (
          <Wrap spread>
            <Text variant="strong">{text.selected(ticked.length)}</Text>
            <Wrap>
              {(['reassign', 'postpone', 'close'] as const).map((action) => (
                <OnlineButton
                  key={action}
                  kind={action === 'close' ? 'danger' : 'secondary'}
                  label={admin.move.titles[action]}
                  onPress={() => open('Move', { action })}
                />
              ))}
            </Wrap>
          </Wrap>
        )
      }
    />
  );
}
