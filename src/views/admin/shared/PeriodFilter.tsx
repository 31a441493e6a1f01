import { readDate } from '../../../../domain/reading';
import { Select } from '../../../components/controls/Select';
import { useStrings } from '../../../components/language/useStrings';
import { useCity } from '../../../store/queries/city';
import { formatSpan, periodsUpTo, type Span } from '../../../utils/format/reports';
import { reports } from '../../../utils/strings/reports';

/** The days that an address names, where anything can be typed. */
export function spanIn(params: Partial<Span> | undefined): Span | undefined {
  const from = readDate(params?.from ?? '');
  const to = readDate(params?.to ?? '');
  return from && to ? { from, to } : undefined;
}

/** Narrows a list to a usual period. A link from a report can name any other. */
export function PeriodFilter({ value, onChange }: { value: Span | undefined; onChange(span: Partial<Span>): void }) {
  const strings = useStrings();
  const usual = Object.entries(periodsUpTo(useCity().today)).map(([name, span]) => ({
    label: reports.periods[name as keyof typeof reports.periods],
    span,
  }));
  const known = usual.find(({ span }) => span.from === value?.from && span.to === value.to);
  const linked = value && !known ? { label: formatSpan(strings, value), span: value } : undefined;
  const anyDay = { label: strings.days.any, span: { from: undefined, to: undefined } };
  const periods = [anyDay, ...usual, ...(linked ? [linked] : [])];
  return (
    <Select
      label={reports.period}
      icon="calendar"
      options={periods.map(({ label }) => ({ value: label, label }))}
      value={(known ?? linked ?? anyDay).label}
      onChange={(chosen) => onChange((periods.find(({ label }) => label === chosen) ?? anyDay).span)}
    />
  );
}
