import { useNavigation } from '@react-navigation/native';
import type { CashEntry } from '../../../../domain/schemas/cash';
import { Row } from '../../../components/controls/Row';
import { Chip } from '../../../components/feedback/Chip';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Wrap } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { useMoney } from '../../../store/queries/city';
import { formatMoment } from '../../../utils/format/dates';
import { cashText as text } from '../../../utils/strings/cash';
import { WriteButton } from '../../shared/page/WriteButton';

interface Props {
  entry: CashEntry;
  /** What it adds to the figure on screen. */
  amount: number;
  /** Whose it is, where the screen does not say. */
  driver?: string;
}

export function EntryFacts({ entry, amount, driver }: Props) {
  const strings = useStrings();
  const money = useMoney();
  return (
    <>
      <Wrap spread>
        <Wrap>
          <Text variant="strong">{text.kinds[entry.kind]}</Text>
          {entry.requestNo && <Text>{entry.requestNo}</Text>}
          {entry.isReversed && <Chip label={text.reversed} tone="neutral" />}
        </Wrap>
        <Text variant="strong">{money(amount)}</Text>
      </Wrap>
      {driver && <Text variant="small">{driver}</Text>}
      <Text variant="small" color="muted">
        {strings.dotted([formatMoment(strings, entry.at), entry.staffName ?? []].flat())}
      </Text>
      {entry.note !== '' && <Text variant="small">{entry.note}</Text>}
    </>
  );
}

/** A trip's entry opens its request, and a hand-in can be reversed. */
export function EntryRow(props: Props) {
  const navigation = useNavigation();
  const { id, kind, isReversed, requestId, driverId, hydrantId, at } = props.entry;
  const facts = <EntryFacts {...props} />;
  if (requestId) return <Row onPress={() => navigation.navigate('Request', { id: requestId })}>{facts}</Row>;
  return (
    <Card>
      {facts}
      {kind === 'hand_in' && !isReversed && (
        <Wrap>
          <WriteButton
            kind="secondary"
            label={text.reversal.open}
            onPress={() => navigation.navigate('Reversal', { id, driverId, hydrantId, day: at.slice(0, 10) })}
          />
        </Wrap>
      )}
    </Card>
  );
}
