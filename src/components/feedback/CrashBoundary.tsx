import { Component, type ReactNode } from 'react';
import { Button } from '../controls/Button';
import { Screen } from '../layout/Screen';
import { Placard } from './EmptyState';
import { useStrings } from '../language/useStrings';

interface Props {
  /** Clears whatever may have caused the fault, before the screens are drawn again. */
  onRestart(): void;
  children: ReactNode;
}

/** Stands in for the app when a screen throws, which would otherwise leave it blank. */
export class ErrorBoundary extends Component<Props, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    const restart = (): void => {
      this.props.onRestart();
      this.setState({ hasFailed: false });
    };
    return <Crashed onRestart={restart} />;
  }
}

function Crashed({ onRestart }: Pick<Props, 'onRestart'>) {
  const strings = useStrings();
  return (
    <Screen>
      <Placard picture="alert" title={strings.crash.title} body={strings.crash.body}>
        <Button label={strings.crash.restart} onPress={onRestart} />
      </Placard>
    </Screen>
  );
}
