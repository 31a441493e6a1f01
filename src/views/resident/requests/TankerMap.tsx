import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import type { TankerRequest } from '../../../../domain/schemas/request';
import { useStrings } from '../../../components/language/useStrings';
import { PinMap } from '../../../components/map/PinMap';
import { useMapCity } from '../../../store/queries/places';
import { useTankerPosition, type Sighting } from '../../../store/queries/tankerPosition';

function TankerAndGate({ request, seen }: { request: TankerRequest; seen: Sighting }) {
  const strings = useStrings();
  const city = useMapCity();
  const gate = useMemo(() => ({ lat: request.lat, lng: request.lng }), [request.lat, request.lng]);
  // The map moves whenever this is another array, which would undo a zoom though the tanker stood still.
  const fit = useMemo(() => [gate, { lat: seen.lat, lng: seen.lng }], [gate, seen.lat, seen.lng]);
  const tanker = {
    id: request.id,
    at: seen,
    label: strings.request.tanker,
    caption: city.demo ? strings.tracking.simulated : undefined,
    isSilent: seen.isStale,
  };
  return <PinMap city={city} pin={gate} fit={fit} tankers={[tanker]} />;
}

/** With no fix there is no map, and none is fetched. */
export function TankerMap({ request }: { request: TankerRequest }) {
  const seen = useTankerPosition(request, useIsFocused());
  return seen && <TankerAndGate request={request} seen={seen} />;
}
