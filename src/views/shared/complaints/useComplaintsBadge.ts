import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { useStrings } from '../../../components/language/useStrings';
import { useColors } from '../../../components/theme/theme';
import { useMe } from '../../../store/queries/profile';

const MOST_COUNTED = 99;

/** The options that put a count on the Complaints tab while any holds something new. */
export function useComplaintsBadge(): BottomTabNavigationOptions {
  const strings = useStrings();
  const colors = useColors();
  const count = useMe().data?.newComplaints;
  if (!count) return {};
  const shown = count > MOST_COUNTED ? `${MOST_COUNTED}+` : `${count}`;
  return {
    // In a page's text the count would otherwise run into the label, as one word.
    tabBarBadge: Platform.OS === 'web' ? `${shown} ` : shown,
    tabBarBadgeStyle: { backgroundColor: colors.primary, color: colors.onPrimary, fontWeight: '700' },
    tabBarAccessibilityLabel: strings.complaint.tabWithNews(shown),
  };
}
