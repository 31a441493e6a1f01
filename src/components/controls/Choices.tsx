import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldNote } from '../forms/TextField';
import { Stack } from '../layout/containers';
import { Text } from '../theme/Text';
import { metrics, pressed, themed } from '../theme/theme';
import { Tappable } from './Tappable';

export interface Option<T> {
  value: T;
  label: string;
  detail?: string;
  /** Leads the words, in a list. */
  picture?: ReactNode;
  disabled?: boolean;
}

interface Props<T> {
  label: string;
  options: Option<T>[];
  value: T | undefined;
  onChange(value: T): void;
  /** Tiles that wrap, or one choice a line. */
  layout?: 'tiles' | 'list';
  hint?: string;
  error?: string;
}

/** A choice of one, with every option in view so that it takes a single tap. */
export function Choices<T>({ label, options, value, onChange, layout = 'tiles', hint, error }: Props<T>) {
  const styles = useStyles();
  const isList = layout === 'list';
  const group = (
    <View role="radiogroup" aria-label={label} style={styles[layout]}>
      {options.map((option) => {
        const isChosen = option.value === value && !option.disabled;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={(state) => [
              styles.option,
              option.picture !== undefined && styles.pictured,
              isChosen && styles.chosen,
              option.disabled && styles.disabled,
              state.pressed && pressed,
            ]}
          >
            {option.picture && <View style={styles.picture}>{option.picture}</View>}
            <View style={option.picture !== undefined && styles.words}>
              <Text
                variant="strong"
                color={isChosen ? 'onPrimary' : option.disabled ? 'muted' : 'ink'}
                centred={!isList}
              >
                {option.label}
              </Text>
              {option.detail !== undefined && (
                <Text
                  variant={option.picture ? 'strong' : 'small'}
                  color={isChosen ? 'onPrimary' : 'muted'}
                  centred={!isList}
                >
                  {option.detail}
                </Text>
              )}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
  return (
    <Stack gap={6}>
      <Text variant="label">{label}</Text>
      {group}
      <FieldNote label={label} error={error} hint={hint} />
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  list: { gap: 8 },
  option: {
    flexGrow: 1,
    minWidth: 80,
    maxWidth: '100%',
    minHeight: metrics.target,
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: metrics.radius,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  pictured: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingStart: 6 },
  picture: { padding: 4, borderRadius: 6, backgroundColor: colors.ground },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  disabled: { borderColor: colors.line, backgroundColor: colors.neutralGround },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
