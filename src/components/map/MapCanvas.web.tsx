import { onDemand } from '../feedback/onDemand.web';

export const MapCanvas = onDemand(async () => (await import('./LeafletMap.web')).LeafletMap, {
  failure: (strings) => strings.pin.mapFailed,
});
