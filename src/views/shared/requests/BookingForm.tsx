import { useEffect, useEffectEvent, useState } from 'react';
import { fields } from '../../../../domain/fields';
import type { ConsumerRecord } from '../../../../domain/schemas/account';
import { Button } from '../../../components/controls/Button';
import { ChargeSlip } from '../../../components/records/ChargeCard';
import { Choices } from '../../../components/controls/Choices';
import { FormField } from '../../../components/forms/FormField';
import { Stack } from '../../../components/layout/containers';
import { Loading } from '../../../components/feedback/EmptyState';
import { useStrings } from '../../../components/language/useStrings';
import { useAddresses } from '../../../store/queries/addresses';
import type { ApiError } from '../../../store/api/apiError';
import { useCity, useCityQuery, useMayRise, useMoney } from '../../../store/queries/city';
import { useConsumer } from '../../../store/queries/profile';
import { ask } from '../../../store/ui/question';
import { usePrices, useQuote, useTariffs } from '../../../store/queries/quotes';
import { useBook, useLatestRequest } from '../../../store/queries/requests';
import { sayOpen } from '../../../utils/format/consumers';
import { wantedOrFirst } from '../../../utils/records/lists';
import { daysOnOffer, firstOpenVisit, visitProblem, withFullOpen, type Visit } from '../../../utils/format/visits';
import { AddAddressButton } from '../address/AddAddressButton';
import { ForCaller } from '../account/ConsumerCard';
import { errorText } from '../page/errorText';
import { OnlineButton } from '../page/OnlineButton';
import { Page, WaitingPage } from '../page/Page';
import { usePushOffer } from '../account/usePushOffer';
import { useSaveForm } from '../forms/useSaveForm';
import { VisitChoices } from './VisitChoices';
import type { ScreenProps } from '../../navigation/routes';
import { SizeChoices } from './SizeChoices';

/** Each choice starts at the likeliest answer, so that booking is one more tap. From then on only the user changes it. */
function useChoice<T>(likeliest: T | undefined): [T | undefined, (value: T) => void] {
  const [chosen, choose] = useState(likeliest);
  if (chosen === undefined && likeliest !== undefined) choose(likeliest);
  return [chosen, choose];
}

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
  const mayRise = useMayRise();
  const consumerId = caller?.id;
  const addresses = useAddresses(consumerId);
  const book = useBook(consumerId);
  const form = useSaveForm({ note: likeliest.note ?? '' });

  const [defaultAddressId] = useChoice(likeliest.addressId);
  const address = addresses.data?.find(({ id }) => id === (route.params?.addressId ?? defaultAddressId));
  const tariffs = useTariffs(address, consumerId);
  const sizes = tariffs.data?.map(({ tankerSize }) => tankerSize);
  const [wantedSize, chooseSize] = useChoice<number>(wantedOrFirst(sizes, (size) => size === likeliest.size));
  const size = sizes?.find((offered) => offered === wantedSize);
  const quote = useQuote(address, size, consumerId);
  const prices = usePrices(address, quote.data);
  const days = daysOnOffer(city, quote.data?.days);
  const bookable = caller?.mayBookAnyway ? withFullOpen(days) : days;
  const [visit, chooseVisit] = useChoice<Visit>(quote.data && (firstOpenVisit(days) ?? firstOpenVisit(bookable)));

  const pricing = [tariffs, quote].find(({ error }) => error);
  const price = pricing || quote.isFetching ? undefined : quote.data;
  const problem =
    (pricing?.error ? errorText(strings, pricing.error) : undefined) ??
    (addresses.data?.length === 0 ? strings.consumers.noneServed : undefined) ??
    (!address ? text.chooseAddress : undefined) ??
    (sizes && !size ? (sizes.length > 0 ? text.chooseSize : text.noSizes) : undefined) ??
    visitProblem(strings, bookable, visit);

  function refresh(error: ApiError): never {
    if (error.code === 'slot_unavailable') void cityQuery.refetch();
    if (error.code === 'fully_booked') void quote.refetch();
    // The pin or the tariff may have changed on another phone.
    if (error.code === 'quote_expired') for (const stale of [addresses, tariffs, quote]) void stale.refetch();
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

  if (!addresses.data) return <WaitingPage on={addresses} />;

  const canRetry = pricing && !['area_not_served', 'too_far'].includes(pricing.error?.code ?? '');
  const openId = open?.id;
  const alreadyOpen = caller && open ? sayOpen(strings, open) : text.alreadyOpen;
  const footer = open ? (
    openId && <Button label={text.viewOpen(open.requestNo)} onPress={() => show(openId)} />
  ) : (
    <>
      {canRetry && (
        <OnlineButton
          kind="secondary"
          label={strings.retry}
          onPress={() => [tariffs.refetch(), size && quote.refetch()]}
        />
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
      {sizes && <SizeChoices sizes={sizes} prices={prices} value={size} onChange={chooseSize} />}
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
        <ChargeSlip charge={price} currency={city.currency} isSettled={!mayRise(price)} note={strings.charge.cash} />
      )}
      {!price && (tariffs.isFetching || quote.isFetching) && <Loading label={text.pricing} />}
      <FormField control={form.control} name="note" rule={fields.note} label={text.note} multiline />
    </Page>
  );
}

export function NewRequestScreen(props: ScreenProps<'NewRequest'>) {
  const loaded = useLatestRequest();
  const { defaultAddressId } = useConsumer();
  const offerPush = usePushOffer('resident');
  const [latest, again] = [loaded.data, props.route.params?.again];
  // The form takes its note only as it opens.
  if (again && latest === undefined) return <WaitingPage on={loaded} />;
  const repeated = latest?.id === again ? latest : undefined;
  return (
    <BookingForm
      {...props}
      likeliest={{ addressId: repeated?.addressId ?? defaultAddressId, size: latest?.tankerSize, note: repeated?.note }}
      openRequest={latest?.closedAt === null ? latest : null}
      onBooked={offerPush}
    />
  );
}
