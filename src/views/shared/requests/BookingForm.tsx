import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { slots } from '../../../../domain/booking';
import { fields } from '../../../../domain/fields';
import type { ConsumerRecord } from '../../../../domain/schemas/account';
import { Button } from '../../../components/controls/Button';
import { Choices } from '../../../components/controls/Choices';
import { Loading } from '../../../components/feedback/Loading';
import { Notice } from '../../../components/feedback/Notice';
import { FormField } from '../../../components/forms/FormField';
import { useStrings } from '../../../components/language/useStrings';
import { Stack } from '../../../components/layout/containers';
import { ChargeCard } from '../../../components/records/ChargeCard';
import { Text } from '../../../components/theme/Text';
import type { ApiError } from '../../../store/api/apiError';
import { useAddresses } from '../../../store/queries/addresses';
import { useCity, useCityQuery, useMayRise } from '../../../store/queries/city';
import { useEntitlement, useMe } from '../../../store/queries/profile';
import { useBook } from '../../../store/queries/requests';
import { useJoinWaitlist } from '../../../store/queries/waitlist';
import { describeOpenRequest } from '../../../utils/format/consumers';
import { formatVisit } from '../../../utils/format/dates';
import { describeRation, whyBarred } from '../../../utils/format/entitlement';
import { firstVisit, visitProblem } from '../../../utils/format/visits';
import { forCallers } from '../../../utils/strings/forCallers';
import type { ScreenProps } from '../../navigation/routes';
import { AddAddressButton } from '../address/AddAddressButton';
import { ForCaller } from '../forms/ForCaller';
import { useFinishWhenSaved } from '../forms/useFinishWhenSaved';
import { useSaveForm } from '../forms/useSaveForm';
import { errorText } from '../page/errorText';
import { OnlineButton } from '../page/OnlineButton';
import { LoadingPage, Page } from '../page/Page';
import { sendOrWarn, usePasses } from './anyway';
import { SizeChoices } from './SizeChoices';
import { UrgentFields, type BookingValues } from './UrgentFields';
import { useChoice } from './useChoice';
import { useOffer } from './useOffer';
import { usePrice } from './usePrice';
import { useSize } from './useSize';
import { useVisit } from './useVisit';
import { SlotChoices, VisitChoices } from './VisitChoices';

/** Refusals whose cause the form shows by itself, for just as long as it lasts. */
const followedRefusals = ['open_request_exists', 'suspended', 'closed', 'fully_booked', 'too_soon'];
/** Refusals which show that the days on screen are out of date. */
const dayRefusals = ['closed', 'fully_booked', 'too_soon', 'has_room'];

interface Props extends ScreenProps<'NewRequest'> {
  /** Whom a desk is booking for. */
  caller?: ConsumerRecord;
  likeliest: { addressId?: string; size?: number; note?: string };
  openRequest: ConsumerRecord['openRequest'];
  onBooked?(): void;
}

