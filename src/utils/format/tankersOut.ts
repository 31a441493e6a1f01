import { limits } from '../../../domain/limits';
import type { TankerOut } from '../../../domain/schemas/positions';
import { MINUTE, SECOND } from '../../../domain/time';
import type { Strings } from '../strings';
import { trackingText as text } from '../strings/tracking';
import { formatAge, formatMoment } from './dates';

export interface DescribedTanker extends TankerOut {
  title: string;
  /** Where it was and when, or with no fix when it left. */
  whereabouts: string;
  isSilent: boolean;
}

/** The silent come first, and then those with no position, since the map says least about them. */
export function describeTankers(strings: Strings, tankers: TankerOut[], sinceRead: number): DescribedTanker[] {
  const described = tankers.map((tanker) => {
    const { position, leftAt, plateNo, requestNo } = tanker;
    const elapsed = (position?.ageSeconds ?? 0) * SECOND + sinceRead;
    return {
      ...tanker,
      title: plateNo ?? requestNo,
      whereabouts: position
        ? text.distance(position.km, formatAge(strings, elapsed))
        : text.left(formatMoment(strings, leftAt)),
      isSilent: position !== null && elapsed > limits.silentMinutes * MINUTE,
    };
  });
  const rank = ({ position, isSilent }: DescribedTanker): number => (isSilent ? 0 : position ? 2 : 1);
  return described.sort((a, b) => rank(a) - rank(b));
}
