import { sql, type Expression } from 'kysely';
import { cleanLine } from '../../domain/fields';
import { asciiDigits, plateKeyOf } from '../../domain/numbers';
import type { Scope } from '../core/access/actors';
import type { Context } from '../core/context';
import { hydrantsIn, searchFor } from '../core/lookup/search';

/** As a pattern that holds the text anywhere, with its own % and _ made plain. */
const anywhere = (text: string): string => `%${text.replace(/[!%_]/g, '!$&')}%`;

const holds = (column: Expression<unknown>, text: string) =>
  sql<boolean>`lower(${column}) like lower(${anywhere(text)}) escape '!'`;

/**
 * The `seq` of each request that was searched for. A whole mobile or number is looked up in the whole history. Part of a
 * name, an address, a plate or a driver is looked for only among open requests, which are few enough to read through.
 */
export function requestsFound(ctx: Context, { hydrantId, consumerId }: Scope, typed: string) {
  const { db } = ctx;
  const { consumers, requestSeq, mobile, isWhole } = searchFor(ctx, typed);
  const requests = db.selectFrom('requests').select('seq');
  const found = requests.where('consumerId', 'in', consumers).unionAll(requests.where('seq', '=', requestSeq));
  const hydrants = hydrantsIn(db, hydrantId);
  const open = requests.where('hydrantId', 'in', hydrants).where('closedAt', 'is', null);
  if (consumerId !== undefined) return found;
  if (mobile) return found.unionAll(open.where('driverPhone', '=', mobile));
  if (isWhole) return found;

  const text = cleanLine(typed);
  const plates = db
    .selectFrom('tankers')
    .select('id')
    .where(holds(sql.ref('plateKey'), plateKeyOf(asciiDigits(text)) || '%'));
  // Looked up row by row: given a join, PostgreSQL reads every consumer.
  const name = sql`(select name from consumers where consumers.id = requests."consumerId")`;
  const columns = [name, sql.ref('addressSnapshot'), sql.ref('driverName')];
  return found.unionAll(
    open.where((eb) => eb.or([...columns.map((column) => holds(column, text)), eb('tankerId', 'in', plates)])),
  );
}
