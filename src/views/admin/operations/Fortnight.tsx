import type { ReportRow } from '../../../../domain/schemas/report';
import { BarChart } from '../../../components/graphics/BarChart';
import { useStrings } from '../../../components/language/useStrings';
import { Pair, Stack } from '../../../components/layout/containers';
import { Heading } from '../../../components/theme/Text';
import { useCity } from '../../../store/queries/city';
import { useReport } from '../../../store/queries/reports';
import { addDays, formatDay } from '../../../utils/format/dates';
import { admin } from '../../../utils/strings/admin';
import { reports } from '../../../utils/strings/reports';

const DAYS = 14;

/** The city's last days, or nothing where they had no trip. */
export function useFortnight(): ReportRow[] | undefined {
  const { today } = useCity();
  const report = useReport({ by: 'day', from: addDays(today, 1 - DAYS), to: today }).data;
  return report?.total.delivered ? report.items : undefined;
}

export function Fortnight({ days }: { days: ReportRow[] }) {
  const strings = useStrings();
  const text = admin.overview.fortnight;
  const chart = { names: days.map(({ key }) => formatDay(strings, key)), describe: text.describe };
  return (
    <Stack gap={6}>
      <Heading>{text.title}</Heading>
      <Pair least={280}>
        <BarChart
          {...chart}
          title={reports.charts.trips}
          series={[
            { name: reports.charts.proved, paint: 'solid', values: days.map(({ proven }) => proven) },
            { name: reports.charts.unproved, paint: 'hollow', values: days.map(({ unproven }) => unproven) },
          ]}
        />
        <BarChart
          {...chart}
          title={text.waits}
          series={[{ paint: 'solid', values: days.map(({ medianHours }) => medianHours ?? 0) }]}
        />
      </Pair>
    </Stack>
  );
}
