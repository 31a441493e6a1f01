import { useEffect, useEffectEvent, useState } from 'react';
import { fields } from '../../../../domain/fields';
import type { ConsumerRecord } from '../../../../domain/schemas/account';
import { Button } from '../../../components/controls/Button';
import { Choices } from '../../../components/controls/Choices';
import { Loading } from '../../../components/feedback/Loading';
import { FormField } from '../../../components/forms/FormField';
import { useStrings } from '../../../components/language/useStrings';
import { Stack } from '../../../components/layout/containers';
import { ChargeCard } from '../../../components/records/ChargeCard';
import { Text } from '../../../components/theme/Text';
import type { ApiError } from '../../../store/api/apiError';
import { useAddresses } from '../../../store/queries/addresses';
import { useCity, useCityQuery, useMayRise, useMoney } from '../../../store/queries/city';
import { useBook } from '../../../store/queries/requests';
import { ask } from '../../../store/ui/question';
import { describeOpenRequest } from '../../../utils/format/consumers';
import { formatVisit } from '../../../utils/format/dates';
import { daysOnOffer, firstOpenVisit, visitProblem, withFullOpen, type Visit } from '../../../utils/format/visits';
import type { ScreenProps } from '../../navigation/routes';
import { AddAddressButton } from '../address/AddAddressButton';
import { ForCaller } from '../forms/ForCaller';
import { useSaveForm } from '../forms/useSaveForm';
import { errorText } from '../page/errorText';
import { OnlineButton } from '../page/OnlineButton';
import { LoadingPage, Page } from '../page/Page';
import { SizeChoices } from './SizeChoices';
import { useChoice } from './useChoice';
import { useOffer } from './useOffer';
import { useSize } from './useSize';
import { VisitChoices } from './VisitChoices';

/** Refusals whose cause the form shows by itself, for just as long as it lasts. */
const followedRefusals = ['open_request_exists', 'closed', 'fully_booked'];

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
  const money = useMoney();
  const sizeOf = useSize();
  const mayRise = useMayRise();
  const consumerId = caller?.id;
  const addresses = useAddresses(consumerId);
  const book = useBook(consumerId);
  const form = useSaveForm({ note: likeliest.note ?? '' });

  const [defaultAddressId] = useChoice(likeliest.addressId);
  const address = addresses.data?.find(({ id }) => id === (route.params?.addressId ?? defaultAddressId));
  const offer = useOffer(address, likeliest.size, consumerId);
  const { sizes, size, price } = offer;
  const days = daysOnOffer(city, offer.days);
  const bookable = caller?.mayBookAnyway ? withFullOpen(days) : days;
  const [visit, chooseVisit] = useChoice<Visit>(offer.days && (firstOpenVisit(days) ?? firstOpenVisit(bookable)));

  const isOutOfReach = ['area_not_served', 'too_far'].includes(offer.error?.code ?? '');
  const nextStep = isOutOfReach ? `\n${text.outOfReach(caller ? null : city.helpline)}` : '';
  const problem =
    (offer.error ? errorText(strings, offer.error) + nextStep : undefined) ??
    (addresses.data?.length === 0 ? strings.consumers.noneServed : undefined) ??
    (!address ? text.chooseAddress : undefined) ??
    (sizes && !size ? (sizes.length > 0 ? text.chooseSize : text.noSizes) : undefined) ??
    visitProblem(strings, bookable, visit);

  function refresh(error: ApiError): never {
    if (error.code === 'slot_unavailable') void cityQuery.refetch();
    if (error.code === 'fully_booked' || error.code === 'closed') void offer.refetchDays();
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
    form.submit(({ note }) => book({ quoteId: price.quoteId, ...visit, note, anyway }).catch(refresh), showBooked);
  const isFull = days.some(({ date, state }) => date === visit?.preferredDate && state === 'full');
  const confirm = () => (isFull ? ask({ ...strings.callers.anyway, onConfirm: () => send(true) }) : send());

  // After a lost answer an open request turns up. Only booking the same quote again tells whether it is this one.
  const open = openRequest && !form.isBusy ? openRequest : undefined;
  const mayBeOurs = open !== undefined && form.failure?.code === 'offline';
  const confirmAgain = useEffectEvent(() => send());
  const [hasAsked, setHasAsked] = useState(false);
  if (mayBeOurs && !hasAsked) setHasAsked(true);
  useEffect(() => void (hasAsked && confirmAgain()), [hasAsked]);

  if ((open || problem) && followedRefusals.includes(form.failure?.code ?? '')) form.clear();

  if (!addresses.data) return <LoadingPage on={addresses} />;

  const openId = open?.id;
  const alreadyOpen = caller && open ? describeOpenRequest(strings, open) : text.alreadyOpen;
  const footer = open ? (
    openId && <Button label={text.viewOpen(open.requestNo)} onPress={() => show(openId)} />
  ) : (
    <>
      {offer.error && !isOutOfReach && <OnlineButton kind="secondary" label={strings.retry} onPress={offer.refetch} />}
      {address && size && visit && !problem && (
        <Text variant="label" centred>
          {text.summary(sizeOf(size), address.label, formatVisit(strings, visit))}
        </Text>
      )}
      <OnlineButton
        label={price ? text.confirmAt(money(price.totalCharge), mayRise(price)) : text.confirm}
        disabled={!price || problem !== undefined}
        busy={form.isBusy}
        onPress={confirm}
      />
    </>
  );

  return (
    <Page error={open ? (form.failure?.savedId ? form.error : alreadyOpen) : (problem ?? form.error)} footer={footer}>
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
      <VisitChoices
        days={days}
        value={visit}
        allowsFull={caller?.mayBookAnyway}
        onChange={(next) => {
          if (form.failure?.code !== 'offline') form.clear();
          chooseVisit(next);
        }}
      />
      {price && (
        <ChargeCard charge={price} currency={city.currency} isSettled={!mayRise(price)} note={strings.charge.cash} />
      )}
      {!price && offer.isPricing && <Loading label={text.pricing} />}
      <FormField control={form.control} name="note" rule={fields.note} label={text.note} multiline />
    </Page>
  );
}
