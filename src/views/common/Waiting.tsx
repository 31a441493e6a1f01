import { Button } from '../../components/Button';
import { Loading, Placard } from '../../components/states';
import { useStrings } from '../../components/useStrings';
import { useIsOffline } from '../../store/connectivity';
import type { Loadable } from '../../store/records';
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
