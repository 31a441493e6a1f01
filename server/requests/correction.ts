// Mending the words that lead a driver to the gate. The pin and the price stay.
import { limits } from '../../domain/limits';
import type { CorrectionInput } from '../../domain/schemas/request';
import type { Viewer } from '../core/access/actors';
import { holdsAlready } from '../core/writes/versions';
import type { Db } from '../db/tables';
import { invalid, Refusal } from '../refusal';
import type { Change } from './change';

async function checkCorrectionLeft(trx: Db, requestSeq: number): Promise<void> {
  const earlier = await trx
    .selectFrom('events')
    .select('seq')
    .where((eb) => eb.and({ requestSeq, action: 'correct', by: 'consumer' }))
    .execute();
  if (earlier.length >= limits.corrections) throw new Refusal('correction_limit', (say) => say.booking.correctionLimit);
}

export function correction(viewer: Viewer, { addressText, note, version, consumerId }: CorrectionInput): Change {
  if (addressText === undefined && note === undefined)
    throw invalid((say) => say.input.missing('addressText'), 'addressText');
  const words = { addressSnapshot: addressText, note };
  return {
    version,
    consumerId,
    isConsumersAct: true,
    isDone: (request) => request.closedAt === null && holdsAlready(request, words),
    async prepare(trx, { seq }) {
      if (viewer.role === 'consumer') await checkCorrectionLeft(trx, seq);
      return words;
    },
    details: (after, before) => ({
      ...(after.addressSnapshot !== before.addressSnapshot && { addressText, oldAddressText: before.addressSnapshot }),
      ...(after.note !== before.note && { note, oldNote: before.note }),
    }),
  };
}
