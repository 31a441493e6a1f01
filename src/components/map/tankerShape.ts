import { mapColors } from './types';

/** The marker of both maps: a tanker in a disc, on a square of 48. */
export const tankerShape = {
  size: 48,
  disc: { cx: 24, cy: 24, r: 17, strokeWidth: 2 },
  path:
    'M16 18h7a4.5 4.5 0 0 1 0 9h-7a4.5 4.5 0 0 1 0-9ZM28.5 19h4l3.5 5v5.5H12v-1.7h16.5Z' +
    'M14.5 30.5a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0ZM28.5 30.5a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0Z',
};

/** A silent tanker is hollow and dashed as well as amber, so colour is not needed to tell it. */
export const tankerPaint = (isSilent: boolean) =>
  isSilent
    ? { ground: mapColors.silentGround, ink: mapColors.silent, dashes: '4 3' }
    : { ground: mapColors.tanker, ink: '#FFFFFF', dashes: '1 0' };
