// Each is fetched only for its role, so that a resident's browser downloads none of these screens.
import type { ReactNode } from 'react';
import { OnDemand } from '../../components/OnDemand.web';
import { Screen } from '../../components/Screen';
import { useStrings } from '../../components/useStrings';

function onDemand<Props extends object>(load: () => Promise<{ Root(props: Props): ReactNode }>) {
  return function App(props: Props) {
    return (
      <Screen isList>
        <OnDemand load={load} failure={useStrings().failedToLoad}>
          {({ Root }) => <Root {...props} />}
        </OnDemand>
      </Screen>
    );
  };
}

export const AdminApp = onDemand(async () => ({ Root: (await import('../admin/AdminRoot')).AdminRoot }));
export const StaffApp = onDemand(async () => ({ Root: (await import('./StaffRoot')).StaffRoot }));
