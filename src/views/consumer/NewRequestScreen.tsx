import { useEffect, useEffectEvent, useState } from 'react';
import type { Slot, TankerSize } from '../../../domain/booking';
import { fields } from '../../../domain/fields';
import { ChargeSlip } from '../../components/ChargeSlip';
import { Choices } from '../../components/Choices';
import { Stack } from '../../components/layout';
import { Loading } from '../../components/states';
import { FormField } from '../../components/TextField';
import { useAddresses } from '../../store/addresses';
import type { ApiError } from '../../store/api';
import { useCity, useCityQuery, useMoney } from '../../store/city';
import { useConsumer } from '../../store/profile';
import { useQuote, useTariffs } from '../../store/quotes';
import { useBook, useLatestRequest } from '../../store/requests';
import { dayName, slotTimes } from '../../utils/dates';
import { wantedOrFirst } from '../../utils/lists';
import { sizeOptions } from '../../utils/sizes';
import { strings } from '../../utils/strings';
import type { ScreenProps } from '../navigation/routes';
import { OnlineButton } from '../common/OnlineButton';
import { Page, WaitingPage } from '../common/Page';
import { useSaveForm } from '../common/useSaveForm';

export function NewRequestScreen({ navigation, route }: ScreenProps<'NewRequest'>) {
  const text = strings.booking;
  const city = useCity();
  const cityQuery = useCityQuery();
  const money = useMoney();
  const { defaultAddressId } = useConsumer();
  const addresses = useAddresses();
  const latest = useLatestRequest().data;
  const book = useBook();
  const form = useSaveForm({ note: '' });

  // Each choice starts at the likeliest answer, so that booking is one more tap.
  const [chosen, setChosen] = useState<{ size?: TankerSize; date?: string; slot?: Slot }>({ size: latest?.tankerSize });
  const choose = (choice: typeof chosen): void => {
    form.clearErrors('root');
    setChosen({ ...chosen, ...choice });
  };
  const address = wantedOrFirst(addresses.data, ({ id }) => id === (route.params?.addressId ?? defaultAddressId));
  const tariffs = useTariffs(address);
  const size = wantedOrFirst(tariffs.data, ({ tankerSize }) => tankerSize === chosen.size)?.tankerSize;
  const day = wantedOrFirst(city.days, ({ date }) => date === chosen.date);
  const slot = wantedOrFirst(day?.slots, (candidate) => candidate === chosen.slot);
  const quote = useQuote(address, size);

  // Where the answer to a booking was lost, the request turns up in the list instead.
  const bookedId = book.data?.id ?? (latest?.closedAt === null ? latest.id : undefined);
  const showBooked = useEffectEvent((id: string) => form.leave(() => navigation.replace('Request', { id })));
  useEffect(() => void (bookedId && showBooked(bookedId)), [bookedId]);

  if (!addresses.data) return <WaitingPage on={addresses} />;

  const pricing = [tariffs, quote].find(({ error }) => error);
  const problem = pricing?.error?.message ?? (tariffs.data?.length === 0 ? text.noSizes : undefined);
  const price = problem || quote.isFetching ? undefined : quote.data;

  function onError({ code }: ApiError): void {
    if (code === 'slot_unavailable') void cityQuery.refetch();
    // The pin or the tariff may have changed on another phone.
    if (code === 'quote_expired') for (const stale of [addresses, tariffs, quote]) void stale.refetch();
  }

  function confirm() {
    if (!price || !day || !slot) return;
    const booking = { quoteId: price.quoteId, preferredDate: day.date, slot };
    return form.submit(({ note }) => book.mutateAsync({ ...booking, note }, { onError }));
  }

  const isFinal = ['area_not_served', 'too_far'].includes(pricing?.error?.code ?? '');

  return (
    <Page
      error={problem ?? form.error}
      footer={
        <>
          {pricing && !isFinal && (
            <OnlineButton
              kind="secondary"
              label={strings.retry}
              onPress={() => [tariffs.refetch(), size && quote.refetch()]}
            />
          )}
          <OnlineButton
            label={price ? text.confirmAt(money(price.totalCharge), price.estimate) : text.confirm}
            disabled={!price}
            busy={form.isBusy}
            onPress={confirm}
          />
        </>
      }
    >
      <Stack gap={0}>
        <Choices
          label={strings.address.section}
          layout="list"
          options={addresses.data.map(({ id, label, text: detail }) => ({ value: id, label, detail }))}
          value={address?.id}
          onChange={(addressId) => navigation.setParams({ addressId })}
        />
        <OnlineButton
          kind="plain"
          icon="add"
          label={strings.address.add}
          onPress={() => navigation.navigate('Address', { from: 'NewRequest' })}
        />
      </Stack>
      {tariffs.data && (
        <Choices
          label={text.size}
          options={sizeOptions(tariffs.data.map(({ tankerSize }) => tankerSize))}
          value={size}
          onChange={(next) => choose({ size: next })}
        />
      )}
      <Choices
        label={text.date}
        layout="strip"
        options={city.days.map(({ date }) => ({ value: date, label: dayName(date, city.today) }))}
        value={day?.date}
        onChange={(date) => choose({ date })}
      />
      <Choices
        label={text.slot}
        options={(day?.slots ?? []).map((value) => ({ value, label: strings.slots[value], detail: slotTimes(value) }))}
        value={slot}
        onChange={(next) => choose({ slot: next })}
      />
      {price && <ChargeSlip charge={price} currency={city.currency} isSettled={false} note={strings.charge.cash} />}
      {!price && (tariffs.isFetching || quote.isFetching) && <Loading label={text.pricing} />}
      <FormField control={form.control} name="note" rule={fields.note} label={text.note} multiline />
    </Page>
  );
}
