import { StyleSheet } from 'react-native';
import { Text } from '../theme/Text';
import { metrics, pressed } from '../theme/theme';
import { Tappable } from './Tappable';

interface Props {
  value: string;
  /** Shown above the value, where no column names it. */
  title?: string;
  /** For screen readers, where the value alone says too little. */
  label?: string;
  isBad?: boolean;
  /** It is in a column of numbers, and so keeps to the right. */
  isNumber?: boolean;
  /** With none, there is nothing behind the figure. */
  onPress?(): void;
}

/** A figure that opens what it counts. */
export function FigureLink({ value, title, label, isBad, isNumber, onPress }: Props) {
  return (
    <Tappable
      role="button"
      aria-label={label}
      disabled={!onPress}
      onPress={() => onPress?.()}
      style={(state) => [styles.figure, isNumber && styles.number, state.pressed && pressed]}
    >
      {title && (
        <Text variant="small" color="muted">
          {title}{' '}
        </Text>
      )}
      <Text variant={onPress ? 'strong' : 'body'} color={isBad ? 'bad' : onPress ? 'primary' : 'muted'}>
        {value}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  figure: { minHeight: metrics.target, minWidth: metrics.target, maxWidth: '100%', justifyContent: 'center' },
  number: { alignItems: 'flex-end' },
});
