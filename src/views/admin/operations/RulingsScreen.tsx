import type { TripRecord } from '../../../../domain/schemas/report';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useStrings } from '../../../components/language/useStrings';
import type { Column } from '../../../components/table/Table';
import { Text } from '../../../components/theme/Text';
import { useOpenDisputes } from '../../../store/queries/admin/rulings';
import { formatMoment } from '../../../utils/format/dates';
import { consumerOf } from '../../../utils/format/rulings';
import { rulingsText as text } from '../../../utils/strings/rulings';
import { useOpen } from '../../navigation/panels';
import { usePrice } from '../../shared/requests/usePrice';
import { TablePage } from '../../staff/lists/TablePage';
import { ProofChip } from './Evidence';

export function RulingsScreen() {
  const strings = useStrings();
  const open = useOpen();
  const priceOf = usePrice();
  const list = useOpenDisputes();
  const columns: Column<TripRecord>[] = [
    { title: text.columns.request, width: 80, cell: ({ requestNo }) => requestNo },
    { title: text.columns.proof, width: 180, cell: (trip) => <ProofChip trip={trip} /> },
    { title: text.columns.consumer, width: 130, cell: consumerOf },
    { title: text.columns.driver, width: 120, cell: ({ driverName }) => driverName },
    {
      title: text.columns.ended,
      width: 120,
      isOptional: true,
      cell: ({ endedAt }) => endedAt && formatMoment(strings, endedAt),
    },
    { title: text.price, width: 80, isNumber: true, cell: ({ price }) => priceOf(price) },
  ];
  return (
    <TablePage
      list={list}
      // The panel is the request's, and the table marks the row that has the panel's id.
      items={list.data?.map((trip) => ({ ...trip, id: trip.requestId }))}
      columns={columns}
      onOpen={({ id }) => open('Rule', { id })}
      tools={Boolean(list.data?.length) && <Text color="muted">{text.what}</Text>}
      empty={<EmptyState picture="scales" title={text.none} body={text.noneBody} />}
    />
  );
}
