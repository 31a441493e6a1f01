import Geolocation from '@react-native-community/geolocation';
import { Linking } from 'react-native';
import type { Point } from '../../domain/schemas/common';
import { MINUTE, SECOND } from '../../domain/time';

/** The device's position, asking for permission where needed. Undefined if that is denied or no fix comes. */
export function locateDevice(): Promise<Point | undefined> {
  return new Promise((resolve) =>
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(undefined),
      { enableHighAccuracy: true, timeout: 20 * SECOND, maximumAge: MINUTE },
    ),
  );
}

/** Opens the dialler. A device with none does nothing, so screens show the number too. */
export function dial(phone: string): void {
  Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => {});
}
