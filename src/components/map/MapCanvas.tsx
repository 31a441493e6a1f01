import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps';
import type { Bounds } from '../../../domain/schemas/city';
import type { Point } from '../../../domain/schemas/common';
import { useStrings } from '../useStrings';
import type { PinMapProps } from './types';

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

export function MapCanvas({ city, pin, focus, editing }: PinMapProps) {
  const strings = useStrings();
  const map = useRef<MapView>(null);
  const showFocus = (): void => focus && map.current?.animateToRegion(around(focus));
  useEffect(showFocus, [focus]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={strings.pin.map}
      initialRegion={focus ? around(focus) : whole(city.bounds)}
      scrollEnabled={editing !== undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      // A fix can arrive before the map is able to move.
      onMapReady={showFocus}
      onPress={({ nativeEvent }) => editing?.onPinChange(toPoint(nativeEvent.coordinate))}
      onPoiClick={({ nativeEvent }) => editing?.onPinChange(toPoint(nativeEvent.coordinate))}
      onRegionChangeComplete={(region) => editing?.onCentreChange(toPoint(region))}
    >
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
