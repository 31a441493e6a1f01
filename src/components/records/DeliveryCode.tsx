import { View } from 'react-native';
import { useStrings } from '../language/useStrings';
import { Text } from '../theme/Text';
import { metrics, themed } from '../theme/theme';

/** Large enough to read out at a gate, in the sun. */
export function DeliveryCode({ code }: { code: string }) {
  const text = useStrings().progress;
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Text variant="label" color="info" centred>
        {text.code}
      </Text>
      <Text variant="figure" centred maxFontSizeMultiplier={1.5} style={styles.code}>
        {code}
      </Text>
      <Text variant="strong" color="info" centred>
        {text.codeHint}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  box: { padding: metrics.gap, borderRadius: metrics.radius, backgroundColor: colors.infoGround },
  code: { fontSize: 44, lineHeight: 56, letterSpacing: 8 },
}));
