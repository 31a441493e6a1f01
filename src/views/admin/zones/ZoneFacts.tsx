import { useMemo } from 'react';
import type { Zone } from '../../../../domain/schemas/zones';
import { PinMap } from '../../../components/map/PinMap';
import { Heading, Text } from '../../../components/theme/Text';
import { boundsOf, cornersOf, fromCoordinates } from '../../../utils/geo/outline';
import { zonesText } from '../../../utils/strings/zones';
import { useCityLayers } from '../shared/useCityLayers';

/** A zone on the map, with no handles to edit it by. */
export function ZoneFacts({ zone: { id, name, shape } }: { zone: Zone }) {
  const drawn = useMemo(() => {
    const outline = fromCoordinates(shape.coordinates);
    const corners = cornersOf(outline);
    return { outline, corners: corners.length, frame: boundsOf(corners) };
  }, [shape]);
  return (
    <>
      <Heading variant="title">{name}</Heading>
      <PinMap {...useCityLayers(id)} isTall frame={drawn.frame} chosenArea={drawn.outline} />
      <Text variant="label">{zonesText.corners(drawn.corners)}</Text>
    </>
  );
}
