import type { ConsumerClass } from '../../../domain/schemas/city';

/**
 * The city's classes with this one saved among them. A new class replaces only its own twin, which an earlier try saved.
 * Any other of the same code stays, so that the service refuses the pair.
 */
export function withClass(
  classes: ConsumerClass[],
  saved: ConsumerClass,
  { isNew, isDefault }: { isNew: boolean; isDefault: boolean },
): ConsumerClass[] {
  const isTwin = ({ name, daysBetween, urgent }: ConsumerClass): boolean =>
    name === saved.name && daysBetween === saved.daysBetween && urgent === saved.urgent;
  const old = classes.find((one) => one.code === saved.code && (!isNew || isTwin(one)));
  if (isDefault) return [saved, ...classes.filter((one) => one !== old)];
  return old ? classes.map((one) => (one === old ? saved : one)) : [...classes, saved];
}
