import type { ScreenProps } from '../../navigation/routes';
import { TankersOutScreen } from '../../staff/tracking/TankersOutScreen';
import { HydrantFilter } from '../shared/hydrantChoices';

export function AllTankersScreen({ navigation, route: { params } }: ScreenProps<'AllTankers'>) {
  const id = params?.hydrantId;
  const filter = <HydrantFilter value={id} onChange={(hydrantId) => navigation.setParams({ hydrantId })} />;
  return <TankersOutScreen hydrantId={id} tools={filter} />;
}
