import { renderUnicodeCompact } from 'uqr';

/** Blocks stand for the light squares, so in a light terminal's own colours the code would be a negative. */
const WHITE_ON_BLACK = '\x1b[38;5;231;48;5;16m';
const RESET = '\x1b[0m';
/** In squares, as the standard asks. */
const QUIET_ZONE = 4;

/** A QR code to print on a terminal. */
export const qrCode = (text: string): string =>
  renderUnicodeCompact(text, { border: QUIET_ZONE }).replace(/.+/g, `${WHITE_ON_BLACK}$&${RESET}`);
