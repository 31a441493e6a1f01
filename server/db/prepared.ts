// Building a statement costs more than running it, so the busiest are built once, with slots for their values.
import { sql, type CompiledQuery, type Expression, type RawBuilder } from 'kysely';

/** Text, a number or null fills a slot. Anything else shapes the statement, and so reaches its builder as it is. */
type Filler = string | number | null;
export type Slots<Values> = {
  [Name in keyof Values]:
    | Exclude<Values[Name], Filler>
    | ([Extract<Values[Name], Filler>] extends [never] ? never : Expression<Extract<Values[Name], Filler>>);
};

class Slot {
  constructor(readonly name: string) {}
}

export const slot = <T>(name: string): RawBuilder<T> => sql<T>`${new Slot(name)}`;

export function filled<R>(query: CompiledQuery<R>, values: object): CompiledQuery<R> {
  const fill = (value: unknown) => (value instanceof Slot ? values[value.name as keyof object] : value);
  return { ...query, parameters: query.parameters.map(fill) };
}

const fills = (value: unknown): boolean => value === null || typeof value === 'string' || typeof value === 'number';

/** Keeps what each builder compiles to, for each shape of its values. One that is given an expression is not kept. */
export function statementCache<Compiled>() {
  const builders = new WeakMap<object, Map<string, Compiled>>();
  return <Values extends object>(builder: object, values: Values, compile: (slots: Slots<Values>) => Compiled) => {
    const entries = Object.entries(values);
    const shape = entries.map(([name, value]) => (fills(value) ? name : `${name}=${value}`)).join();
    const shapes = builders.get(builder) ?? new Map<string, Compiled>();
    const known = shapes.get(shape);
    if (known) return known;
    const slots = entries.map(([name, value]) => [name, fills(value) ? slot(name) : value]);
    const compiled = compile(Object.fromEntries(slots) as Slots<Values>);
    if (entries.every(([, value]) => fills(value) || typeof value !== 'object'))
      builders.set(builder, shapes.set(shape, compiled));
    return compiled;
  };
}
