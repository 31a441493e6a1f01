// One import an icon: Metro would bundle the whole set from the package's index.
import money from 'lucide-react-native/icons/banknote';
import calendar from 'lucide-react-native/icons/calendar';
import chart from 'lucide-react-native/icons/chart-column';
import check from 'lucide-react-native/icons/check';
import previous from 'lucide-react-native/icons/chevron-left';
import next from 'lucide-react-native/icons/chevron-right';
import alert from 'lucide-react-native/icons/circle-alert';
import list from 'lucide-react-native/icons/clipboard-list';
import crosshair from 'lucide-react-native/icons/crosshair';
import drop from 'lucide-react-native/icons/droplet';
import flag from 'lucide-react-native/icons/flag';
import gauge from 'lucide-react-native/icons/gauge';
import key from 'lucide-react-native/icons/key-round';
import language from 'lucide-react-native/icons/globe';
import history from 'lucide-react-native/icons/history';
import home from 'lucide-react-native/icons/house';
import info from 'lucide-react-native/icons/info';
import locate from 'lucide-react-native/icons/locate-fixed';
import pin from 'lucide-react-native/icons/map-pin';
import menu from 'lucide-react-native/icons/menu';
import complaint from 'lucide-react-native/icons/message-square-text';
import people from 'lucide-react-native/icons/users';
import phone from 'lucide-react-native/icons/phone';
import add from 'lucide-react-native/icons/plus';
import refresh from 'lucide-react-native/icons/refresh-cw';
import scales from 'lucide-react-native/icons/scale';
import search from 'lucide-react-native/icons/search';
import truck from 'lucide-react-native/icons/truck';
import user from 'lucide-react-native/icons/user';
import offline from 'lucide-react-native/icons/wifi-off';
import close from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useMirror } from '../language/Direction';
import { useColors, type Colors } from '../theme/theme';

const icons = {
  add,
  alert,
  calendar,
  chart,
  check,
  close,
  complaint,
  crosshair,
  home,
  info,
  language,
  list,
  locate,
  next,
  offline,
  phone,
  pin,
  refresh,
  search,
  truck,
  user,
  drop,
  flag,
  scales,
  gauge,
  history,
  key,
  people,
  menu,
  money,
  previous,
};

export type IconName = keyof typeof icons;

const pointing: IconName[] = ['next', 'previous', 'truck', 'list', 'complaint'];

/** Always beside words, so hidden from screen readers. */
export function Icon({ name, color = 'muted', size = 22 }: { name: IconName; color?: keyof Colors; size?: number }) {
  const Shape = icons[name];
  const mirror = useMirror();
  return (
    <View aria-hidden style={pointing.includes(name) && mirror}>
      <Shape color={useColors()[color]} size={size} />
    </View>
  );
}
