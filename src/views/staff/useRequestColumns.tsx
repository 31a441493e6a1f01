import { RequestMarks, StatusChip, UnreachedChip } from '../../components/Chip';
import { Wrap } from '../../components/layout';
import { Marked, type Column } from '../../components/Table';
import { useStrings } from '../../components/useStrings';
import { useMoney } from '../../store/city';
import { nameOf } from '../../utils/consumers';
import { formatDay, formatMoment } from '../../utils/dates';
import type { KnownRequest } from '../../utils/timeline';
import { useSize } from '../common/useSize';

/** Every column that a table of requests may have. It takes `number` and `status`, or else `markedNumber`. */
export function useRequestColumns() {
  const [strings, money, sizeOf] = [useStrings(), useMoney(), useSize()];
  const titles = strings.queue.columns;
  return {
    number: { title: titles.number, width: 80, cell: ({ requestNo }) => requestNo },
    markedNumber: {
      title: titles.number,
      width: 125,
      cell: (request) => (
        <Marked isFirst text={request.requestNo}>
          <RequestMarks request={request} />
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
      cell: ({ consumer, unreached }) => (
        <Marked text={consumer && nameOf(strings, consumer)}>{unreached && <UnreachedChip />}</Marked>
      ),
    },
    plate: { title: strings.request.tanker, width: 80, cell: ({ plateNo }) => plateNo },
    driver: { title: strings.request.driver, width: 110, cell: ({ driverName }) => driverName },
    timeOut: {
      title: titles.timeOut,
      width: 105,
      cell: ({ dispatchedAt }) => dispatchedAt && formatMoment(strings, dispatchedAt),
    },
    size: { title: titles.size, width: 90, isOptional: true, cell: ({ tankerSize }) => sizeOf(tankerSize) },
    address: { title: titles.address, width: 185, isOptional: true, cell: ({ addressSnapshot }) => addressSnapshot },
    charge: {
      title: titles.charge,
      width: 70,
      isOptional: true,
      isNumber: true,
      cell: ({ totalCharge }) => money(totalCharge),
    },
  } satisfies Record<string, Column<KnownRequest>>;
}
