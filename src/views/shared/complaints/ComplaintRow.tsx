import { useNavigation } from '@react-navigation/native';
import type { Complaint } from '../../../../domain/schemas/complaint';
import { Row } from '../../../components/controls/Row';
import { NewChip } from '../../../components/feedback/Chip';
import { useStrings } from '../../../components/language/useStrings';
import { Wrap } from '../../../components/layout/containers';
import { StatusChip } from '../../../components/records/statusChips';
import { Text } from '../../../components/theme/Text';
import { useListedComplaints } from '../../../store/queries/complaints';
import { nameOf } from '../../../utils/format/consumers';
import { formatMoment } from '../../../utils/format/dates';

export function ComplaintListItem({ complaint }: { complaint: Complaint }) {
  const strings = useStrings();
  const navigation = useNavigation();
  const { id, category, status, complaintNo, requestNo, createdAt, consumer, isNew } = complaint;
  return (
    <Row onPress={() => navigation.navigate('Complaint', { id })}>
      <Wrap spread>
        <Text variant="strong">{strings.categories[category]}</Text>
        <Wrap>
          {isNew && <NewChip />}
          <StatusChip status={status} />
        </Wrap>
      </Wrap>
      {consumer && <Text>{nameOf(strings, consumer)}</Text>}
      <Text variant="small" color="muted">
        {strings.dotted([complaintNo, requestNo ?? [], formatMoment(strings, createdAt)].flat())}
      </Text>
    </Row>
  );
}

function ComplaintRow({ id }: { id: string }) {
  const [complaint] = useListedComplaints([id]);
  return complaint && <ComplaintListItem complaint={complaint} />;
}

export const complaintRow = (id: string) => <ComplaintRow id={id} />;
