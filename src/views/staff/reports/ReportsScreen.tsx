import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { FilterTabs } from '../../../components/controls/FilterTabs';
import { reports as text } from '../../../utils/strings/reports';
import type { Open, TabParams } from '../../navigation/routes';
import { ComplaintsReport } from './ComplaintsReport';
import type { ScopeProps } from './scope';
import { TripsReport } from './TripsReport';

const subjects = [
  { value: undefined, label: text.trips },
  { value: 'complaints', label: text.complaints.title },
];

export function Reports(props: ScopeProps) {
  const count = subjects.find(({ value }) => value === props.params?.count)?.value;
  const Report = count ? ComplaintsReport : TripsReport;
  const tabs = <FilterTabs options={subjects} value={count} onChange={(next) => props.onChange({ count: next })} />;
  return <Report {...props} tabs={tabs} />;
}

export function ReportsScreen({ navigation, route }: BottomTabScreenProps<TabParams, 'Reports'>) {
  return <Reports open={useNavigation().navigate as Open} params={route.params} onChange={navigation.setParams} />;
}
