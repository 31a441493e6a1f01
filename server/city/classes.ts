import { sql } from 'kysely';
import { classIn, onlyClass } from '../../domain/classes';
import { limits } from '../../domain/limits';
import { startedTariffs } from '../../domain/price';
import type { ClassInput } from '../../domain/schemas/admin';
import type { ConsumerClass } from '../../domain/schemas/city';
import { readHydrants } from '../core/loadedCity/city';
import type { Tables } from '../db/tables';
import { Refusal } from '../refusal';
import type { Phrase } from '../words';
import { todayIn, type CityEdit } from './edit';

/** The list as it is stored. A register may name a class by its code or its name, so no word may name two. */
export function classesOf(
  listed: ClassInput[],
  refuse: (phrase: Phrase, path: (string | number)[]) => void,
): ConsumerClass[] {
  if (listed.length > limits.classes) refuse((say) => say.staff.classes.tooMany, []);
  const taken = new Set<string>();
  for (const [index, { code, name }] of listed.entries()) {
    const words = { code, name: name.toLowerCase() };
    const [field, word] = Object.entries(words).find(([, one]) => taken.has(one)) ?? [];
    if (field && word) refuse((say) => say.staff.classes.twice(word), [index, field]);
    taken.add(words.code).add(words.name);
  }
  const classes = listed.map(({ code, name, daysBetween = 0, urgent = false }) => ({
    code,
    name,
    daysBetween,
    urgent,
  }));
  return classes.length > 0 ? classes : [onlyClass];
}

async function userOf(edit: CityEdit, code: string) {
  const { trx } = edit;
  const today = todayIn(edit);
  const hasTariff = (await readHydrants(trx)).some(({ listed, tariffs }) => {
    const current = [
      ...startedTariffs(tariffs, today),
      ...tariffs.filter(({ effectiveFrom }) => effectiveFrom > today),
    ];
    return listed && current.some((tariff) => tariff.class === code && !tariff.withdrawn);
  });
  if (hasTariff) return 'tariff';
  const has = async (table: keyof Tables, column: string, more = sql`true`): Promise<boolean> =>
    (await sql`select 1 from ${sql.table(table)} where ${sql.ref(column)} = ${code} and ${more} limit 1`.execute(trx))
      .rows.length > 0;
  if (await has('consumers', 'givenClass')) return 'consumer';
  if (await has('register', 'class')) return 'row';
  // What was booked before the city listed its classes passes to the new default.
  if (code === onlyClass.code) return undefined;
  if (await has('requests', 'class', sql`"closedAt" is null`)) return 'request';
  return (await has('waitlist', 'class')) ? 'entry' : undefined;
}

/** Ends an edit that began with these classes. One that it dropped must be out of use, and takes its past tariffs with it. */
export async function removeDroppedClasses(edit: CityEdit, before: ConsumerClass[]): Promise<void> {
  for (const { code, name } of before) {
    if (classIn(edit.details.classes, code).code === code) continue;
    // An import that is giving rows this class ends its batch first.
    await edit.dialect.lockRegister(edit.trx);
    const user = await userOf(edit, code);
    if (user) throw new Refusal('class_in_use', (say) => say.staff.classes.inUse(name, user), { field: 'classes' });
    await edit.trx.deleteFrom('tariffs').where('class', '=', code).execute();
  }
}
