import { sql } from 'kysely';
import { cleanLine } from '../../domain/fields';
import { asciiDigits, plateKeyOf } from '../../domain/numbers';
import type { Context } from '../core/context';
import { hydrantsIn, searchFor } from '../core/search';
import type { Scope } from '../core/who';

/** As a pattern that holds the text anywhere, with its own % and _ made plain. */
const anywhere = (text: string): string => `%${text.replace(/[!%_]/g, '!$&')}%`;

const holds = (column: string, text: string) =>
  sql<boolean>`lower(${sql.ref(column)}) like lower(${anywhere(text)}) escape '!'`;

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
    .where(holds('plateKey', plateKeyOf(asciiDigits(text)) || '%'));
  return found.unionAll(
    open
      .innerJoin('consumers', 'consumers.id', 'consumerId')
      .where((eb) =>
        eb.or([
          ...['name', 'addressSnapshot', 'driverName'].map((column) => holds(column, text)),
          eb('tankerId', 'in', plates),
        ]),
      ),
  );
}
