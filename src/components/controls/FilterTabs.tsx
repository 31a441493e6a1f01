import { View } from 'react-native';
import { Text } from '../theme/Text';
import { column, metrics, pressed, themed } from '../theme/theme';
import type { Option } from './Choices';
import { Tappable } from './Tappable';

interface Props<T> {
  options: readonly Option<T>[];
  value: T | undefined;
  onChange(value: T): void;
}

/** A list's filters, continuing the header's band. An option's `detail` is its count. */
export function FilterTabs<T>({ options, value, onChange }: Props<T>) {
  const styles = useStyles();
  const hasCounts = options.some(({ detail }) => detail !== undefined);
  return (
    <View style={styles.band}>
      <View role="tablist" style={styles.tabs}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Tappable
              key={option.label}
              role="tab"
              aria-selected={isChosen}
              onPress={() => onChange(option.value)}
              style={(state) => [
                styles.tab,
                options.length > 5 && styles.spaced,
                hasCounts && styles.counted,
                isChosen && styles.chosen,
                state.pressed && pressed,
              ]}
            >
              <Text variant="label" color={isChosen ? 'onBand' : 'onBandMuted'}>
                {option.label}
              </Text>
              {option.detail !== undefined && (
                <Text variant="label" color="onBand">
                  {option.detail}
                </Text>
              )}
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  band: { backgroundColor: colors.band },
  tabs: { ...column, flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    minHeight: metrics.target,
    minWidth: metrics.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderBottomWidth: 4,
    borderColor: 'transparent',
  },
  // Five fit across a phone. More wrap, and so have room to stand apart.
  spaced: { paddingHorizontal: 12 },
  // A label with no count lines up with the others.
  counted: { justifyContent: 'flex-start', paddingTop: 2 },
  chosen: { borderColor: colors.water },
}));
