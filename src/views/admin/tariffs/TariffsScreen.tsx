import type { StoredTariff } from '../../../../domain/schemas/admin';
import { FilterTabs } from '../../../components/controls/FilterTabs';
import { Chip } from '../../../components/feedback/Chip';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useStrings } from '../../../components/language/useStrings';
import type { Column } from '../../../components/table/Table';
import { useHydrantName } from '../../../store/queries/admin/hydrants';
import { useAllTariffs } from '../../../store/queries/admin/tariffs';
import { useMoney } from '../../../store/queries/city';
import { formatDate } from '../../../utils/format/dates';
import { admin } from '../../../utils/strings/admin';
import { staffText } from '../../../utils/strings/staff';
import { useOpen } from '../../navigation/panels';
import type { ScreenProps } from '../../navigation/routes';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { useSize } from '../../shared/requests/useSize';
import { TablePage } from '../../staff/lists/TablePage';
import { HydrantFilter } from '../shared/hydrantChoices';

const text = admin.tariffs;
const states = Object.keys(text.states) as StoredTariff['state'][];

export function TariffsScreen({ navigation, route: { params } }: ScreenProps<'Tariffs'>) {
  const strings = useStrings();
  const money = useMoney();
  const sizeOf = useSize();
  const nameOf = useHydrantName();
  const open = useOpen();
  const { state = 'in_force', hydrantId } = params ?? {};
  const list = useAllTariffs();
  const inState = (wanted: string) =>
    list.data?.filter((tariff) => tariff.state === wanted && tariff.hydrantId === (hydrantId ?? tariff.hydrantId));
  const rate = (title: string, cell: (tariff: StoredTariff) => string, isOptional = false): Column<StoredTariff> => ({
    title,
    isOptional,
    width: 90,
    isNumber: true,
    cell: (tariff) =>
      !tariff.withdrawn ? cell(tariff) : title === text.baseCharge && <Chip label={text.withdrawn} tone="neutral" />,
  });
  const columns: Column<StoredTariff>[] = [
    { title: admin.hydrant, width: 110, cell: (tariff) => nameOf(tariff.hydrantId) },
    { title: staffText.queue.columns.size, width: 100, cell: ({ tankerSize }) => sizeOf(tankerSize) },
    { title: text.from, width: 115, cell: ({ effectiveFrom }) => formatDate(strings, effectiveFrom) },
    rate(text.baseCharge, ({ baseCharge }) => money(baseCharge)),
    rate(text.perKm, ({ perKm }) => money(perKm)),
    rate(text.minKm, ({ minKm }) => String(minKm), true),
    rate(text.maxKm, ({ maxKm }) => String(maxKm), true),
  ];
  const tabs = states.map((value) => ({ value, label: `${text.states[value]} (${inState(value)?.length ?? 0})` }));

  return (
    <TablePage
      list={list}
      items={inState(state)}
      columns={columns}
      onOpen={({ id }) => open('Tariff', { id })}
      tabs={<FilterTabs options={tabs} value={state} onChange={(next) => navigation.setParams({ state: next })} />}
      tools={
        <>
          <OnlineButton icon="add" label={text.add} onPress={() => open('Tariff', { hydrantId })} />
          <HydrantFilter value={hydrantId} onChange={(id) => navigation.setParams({ hydrantId: id })} />
        </>
      }
      empty={<EmptyState picture="money" title={text.none} body={text.noneBody} />}
    />
  );
}
