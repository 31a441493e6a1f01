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
import type { ApiError } from '../../../store/api/apiError';
import { useAddresses } from '../../../store/queries/addresses';
import { useCity, useCityQuery, useMayRise, useMoney } from '../../../store/queries/city';
import { usePrices, useQuote, useTariffs } from '../../../store/queries/quotes';
import { useBook } from '../../../store/queries/requests';
import { ask } from '../../../store/ui/question';
import { describeOpenRequest } from '../../../utils/format/consumers';
import { daysOnOffer, firstOpenVisit, visitProblem, withFullOpen, type Visit } from '../../../utils/format/visits';
import { wantedOrFirst } from '../../../utils/records/lists';
import type { ScreenProps } from '../../navigation/routes';
import { AddAddressButton } from '../address/AddAddressButton';
import { ForCaller } from '../forms/ForCaller';
import { useSaveForm } from '../forms/useSaveForm';
import { errorText } from '../page/errorText';
import { OnlineButton } from '../page/OnlineButton';
import { LoadingPage, Page } from '../page/Page';
import { SizeChoices } from './SizeChoices';
import { VisitChoices } from './VisitChoices';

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

  if (!addresses.data) return <LoadingPage on={addresses} />;

  const canRetry = pricing && !['area_not_served', 'too_far'].includes(pricing.error?.code ?? '');
  const openId = open?.id;
  const alreadyOpen = caller && open ? describeOpenRequest(strings, open) : text.alreadyOpen;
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
        <ChargeCard charge={price} currency={city.currency} isSettled={!mayRise(price)} note={strings.charge.cash} />
      )}
      {!price && (tariffs.isFetching || quote.isFetching) && <Loading label={text.pricing} />}
      <FormField control={form.control} name="note" rule={fields.note} label={text.note} multiline />
    </Page>
  );
}
