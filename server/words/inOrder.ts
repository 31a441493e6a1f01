import { inTypedOrder } from '../../domain/textOrder';

/** The same catalogue, with every sentence that it makes put through `inTypedOrder`. */
export function withNumbersInOrder<Catalogue extends object>(catalogue: Catalogue): Catalogue {
  const entries = Object.entries(catalogue).map(([key, entry]) => [
    key,
    typeof entry === 'function' ? (...values: unknown[]) => inTypedOrder(entry(...values)) : withNumbersInOrder(entry),
  ]);
  return Object.fromEntries(entries) as Catalogue;
}
