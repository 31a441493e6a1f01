import type { ReportRow } from '../../../../domain/schemas/report';
import { BarChart } from '../../../components/graphics/BarChart';
import { useStrings } from '../../../components/language/useStrings';
import { Pair } from '../../../components/layout/containers';
import { formatDay } from '../../../utils/format/dates';
import { reports } from '../../../utils/strings/reports';

export function Trend({ days }: { days: ReportRow[] }) {
  const strings = useStrings();
  const text = reports.charts;
  const chart = { names: days.map(({ key }) => formatDay(strings, key)), describe: text.describe };
  return (
    <Pair least={280}>
      <BarChart
        {...chart}
        title={text.trips}
        series={[
          { name: text.proved, paint: 'solid', values: days.map(({ proven }) => proven) },
          { name: text.unproved, paint: 'hollow', values: days.map(({ unproven }) => unproven) },
        ]}
      />
      <BarChart {...chart} title={text.disputes} series={[{ paint: 'bad', values: days.map((day) => day.disputed) }]} />
    </Pair>
  );
}
