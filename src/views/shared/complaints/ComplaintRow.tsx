import { useNavigation } from '@react-navigation/native';
import type { Complaint } from '../../../../domain/schemas/complaint';
import { NewChip, StatusChip } from '../../../components/feedback/Chip';
import { Wrap } from '../../../components/layout/containers';
import { Row } from '../../../components/controls/Row';
import { Placard } from '../../../components/feedback/EmptyState';
import { Text } from '../../../components/theme/Text';
import { useStrings } from '../../../components/language/useStrings';
import { useComplaints, useListedComplaints } from '../../../store/queries/complaints';
import { nameOf } from '../../../utils/format/consumers';
import { formatMoment } from '../../../utils/format/dates';
import { ListPage } from '../page/ListPage';
import { OnlineButton } from '../page/OnlineButton';

export function ComplaintSlip({ complaint }: { complaint: Complaint }) {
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
  return complaint && <ComplaintSlip complaint={complaint} />;
}

export const complaintRow = (id: string) => <ComplaintRow id={id} />;

export function ConsumerComplaintsScreen() {
  const strings = useStrings();
  const text = strings.complaint;
  const navigation = useNavigation();
  return (
    <ListPage
      list={useComplaints({})}
      row={complaintRow}
      empty={<Placard picture="complaint" title={text.none} body={text.noneBody} />}
      footer={<OnlineButton icon="add" label={text.new} onPress={() => navigation.navigate('NewComplaint')} />}
    />
  );
}
