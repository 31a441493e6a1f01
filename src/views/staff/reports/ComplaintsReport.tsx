import type { ReactNode } from 'react';
import type { ComplaintCategory } from '../../../../domain/complaintStatus';
import { groupThousands } from '../../../../domain/numbers';
import { groupTitles } from '../../../../domain/reportWords';
import type { ComplaintCount } from '../../../../domain/schemas/report';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useStrings } from '../../../components/language/useStrings';
import { Wrap } from '../../../components/layout/containers';
import { Table } from '../../../components/table/Table';
import { Heading, Text } from '../../../components/theme/Text';
import { useComplaintCounts } from '../../../store/queries/reports';
import { formatSpan, sumOf } from '../../../utils/format/reports';
import { reports } from '../../../utils/strings/reports';
import type { StackParams } from '../../navigation/routes';
import { LoadingOrError } from '../../shared/page/LoadingOrError';
import { Page } from '../../shared/page/Page';
import { AboveTable, RowName } from './figureTable';
import { groupingOf } from './grouping';
import { useScope, type ScopeProps } from './scope';
import { usePeriod } from './usePeriod';

const text = reports.complaints;
const filters = { category: 'category', hydrant: 'hydrantId', driver: 'driverId' } as const;

type Line = Pick<ComplaintCount, 'name' | 'detail' | 'count'> & { id: string; among: StackParams['CountedComplaints'] };

const nameCell = ({ name, detail }: Line) => <RowName name={name} detail={detail} />;
const countCell = ({ count }: Line) => (
  <Text variant="strong" color="primary">
    {groupThousands(count)}
  </Text>
);

/** The complaints that were filed on some days, the most first. */
export function ComplaintsReport(props: ScopeProps & { tabs: ReactNode }) {
  const { open, params = {}, onChange, hydrant, tabs } = props;
  const strings = useStrings();
  const period = usePeriod(params, onChange);
  const { query, isInView } = useScope(props, period.span);
  const { by, select } = groupingOf(props, ['category', 'hydrant', 'driver'] as const);
  const counts = useComplaintCounts({ ...query, by }, isInView);
  const items = counts.data?.items;

  const nameOf = ({ key, name }: ComplaintCount): string =>
    by === 'category' ? strings.categories[key as ComplaintCategory] : name || text.noDriver;
  const rows = items?.map((item) => {
    const name = nameOf(item);
    const whose = [name, item.detail].filter(Boolean).join(', ');
    return { ...item, id: `row ${item.key}`, name, among: { ...query, [filters[by]]: item.key, name: whose } };
  });
  const total = {
    id: 'total',
    name: reports.total,
    count: sumOf(items?.map(({ count }) => count) ?? []),
    among: { ...query, name: hydrant?.name ?? reports.total },
  };

  return (
    <Page shows={counts} top={tabs} isList>
      <Table<Line>
        key={by}
        columns={[
          { title: by === 'category' ? text.category : groupTitles[by], width: 160, cell: nameCell },
          { title: text.title, width: 320, cell: countCell },
        ]}
        summary={(line) => (
          <Wrap spread>
            {nameCell(line)}
            {countCell(line)}
          </Wrap>
        )}
        items={rows?.length ? [...rows, total] : rows}
        onOpen={({ among }) => open('CountedComplaints', among)}
        header={
          <AboveTable>
            <Wrap>
              {select}
              {period.select}
              {hydrant?.filter}
            </Wrap>
            {period.calendars}
            <Heading>{formatSpan(strings, query)}</Heading>
          </AboveTable>
        }
        empty={items ? <EmptyState picture="complaint" title={text.none} /> : <LoadingOrError on={counts} />}
      />
    </Page>
  );
}