export function BookingForm({ navigation, route, caller, likeliest, openRequest, onBooked }: Props) {
  const strings = useStrings();
  const text = strings.booking;
  const city = useCity();
  const cityQuery = useCityQuery();
  const priceOf = usePrice();
  const sizeOf = useSize();
  const mayRise = useMayRise();
  const consumerId = caller?.id;
  const addresses = useAddresses(consumerId);
  const book = useBook(consumerId);
  const joinWaitlist = useJoinWaitlist(consumerId);
  const entitlement = useEntitlement(caller);
  const isAdmin = useMe().data?.role === 'admin';
  const passes = usePasses(caller?.mayBookAnyway);
  const form = useSaveForm<BookingValues>({ note: likeliest.note ?? '', isUrgent: false, urgent: '' });
  const isUrgent = useWatch({ control: form.control, name: 'isUrgent' });

  const [defaultAddressId] = useChoice(likeliest.addressId);
  const address = addresses.data?.find(({ id }) => id === (route.params?.addressId ?? defaultAddressId));
  const offer = useOffer(address, likeliest.size, consumerId);
  const { sizes, size, price } = offer;
  const { days, visit, chooseVisit, passed, hasNoDay, isJoining, slot, chooseSlot } = useVisit(offer.days, passes);

  const isOutOfReach = ['area_not_served', 'too_far'].includes(offer.error?.code ?? '');
  const nextStep = isOutOfReach ? `\n${text.outOfReach(caller ? null : city.helpline)}` : '';
  const problem =
    whyBarred(strings, entitlement, city.today) ??
    (offer.error ? errorText(strings, offer.error) + nextStep : undefined) ??
    (addresses.data?.length === 0 ? strings.consumers.noneServed : undefined) ??
    (!address ? text.chooseAddress : undefined) ??
    (sizes && !size ? (sizes.length > 0 ? text.chooseSize : text.noSizes) : undefined) ??
    (isJoining && isUrgent ? forCallers.urgentNeedsDay : undefined) ??
    (isJoining ? undefined : visitProblem(strings, days, visit, passes));

  function refresh(error: ApiError): never {
    if (error.code === 'slot_unavailable') void cityQuery.refetch();
    if (dayRefusals.includes(error.code)) void offer.refetchDays();
    // The pin or the tariff may have changed on another phone.
    if (error.code === 'quote_expired') for (const stale of [addresses, offer]) void stale.refetch();
    throw error;
  }

  const show = (id: string): void => navigation.replace('Request', { id });
  function showBooked(request: { id: string }): void {
    show(request.id);
    onBooked?.();
  }
  const send = (anyway?: true) =>
    price &&
    visit &&
    form.submit(
      ({ note, urgent }) =>
        book({ quoteId: price.quoteId, ...visit, note, anyway, urgent: isUrgent ? urgent : undefined }).catch(refresh),
      showBooked,
    );
  // An urgent request is booked past a full day by right.
  const confirm = () => sendOrWarn(isUrgent && passed === 'full' ? undefined : passed, send);

  const showPlace = (): void =>
    consumerId ? navigation.popTo('Consumer', { id: consumerId }) : navigation.popTo('Tabs', { screen: 'Home' });
  function showJoined(): void {
    showPlace();
    onBooked?.();
  }
  const join = () =>
    price && form.submit(({ note }) => joinWaitlist({ quoteId: price.quoteId, slot, note }).catch(refresh), showJoined);
  useFinishWhenSaved(form, entitlement.waiting !== null, join);
  const isWaiting = entitlement.waiting !== null && !form.isBusy;

  // After a lost answer an open request turns up. Only booking the same quote again tells whether it is this one.
  const open = openRequest && !form.isBusy ? openRequest : undefined;
  const mayBeOurs = open !== undefined && form.failure?.code === 'offline';
  const confirmAgain = useEffectEvent(() => send());
  const [hasAsked, setHasAsked] = useState(false);
  if (mayBeOurs && !hasAsked) setHasAsked(true);
  useEffect(() => void (hasAsked && confirmAgain()), [hasAsked]);

  const isCauseShown = open || isWaiting || problem || isJoining;
  if (isCauseShown && followedRefusals.includes(form.failure?.code ?? '')) form.clear();

  if (!addresses.data) return <LoadingPage on={addresses} />;

  const openId = open?.id;
  const alreadyOpen = caller && open ? describeOpenRequest(strings, open) : text.alreadyOpen;
  const alreadyWaiting = caller ? forCallers.alreadyWaiting : strings.waitlist.already;
  const already = open ? alreadyOpen : isWaiting ? alreadyWaiting : undefined;
  const cost = price && priceOf(price.totalCharge);
  const when = isJoining ? cost && strings.dotted([strings.slots[slot], cost]) : visit && formatVisit(strings, visit);
  const confirmAt =
    price && cost && (price.totalCharge === 0 ? text.confirmFree : text.confirmAt(cost, mayRise(price)));
  const footer = open ? (
    openId && <Button label={text.viewOpen(open.requestNo)} onPress={() => show(openId)} />
  ) : isWaiting ? (
    <Button label={strings.waitlist.view} onPress={showPlace} />
  ) : (
    <>
      {offer.error && !isOutOfReach && <OnlineButton kind="secondary" label={strings.retry} onPress={offer.refetch} />}
      {address && size && when && !problem && (
        <Text variant="label" centred>
          {text.summary(sizeOf(size), address.label, when)}
        </Text>
      )}
      <OnlineButton
        label={isJoining ? strings.waitlist.join : (confirmAt ?? text.confirm)}
        disabled={!price || problem !== undefined}
        busy={form.isBusy}
        onPress={isJoining ? join : confirm}
      />
    </>
  );

  return (
    <Page error={already && form.failure?.savedId ? form.error : (already ?? problem ?? form.error)} footer={footer}>
      <ForCaller caller={caller} />
      <Stack gap={0}>
        <Choices
          label={strings.address.section}
          layout="list"
          options={addresses.data.map(({ id, label, text: detail }) => ({ value: id, label, detail }))}
          value={address?.id}
          onChange={(addressId) => navigation.setParams({ addressId })}
        />
        <AddAddressButton
          kind="plain"
          count={addresses.data.length}
          onPress={() => navigation.navigate('Address', { from: 'NewRequest', consumerId })}
        />
      </Stack>
      {sizes && <SizeChoices sizes={sizes} prices={offer.prices} value={size} onChange={offer.chooseSize} />}
      {entitlement.nextDate && !problem && (
        <Notice tone="info" message={describeRation(strings, entitlement.nextDate)} />
      )}
      <VisitChoices
        days={days}
        value={isJoining ? undefined : visit}
        passes={passes}
        onChange={(next) => {
          if (form.failure?.code !== 'offline') form.clear();
          chooseVisit(next);
        }}
      />
      {hasNoDay && passed && !isUrgent && (
        <Button kind="plain" label={forCallers.joinInstead} onPress={() => chooseVisit(undefined)} />
      )}
      {isJoining && !already && !problem && (
        <>
          <Notice isWarning message={strings.waitlist.noDays} />
          <Text>{strings.waitlist.how}</Text>
          <SlotChoices slots={slots} value={slot} onChange={chooseSlot} />
        </>
      )}
      {isAdmin && (
        <UrgentFields control={form.control} onTick={() => isJoining && chooseVisit(firstVisit(days, 'full'))} />
      )}
      {price && (
        <ChargeCard charge={price} currency={city.currency} isSettled={!mayRise(price)} note={strings.charge.cash} />
      )}
      {!price && offer.isPricing && <Loading label={text.pricing} />}
      <FormField control={form.control} name="note" rule={fields.note} label={text.note} multiline />
    </Page>
  );
}
