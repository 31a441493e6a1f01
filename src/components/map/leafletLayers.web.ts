import L from 'leaflet';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { Place } from '../../../domain/schemas/city';
import type { Outline } from '../../utils/outline';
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

/** Names that would overlap wait for a closer zoom. Marks come before places. */
function showNames(map: L.Map, marks: Place[], places: Place[]): () => void {
  const labels = L.layerGroup().addTo(map);
  function draw(): void {
    labels.clearLayers();
    const taken: L.Point[] = [];
    const view = map.getBounds();
    for (const place of [...marks, ...places].filter((candidate) => view.contains(candidate))) {
      const at = map.latLngToContainerPoint(place);
      const isMark = marks.includes(place);
      if (!isMark && taken.some(({ x, y }) => Math.abs(x - at.x) < 96 && Math.abs(y - at.y) < 28)) continue;
      taken.push(at);
      label(place, isMark ? 'map-place map-mark' : 'map-place').addTo(labels);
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

/** Keeps everything but the pin drawn on the map. */
export function useLayers(parts: RefObject<{ map: L.Map } | undefined>, props: PinMapProps): void {
  const { areas, chosenArea, marks, handles } = props;
  const { places } = props.city;
  useEffect(() => parts.current && showNames(parts.current.map, marks ?? [], places), [parts, marks, places]);
  useEffect(
    () => show(parts.current?.map, areas?.map((outline) => area(outline, mapColors.area)) ?? []),
    [parts, areas],
  );
  useEffect(
    () => show(parts.current?.map, chosenArea ? [area(chosenArea, mapColors.chosen)] : []),
    [parts, chosenArea],
  );

  const onMove = useEffectEvent((index: number, { lat, lng }: L.LatLng) => handles?.onMove(index, { lat, lng }));
  const onPress = useEffectEvent((index: number) => handles?.onPress(index));
  const items = handles?.items;
  useEffect(() => {
    const markers = items?.map(({ index, at, label: title, isChosen }) => {
      const icon = L.divIcon({ className: `map-corner${isChosen ? ' map-chosen' : ''}`, iconSize: [32, 32] });
      const marker = L.marker(at, { icon, title, draggable: true });
      return marker.on('click', () => onPress(index)).on('dragend', () => onMove(index, marker.getLatLng()));
    });
    return show(parts.current?.map, markers ?? []);
  }, [parts, items]);
}
