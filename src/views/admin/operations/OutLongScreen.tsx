import { EmptyState } from '../../../components/feedback/EmptyState';
import { useRequests } from '../../../store/queries/requests';
import { admin } from '../../../utils/strings/admin';
import { ListPage } from '../../shared/page/ListPage';
import { RequestRow } from '../../shared/requests/RequestRow';

export function OutLongScreen() {
  return (
    <ListPage
      list={useRequests({ outLong: true, order: 'oldest' })}
      row={(id) => <RequestRow id={id} />}
      empty={<EmptyState picture="truck" title={admin.overview.outLong.none} />}
    />
  );
}
