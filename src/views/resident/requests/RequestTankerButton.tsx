import { useNavigation } from '@react-navigation/native';
import type { TankerRequest } from '../../../../domain/schemas/request';
import { useStrings } from '../../../components/language/useStrings';
import { Text } from '../../../components/theme/Text';
import { OnlineButton } from '../../shared/page/OnlineButton';

/** Disabled while a request is open, or while that is not yet known. */
export function RequestTankerButton({ latest }: { latest: TankerRequest | null | undefined }) {
  const strings = useStrings();
  const navigation = useNavigation();
  const hasOpen = latest?.closedAt === null;
  return (
    <>
      {hasOpen && (
        <Text variant="small" color="muted" centred>
          {strings.home.oneAtATime}
        </Text>
      )}
      <OnlineButton
        icon="truck"
        label={strings.home.request}
        disabled={hasOpen || latest === undefined}
        onPress={() => navigation.navigate('NewRequest')}
      />
    </>
  );
}
