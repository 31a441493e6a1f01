import { Button } from '../../../components/controls/Button';
import { useStrings } from '../../../components/language/useStrings';
import { printOrShareSlip, slipAction, type Slip } from '../../../store/device/tripSlip';
import { useUrduFor } from '../../../store/language/otherLanguage';
import { useCity, useMoney } from '../../../store/queries/city';
import { useFleet } from '../../../store/queries/fleet';
import { formatVisit } from '../../../utils/format/dates';
import { formatSize } from '../../../utils/format/sizes';
import type { KnownRequest } from '../../../utils/format/timeline';
import { firstListed } from '../../../utils/strings/language';
import { staffText } from '../../../utils/strings/staff';

/** The trip on paper, for a driver who has no phone. It is in his language, or in English where Urdu cannot be fetched. */
export function SlipButton({ request }: { request: KnownRequest }) {
  const english = useStrings();
  const money = useMoney();
  const { languages, unit } = useCity();
  const fleet = useFleet(request.hydrant.id);
  const driver = fleet.data?.drivers.find(({ id }) => id === request.driverId);
  const urdu = useUrduFor(firstListed(languages, [driver?.language ?? undefined]));

  function makeSlip(): Slip {
    const strings = urdu.data ?? english;
    const text = strings.trip.slip;
    const facts: Slip['facts'] = [
      [text.address, request.addressSnapshot],
      [text.note, request.note],
      [text.consumer, request.consumer?.name ?? ''],
      [text.mobile, request.consumer?.mobile ?? ''],
      [text.size, formatSize(strings, request.tankerSize, unit)],
      [text.visit, formatVisit(strings, request)],
      request.totalCharge > 0
        ? [text.collect, money(request.totalCharge)]
        : [strings.charge.total, strings.trip.collectNothing],
      [text.tanker, request.plateNo ?? ''],
      [text.driver, request.driverName ?? ''],
    ];
    return {
      direction: urdu.data ? 'rtl' : 'ltr',
      title: `${request.requestNo} · ${request.hydrant.name}`,
      facts: facts.filter(([, value]) => value !== ''),
      foot: request.codeLocked ? text.noCode : text.code,
    };
  }

  return (
    <Button
      kind="secondary"
      label={staffText.desk.slip[slipAction]}
      busy={fleet.isLoading || urdu.isLoading}
      onPress={() => printOrShareSlip(makeSlip())}
    />
  );
}
