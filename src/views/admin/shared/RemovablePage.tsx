import type { ReactNode } from 'react';
import { useLeaveGuard } from '../../shared/forms/useLeaveGuard';
import { Page } from '../../shared/page/Page';
import { useAction } from '../../shared/page/useAction';
import { RemoveButton, type Removal } from './SaveOrRemove';

/** A record that cannot be edited, only removed. */
export function RemovablePage({ removal, children }: { removal: Removal; children: ReactNode }) {
  const action = useAction();
  const leave = useLeaveGuard(undefined);
  return (
    <Page error={action.error} footer={<RemoveButton form={{ ...action, leave }} removal={removal} />}>
      {children}
    </Page>
  );
}
