import L from 'leaflet';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { tankerPaint, tankerShape } from './tankerShape';
import type { PinMapProps, TankerMark } from './types';

const { size, disc, path } = tankerShape;

function iconOf({ isSilent, caption }: TankerMark): L.DivIcon {
  const { ground, ink, dashes } = tankerPaint(isSilent);
  const html = document.createElement('div');
  html.innerHTML = `<svg viewBox="0 0 ${size} ${size}" aria-hidden="true">
    <circle cx="${disc.cx}" cy="${disc.cy}" r="${disc.r}" fill="${ground}"
      stroke="${ink}" stroke-width="${disc.strokeWidth}" stroke-dasharray="${dashes}"/>
    <path d="${path}" fill="${ink}"/></svg>`;
  if (caption) html.append(Object.assign(document.createElement('span'), { textContent: caption }));
  return L.divIcon({ className: 'map-tanker', html, iconSize: [size, size] });
}

/** Moves each tanker's marker, and does not make it anew, so that a new fix cannot swallow a click. */
export function useTankers(parts: RefObject<{ map: L.Map } | undefined>, { tankers, onTankerPress }: PinMapProps) {
  const drawn = useRef(new Map<string, { marker: L.Marker; tanker: TankerMark }>());
  const onPress = useEffectEvent((id: string) => onTankerPress?.(id));
  const interactive = onTankerPress !== undefined;

  useEffect(() => {
    const map = parts.current?.map;
    if (!map) return;
    const before = drawn.current;
    drawn.current = new Map();
    for (const tanker of tankers ?? []) {
      const { id, at, label, caption, isSilent } = tanker;
      const last = before.get(id);
      before.delete(id);
      // A thousand markers would be a thousand tab stops, so a keyboard uses the list beside the map.
      const marker =
        last?.marker ??
        L.marker(at, { interactive, keyboard: false, zIndexOffset: 2000 }).on('click', () => onPress(id));
      if (last?.tanker.isSilent !== isSilent || last.tanker.caption !== caption) marker.setIcon(iconOf(tanker));
      const element = marker.setLatLng(at).addTo(map).getElement() as HTMLElement;
      Object.assign(element, { role: interactive ? 'button' : 'img', ariaLabel: label, title: label });
      drawn.current.set(id, { marker, tanker });
    }
    for (const { marker } of before.values()) marker.remove();
  }, [parts, tankers, interactive]);
}
