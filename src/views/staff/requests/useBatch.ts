import { useEffect, useState } from 'react';
import type { BulkResult } from '../../../../domain/schemas/admin';
import { useActOnMany } from '../../../store/queries/bulk';
import { useFollowedRequests } from '../../../store/queries/requests';
import { holdSelection, select, useSelection } from '../../../store/ui/selection';
import type { KnownRequest } from '../../../utils/format/timeline';
import { isMoved, type Move } from '../../../utils/records/moves';

/**
 * The requests of a bulk form, and what has become of each. They are the list's ticks until the form is first sent.
 * The ticks end there, and the form keeps those requests for any further try.
 */
export function useBatch(action: Move['action']) {
  const ticked = useSelection((selection) => selection.ticked);
  const [taken, setTaken] = useState<KnownRequest[]>();
  const [result, setResult] = useState<BulkResult>({ done: [], refused: [] });
  /** What was last asked of each request that was sent. */
  const [asked, setAsked] = useState(new Map<string, Move>());
  const actOnMany = useActOnMany(action);
  useEffect(() => (taken ? undefined : holdSelection()), [taken]);

  const all = taken ?? ticked;
  const latest = new Map(useFollowedRequests(all.map(({ id }) => id)).map((request) => [request.id, request]));
  const answered = new Set(result.done);
  const refusals = new Map(result.refused.map((refusal) => [refusal.id, refusal]));

  function stateOf(seen: KnownRequest): 'done' | 'refused' | 'changed' | 'open' {
    if (answered.has(seen.id)) return 'done';
    if (refusals.get(seen.id)?.code === 'changed') return 'refused';
    const now = latest.get(seen.id) ?? seen;
    if (now.version === seen.version) return 'open';
    // Where the answer was lost, the news of the change shows what happened.
    const move = asked.get(seen.id);
    return move && isMoved(now, move) ? 'done' : 'changed';
  }
  const inState = (state: ReturnType<typeof stateOf>) => all.filter((request) => stateOf(request) === state);

  async function send(requests: KnownRequest[], move: Move, fields: object): Promise<void> {
    if (!taken) select([]);
    setTaken(all);
    setAsked(new Map([...asked, ...requests.map(({ id }) => [id, move] as const)]));
    const { done, refused } = await actOnMany({ requests, fields });
    const sent = new Set(requests.map(({ id }) => id));
    setResult({
      done: [...result.done, ...done],
      refused: [...result.refused.filter(({ id }) => !sent.has(id)), ...refused],
    });
  }

  return {
    send,
    all,
    open: inState('open'),
    changed: inState('changed'),
    done: inState('done'),
    refused: all.flatMap(({ id, requestNo }) => {
      const refusal = refusals.get(id);
      return refusal ? { requestNo, message: refusal.message } : [];
    }),
  };
}
