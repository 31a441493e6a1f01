import fastJson, { type Schema } from 'fast-json-stringify';
import * as z from 'zod';

const compiled = new WeakMap<z.ZodType, (answer: unknown) => string>();

/** Whatever a response schema does not name is left out of the answer. Each is compiled once, when it is first needed. */
export const serializerCompiler =
  ({ schema }: { schema: z.ZodType }) =>
  (answer: unknown): string => {
    // OpenAPI's form of "or null" is the fast one.
    const serialize =
      compiled.get(schema) ??
      fastJson(z.toJSONSchema(schema, { target: 'openapi-3.0', unrepresentable: 'any' }) as Schema);
    compiled.set(schema, serialize);
    return serialize(answer);
  };
