import { lazy, Suspense, useDeferredValue, useState, type ComponentType } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import type { Strings } from '../../utils/strings';
import { Button } from '../controls/Button';
import { useStrings } from '../language/useStrings';
import { EmptyState } from './EmptyState';
import { Loading } from './Loading';

interface Options {
  failure(strings: Strings): string;
  /** Nothing typed would be lost, so a second failure loads the page afresh. */
  mayReload?: boolean;
}

class LoadError extends Error {}

/** A component whose code is fetched when it is first shown. A failure to fetch it can be tried again. */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  { failure, mayReload }: Options,
): ComponentType<Props> {
  let loaded: ComponentType<Props> | undefined;

  async function fetchComponent() {
    try {
      loaded = await load();
      return { default: loaded };
    } catch (cause) {
      throw new LoadError('A file could not be fetched', { cause });
    }
  }

  // `lazy` remembers a failure for good, so each try gets its own.
  const newTry = () => loaded ?? lazy(fetchComponent);

  function Failed({ error, resetErrorBoundary }: FallbackProps) {
    const strings = useStrings();
    // A fault in the component itself is for the app's own boundary.
    if (!(error instanceof LoadError)) throw error;
    return (
      <EmptyState picture={null} title={failure(strings)}>
        <Button kind="secondary" label={strings.retry} onPress={resetErrorBoundary} />
      </EmptyState>
    );
  }

  return function OnDemand(props) {
    const [Component, setComponent] = useState<ComponentType<Props>>(newTry);
    // React shows a fallback for at least 300 ms, even for a file that is in the cache. A deferred render skips it.
    const hasStarted = useDeferredValue(true, loaded !== undefined);
    function retry(): void {
      setComponent(newTry);
      // An older browser never asks twice for a file that failed, and an upgrade renames the files.
      if (mayReload) load().catch(() => navigator.onLine && location.reload());
    }
    return (
      <ErrorBoundary FallbackComponent={Failed} onReset={retry}>
        <Suspense fallback={<Loading />}>{hasStarted ? <Component {...props} /> : <Loading />}</Suspense>
      </ErrorBoundary>
    );
  };
}
