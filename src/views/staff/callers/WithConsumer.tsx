import { Fragment, type ReactNode } from 'react';
import type { ConsumerRecord } from '../../../../domain/schemas/account';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useStrings } from '../../../components/language/useStrings';
import { useConsumerRecord } from '../../../store/queries/consumers';
import { LoadingPage, Page } from '../../shared/page/Page';

/** A form about a consumer, once their record has loaded. Nothing typed for one is kept for another. */
export function WithConsumer({ id = '', children }: { id?: string; children(consumer: ConsumerRecord): ReactNode }) {
  const strings = useStrings();
  const loaded = useConsumerRecord(id);
  if (!loaded.data) return <LoadingPage on={loaded} />;
  if (!loaded.data.isDeleted) return <Fragment key={id}>{children(loaded.data)}</Fragment>;
  return (
    <Page>
      <EmptyState picture="user" title={strings.consumers.deleted} />
    </Page>
  );
}
