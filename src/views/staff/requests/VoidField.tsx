import { Check } from '../../../components/controls/Check';
import { Notice } from '../../../components/feedback/Notice';
import { useMoney } from '../../../store/queries/city';
import type { KnownRequest } from '../../../utils/format/timeline';
import { staffText } from '../../../utils/strings/staff';

interface Props {
  request: KnownRequest;
  value: boolean;
  onChange(isVoid: boolean): void;
}

/** Offers to void the trip of a delivered request that is being closed, and says what either choice does to its cash. */
export function VoidField({ request: { totalCharge, driverName }, value, onChange }: Props) {
  const text = staffText.trip.void;
  const money = useMoney();
  const words = value ? text.voided : text.stands;
  const cash = totalCharge > 0 ? ` ${words.cash(money(totalCharge), driverName)}` : '';
  return (
    <>
      <Check label={text.label} value={value} onChange={onChange} />
      <Notice isWarning={value} tone={value ? 'waiting' : 'info'} message={words.trip + cash} />
    </>
  );
}
