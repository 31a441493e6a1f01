import { useContext, useEffect, useRef } from 'react';
import { IsBesideContext } from '../../../components/layout/SplitView';
import { useQueueOrder } from '../../../store/ui/queue';
import { useOpen, useOpenId } from '../../navigation/panels';

/** What follows an action on a request: beside the queue the next one opens, and anywhere else `otherwise` runs. */
export function useMoveOn(id: string, otherwise?: () => void): () => void {
  const open = useOpen();
  const openId = useOpenId();
  const isBeside = useContext(IsBesideContext);
  // Noted while it is listed, since the news of the action can take it off the list before the answer comes.
  const others = useRef<string[]>([]);
  useEffect(() => {
    function note({ ids }: { ids: string[] }): void {
      const index = ids.indexOf(id);
      if (index >= 0) others.current = [...ids.slice(index + 1), ...ids.slice(0, index)];
    }
    note(useQueueOrder.getState());
    return useQueueOrder.subscribe(note);
  }, [id]);

  return () => {
    const next = others.current.find((other) => useQueueOrder.getState().ids.includes(other));
    if (next && isBeside && openId === id) open('Request', { id: next, after: id });
    else otherwise?.();
  };
}
