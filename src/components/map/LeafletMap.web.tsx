import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useStrings } from '../language/useStrings';
import './leaflet.css';
import { useLayers } from './leafletLayers.web';
import { useTankers } from './leafletTankers.web';
import { FIT_MARGIN, isDraggable, type PinMapProps } from './types';

const pinIcon = L.divIcon({
  className: '',
  iconSize: [48, 48],
  iconAnchor: [24, 47],
  html: `<svg viewBox="0 0 48 48" aria-hidden="true"><path fill="#C62828" stroke="#fff" stroke-width="2"
    d="M24 46C18 37 9 28 9 18a15 15 0 0 1 30 0c0 10-9 19-15 28Z"/><circle cx="24" cy="18" r="5.5" fill="#fff"/></svg>`,
});

export function LeafletMap(props: PinMapProps) {
  const { city, pin, focus, frame, fit, editing } = props;
  const strings = useStrings();
  const element = useRef<HTMLDivElement>(null);
  const parts = useRef<{ map: L.Map; marker: L.Marker }>(undefined);
  // Close enough to find a gate on real tiles; with none, far enough to keep some place names in view.
  const closeZoom = city.tileUrl ? 16 : 12;

  const onDragStart = useEffectEvent(() => editing?.onDragStart?.());
  const onPinChange = useEffectEvent(({ lat, lng }: L.LatLng) => editing?.onPinChange({ lat, lng }));
  const onViewChange = useEffectEvent((map: L.Map) => {
    const { lat, lng } = map.getCenter().wrap();
    const view = map.getBounds();
    editing?.onViewChange?.(
      { lat, lng },
      { south: view.getSouth(), west: view.getWest(), north: view.getNorth(), east: view.getEast() },
    );
  });

  const createMap = useEffectEvent((container: HTMLElement) => {
    const { south, west, north, east } = frame ?? city.bounds;
    const map = L.map(container, {
      scrollWheelZoom: false,
      attributionControl: false,
      zoomControl: false,
      keyboard: false,
      // Leaflet throws if the map is removed during a zoom animation.
      zoomAnimation: false,
      // The observer below does this, with no timer that could outlast the map.
      trackResize: false,
      maxZoom: 19,
      // Tiles are sharp only at whole zoom levels.
      zoomSnap: city.tileUrl ? 1 : 0.25,
      dragging: isDraggable(props) || !L.Browser.mobile,
    });
    // Ahead of the keyboard handler, whose own focus would scroll a half-hidden map between the press and the click.
    map.on('mousedown', () => container.focus({ preventScroll: true })).keyboard.enable();
    L.control.zoom({ zoomInTitle: strings.pin.zoomIn, zoomOutTitle: strings.pin.zoomOut }).addTo(map);
    if (city.tileUrl) {
      L.tileLayer(city.tileUrl, { maxZoom: 19 }).addTo(map);
      L.control.attribution({ prefix: false }).addAttribution(strings.pin.credit).addTo(map);
    } else {
      L.control.scale({ imperial: false }).addTo(map);
    }
    map.fitBounds(L.latLngBounds([south, west], [north, east]).pad(frame ? 0.1 : 0));
    return {
      map,
      marker: L.marker([0, 0], {
        icon: pinIcon,
        draggable: editing !== undefined,
        title: strings.pin.marker,
        zIndexOffset: 1000,
      }),
    };
  });

  useEffect(() => {
    const container = element.current as HTMLElement;
    const { map, marker } = (parts.current = createMap(container));
    map.on('click', ({ latlng }) => onPinChange(latlng.wrap()));
    map.on('moveend', () => onViewChange(map));
    marker.on('dragstart', () => onDragStart()).on('dragend', () => onPinChange(marker.getLatLng().wrap()));
    const resizes = new ResizeObserver(() => map.invalidateSize());
    resizes.observe(container);
    return () => {
      resizes.disconnect();
      map.remove();
    };
  }, []);

  useLayers(parts, props);
  useTankers(parts, props);

  useEffect(() => {
    if (pin) parts.current?.marker.setLatLng(pin).addTo(parts.current.map);
    else parts.current?.marker.remove();
  }, [pin]);

  useEffect(() => {
    if (focus) parts.current?.map.setView(focus, closeZoom, { animate: false });
  }, [focus, closeZoom]);

  useEffect(() => {
    if (!fit?.length) return;
    const padding = L.point(FIT_MARGIN, FIT_MARGIN);
    parts.current?.map.fitBounds(L.latLngBounds(fit), { padding, maxZoom: closeZoom + 1, animate: false });
  }, [fit, closeZoom]);

  return <div ref={element} className="map" role="group" aria-label={strings.pin.map} />;
}
