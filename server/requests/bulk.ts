import { setImmediate } from 'node:timers/promises';
import type { BulkInput, BulkResult } from '../../domain/schemas/admin';
import { forbidden, type Viewer } from '../core/access/actors';
import { may } from '../core/access/roles';
import type { ServiceContext } from '../core/context';
import { validated } from '../http/errors';
import { Refusal } from '../refusal';
import { actionTable } from './actionTable';
import { changeRequest, type Change } from './change';

/** Acts on each request in its own transaction, in the order given, so the first get the last places of a day. */
export async function actOnMany(ctx: ServiceContext, viewer: Viewer, input: BulkInput): Promise<BulkResult> {
  const { action, ids, versions } = input;
  if (!may(viewer, `requests.${action}`)) throw forbidden(viewer);
  const { body: schema, changeFor } = actionTable[action];
  const body = validated(schema, input) as object;
  // Accepting may ask for a route, which must not be waited for 200 times over.
  const changes = await Promise.all(
    ids.map((id, index) => changeFor({ ...body, version: versions?.[index] }, { ctx, viewer, id })),
  );

  const result: BulkResult = { done: [], refused: [] };
  for (const [index, id] of ids.entries()) {
    try {
      await changeRequest(ctx, viewer, id, action, changes[index] as Change);
      result.done.push(id);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      result.refused.push({ id, code: error.code, message: error.message });
    }
    // SQLite answers without yielding to the event loop, so other calls get their turn here.
    await setImmediate();
  }
  return result;
}
