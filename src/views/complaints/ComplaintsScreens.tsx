import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { NewChip, StatusChip } from '../../components/Chip';
import { FilterTabs } from '../../components/FilterTabs';
import { Wrap } from '../../components/layout';
import { Row } from '../../components/Row';
import { Placard } from '../../components/states';
import { Text } from '../../components/Text';
import { useStrings } from '../../components/useStrings';
import { useComplaints, useListedComplaints } from '../../store/complaints';
import { formatMoment } from '../../utils/dates';
import { ListPage } from '../common/ListPage';
import { OnlineButton } from '../common/OnlineButton';

function ComplaintRow({ id }: { id: string }) {
  const strings = useStrings();
  const navigation = useNavigation();
  const [complaint] = useListedComplaints([id]);
  if (!complaint) return null;
  const { category, status, complaintNo, requestNo, createdAt, consumer, isNew } = complaint;
  return (
    <Row onPress={() => navigation.navigate('Complaint', { id })}>
      <Wrap spread>
        <Text variant="strong">{strings.categories[category]}</Text>
        <Wrap>
          {isNew && <NewChip />}
          <StatusChip status={status} />
        </Wrap>
      </Wrap>
      {consumer && <Text>{consumer.name}</Text>}
      <Text variant="small" color="muted">
        {[complaintNo, requestNo, formatMoment(strings, createdAt)].filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}

const row = (id: string) => <ComplaintRow id={id} />;

export function ConsumerComplaintsScreen() {
  const strings = useStrings();
  const text = strings.complaint;
  const navigation = useNavigation();
  return (
    <ListPage
      list={useComplaints({})}
      row={row}
      empty={<Placard picture="complaint" title={text.none} body={text.noneBody} />}
      footer={<OnlineButton icon="add" label={text.new} onPress={() => navigation.navigate('NewComplaint')} />}
    />
  );
}

export function StaffComplaintsScreen() {
  const strings = useStrings();
  const text = strings.complaint;
  const [state, setState] = useState<'open' | 'closed'>('open');
  const options = [
    { value: 'open' as const, label: strings.filters.open },
    { value: 'closed' as const, label: strings.filters.resolved },
  ];
  return (
    <ListPage
      top={<FilterTabs options={options} value={state} onChange={setState} />}
      name={state}
      list={useComplaints({ state })}
      row={row}
      empty={<Placard picture="complaint" title={text.none} body={text.noneForStaff} />}
    />
  );
}
