import { compactNumber } from '../../../domain/numbers';
import type { CashRow } from '../../../domain/schemas/cash';

/** By any part of his name or phone. A phone is typed with its leading 0, and may be kept with its country's code. */
export function isDriverFound({ name, phone }: CashRow, typed: string): boolean {
  const digits = compactNumber(typed).replace(/^0+/, '');
  return name.toLowerCase().includes(typed.trim().toLowerCase()) || phone.includes(digits);
}
