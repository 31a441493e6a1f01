import { asciiDigits } from './numbers';
import type { Point } from './schemas/common';

const DEGREES = String.raw`(-?\d{1,3}\.\d+)`;

/** In order of trust: a link to a place holds its pin after the middle of the map's view. */
const decimalForms = [
  `!3d${DEGREES}!4d${DEGREES}`,
  `mlat=${DEGREES}&mlon=${DEGREES}`,
  String.raw`(?:^|[\s(=:/])${DEGREES}°?(?:\s*N)?[\s,;+\u060c]+${DEGREES}`,
  `@${DEGREES},${DEGREES}`,
  String.raw`map=\d+/${DEGREES}/${DEGREES}`,
].map((form) => new RegExp(form, 'i'));

/** As Google Maps shows a dropped pin: 24°55'16.7"N 67°05'31.6"E. */
const sexagesimal = /(\d{1,3})°\s*(\d\d?)['\u2032\u2019]\s*([\d.]+)["\u2033\u201d]?\s*([NSEW])/gi;

/** With decimal commas, as in 24,86 67,22. A space or a semicolon must part the two. */
const commaPair = /^\s*(-?\d{1,3})[,\u066b](\d+),?[\s;]+(-?\d{1,3})[,\u066b](\d+)\s*$/;

function pairIn(text: string): number[] {
  const angles = [...text.matchAll(sexagesimal)].map(
    ([, degrees, minutes, seconds, side = '']) =>
      (/[SW]/i.test(side) ? -1 : 1) * (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600),
  );
  if (angles.length === 2) return angles;
  const pointed = text.replace(commaPair, '$1.$2 $3.$4');
  const match = decimalForms.map((form) => form.exec(pointed)).find(Boolean);
  return match?.slice(1).map(Number) ?? [];
}

/** The point in typed coordinates or a pasted map link. The link is only read, never fetched. */
export function coordinatesIn(typed: string): Point | undefined {
  const [lat = NaN, lng = NaN] = pairIn(asciiDigits(typed).replace(/%2C/gi, ',').replace(/%20/g, ' '));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}
