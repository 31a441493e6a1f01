import type { ConsumerClass } from './schemas/city';

/** The one class of a city that lists none. */
export const onlyClass: ConsumerClass = { code: 'default', name: 'Standard', daysBetween: 0, urgent: false };

/** The class of this code, or else the default, which is the first. */
export function classIn(classes: ConsumerClass[], code?: string | null): ConsumerClass {
  return classes.find((one) => one.code === code) ?? classes[0] ?? onlyClass;
}

/** What was booked before the city listed its classes counts as the default's. A class that has gone keeps its code. */
export const bookedClass = (classes: ConsumerClass[], code: string): string =>
  code === onlyClass.code ? classIn(classes, code).code : code;
