import type { Bounds, CityInfo, Place } from '../../../domain/schemas/city';
import type { Point } from '../../../domain/schemas/common';
import type { Outline } from '../../utils/geo/outline';

export interface PinMapProps {
  city: CityInfo;
  pin?: Point;
  /** The map moves here whenever this is another object. With none, it starts on `frame`, or the whole city. */
  focus?: Point;
  frame?: Bounds;
  /** Absent where the map only shows the pin. */
  editing?: {
    /** The map was tapped, or the pin dropped, here. */
    onPinChange(pin: Point): void;
    onDragStart?(): void;
    onViewChange?(centre: Point, view: Bounds): void;
  };
  /** Zones. They are drawn again whenever these are other arrays. */
  areas?: Outline[];
  chosenArea?: Outline;
  /** Outlines in colours of their own, over the zones. */
  overlays?: { outline: Outline; color: string }[];
  /** Hydrants. */
  marks?: Place[];
  /** Corners that can be dragged and tapped. */
  handles?: {
    items: { index: number; at: Point; label: string; isChosen: boolean }[];
    onMove(index: number, to: Point): void;
    onPress(index: number): void;
  };
}

/** The map stays light in both colour schemes, as its tiles do. */
export const mapColors = {
  area: '#0B5CAD',
  chosen: '#C62828',
  added: '#1B7A3A',
  changed: '#B45309',
  replaced: '#6B7280',
  border: '#A9A58F',
  land: ['#F6F1E1', '#E6EFD9', '#F7E8D8', '#EEEBE4', '#F3F0CF'],
};
