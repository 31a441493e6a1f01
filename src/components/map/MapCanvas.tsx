import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polygon, PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps';
import type { Bounds } from '../../../domain/schemas/city';
import type { Point } from '../../../domain/schemas/common';
import type { Outline } from '../../utils/geo/outline';
import { useStrings } from '../language/useStrings';
import { TankerMarker } from './TankerMarker';
import { FIT_MARGIN, isDraggable, mapColors, type PinMapProps } from './types';

const STREET_DEGREES = 0.008;

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });
const toPoint = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lng: longitude });

function around(point: Point): Region {
  return { ...toLatLng(point), latitudeDelta: STREET_DEGREES, longitudeDelta: STREET_DEGREES };
}

function whole({ south, west, north, east }: Bounds): Region {
  const centre = { latitude: (south + north) / 2, longitude: (west + east) / 2 };
  return { ...centre, latitudeDelta: north - south, longitudeDelta: east - west };
}

function boundsOf({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  const tall = latitudeDelta / 2;
  const wide = longitudeDelta / 2;
  return { south: latitude - tall, north: latitude + tall, west: longitude - wide, east: longitude + wide };
}

function polygons(outline: Outline, color: string, name: string) {
  return outline.map(([ring = [], ...holes], part) => (
    <Polygon
      key={`${name} ${part}`}
      coordinates={ring.map(toLatLng)}
      holes={holes.map((hole) => hole.map(toLatLng))}
      strokeColor={color}
      strokeWidth={2}
      fillColor={`${color}1A`}
    />
  ));
}

export function MapCanvas(props: PinMapProps) {
  const { city, pin, focus, frame, fit, editing, areas, chosenArea, overlays, marks, handles, tankers } = props;
  const strings = useStrings();
  const map = useRef<MapView>(null);
  const showFocus = (): void => focus && map.current?.animateToRegion(around(focus));
  useEffect(showFocus, [focus]);
  function showFitted(): void {
    if (!fit?.length) return;
    // With a street's width around each, so that one point alone is not shown at the closest zoom.
    const corners = fit.flatMap(({ lat, lng }) =>
      [-STREET_DEGREES / 4, STREET_DEGREES / 4].map((by) => toLatLng({ lat: lat + by, lng: lng + by })),
    );
    const edgePadding = { top: FIT_MARGIN, right: FIT_MARGIN, bottom: FIT_MARGIN, left: FIT_MARGIN };
    map.current?.fitToCoordinates(corners, { edgePadding });
  }
  useEffect(showFitted, [fit]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={strings.pin.map}
      initialRegion={focus ? around(focus) : whole(frame ?? city.bounds)}
      scrollEnabled={isDraggable(props)}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      // A fix can arrive before the map is able to move.
      onMapReady={fit ? showFitted : showFocus}
      // Android reports a tap on a marker here too.
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== 'marker-press' && editing?.onPinChange(toPoint(nativeEvent.coordinate))
      }
      onPoiClick={({ nativeEvent }) => editing?.onPinChange(toPoint(nativeEvent.coordinate))}
      onRegionChangeComplete={(region) => editing?.onViewChange?.(toPoint(region), boundsOf(region))}
    >
      {areas?.flatMap((outline, index) => polygons(outline, mapColors.area, String(index)))}
      {chosenArea && polygons(chosenArea, mapColors.chosen, 'chosen')}
      {overlays?.flatMap(({ outline, color }, index) => polygons(outline, color, `overlay ${index}`))}
      {marks?.map((mark, index) => (
        <Marker key={index} title={mark.text} coordinate={toLatLng(mark)} pinColor={mapColors.area} />
      ))}
      {handles?.items.map(({ index, at, label, isChosen }) => (
        <Marker
          // A marker takes its colour only when it is made.
          key={`${index} ${isChosen}`}
          accessibilityLabel={label}
          coordinate={toLatLng(at)}
          pinColor={isChosen ? 'orange' : mapColors.chosen}
          draggable
          stopPropagation
          onPress={() => handles.onPress(index)}
          onDragEnd={({ nativeEvent }) => handles.onMove(index, toPoint(nativeEvent.coordinate))}
        />
      ))}
      {tankers?.map((tanker) => (
        <TankerMarker key={tanker.id} tanker={tanker} onPress={() => props.onTankerPress?.(tanker.id)} />
      ))}
      {pin && (
        <Marker
          accessibilityLabel={strings.pin.marker}
          coordinate={toLatLng(pin)}
          draggable={editing !== undefined}
          onDragStart={editing?.onDragStart}
          onDragEnd={({ nativeEvent }) => editing?.onPinChange(toPoint(nativeEvent.coordinate))}
        />
      )}
    </MapView>
  );
}
