import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Loading } from '../../../components/feedback/Loading';
import { useStrings } from '../../../components/language/useStrings';
import { useIsOffline } from '../../../store/api/connectivity';
import type { Loadable } from '../../../store/cache/records';
import { errorText } from './errorText';

/** Stands in for data that is not here: it is loading, it failed, or there is no signal and no saved copy. */
export function LoadingOrError({ on: { error, refetch } }: { on: Loadable }) {
  const strings = useStrings();
  if (useIsOffline())
    return <EmptyState picture="offline" title={strings.offline.noSignal} body={strings.offline.nothingSaved} />;
  if (!error) return <Loading />;
  return (
    <EmptyState picture="alert" title={strings.failedToLoad} body={errorText(strings, error)}>
      <Button kind="secondary" label={strings.retry} onPress={refetch} />
    </EmptyState>
  );
}
