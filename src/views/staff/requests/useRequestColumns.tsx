import { useMemo } from 'react';
import type { CityInfo } from '../../../../domain/schemas/city';
import { useStrings } from '../../../components/language/useStrings';
import { Stack, Wrap } from '../../../components/layout/containers';
import { RequestMarks, StatusChip, UnreachedChip } from '../../../components/records/statusChips';
import { Marked, type Column } from '../../../components/table/Table';
import { Text } from '../../../components/theme/Text';
import { useCity } from '../../../store/queries/city';
import { nameOf } from '../../../utils/format/consumers';
import { formatDay, formatMoment } from '../../../utils/format/dates';
import { formatSize } from '../../../utils/format/sizes';
import type { KnownRequest } from '../../../utils/format/timeline';
import type { Strings } from '../../../utils/strings';
import { staffText } from '../../../utils/strings/staff';
import { usePrice } from '../../shared/requests/usePrice';
import { ClassLine } from '../lists/ClassLine';
import { AssignedCrew } from './AssignedCrew';
import { TripMarks } from './tripNotes';

function Price({ amount }: { amount: number }) {
  return <Text variant="small">{usePrice()(amount)}</Text>;
}

/** Every column that a table of requests may have. It takes `number` and `status`, or else `markedNumber`. */
function requestColumns(strings: Strings, { unit }: CityInfo) {
  const titles = staffText.queue.columns;
  return {
    number: { title: titles.number, width: 80, cell: ({ requestNo }) => requestNo },
    markedNumber: {
      title: titles.number,
      width: 125,
      cell: (request) => (
        <Marked isFirst text={request.requestNo}>
          <RequestMarks request={request} />
          <TripMarks request={request} />
        </Marked>
      ),
    },
    status: {
      title: titles.status,
      width: 95,
      cell: (request) => (
        <Wrap>
          <StatusChip status={request.status} />
          <RequestMarks request={request} />
          <TripMarks request={request} />
        </Wrap>
      ),
    },
    visit: {
      title: titles.visit,
      width: 100,
      cell: ({ preferredDate, slot }) => `${formatDay(strings, preferredDate)}, ${strings.slots[slot]}`,
    },
    consumer: {
      title: titles.consumer,
      width: 130,
      cell: ({ consumer, unreached, class: code }) => (
        <Stack gap={0} style={{ maxWidth: '100%' }}>
          <Marked text={consumer && nameOf(strings, consumer)}>{unreached && <UnreachedChip />}</Marked>
          <ClassLine code={code} />
        </Stack>
      ),
    },
    crew: { title: titles.crew, width: 150, cell: (request) => <AssignedCrew request={request} /> },
    plate: { title: strings.request.tanker, width: 80, cell: ({ plateNo }) => plateNo },
    driver: { title: strings.request.driver, width: 110, cell: ({ driverName }) => driverName },
    timeOut: {
      title: titles.timeOut,
      width: 105,
      cell: (request) =>
        request.dispatchedAt && (
          <Marked text={formatMoment(strings, request.dispatchedAt)}>
            <TripMarks request={request} />
          </Marked>
        ),
    },
    size: {
      title: titles.size,
      width: 90,
      isOptional: true,
      cell: ({ tankerSize }) => formatSize(strings, tankerSize, unit),
    },
    address: { title: titles.address, width: 185, isOptional: true, cell: ({ addressSnapshot }) => addressSnapshot },
    charge: {
      title: titles.charge,
      width: 70,
      isOptional: true,
      isNumber: true,
      cell: ({ totalCharge }) => <Price amount={totalCharge} />,
    },
  } satisfies Record<string, Column<KnownRequest>>;
}

/** The same columns from one render to the next, so that a table draws only the rows that changed. */
export function useRequestColumns() {
  const strings = useStrings();
  const city = useCity();
  return useMemo(() => requestColumns(strings, city), [strings, city]);
}
