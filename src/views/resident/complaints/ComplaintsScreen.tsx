import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useStrings } from '../../../components/language/useStrings';
import { useComplaints } from '../../../store/queries/complaints';
import { complaintRow } from '../../shared/complaints/ComplaintRow';
import { ListPage } from '../../shared/page/ListPage';
import { OnlineButton } from '../../shared/page/OnlineButton';

export function ComplaintsScreen() {
  const strings = useStrings();
  const text = strings.complaint;
  const navigation = useNavigation();
  return (
    <ListPage
      list={useComplaints({})}
      row={complaintRow}
      empty={<EmptyState picture="complaint" title={text.none} body={text.noneBody} />}
      footer={<OnlineButton icon="add" label={text.new} onPress={() => navigation.navigate('NewComplaint')} />}
    />
  );
}
