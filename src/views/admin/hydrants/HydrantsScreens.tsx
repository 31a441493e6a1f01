import { groupThousands } from '../../../../domain/numbers';
import type { Hydrant } from '../../../../domain/schemas/admin';
import { Chip } from '../../../components/feedback/Chip';
import { EmptyState } from '../../../components/feedback/EmptyState';
import type { Column } from '../../../components/table/Table';
import { useHydrants } from '../../../store/queries/admin/hydrants';
import { useAllTariffs } from '../../../store/queries/admin/tariffs';
import { useZones } from '../../../store/queries/admin/zones';
import { admin } from '../../../utils/strings/admin';
import { zonesText } from '../../../utils/strings/zones';
import { useOpen } from '../../navigation/panels';
import { WriteButton } from '../../shared/page/WriteButton';
import { TablePage } from '../../staff/lists/TablePage';

export function HydrantState({ id, active, isClosedToday }: { id: string; active: boolean; isClosedToday?: boolean }) {
  const text = admin.hydrants;
  const isPriced = useAllTariffs().data?.some(
    (tariff) => tariff.hydrantId === id && tariff.state === 'in_force' && !tariff.withdrawn,
  );
  if (!active) return <Chip label={text.paused} tone="bad" />;
  if (isClosedToday) return <Chip label={text.closedToday} tone="waiting" />;
  return isPriced === false ? <Chip label={text.noTariff} tone="waiting" /> : <Chip label={text.active} tone="good" />;
}

export function NoHydrants() {
  const open = useOpen();
  return (
    <EmptyState picture="drop" title={admin.overview.none} body={admin.overview.noneBody}>
      <WriteButton kind="secondary" label={zonesText.draw} onPress={() => open('Zone')} />
    </EmptyState>
  );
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
