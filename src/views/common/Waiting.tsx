import { Button } from '../../components/Button';
import { Loading, Placard } from '../../components/states';
import { useIsOffline } from '../../store/connectivity';
import type { Loadable } from '../../store/records';
import { strings } from '../../utils/strings';

/** Stands in for data that is not here: it is loading, it failed, or there is no signal and no saved copy. */
export function Waiting({ on: { error, refetch } }: { on: Loadable }) {
  if (useIsOffline())
    return <Placard picture="offline" title={strings.offline.noSignal} body={strings.offline.nothingSaved} />;
  if (!error) return <Loading />;
  return (
    <Placard picture="alert" title={strings.failedToLoad} body={error.message}>
      <Button kind="secondary" label={strings.retry} onPress={refetch} />
    </Placard>
  );
}
