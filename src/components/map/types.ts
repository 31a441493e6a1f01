import type { Bounds, CityInfo, Place } from '../../../domain/schemas/city';
import type { Point } from '../../../domain/schemas/common';
import type { Outline } from '../../utils/geo/outline';

export interface TankerMark {
  id: string;
  at: Point;
  /** A word or two under the marker, such as its plate. */
  caption?: string;
  /** What a screen reader says. */
  label: string;
  isSilent: boolean;
}

export interface PinMapProps {
  city: CityInfo;
  pin?: Point;
  /** The map moves here whenever this is another object. With none, it starts on `frame`, or the whole city. */
  focus?: Point;
  frame?: Bounds;
  /** The map moves to show all of these whenever this is another array. Give it in place of `focus`. */
  fit?: Point[];
  tankers?: TankerMark[];
  onTankerPress?(id: string): void;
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
  tanker: '#0A3D6B',
  silent: '#6B4300',
  silentGround: '#FDEBC3',
  border: '#A9A58F',
  land: ['#F6F1E1', '#E6EFD9', '#F7E8D8', '#EEEBE4', '#F3F0CF'],
};

/** Room for a marker and its caption at the edge of what is fitted, in dp. */
export const FIT_MARGIN = 52;

/** A map that is only a picture leaves a finger's drag to scroll the page. */
export const isDraggable = ({ editing, onTankerPress }: PinMapProps): boolean => Boolean(editing ?? onTankerPress);
