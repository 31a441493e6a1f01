import { EmptyState } from '../../../components/feedback/EmptyState';
import { admin } from '../../../utils/strings/admin';
import { Page } from '../../shared/page/Page';

/** Stands in for a screen that has nothing to read, and is there only to change something. */
export function NotForAuditors() {
  return (
    <Page>
      <EmptyState picture="info" {...admin.readOnly} />
    </Page>
  );
}
