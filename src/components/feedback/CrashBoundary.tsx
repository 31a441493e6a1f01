import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Button } from '../controls/Button';
import { useStrings } from '../language/useStrings';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

interface Props {
  /** Clears whatever may have caused the fault, before the screens are drawn again. */
  onRestart(): void;
  children: ReactNode;
}

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const text = useStrings().crash;
  return (
    <Screen>
      <EmptyState picture="alert" title={text.title} body={text.body}>
        <Button label={text.restart} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}

/** Stands in for the app when a screen throws, which would otherwise leave it blank. */
export function CrashBoundary({ onRestart, children }: Props) {
  return (
    <ErrorBoundary FallbackComponent={Crashed} onReset={onRestart}>
      {children}
    </ErrorBoundary>
  );
}
