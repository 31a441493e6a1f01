import { useNavigation } from '@react-navigation/native';
import type { TankerRequest } from '../../../../domain/schemas/request';
import { Notice } from '../../../components/feedback/Notice';
import { useStrings } from '../../../components/language/useStrings';
import { Text } from '../../../components/theme/Text';
import { useCity } from '../../../store/queries/city';
import { useEntitlement } from '../../../store/queries/profile';
import { describeRation, whyBarred } from '../../../utils/format/entitlement';
import { OnlineButton } from '../../shared/page/OnlineButton';

/** Says from which day they can book, or why they cannot. It is disabled until it is known that no request is open. */
export function RequestTankerButton({ latest }: { latest: TankerRequest | null | undefined }) {
  const strings = useStrings();
  const navigation = useNavigation();
  const entitlement = useEntitlement();
  const { nextDate, waiting } = entitlement;
  const barred = whyBarred(strings, entitlement, useCity().today);
  const already = latest?.closedAt === null ? strings.home.oneAtATime : waiting && strings.waitlist.already;
  return (
    <>
      <Notice tone="waiting" message={barred ?? (nextDate ? describeRation(strings, nextDate) : undefined)} />
      {already && !barred && (
        <Text variant="small" color="muted" centred>
          {already}
        </Text>
      )}
      <OnlineButton
        icon="truck"
        label={strings.home.request}
        disabled={Boolean(already ?? barred) || latest === undefined}
        onPress={() => navigation.navigate('NewRequest')}
      />
    </>
  );
}
