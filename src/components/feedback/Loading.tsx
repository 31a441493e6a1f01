import { ActivityIndicator } from 'react-native';
import { useStrings } from '../language/useStrings';
import { Centred } from '../layout/containers';
import { Text } from '../theme/Text';
import { useColors } from '../theme/theme';

export function Loading({ label }: { label?: string }) {
  const strings = useStrings();
  return (
    <Centred>
      <ActivityIndicator aria-label={label ?? strings.loading} size="large" color={useColors().primary} />
      {label && <Text color="muted">{label}</Text>}
    </Centred>
  );
}
