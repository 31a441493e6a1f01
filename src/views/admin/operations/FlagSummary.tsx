import { StackActions, useNavigation } from '@react-navigation/native';
import type { Flag } from '../../../../domain/schemas/flags';
import { Row } from '../../../components/controls/Row';
import { Chip } from '../../../components/feedback/Chip';
import { useStrings } from '../../../components/language/useStrings';
import { Marked } from '../../../components/table/Table';
import { Text } from '../../../components/theme/Text';
import { formatMoment } from '../../../utils/format/dates';
import { describeFlag } from '../../../utils/format/flags';
import { flagsText as text } from '../../../utils/strings/flags';

export function FlagKind({ flag }: { flag: Flag }) {
  return (
    <Marked isFirst text={text.kinds[flag.kind]}>
      {flag.review && <Chip label={text.reviewed} tone="good" />}
    </Marked>
  );
}

export function FlagSummary({ flag }: { flag: Flag }) {
  const strings = useStrings();
  return (
    <>
      <FlagKind flag={flag} />
      <Text>{describeFlag(flag)}</Text>
      <Text variant="small" color="muted">
        {strings.dotted([flag.requestNo, formatMoment(strings, flag.at)])}
      </Text>
    </>
  );
}

/** Opens the flag over the panel that lists it. */
export function FlagRow({ flag }: { flag: Flag }) {
  const navigation = useNavigation();
  const { id, requestId } = flag;
  return (
    <Row onPress={() => navigation.dispatch(StackActions.push('Flag', { id, requestId }))}>
      <FlagSummary flag={flag} />
    </Row>
  );
}
