import type { ComplaintCategory } from '../../../../domain/complaintStatus';
import { useComplaints } from '../../../store/queries/complaints';
import type { ScreenProps } from '../../navigation/routes';
import { complaintRow } from '../../shared/complaints/ComplaintRow';
import { RowsBehind } from './RowsBehind';

export function CountedComplaintsScreen({ route: { params } }: ScreenProps<'CountedComplaints'>) {
  const { from, to, hydrantId, driverId, category } = params;
  const list = useComplaints({ from, to, hydrantId, driverId, category: category as ComplaintCategory | undefined });
  return <RowsBehind {...params} list={list} noun="complaint" row={complaintRow} />;
}
