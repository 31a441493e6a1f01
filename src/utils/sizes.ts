import type { TankerSize } from '../../domain/booking';
import { groupThousands } from '../../domain/numbers';
import type { Strings } from './strings';

export function sizeOptions(
  strings: Strings,
  sizes: readonly TankerSize[],
): { value: TankerSize; label: string; detail: string }[] {
  return sizes.map((value) => ({ value, label: groupThousands(value), detail: strings.gallonsUnit }));
}
