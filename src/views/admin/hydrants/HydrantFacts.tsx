import { useNavigation } from '@react-navigation/native';
import type { Hydrant } from '../../../../domain/schemas/admin';
import { Button } from '../../../components/controls/Button';
import { Fact, Wrap } from '../../../components/layout/containers';
import { PinMap } from '../../../components/map/PinMap';
import { admin } from '../../../utils/strings/admin';
import { useOpen } from '../../navigation/panels';
import { ColumnFacts } from '../shared/ColumnFacts';
import { useCityLayers } from '../shared/useCityLayers';
import { AffectedByPause } from './AffectedRequests';
import { useHydrantColumns } from './HydrantsScreens';
import { WaitlistCard } from './Waitlist';

type Props = { hydrant: Hydrant };

/** Who is kept waiting at a hydrant, and the way to all else that it has. */
export function HydrantLinks({ hydrant: { id: hydrantId, active } }: Props) {
  const navigation = useNavigation();
  const open = useOpen();
  return (
    <>
      {!active && <AffectedByPause hydrantId={hydrantId} />}
      <WaitlistCard hydrantId={hydrantId} />
      <Wrap>
        <Button
          grow
          kind="secondary"
          icon="truck"
          label={admin.hydrants.fleet}
          onPress={() => navigation.navigate('HydrantFleet', { hydrantId })}
        />
        <Button grow kind="secondary" label={admin.tariffs.title} onPress={() => open('Tariffs', { hydrantId })} />
        <Button grow kind="secondary" label={admin.closures.title} onPress={() => open('Closures', { hydrantId })} />
      </Wrap>
    </>
  );
}

export function HydrantFacts({ hydrant }: Props) {
  const { id, lat, lng } = hydrant;
  return (
    <>
      <ColumnFacts columns={useHydrantColumns()} item={hydrant} />
      <HydrantLinks hydrant={hydrant} />
      <PinMap {...useCityLayers(id)} pin={hydrant} focus={hydrant} />
      <Fact name={admin.hydrants.pin} value={`${lat.toFixed(5)}, ${lng.toFixed(5)}`} />
    </>
  );
}
