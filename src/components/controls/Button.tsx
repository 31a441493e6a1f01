import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from '../graphics/Icon';
import { Text } from '../theme/Text';
import { metrics, pressed, useColors, type Colors } from '../theme/theme';
import { Tappable } from './Tappable';

const kinds = {
  primary: { text: 'onPrimary', ground: 'primary', border: 'primary' },
  secondary: { text: 'primary', ground: 'surface', border: 'primary' },
  danger: { text: 'bad', ground: 'surface', border: 'bad' },
  plain: { text: 'primary' },
  onBand: { text: 'onBand' },
} as const;

type Look = { text: keyof Colors; ground?: keyof Colors; border?: keyof Colors };

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  kind?: keyof typeof kinds;
  icon?: IconName;
  /** Shows the icon alone. Screen readers still hear the label. */
  iconOnly?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function Button({ label, onPress, kind = 'primary', icon, iconOnly, disabled, busy, grow }: ButtonProps) {
  const colors = useColors();
  const enabled: Look = kinds[kind];
  const look: Look = disabled ? { text: 'muted', ground: enabled.ground && 'neutralGround' } : enabled;
  const paint = {
    backgroundColor: look.ground && colors[look.ground],
    borderColor: look.border ? colors[look.border] : 'transparent',
  };
  return (
    <Tappable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      isAction={!iconOnly}
      style={(state) => [styles.button, paint, grow && styles.grow, state.pressed && pressed]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[look.text]} />
      ) : (
        icon && <Icon name={icon} color={look.text} size={20} />
      )}
      {!iconOnly && (
        <Text variant="strong" color={look.text} centred>
          {label}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: metrics.target,
    minWidth: metrics.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: metrics.radius,
    borderWidth: 1.5,
  },
  grow: { flexGrow: 1 },
});
