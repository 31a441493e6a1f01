import L from 'leaflet';
import { useEffect, useEffectEvent, useMemo, type RefObject } from 'react';
import type { CityInfo, Place } from '../../../domain/schemas/city';
import type { Outline } from '../../utils/geo/outline';
import { useStrings } from '../language/useStrings';
import { metrics } from '../theme/theme';
import { mapColors, type PinMapProps } from './types';

function label(place: Place, className: string): L.Marker {
  // An element, since Leaflet would read a string as HTML.
  const html = Object.assign(document.createElement('span'), { textContent: place.text });
  return L.marker(place, {
    icon: L.divIcon({ className, html, iconSize: [8, 8] }),
    interactive: false,
    keyboard: false,
  });
}

/** Names that would overlap wait for a closer zoom. Marks come before places, and zones last. */
function showNames(map: L.Map, marks: Place[], places: Place[], zones: CityInfo['zones']): () => void {
  const districts = zones.map(({ name, outlines }) => ({ text: name, ...L.latLngBounds(outlines.flat()).getCenter() }));
  const labels = L.layerGroup().addTo(map);
  function draw(): void {
    labels.clearLayers();
    const taken: L.Point[] = [];
    const view = map.getBounds();
    for (const place of [...marks, ...places, ...districts].filter((candidate) => view.contains(candidate))) {
      const at = map.latLngToContainerPoint(place);
      const isMark = marks.includes(place);
      const isCrowded = taken.some(({ x, y }) => Math.abs(x - at.x) < 84 && Math.abs(y - at.y) < 28);
      if (isCrowded && !isMark) continue;
      taken.push(at);
      const kind = isMark ? 'map-mark' : districts.includes(place) ? 'map-zone' : '';
      label(isCrowded ? { ...place, text: '' } : place, `map-place ${kind}`).addTo(labels);
    }
  }
  draw();
  map.on('moveend', draw);
  return () => {
    map.off('moveend', draw);
    labels.remove();
  };
}

function show(map: L.Map | undefined, layers: L.Layer[]): (() => void) | undefined {
  const group = map && L.layerGroup(layers).addTo(map);
  return group && (() => void group.remove());
}

const area = (outline: Outline, color: string) =>
  L.polygon(outline, { color, weight: 2, fillOpacity: 0.1, interactive: false });

const land = ({ outlines }: CityInfo['zones'][number], index: number) =>
  L.polygon(
    outlines.map((ring) => [ring]),
    {
      color: mapColors.border,
      weight: 1.5,
      fillColor: mapColors.land[index % mapColors.land.length],
      fillOpacity: 1,
      interactive: false,
    },
  );

/** Keeps everything but the pin drawn on the map. */
export function useLayers(parts: RefObject<{ map: L.Map } | undefined>, props: PinMapProps): void {
  const { areas, chosenArea, overlays, handles } = props;
  const { places, zones, hydrants } = props.city;
  const nameOf = useStrings().pin.hydrant;
  const marks = useMemo(
    () => props.marks ?? hydrants.map((at) => ({ ...at, text: nameOf(at.text) })),
    [props.marks, hydrants, nameOf],
  );
  useEffect(() => parts.current && showNames(parts.current.map, marks, places, zones), [parts, marks, places, zones]);
  const hasAreas = areas !== undefined;
  useEffect(() => show(parts.current?.map, hasAreas ? [] : zones.map(land)), [parts, hasAreas, zones]);
  useEffect(
    () => show(parts.current?.map, areas?.map((outline) => area(outline, mapColors.area)) ?? []),
    [parts, areas],
  );
  useEffect(
    () => show(parts.current?.map, chosenArea ? [area(chosenArea, mapColors.chosen)] : []),
    [parts, chosenArea],
  );
  useEffect(
    () => show(parts.current?.map, overlays?.map(({ outline, color }) => area(outline, color)) ?? []),
    [parts, overlays],
  );

  const onMove = useEffectEvent((index: number, { lat, lng }: L.LatLng) => handles?.onMove(index, { lat, lng }));
  const onPress = useEffectEvent((index: number) => handles?.onPress(index));
  const items = handles?.items;
  useEffect(() => {
    const markers = items?.map(({ index, at, label: title, isChosen }) => {
      const icon = L.divIcon({
        className: `map-corner${isChosen ? ' map-chosen' : ''}`,
        iconSize: [metrics.target, metrics.target],
      });
      const marker = L.marker(at, { icon, title, draggable: true });
      return marker.on('click', () => onPress(index)).on('dragend', () => onMove(index, marker.getLatLng()));
    });
    return show(parts.current?.map, markers ?? []);
  }, [parts, items]);
}
