import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './dialect';
import { kept } from './kept';
import type { Db } from './tables';

class Blank {
  constructor(readonly name: string) {}
}

const isShape = (value: unknown): boolean => value === undefined || typeof value === 'boolean';

/**
 * A query that is turned into SQL once, for the hottest paths, where building it costs as much as running it.
 * `build` may branch on a value that is a boolean or undefined. Every other value reaches it as a blank, which it
 * must only pass on.
 */
export function compiledOnce<Values extends object, Row>(build: (db: Db, values: Values) => Compilable<Row>) {
  const byDatabase = new WeakMap<Db, Map<string, CompiledQuery<Row>>>();

  function compiled(db: Db, values: Values): CompiledQuery<Row> {
    const entries = Object.entries(values);
    const shape = entries.map(([name, value]) => (isShape(value) ? `${name}=${value}` : name)).join();
    const byShape = kept(byDatabase, db, () => new Map());
    return kept(byShape, shape, () => {
      const blanks = entries.map(([name, value]) => [name, isShape(value) ? value : new Blank(name)]);
      return build(db, Object.fromEntries(blanks) as Values).compile();
    });
  }

  /** Inside a transaction, pass its handle. */
  return async ({ db }: Database, values: Values, trx: Db = db): Promise<Row[]> => {
    const query = compiled(db, values);
    const parameters = query.parameters.map((value) =>
      value instanceof Blank ? values[value.name as keyof Values] : value,
    );
    return (await trx.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
