import { readDate } from '../../../../domain/reading';
import { Select } from '../../../components/controls/Select';
import { DatePicker } from '../../../components/forms/DatePicker';
import { Wrap } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { useCity } from '../../../store/queries/city';
import { periodsUpTo, withEnd } from '../../../utils/format/reports';
import { reports } from '../../../utils/strings/reports';
import type { ReportParams } from '../../navigation/routes';

type Period = keyof typeof reports.periods;
type Preset = Exclude<Period, 'custom'>;

/** A report's days, the button that chooses them, and the calendars that show for other dates. */
export function usePeriod(params: ReportParams, choose: (params: ReportParams) => void, usual: Preset = 'week') {
  const periods = periodsUpTo(useCity().today);
  // They come from the address bar, where anything can be typed.
  const from = readDate(params.from ?? '');
  const to = readDate(params.to ?? '');
  const custom = from && to ? withEnd({ from, to }, 'to', to) : undefined;
  const preset = (Object.keys(periods) as Preset[]).find((name) => name === params.period) ?? usual;
  const names = new Set([usual, ...(Object.keys(reports.periods) as Period[])]);
  const options = [...names].map((value) => ({ value, label: reports.periods[value] }));
  const span = custom ?? periods[preset];
  return {
    span,
    select: (
      <Select<Period>
        label={reports.period}
        icon="calendar"
        options={options}
        value={custom ? 'custom' : preset}
        onChange={(period) =>
          choose(period === 'custom' ? { ...span, period: undefined } : { period, from: undefined, to: undefined })
        }
      />
    ),
    calendars: custom && (
      <Wrap>
        {(['from', 'to'] as const).map((end) => (
          <DatePicker
            key={end}
            label={reports[end]}
            first=""
            value={span[end]}
            onChange={(date) => choose(withEnd(span, end, date))}
          />
        ))}
        <Text variant="small" color="muted" style={{ width: '100%' }}>
          {reports.longest}
        </Text>
      </Wrap>
    ),
  };
}
