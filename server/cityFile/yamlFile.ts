import { isNode, LineCounter, parseDocument, visit } from 'yaml';
import type * as z from 'zod';
import { limits } from '../../domain/limits';
import { Fault } from '../refusal';
import { readText } from './readText';

export interface Problem {
  path: PropertyKey[];
  message: string;
}

const MOST_PROBLEMS_SHOWN = 20;
const shapeNames: Record<string, string> = { array: 'a list, with "- " before each item', object: 'keys with values' };

const wrongShape: z.core.$ZodErrorMap = (issue) => {
  if (issue.code !== 'invalid_type') return undefined;
  return issue.input == null ? 'is missing' : `must be ${shapeNames[issue.expected] ?? 'a single value'}`;
};

/** Spells a path as people would find it, such as `hydrants > nipa > tariffs > 2 > perKm`. */
function entryName(root: unknown, path: PropertyKey[]): string {
  let value = root as Record<PropertyKey, unknown> | undefined;
  const steps = path.map((step) => {
    value = value?.[step] as typeof value;
    if (typeof step !== 'number') return String(step);
    return [value?.code, value?.name, value?.text].find((name) => name && typeof name === 'string') ?? step + 1;
  });
  return steps.join(' > ') || 'the file';
}

/** Unquoted, these stand for no value. */
export const meansNothing = (value: unknown): boolean => /^(~|null)$/i.test(String(value));

function parse(file: string, text: string) {
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { schema: 'failsafe', merge: true, lineCounter, prettyErrors: false });
  return { document, at: (offset = 0): string => `${file}:${lineCounter.linePos(offset).line}` };
}

function valuesOf(file: string, text: string): unknown {
  const { document, at } = parse(file, text);
  const [syntaxError] = document.errors;
  if (syntaxError) throw new Fault(`${at(syntaxError.pos[0])}: this is not valid YAML. ${syntaxError.message}.`);

  visit(document, {
    Scalar(key, scalar) {
      const { type, comment, range, value } = scalar;
      if (type !== 'PLAIN') return;
      // YAML would quietly read "Hydrant #2" as "Hydrant".
      if (/^\d/.test(comment ?? '')) {
        throw new Fault(`${at(range?.[0])}: "${value} #${comment}": # starts a comment, so put the text in quotes.`);
      }
      if (key !== 'key' && meansNothing(value)) scalar.value = null;
    },
  });

  try {
    return document.toJS({ maxAliasCount: 10_000 });
  } catch (error) {
    throw new Fault(`${file}: this is not valid YAML. ${(error as Error).message}.`);
  }
}

/** It parses the text again, since the parsed document is too large to keep while a zone file is read. */
function refusal(file: string, text: string, root: unknown, problems: Problem[]): Fault {
  const { document, at } = parse(file, text);
  const offsetOf = (path: PropertyKey[]): number | undefined => {
    const node = document.getIn(path, true);
    return isNode(node) ? node.range?.[0] : path.length > 0 ? offsetOf(path.slice(0, -1)) : undefined;
  };
  const lines = problems
    .slice(0, MOST_PROBLEMS_SHOWN)
    .map(({ path, message }) => `${at(offsetOf(path))}: ${entryName(root, path)}: ${message}`);
  if (problems.length > lines.length) lines.push(`and ${problems.length - lines.length} more`);
  return new Fault(lines.join('\n'));
}

/** Reads and checks a YAML file. `refuse` words further problems the same way: file, line, entry and cause. */
export async function readYamlFile<T>(
  file: string,
  schema: z.ZodType<T>,
): Promise<{ data: T; refuse(problems: Problem[]): Fault }> {
  // Text pasted from a web page or a chat is often indented with no-break spaces.
  const text = (await readText(file, limits.cityFileBytes)).replace(/\u00a0/g, ' ').replace(/\r\n?/g, '\n');
  const root = valuesOf(file, text);
  if (root == null || root === '') throw new Fault(`${file}: it is empty.`);

  const refuse = (problems: Problem[]): Fault => refusal(file, text, root, problems);
  const result = schema.safeParse(root, { error: wrongShape });
  if (!result.success) throw refuse(result.error.issues);
  return { data: result.data, refuse };
}
