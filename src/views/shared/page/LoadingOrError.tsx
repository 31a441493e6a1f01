import { Button } from '../../../components/controls/Button';
import { Loading, Placard } from '../../../components/feedback/EmptyState';
import { useStrings } from '../../../components/language/useStrings';
import { useIsOffline } from '../../../store/api/connectivity';
import type { Loadable } from '../../../store/cache/records';
import { errorText } from './errorText';

/** Stands in for data that is not here: it is loading, it failed, or there is no signal and no saved copy. */
export function Waiting({ on: { error, refetch } }: { on: Loadable }) {
  const strings = useStrings();
  if (useIsOffline())
    return <Placard picture="offline" title={strings.offline.noSignal} body={strings.offline.nothingSaved} />;
  if (!error) return <Loading />;
  return (
    <Placard picture="alert" title={strings.failedToLoad} body={errorText(strings, error)}>
      <Button kind="secondary" label={strings.retry} onPress={refetch} />
    </Placard>
  );
}
