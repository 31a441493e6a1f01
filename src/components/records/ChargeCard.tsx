import { formatMoney } from '../../../domain/numbers';
import type { Quote } from '../../../domain/schemas/request';
import { Chip } from '../feedback/Chip';
import { useStrings } from '../language/useStrings';
import { Card, Fact, Rule, Wrap } from '../layout/containers';
import { Text } from '../theme/Text';

interface Props {
  charge: Omit<Quote, 'quoteId' | 'days' | 'prices' | 'class'>;
  currency: string;
  /** Once the hydrant accepts, or where no road distance can be looked up, even an estimate is the price. */
  isSettled: boolean;
  note?: string;
}

export function ChargeCard({ charge, currency, isSettled, note }: Props) {
  const strings = useStrings();
  const text = strings.charge;
  const isFree = charge.totalCharge === 0;
  const mayChange = charge.estimate && !isSettled;
  return (
    <Card>
      <Wrap spread>
        <Wrap>
          <Text variant="strong">{text.total}</Text>
          {mayChange && <Chip label={text.estimate} tone="waiting" />}
        </Wrap>
        <Text variant="figure">{isFree ? text.free : formatMoney(currency, charge.totalCharge)}</Text>
      </Wrap>
      {mayChange && <Text variant="small">{text.mayRise}</Text>}
      <Rule />
      {!isFree && <Fact name={text.base} value={formatMoney(currency, charge.baseCharge)} />}
      {!isFree && <Fact name={text.transport} value={formatMoney(currency, charge.transportCharge)} />}
      <Fact name={charge.estimate ? text.estimatedDistance : text.distance} value={strings.km(charge.distanceKm)} />
      <Fact name={text.hydrant} value={charge.hydrant.name} />
      {note && !mayChange && (
        <Text variant="small" color="muted">
          {isFree ? text.nothingToPay : note}
        </Text>
      )}
    </Card>
  );
}
