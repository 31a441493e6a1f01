import { useEffect, useEffectEvent, useRef } from 'react';
import type { ApiError } from '../../../store/api/apiError';

interface Form {
  failure: ApiError | undefined;
  isBusy: boolean;
  getValues(): object;
}

/**
 * After a lost answer, the record can turn up looking as the form would have left it. If the user has changed nothing
 * since, this sends the form again: the service takes that as a repeat, and the form ends as it does after any save.
 */
export function useFinishWhenSaved(
  { failure, isBusy, getValues }: Form,
  looksSaved: boolean,
  send: () => unknown,
): void {
  const unanswered = useRef<string>(undefined);
  // Where the repeat is lost too, the next try is the user's.
  const repeated = useRef<string>(undefined);
  const isLost = failure?.code === 'offline';
  const follow = useEffectEvent(() => {
    const values = JSON.stringify(getValues());
    if (isLost) unanswered.current ??= values;
    if (isBusy) unanswered.current = undefined;
    if (!looksSaved || unanswered.current !== values || repeated.current === values) return;
    repeated.current = values;
    send();
  });
  useEffect(() => follow(), [isLost, isBusy, looksSaved]);
}
