import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

export { KeyboardAwareScrollView, KeyboardProvider, KeyboardStickyView } from 'react-native-keyboard-controller';

/** Lets a list's last rows scroll clear of the keyboard. */
export const listKeyboardProps = {
  renderScrollComponent: (props: ScrollViewProps) => <KeyboardAwareScrollView {...props} />,
};
