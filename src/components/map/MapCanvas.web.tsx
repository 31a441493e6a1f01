import { chunk } from '../../utils/chunk';
import { OnDemand } from '../feedback/onDemand.web';
import { useStrings } from '../language/useStrings';
import type { PinMapProps } from './types';

const leaflet = chunk(() => import('./LeafletMap.web'));

export function MapCanvas(props: PinMapProps) {
  return (
    <OnDemand chunk={leaflet} failure={useStrings().pin.mapFailed}>
      {({ LeafletMap }) => <LeafletMap {...props} />}
    </OnDemand>
  );
}
