import { useMemo } from 'react';
import { useHydrants } from '../../../store/queries/admin/hydrants';
import { useZones } from '../../../store/queries/admin/zones';
import { useMapCity } from '../../../store/queries/places';
import { fromCoordinates } from '../../../utils/geo/outline';

/** What the map draws of the city: its zones and hydrants, but for the one being edited. */
export function useCityLayers(exceptId?: string) {
  const zones = useZones().data;
  const hydrants = useHydrants().data;
  return {
    city: useMapCity(),
    areas: useMemo(
      () => zones?.filter(({ id }) => id !== exceptId).map(({ shape }) => fromCoordinates(shape.coordinates)),
      [zones, exceptId],
    ),
    marks: useMemo(
      () => hydrants?.filter(({ id }) => id !== exceptId).map(({ name, lat, lng }) => ({ text: name, lat, lng })),
      [hydrants, exceptId],
    ),
  };
}
