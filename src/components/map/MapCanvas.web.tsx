import { chunk } from '../../utils/chunk';
import { OnDemand } from '../OnDemand.web';
import { useStrings } from '../useStrings';
import type { PinMapProps } from './types';

const leaflet = chunk(() => import('./LeafletMap.web'));

export function MapCanvas(props: PinMapProps) {
  return (
    <OnDemand chunk={leaflet} failure={useStrings().pin.mapFailed}>
      {({ LeafletMap }) => <LeafletMap {...props} />}
    </OnDemand>
  );
}
