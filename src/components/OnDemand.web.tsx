import { useEffect, useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Loading, Placard } from './states';
import { useStrings } from './useStrings';

interface Props<Module> {
  /** A dynamic import. It must be the same function on every render. */
  load(): Promise<Module>;
  failure: string;
  children(module: Module): ReactNode;
}

/** Code that a browser fetches only when it is shown. A failure to fetch it can be tried again. */
export function OnDemand<Module extends object>({ load, failure, children }: Props<Module>) {
  const strings = useStrings();
  const [loaded, setLoaded] = useState<Module | 'failed'>();
  useEffect(() => {
    if (!loaded) load().then(setLoaded, () => setLoaded('failed'));
  }, [load, loaded]);

  if (!loaded) return <Loading />;
  if (loaded !== 'failed') return children(loaded);
  return (
    <Placard picture={null} title={failure}>
      <Button kind="secondary" label={strings.retry} onPress={() => setLoaded(undefined)} />
    </Placard>
  );
}
