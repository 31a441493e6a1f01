import { useEffect, useRef, useState } from 'react';
import { SECOND } from '../../../../domain/time';
import { useStrings } from '../../../components/language/useStrings';
import type { ApiError } from '../../../store/api/apiError';
import type { Strings } from '../../../utils/strings';
import { errorText } from './errorText';

/**
 * Runs a screen's calls one at a time, and holds the last one's failure for as long as it is true: until the next try,
 * the end of its wait, or a newer `version` of the record than the one that it was about.
 */
export function useAction(version?: number) {
  const strings = useStrings();
  const [running, setRunning] = useState<string>();
  const [failed, setFailed] = useState<{ error: ApiError; version?: number; strings: Strings }>();
  const isRunning = useRef(false);

  const retryAfter = failed?.error.retryAfter;
  useEffect(() => {
    const timer = retryAfter === undefined ? undefined : setTimeout(() => setFailed(undefined), retryAfter * SECOND);
    return () => clearTimeout(timer);
  }, [failed, retryAfter]);

  /** `name` tells which of a screen's buttons is busy. */
  async function run(work: () => Promise<unknown>, name = ''): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunning(name);
    setFailed(undefined);
    await work().catch((error: ApiError) => setFailed({ error, version: error.version ?? version, strings }));
    isRunning.current = false;
    setRunning(undefined);
  }

  const isOutdated = version !== undefined && version > (failed?.version ?? version);
  const failure = isOutdated ? undefined : failed?.error;
  return {
    run,
    running,
    isBusy: running !== undefined,
    failure,
    // The service worded it in the language of the time.
    error: failure && failed?.strings === strings ? errorText(strings, failure) : undefined,
    clear: () => setFailed(undefined),
  };
}
