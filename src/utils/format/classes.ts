import type { ConsumerRecord } from '../../../domain/schemas/account';
import type { ConsumerClass } from '../../../domain/schemas/city';
import { classesText as text } from '../strings/classes';

/** A class that has gone is known by its code. */
export const nameOfClass = (classes: ConsumerClass[], code: string): string =>
  classes.find((one) => one.code === code)?.name ?? code;

/** Such as "3 days between loads, urgent". */
export const describeRules = ({ daysBetween, urgent }: ConsumerClass): string =>
  [text.ration(daysBetween), urgent && text.urgent.toLowerCase()].filter(Boolean).join(', ');

export function sourceOfClass(classes: ConsumerClass[], consumer: ConsumerRecord): string {
  const { sources } = text.ofConsumer;
  if (consumer.givenClass !== null) return sources.given;
  return consumer.class === classes[0]?.code ? sources.default : sources.register;
}

/** What a new list of classes does to consumers. A class that is new has none yet, unless it is the default. */
export function describeClassChanges(before: ConsumerClass[], after: ConsumerClass[]): string[] {
  const { change } = text;
  const lines = after.flatMap(({ code, name, daysBetween, urgent }, index) => {
    const old = before.find((one) => one.code === code);
    const who = after.length === 1 ? change.everyone : change.members(name);
    const oldDefault = index === 0 && before[0]?.code !== code ? before[0] : undefined;
    const turnsUrgent = urgent && (oldDefault !== undefined || old?.urgent === false);
    return [
      oldDefault && change.default(oldDefault.name, name, daysBetween),
      old && old.daysBetween !== daysBetween && change.ration(who, old.daysBetween, daysBetween),
      turnsUrgent && change.urgent(who),
      !urgent && old?.urgent && change.notUrgent(who),
    ];
  });
  return lines.filter((line) => typeof line === 'string');
}
