import { OnDemand } from '../../components/OnDemand.web';
import { Screen } from '../../components/Screen';
import { useStrings } from '../../components/useStrings';

const load = () => import('../admin/AdminRoot');

/** Fetched only for an administrator, so that a resident's browser downloads none of these screens. */
export function AdminApp() {
  return (
    <Screen isList>
      <OnDemand load={load} failure={useStrings().failedToLoad}>
        {({ AdminRoot }) => <AdminRoot />}
      </OnDemand>
    </Screen>
  );
}
