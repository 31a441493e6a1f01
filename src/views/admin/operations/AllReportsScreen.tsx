import { useHydrantName } from '../../../store/queries/admin/hydrants';
import { useOpen } from '../../navigation/panels';
import type { ScreenProps } from '../../navigation/routes';
import { Reports } from '../../staff/reports/ReportsScreen';
import { HydrantFilter } from '../shared/hydrantChoices';

export function AllReportsScreen({ navigation, route: { params } }: ScreenProps<'AllReports'>) {
  const open = useOpen();
  const nameOf = useHydrantName();
  const id = params?.hydrantId;
  const filter = <HydrantFilter value={id} onChange={(hydrantId) => navigation.setParams({ hydrantId })} />;
  return (
    <Reports
      open={open}
      params={params}
      onChange={navigation.setParams}
      hydrant={{ id, name: id && nameOf(id), filter }}
    />
  );
}
