// Where the driver's phone is as he ends a trip. The trip ends without it too, so it is never waited for long.
import type { PhonePosition } from '../../../domain/schemas/positions';
import { MINUTE, SECOND } from '../../../domain/time';

const LONGEST_WAIT = 3 * SECOND;
/** An older fix could be from the road, and would say that he never came. */
const OLDEST_FIX = 30 * SECOND;

/** Brings the browser's question and wakes the GPS, so that a fix is ready by the time it is sent. */
export function findPosition(): Promise<PhonePosition | undefined> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy }),
      () => resolve(undefined),
      { enableHighAccuracy: true, maximumAge: OLDEST_FIX, timeout: MINUTE },
    ),
  );
}

/** The browser's own timeout would not do, since it starts only once its question has been answered. */
export const positionIfQuick = (): Promise<PhonePosition | undefined> =>
  Promise.race([findPosition(), new Promise<undefined>((resolve) => setTimeout(resolve, LONGEST_WAIT))]);
