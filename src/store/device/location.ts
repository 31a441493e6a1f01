import Geolocation, { type GeolocationError } from '@react-native-community/geolocation';
import type { Point } from '../../../domain/schemas/common';
import { MINUTE, SECOND } from '../../../domain/time';

const PERMISSION_DENIED = 1;
/** Any wider, and a fix cannot tell one gate from the next street's. */
const EXACT_METRES = 100;

interface Fix {
  point: Point;
  isExact: boolean;
}

function position(enableHighAccuracy: boolean, maximumAge: number): Promise<Fix> {
  return new Promise((resolve, reject) =>
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ point: { lat: coords.latitude, lng: coords.longitude }, isExact: coords.accuracy <= EXACT_METRES }),
      reject,
      { enableHighAccuracy, timeout: 10 * SECOND, maximumAge },
    ),
  );
}

/** The device's position, asking for permission where needed. Undefined if that is denied or no fix comes. */
export function locateDevice(): Promise<Fix | undefined> {
  // On Android high accuracy means GPS alone, which fails indoors and where only an approximate location is allowed.
  return position(true, 0)
    .catch(({ code }: GeolocationError) => (code === PERMISSION_DENIED ? undefined : position(false, MINUTE)))
    .catch(() => undefined);
}
