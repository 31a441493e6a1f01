import { View } from 'react-native';
import { groupThousands } from '../../../domain/numbers';
import { Card, Rule, Wrap } from '../layout/containers';
import { Heading, Text } from '../theme/Text';
import { themed, useColors } from '../theme/theme';
import { Rect, Svg } from './svg';

const HEIGHT = 104;
const SWATCH = 14;

/** One is hollow, so that colour alone does not tell a stack's parts apart. */
const paints = {
  solid: { fill: 'primary', stroke: 'primary' },
  hollow: { fill: 'waitingGround', stroke: 'waiting' },
  bad: { fill: 'bad', stroke: 'bad' },
} as const;

interface Props {
  title: string;
  /** For screen readers, given the tallest bar's value. */
  describe(title: string, most: number): string;
  /** Each bar's name. The first and the last are shown. */
  names: string[];
  /** Stacked from the foot up. One with a name is in the legend. */
  series: { name?: string; paint: keyof typeof paints; values: number[] }[];
}

export function BarChart({ title, describe, names, series }: Props) {
  const colors = useColors();
  const styles = useStyles();
  const paintOf = (paint: keyof typeof paints) => ({
    fill: colors[paints[paint].fill],
    stroke: colors[paints[paint].stroke],
  });
  const topOf = (bar: number, parts: number): number =>
    series.slice(0, parts).reduce((sum, { values }) => sum + (values[bar] ?? 0), 0);
  const most = Math.max(...names.map((_, bar) => topOf(bar, series.length)));
  const step = 100 / names.length;
  const unit = HEIGHT / (most || 1);

  return (
    <Card>
      <Wrap spread>
        <Heading>{title}</Heading>
        <Wrap>
          {series.map(
            ({ name, paint }) =>
              name && (
                <View key={name} aria-hidden style={styles.key}>
                  <Svg width={SWATCH} height={SWATCH}>
                    <Rect width={SWATCH} height={SWATCH} strokeWidth={2} {...paintOf(paint)} />
                  </Svg>
                  <Text variant="small">{name}</Text>
                </View>
              ),
          )}
        </Wrap>
      </Wrap>
      <View accessible role="img" aria-label={describe(title, most)}>
        <Text variant="small" color="muted">
          {groupThousands(most || 1)}
        </Text>
        <Rule />
        <Svg width="100%" height={HEIGHT + 1}>
          {series.flatMap(({ paint, values }, part) =>
            values.map((value, bar) => (
              <Rect
                key={`${part} ${bar}`}
                x={`${(bar + 0.2) * step}%`}
                width={`${0.6 * step}%`}
                y={HEIGHT + 0.5 - topOf(bar, part + 1) * unit}
                height={value * unit}
                {...paintOf(paint)}
              />
            )),
          )}
        </Svg>
        <View style={styles.axis}>
          {[names[0], names.at(-1)].map((name) => (
            <Text key={name} variant="small" color="muted">
              {name}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}

const useStyles = themed((colors) => ({
  key: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: 4,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
}));
