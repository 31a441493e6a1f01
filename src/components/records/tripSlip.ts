import { Share } from 'react-native';

export interface Slip {
  title: string;
  facts: [name: string, value: string][];
  foot: string;
}

export const slipAction: 'print' | 'share' = 'share';

/** A phone hands the slip to its share sheet, which lists whatever can print there. */
export function printOrShareSlip({ title, facts, foot }: Slip): void {
  const message = [title, ...facts.map((fact) => fact.join(': ')), foot].join('\n');
  Share.share({ title, message }).catch(() => {});
}
