import { useHydrantName } from '../../../store/queries/admin/hydrants';
import { useOpen } from '../../navigation/panels';
import type { ReportParams, ScreenProps } from '../../navigation/routes';
import { Cash } from '../../staff/cash/CashScreen';
import { Reports } from '../../staff/reports/ReportsScreen';
import type { ScopeProps } from '../../staff/reports/scope';
import { HydrantFilter } from '../shared/hydrantChoices';

function useCityScope(params: ReportParams | undefined, onChange: ScopeProps['onChange']): ScopeProps {
  const open = useOpen();
  const nameOf = useHydrantName();
  const id = params?.hydrantId;
  const filter = <HydrantFilter value={id} onChange={(hydrantId) => onChange({ hydrantId })} />;
  return { open, params, onChange, hydrant: { id, name: id && nameOf(id), filter } };
}

export function AllReportsScreen({ navigation, route }: ScreenProps<'AllReports'>) {
  return <Reports {...useCityScope(route.params, navigation.setParams)} />;
}

export function AllCashScreen({ navigation, route }: ScreenProps<'AllCash'>) {
  return <Cash {...useCityScope(route.params, navigation.setParams)} />;
}
