import type { Grouping } from '../../domain/schemas/report';
import type { Context } from '../core/context';
import { hydrantRef } from '../core/loadedCity/city';

interface Named {
  name: string;
  detail?: string;
}

async function storedNames(
  { db, dialect }: Context,
  by: Grouping,
  keys: string[],
): Promise<(Named & { id: string })[]> {
  const among = dialect.isAmong('id', keys);
  if (by === 'driver') return db.selectFrom('drivers').select(['id', 'name', 'phone as detail']).where(among).execute();
  if (by === 'clerk') return db.selectFrom('staff').select(['id', 'name']).where(among).execute();
  if (by === 'tanker') return db.selectFrom('tankers').select(['id', 'plateNo as name']).where(among).execute();
  return db.selectFrom('consumers').select(['id', 'name', 'consumerNo as detail']).where(among).execute();
}

/** What to call each of a report's keys. */
export async function namesOf(ctx: Context, by: Grouping, keys: string[]): Promise<(key: string) => Named> {
  const { city } = ctx;
  if (by === 'day' || by === 'owner') return (key) => ({ name: key });
  if (by === 'hydrant') return (key) => ({ name: hydrantRef(city, key).name });
  if (by === 'class') return (key) => ({ name: city.classes.find(({ code }) => code === key)?.name ?? key });
  const names = new Map((await storedNames(ctx, by, keys)).map(({ id, ...named }) => [id, named]));
  return (key) => names.get(key) ?? { name: '' };
}

export const byName = (a: Named, b: Named): number =>
  a.name.localeCompare(b.name, 'en', { numeric: true }) || (a.detail ?? '').localeCompare(b.detail ?? '');
