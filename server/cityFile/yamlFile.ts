import { isNode, LineCounter, parseDocument, visit } from 'yaml';
import type { z } from 'zod';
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

/** Reads and checks a YAML file. `refuse` words further problems the same way: file, line, entry and cause. */
export async function readYamlFile<T>(
  file: string,
  schema: z.ZodType<T>,
): Promise<{ data: T; refuse(problems: Problem[]): Fault }> {
  const lineCounter = new LineCounter();
  // Text pasted from a web page or a chat is often indented with no-break spaces.
  const text = (await readText(file, limits.cityFileBytes)).replace(/\u00a0/g, ' ').replace(/\r\n?/g, '\n');
  const document = parseDocument(text, { schema: 'failsafe', merge: true, lineCounter, prettyErrors: false });
  const at = (offset = 0): string => `${file}:${lineCounter.linePos(offset).line}`;
  const [syntaxError] = document.errors;
  if (syntaxError) throw new Fault(`${at(syntaxError.pos[0])}: this is not valid YAML. ${syntaxError.message}.`);

  // YAML would quietly read "Hydrant #2" as "Hydrant".
  visit(document, {
    Scalar(_key, { type, comment, range, value }) {
      if (type !== 'PLAIN' || !/^\d/.test(comment ?? '')) return;
      throw new Fault(`${at(range?.[0])}: "${value} #${comment}": # starts a comment, so put the text in quotes.`);
    },
  });

  let root: unknown;
  try {
    root = document.toJS({
      maxAliasCount: 10_000,
      reviver: (_key, value) => (typeof value === 'string' && /^(~|null)$/i.test(value) ? null : value),
    });
  } catch (error) {
    throw new Fault(`${file}: this is not valid YAML. ${(error as Error).message}.`);
  }

  if (root == null || root === '') throw new Fault(`${file}: it is empty.`);

  const offsetOf = (path: PropertyKey[]): number | undefined => {
    const node = document.getIn(path, true);
    return isNode(node) ? node.range?.[0] : path.length > 0 ? offsetOf(path.slice(0, -1)) : undefined;
  };
  const refuse = (problems: Problem[]): Fault => {
    const lines = problems
      .slice(0, MOST_PROBLEMS_SHOWN)
      .map(({ path, message }) => `${at(offsetOf(path))}: ${entryName(root, path)}: ${message}`);
    if (problems.length > lines.length) lines.push(`and ${problems.length - lines.length} more`);
    return new Fault(lines.join('\n'));
  };

  const result = schema.safeParse(root, { error: wrongShape });
  if (!result.success) throw refuse(result.error.issues);
  return { data: result.data, refuse };
}
