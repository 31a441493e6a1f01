import { useNavigation } from '@react-navigation/native';
import type { Complaint } from '../../../domain/schemas/complaint';
import { NewChip, StatusChip } from '../../components/Chip';
import { Wrap } from '../../components/layout';
import { Row } from '../../components/Row';
import { Placard } from '../../components/states';
import { Text } from '../../components/Text';
import { useStrings } from '../../components/useStrings';
import { useComplaints, useListedComplaints } from '../../store/complaints';
import { nameOf } from '../../utils/consumers';
import { formatMoment } from '../../utils/dates';
import { ListPage } from '../common/ListPage';
import { OnlineButton } from '../common/OnlineButton';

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
