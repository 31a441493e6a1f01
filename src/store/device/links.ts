import { Linking } from 'react-native';
import type { Point } from '../../../domain/schemas/common';

export function openLink(url: string): void {
  Linking.openURL(url).catch(() => {});
}

/** A phone hands this address to its maps app, and one with none shows the route in its browser. */
export function showDirections({ lat, lng }: Point): void {
  openLink(`https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`);
}

/** Opens the dialler. A device with none does nothing, so screens show the number too. */
export function dial(phone: string): void {
  openLink(`tel:${phone.replace(/[^\d+]/g, '')}`);
}
