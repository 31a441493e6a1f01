import type { CityInfo } from '../../../domain/schemas/city';
import type { Point } from '../../../domain/schemas/common';

export interface PinMapProps {
  city: CityInfo;
  pin: Point | undefined;
  /** The map moves here whenever this is another object. With none, it starts on the whole city. */
  focus: Point | undefined;
  /** Absent where the map only shows the pin. */
  editing?: {
    onDragStart(): void;
    onPinChange(pin: Point): void;
    onCentreChange(centre: Point): void;
  };
}
