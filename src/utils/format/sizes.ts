import type { Unit } from '../../../domain/booking';
import { groupThousands } from '../../../domain/numbers';
import type { Strings } from '../strings';

export function sizeOptions(
  strings: Strings,
  sizes: readonly number[],
  unit: Unit,
): { value: number; label: string; detail: string }[] {
  return sizes.map((value) => ({ value, label: groupThousands(value), detail: strings.units[unit] }));
}

export const formatSize = (strings: Strings, size: number, unit: Unit): string =>
  `${groupThousands(size)} ${strings.units[unit]}`;
