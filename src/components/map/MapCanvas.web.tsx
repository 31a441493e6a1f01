import { OnDemand } from '../OnDemand.web';
import { useStrings } from '../useStrings';
import type { PinMapProps } from './types';

const load = () => import('./LeafletMap.web');

export function MapCanvas(props: PinMapProps) {
  return (
    <OnDemand load={load} failure={useStrings().pin.mapFailed}>
      {({ LeafletMap }) => <LeafletMap {...props} />}
    </OnDemand>
  );
}
