// What the user says of how a file is to be read, and the memory of it, since the same file comes again each month.
import { createHash } from 'node:crypto';
import type { ImportChoice, ImportReading } from '../../domain/schemas/imports';
import type { Database } from '../db/database';
import { invalid, Refusal } from '../refusal';
import type { Words } from '../words';
import { entriesOf, plainHeader, type Columns } from './columns';
import { isEncoding } from './text';

export interface Choice {
  /** A header by the title of its column. An empty one leaves the column unread. */
  columns: Record<string, string>;
  headerRow?: number;
  encoding?: string;
}

/** A file cannot be read until the user has chosen something. */
export class Undecided extends Refusal {
  constructor(
    readonly field: keyof ImportChoice,
    cause: (say: Words['imports']['choose']) => string,
    readonly reading: ImportReading,
  ) {
    super('invalid_input', (say) => cause(say.imports.choose), { field });
  }
}

export function readChoice({ column = [], headerRow, encoding }: ImportChoice, columns: Columns<string>): Choice {
  const titles = entriesOf(columns).map(([, { title }]) => title);
  const pairs = [column].flat().map((pair) => {
    const [named = '', ...header] = pair.split('=');
    const title = titles.find((one) => plainHeader(one) === plainHeader(named));
    if (!title || header.length === 0) throw invalid((say) => say.imports.choose.notPair(pair, titles), 'column');
    return [title, header.join('=').trim()] as const;
  });
  const twice = pairs.find(([title], at) => pairs.findIndex(([other]) => other === title) < at);
  if (twice) throw invalid((say) => say.imports.choose.twice(twice[0]), 'column');
  if (encoding !== undefined && !isEncoding(encoding))
    throw invalid((say) => say.imports.choose.notEncoding(encoding), 'encoding');
  return { columns: Object.fromEntries(pairs), headerRow, encoding };
}

/** The header's row is left out, since it is found again by its names. */
type Kept = Omit<Choice, 'headerRow'>;

/** The choices that were made for one `scope`, such as the register or one hydrant's fleet. */
export async function recallChoices({ db, transact }: Pick<Database, 'db' | 'transact'>, scope: string) {
  const rows = await db.selectFrom('importChoices').selectAll().execute();
  const kept = new Map(rows.map(({ headers, choice }) => [headers, JSON.parse(choice) as Kept]));
  const keyOf = (labels: string[]): string =>
    createHash('sha256')
      .update(JSON.stringify([scope, labels.map(plainHeader)]))
      .digest('base64url');

  return {
    encodings: [...new Set([...kept.values()].flatMap(({ encoding }) => encoding ?? []))],
    find: (labels: string[]): Kept | undefined => (kept.size > 0 ? kept.get(keyOf(labels)) : undefined),
    async keep(labels: string[], { columns, encoding }: Kept): Promise<void> {
      const headers = keyOf(labels);
      const choice = JSON.stringify({ columns, encoding: encoding ?? kept.get(headers)?.encoding });
      await transact((trx) =>
        trx
          .insertInto('importChoices')
          .values({ headers, choice })
          .onConflict((same) => same.column('headers').doUpdateSet({ choice }))
          .execute(),
      );
    },
  };
}

export type Remembered = Pick<Awaited<ReturnType<typeof recallChoices>>, 'encodings' | 'find'>;
