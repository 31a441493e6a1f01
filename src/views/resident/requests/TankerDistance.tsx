import { useIsFocused } from '@react-navigation/native';
import type { TankerRequest } from '../../../../domain/schemas/request';
import { Chip } from '../../../components/feedback/Chip';
import { Notice } from '../../../components/feedback/Notice';
import { Icon } from '../../../components/graphics/Icon';
import { useStrings } from '../../../components/language/useStrings';
import { Beside, Wrap } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { useCity } from '../../../store/queries/city';
import { useTankerPosition } from '../../../store/queries/tankerPosition';
import { formatAge } from '../../../utils/format/dates';

/** How far the tanker was at its last fix, and when that was. With no fix it shows nothing. */
export function TankerDistance({ request }: { request: TankerRequest }) {
  const strings = useStrings();
  const text = strings.tracking;
  const { demo } = useCity();
  const seen = useTankerPosition(request, useIsFocused());
  if (!seen) return null;

  const distance = seen.km === 0 ? text.veryNear : strings.km(seen.km);
  const age = formatAge(strings, seen.age);
  return (
    <>
      {seen.isStale ? (
        <Notice tone="waiting" message={text.stale(distance, age)} />
      ) : (
        <Beside lead={<Icon name="truck" color="primary" />}>
          <Text variant="strong">{text.away(distance, age)}</Text>
        </Beside>
      )}
      {demo && (
        <Wrap>
          <Chip label={text.simulated} tone="waiting" />
        </Wrap>
      )}
    </>
  );
}
