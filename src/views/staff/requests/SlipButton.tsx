import { Button } from '../../../components/controls/Button';
import { useStrings } from '../../../components/language/useStrings';
import { printOrShareSlip, slipAction, type Slip } from '../../../components/records/tripSlip';
import { useMoney } from '../../../store/queries/city';
import { formatVisit } from '../../../utils/format/dates';
import type { KnownRequest } from '../../../utils/format/timeline';
import { useSize } from '../../shared/requests/useSize';

/** The trip on paper, for a driver who has no phone. */
export function SlipButton({ request }: { request: KnownRequest }) {
  const strings = useStrings();
  const money = useMoney();
  const sizeOf = useSize();
  const text = strings.desk.slip;
  const titles = strings.queue.columns;
  const facts: Slip['facts'] = [
    [titles.address, request.addressSnapshot],
    [text.note, request.note],
    [titles.consumer, [request.consumer?.name, request.consumer?.mobile].join(', ')],
    [titles.size, sizeOf(request.tankerSize)],
    [titles.visit, formatVisit(strings, request)],
    [text.collect, money(request.totalCharge)],
    [strings.request.crew, [request.plateNo, request.driverName].join(', ')],
  ];
  const slip = {
    title: `${request.requestNo} · ${request.hydrant.name}`,
    facts: facts.filter(([, value]) => value !== ''),
    foot: text.code,
  };
  return <Button kind="secondary" label={text[slipAction]} onPress={() => printOrShareSlip(slip)} />;
}
