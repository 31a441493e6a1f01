import { useState } from 'react';
import { Select } from '../../../components/controls/Select';
import { DatePicker } from '../../../components/forms/DatePicker';
import { Wrap } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { useCity } from '../../../store/queries/city';
import { periodsUpTo, withEnd, type Span } from '../../../utils/format/reports';
import { reports } from '../../../utils/strings/reports';

type Period = keyof typeof reports.periods;

const options = Object.entries(reports.periods).map(([value, label]) => ({ value: value as Period, label }));

/** A report's days, the button that chooses them, and the calendars that show for other dates. */
export function usePeriod() {
  const periods = periodsUpTo(useCity().today);
  const [chosen, choose] = useState<keyof typeof periods | Span>('week');
  const isPreset = typeof chosen === 'string';
  const span = isPreset ? periods[chosen] : chosen;
  return {
    span,
    select: (
      <Select<Period>
        label={reports.period}
        icon="calendar"
        options={options}
        value={isPreset ? chosen : 'custom'}
        onChange={(period) => choose(period === 'custom' ? span : period)}
      />
    ),
    calendars: !isPreset && (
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
