import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './dialect';
import type { Db } from './tables';

class Blank {
  constructor(readonly name: PropertyKey) {}
}

/**
 * A query that is turned into SQL once, for the hottest paths, where building it costs as much as running it.
 * `build` gets blanks in place of its values, so it must only pass them on and never look at them.
 */
export function compiledOnce<Values extends object, Row>(build: (db: Db, values: Values) => Compilable<Row>) {
  const byDatabase = new WeakMap<Db, CompiledQuery<Row>>();
  const blanks = new Proxy({} as Values, { get: (_target, name) => new Blank(name) });

  /** Answers with the first row. Inside a transaction, pass its handle. */
  return async ({ db }: Database, values: Values, trx: Db = db): Promise<Row | undefined> => {
    const query = byDatabase.get(db) ?? build(db, blanks).compile();
    byDatabase.set(db, query);
    const parameters = query.parameters.map((value) =>
      value instanceof Blank ? values[value.name as keyof Values] : value,
    );
    return (await trx.executeQuery<Row>({ ...query, parameters })).rows[0];
  };
}
