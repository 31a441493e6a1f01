import { useNavigation } from '@react-navigation/native';
import type { WaitlistEntry } from '../../../../domain/schemas/waitlist';
import { Notice } from '../../../components/feedback/Notice';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Rule, Stack } from '../../../components/layout/containers';
import { Heading, Text } from '../../../components/theme/Text';
import type { ApiError } from '../../../store/api/apiError';
import { useMayRise } from '../../../store/queries/city';
import { useLeaveWaitlist } from '../../../store/queries/waitlist';
import { ask } from '../../../store/ui/question';
import { formatMoment, slotTimes } from '../../../utils/format/dates';
import { useAction } from '../page/useAction';
import { WriteButton } from '../page/WriteButton';
import { SizeAndPrice } from './requestCards';

/** A place on the waiting list: the resident's own, or with `consumerId` a caller's. */
export function WaitingCard({ entry, consumerId }: { entry: WaitlistEntry; consumerId?: string }) {
  const strings = useStrings();
  const text = strings.waitlist;
  const navigation = useNavigation();
  const mayRise = useMayRise();
  const leaveWaitlist = useLeaveWaitlist(consumerId);
  const action = useAction();
  const leaving = consumerId ? strings.callers.takeOff : { title: text.leaveTitle, confirm: text.leave };

  // This card goes when its entry is booked, so a dialog says that leaving came too late.
  function tellIfBooked(error: ApiError): void {
    const { savedId: id, message: body } = error;
    if (!id) throw error;
    ask({
      title: text.justBooked,
      body,
      confirm: text.viewRequest,
      onConfirm: () => navigation.navigate('Request', { id }),
    });
  }
  const leave = (): void =>
    ask({
      ...leaving,
      body: text.leaveBody,
      dismiss: text.stay,
      isDestructive: true,
      onConfirm: () => action.run(() => leaveWaitlist(entry.id).catch(tellIfBooked)),
    });

  return (
    <Card>
      <Heading variant="title">{text.title}</Heading>
      <Stack gap={2}>
        <Text variant="strong">{text.place(entry.ahead)}</Text>
        <Text>{text.next}</Text>
        <Text variant="small" color="muted">
          {text.lapses(formatMoment(strings, entry.lapsesAt))}
        </Text>
      </Stack>
      <Rule />
      <Stack gap={2}>
        <Text>{strings.home.goingTo(entry.addressSnapshot)}</Text>
        {entry.note !== '' && <Text color="muted">{entry.note}</Text>}
        <Text>{strings.dotted([slotTimes(strings, entry.slot), strings.pin.hydrant(entry.hydrant.name)])}</Text>
      </Stack>
      <SizeAndPrice {...entry} isEstimate={mayRise(entry)} />
      <Notice message={action.error} />
      <WriteButton kind="plain" label={leaving.confirm} busy={action.isBusy} onPress={leave} />
    </Card>
  );
}
