import { useEffect, useState, type ComponentType } from 'react';
import { Button } from '../Button';
import { Loading, Placard } from '../states';
import { useStrings } from '../useStrings';
import type { PinMapProps } from './types';

/** Leaflet is fetched only when a map is shown, and a failure to fetch it leaves the rest of the screen working. */
export function MapCanvas(props: PinMapProps) {
  const strings = useStrings();
  const [loaded, setLoaded] = useState<{ LeafletMap: ComponentType<PinMapProps> } | 'failed'>();
  useEffect(() => {
    if (!loaded) import('./LeafletMap.web').then(setLoaded, () => setLoaded('failed'));
  }, [loaded]);

  if (!loaded) return <Loading />;
  if (loaded !== 'failed') return <loaded.LeafletMap {...props} />;
  return (
    <Placard picture={null} title={strings.pin.map} body={strings.pin.mapFailed}>
      <Button kind="secondary" label={strings.retry} onPress={() => setLoaded(undefined)} />
    </Placard>
  );
}
