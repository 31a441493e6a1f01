import { groupThousands } from '../../../../domain/numbers';
import type { Hydrant, HydrantLoad } from '../../../../domain/schemas/admin';
import { FigureLink } from '../../../components/controls/FigureLink';
import { Chip } from '../../../components/feedback/Chip';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Gauge } from '../../../components/graphics/Gauge';
import { Stack, Wrap } from '../../../components/layout/containers';
import type { Column } from '../../../components/table/Table';
import { Text } from '../../../components/theme/Text';
import { useHydrants, useOverview } from '../../../store/queries/admin/hydrants';
import { useAllTariffs } from '../../../store/queries/admin/tariffs';
import { useZones } from '../../../store/queries/admin/zones';
import { useCity } from '../../../store/queries/city';
import { formatHours, periodsUpTo } from '../../../utils/format/reports';
import { admin } from '../../../utils/strings/admin';
import { zonesText } from '../../../utils/strings/zones';
import { useOpen } from '../../navigation/panels';
import { WriteButton } from '../../shared/page/WriteButton';
import { TablePage } from '../../staff/lists/TablePage';
import { StillToSetUp } from './StillToSetUp';

function HydrantState({ id, active, isClosedToday }: { id: string; active: boolean; isClosedToday?: boolean }) {
  const text = admin.hydrants;
  const isPriced = useAllTariffs().data?.some(
    (tariff) => tariff.hydrantId === id && tariff.state === 'in_force' && !tariff.withdrawn,
  );
  if (!active) return <Chip label={text.paused} tone="bad" />;
  if (isClosedToday) return <Chip label={text.closedToday} tone="waiting" />;
  return isPriced === false ? <Chip label={text.noTariff} tone="waiting" /> : <Chip label={text.active} tone="good" />;
}

function NoHydrants() {
  const open = useOpen();
  return (
    <EmptyState picture="drop" title={admin.overview.none} body={admin.overview.noneBody}>
      <WriteButton kind="secondary" label={zonesText.draw} onPress={() => open('Zone')} />
    </EmptyState>
  );
}

export function OverviewScreen() {
  const text = admin.overview;
  const open = useOpen();
  const { today } = useCity();
  const list = useOverview();
  const link = (label: string, onPress: () => void) => <FigureLink value={label} onPress={onPress} />;
  const trouble = (count: number, words: (count: number) => string, onPress: () => void) => (
    <FigureLink value={words(count)} isBad={count > 0} onPress={count > 0 ? onPress : undefined} />
  );
  const hasWaitlist = list.data?.some(({ waiting }) => waiting > 0);
  const waitlist: Column<HydrantLoad> = {
    title: admin.waitlist.title,
    width: 140,
    cell: ({ id, waiting, longestWaitHours }) => (
      <Stack gap={0}>
        {trouble(waiting, admin.waitlist.waiting, () => open('Hydrant', { id }))}
        {longestWaitHours !== null && (
          <Text variant="small">{admin.waitlist.longest(formatHours(longestWaitHours))}</Text>
        )}
      </Stack>
    ),
  };
  const columns: Column<HydrantLoad>[] = [
    { title: admin.hydrant, width: 110, cell: ({ id, name }) => link(name, () => open('Hydrant', { id })) },
    { title: admin.status, width: 110, cell: (load) => <HydrantState {...load} /> },
    {
      title: text.today,
      width: 190,
      cell: ({ id, bookedToday, dailyCapacity }) => (
        <Gauge
          share={bookedToday / dailyCapacity || 0}
          label={text.load(bookedToday, dailyCapacity)}
          onPress={() => open('AllRequests', { hydrantId: id, tab: 'all', from: today, to: today })}
        />
      ),
    },
    {
      title: text.requests,
      width: 150,
      cell: ({ id, name, openRequests, lateRequests }) => (
        <Wrap>
          {link(text.openRequests(openRequests), () => open('AllRequests', { hydrantId: id }))}
          {trouble(lateRequests, text.late, () => open('Figure', { figure: 'late', hydrantId: id, name }))}
        </Wrap>
      ),
    },
    ...(hasWaitlist ? [waitlist] : []),
    {
      title: text.complaints,
      width: 190,
      cell: ({ id, openComplaints, reopenedComplaints }) => {
        const show = () => open('AllComplaints', { hydrantId: id });
        return (
          <Wrap>
            {link(text.openComplaints(openComplaints), show)}
            {trouble(reopenedComplaints, text.reopened, show)}
          </Wrap>
        );
      },
    },
    {
      title: text.lastWeek,
      width: 110,
      isOptional: hasWaitlist,
      cell: ({ id, name, disputes }) =>
        trouble(disputes, text.disputes, () =>
          open('Figure', { figure: 'disputed', hydrantId: id, name, ...periodsUpTo(today).week }),
        ),
    },
  ];
  const header = list.data && <StillToSetUp hydrants={list.data} />;
  return <TablePage list={list} items={list.data} columns={columns} header={header} empty={<NoHydrants />} />;
}

export function useHydrantColumns(): Column<Hydrant>[] {
  const text = admin.hydrants;
  const zones = useZones().data ?? [];
  const zoneNames = ({ zoneIds }: Hydrant): string =>
    zones.flatMap(({ id, name }) => (zoneIds.includes(id) ? name : [])).join(', ');
  return [
    { title: admin.name, width: 140, cell: ({ name }) => name },
    { title: admin.status, width: 130, cell: (hydrant) => <HydrantState {...hydrant} /> },
    { title: text.zones, width: 200, cell: zoneNames },
    { title: text.code, width: 110, isOptional: true, cell: ({ code }) => code },
    { title: text.capacity, width: 110, isNumber: true, cell: ({ dailyCapacity }) => groupThousands(dailyCapacity) },
  ];
}

export function HydrantsScreen() {
  const open = useOpen();
  const list = useHydrants();
  return (
    <TablePage
      list={list}
      items={list.data}
      columns={useHydrantColumns()}
      onOpen={({ id }) => open('Hydrant', { id })}
      tools={<WriteButton icon="add" label={admin.hydrants.add} onPress={() => open('Hydrant')} />}
      empty={<NoHydrants />}
    />
  );
}
