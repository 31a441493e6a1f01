import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useColors } from '../../components/theme';
import { useStrings } from '../../components/useStrings';
import { useMe } from '../../store/profile';

const MOST_COUNTED = 99;

/** The options that put a count on the Complaints tab while any holds something new. */
export function useComplaintsBadge(): BottomTabNavigationOptions {
  const [strings, colors] = [useStrings(), useColors()];
  const count = useMe().data?.newComplaints;
  if (!count) return {};
  return {
    tabBarBadge: count > MOST_COUNTED ? `${MOST_COUNTED}+` : count,
    tabBarBadgeStyle: { backgroundColor: colors.primary, color: colors.onPrimary, fontFamily: 'System' },
    tabBarAccessibilityLabel: strings.complaint.tabWithNews(count),
  };
}
