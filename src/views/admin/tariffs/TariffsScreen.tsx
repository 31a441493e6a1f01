import type { StoredTariff } from '../../../../domain/schemas/admin';
import { FilterTabs } from '../../../components/controls/FilterTabs';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useAllTariffs } from '../../../store/queries/admin/tariffs';
import { admin } from '../../../utils/strings/admin';
import { useOpen } from '../../navigation/panels';
import type { ScreenProps } from '../../navigation/routes';
import { WriteButton } from '../../shared/page/WriteButton';
import { TablePage } from '../../staff/lists/TablePage';
import { HydrantFilter } from '../shared/hydrantChoices';
import { useTariffColumns } from './useTariffColumns';

const text = admin.tariffs;
const states = Object.keys(text.states) as StoredTariff['state'][];

export function TariffsScreen({ navigation, route: { params } }: ScreenProps<'Tariffs'>) {
  const open = useOpen();
  const { state = 'in_force', hydrantId } = params ?? {};
  const list = useAllTariffs();
  const inState = (wanted: string) =>
    list.data?.filter((tariff) => tariff.state === wanted && tariff.hydrantId === (hydrantId ?? tariff.hydrantId));
  const tabs = states.map((value) => ({ value, label: `${text.states[value]} (${inState(value)?.length ?? 0})` }));

  return (
    <TablePage
      list={list}
      items={inState(state)}
      columns={useTariffColumns()}
      onOpen={({ id }) => open('Tariff', { id })}
      tabs={<FilterTabs options={tabs} value={state} onChange={(next) => navigation.setParams({ state: next })} />}
      tools={
        <>
          <WriteButton icon="add" label={text.add} onPress={() => open('Tariff', { hydrantId })} />
          <HydrantFilter value={hydrantId} onChange={(id) => navigation.setParams({ hydrantId: id })} />
        </>
      }
      empty={<EmptyState picture="money" title={text.none} body={text.noneBody} />}
    />
  );
}
