import { sql, type Expression } from 'kysely';
import { cleanLine, fields } from '../../domain/fields';
import { plateKeyOf } from '../../domain/numbers';
import type { Scope } from '../core/access/actors';
import type { Context } from '../core/context';
import { anywhere, hydrantsIn, searchFor } from '../core/lookup/search';
import { asSearchKey, searchKeyOf } from '../core/lookup/spelling';

const holds = (stored: Expression<unknown>, text: string) => sql<boolean>`${stored} like ${anywhere(text)} escape '!'`;

/**
 * The `seq` of each request that was searched for. A whole mobile, number or plate is looked up in the whole history. Part of a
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
  const text = cleanLine(typed);
  const plate = db
    .selectFrom('tankers')
    .select('id')
    .where('plateKey', '=', plateKeyOf(fields.plateNo.clean(text)));
  const withTrips = found.unionAll(db.selectFrom('trips').select('requestSeq as seq').where('tankerId', 'in', plate));
  const key = searchKeyOf(text);
  if (isWhole || key === '') return withTrips;
  const plates = db
    .selectFrom('tankers')
    .select('id')
    .where(holds(sql`lower("plateKey")`, plateKeyOf(key) || '%'));
  // Looked up row by row: given a join, PostgreSQL reads every consumer.
  const name = sql`(select name from consumers where consumers.id = requests."consumerId")`;
  // Joined by tabs, which no search holds, so that a match stays within one of them.
  const words = sql`${name} || '\t' || "addressSnapshot" || '\t' || coalesce("driverName", '')`;
  return withTrips.unionAll(
    open.where((eb) => eb.or([holds(asSearchKey(words, text), key), eb('tankerId', 'in', plates)])),
  );
}
