import { limits } from '../../../../domain/limits';
import { Select } from '../../../components/controls/Select';
import { useDriversComplainedOf } from '../../../store/queries/admin/complaints';
import { useCity } from '../../../store/queries/city';
import { addDays } from '../../../utils/format/dates';
import type { Span } from '../../../utils/format/reports';
import { admin } from '../../../utils/strings/admin';

type Chosen = Partial<Record<'driverId' | 'name', string>>;

interface Props {
  span: Span | undefined;
  hydrantId: string | undefined;
  value: Chosen;
  onChange(chosen: Chosen): void;
}

/** A city has hundreds of drivers, so it offers those whom a complaint of these days, or of late, names. */
export function DriverFilter({ span, hydrantId, value: { driverId, name }, onChange }: Props) {
  const text = admin.complaints;
  const { today } = useCity();
  const days = span ?? { from: addDays(today, 1 - limits.listDays), to: today };
  const drivers = useDriversComplainedOf({ ...days, hydrantId }).map((driver) => ({
    value: driver.key,
    label: driver.name,
    detail: driver.detail,
  }));
  const isListed = !driverId || drivers.some(({ value }) => value === driverId);
  const options = isListed ? drivers : [...drivers, { value: driverId, label: name ?? text.oneDriver }];
  if (options.length === 0) return null;
  return (
    <Select<string | undefined>
      label={text.driver}
      icon="truck"
      options={[{ value: undefined, label: text.anyDriver }, ...options]}
      value={driverId}
      onChange={(id) => onChange({ driverId: id, name: options.find(({ value }) => value === id)?.label })}
    />
  );
}
