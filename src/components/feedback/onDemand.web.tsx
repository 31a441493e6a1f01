import { useEffect, useState, type ReactNode } from 'react';
import type { Chunk } from '../../utils/chunk';
import { Button } from '../controls/Button';
import { Loading, Placard } from './EmptyState';
import { useStrings } from '../language/useStrings';

interface Props<Module> {
  chunk: Chunk<Module>;
  failure: string;
  /** Nothing typed would be lost, so a second failure loads the page afresh. */
  mayReload?: boolean;
  children(module: Module): ReactNode;
}

/** Fetches a chunk when it is first shown. A failure to fetch it can be tried again. */
export function OnDemand<Module extends object>({ chunk, failure, mayReload, children }: Props<Module>) {
  const strings = useStrings();
  const [loaded, setLoaded] = useState<Module | 'failed' | undefined>(() => chunk.module);
  useEffect(() => {
    if (!loaded) chunk.load().then(setLoaded, () => setLoaded('failed'));
  }, [chunk, loaded]);

  function retry(): void {
    setLoaded(undefined);
    // An older browser never asks twice for a file that failed, and an upgrade renames the files.
    if (mayReload) chunk.load().catch(() => navigator.onLine && location.reload());
  }

  if (!loaded) return <Loading />;
  if (loaded !== 'failed') return children(loaded);
  return (
    <Placard picture={null} title={failure}>
      <Button kind="secondary" label={strings.retry} onPress={retry} />
    </Placard>
  );
}
