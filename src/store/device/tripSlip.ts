import { Share } from 'react-native';
import { inTypedOrder } from '../../../domain/textOrder';
import type { Direction } from '../../utils/strings/language';

export interface Slip {
  direction: Direction;
  title: string;
  facts: [name: string, value: string][];
  foot: string;
}

export const slipAction: 'print' | 'share' = 'share';

/** A phone hands the slip to its share sheet, which lists whatever can print there. */
export function printOrShareSlip({ title, facts, foot }: Slip): void {
  const message = inTypedOrder([title, ...facts.map((fact) => fact.join(': ')), foot].join('\n'));
  Share.share({ title, message }).catch(() => {});
}
