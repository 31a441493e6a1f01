import { useWatch } from 'react-hook-form';
import { fields } from '../../../../domain/fields';
import { transportCharge } from '../../../../domain/price';
import { readKm, readWhole } from '../../../../domain/reading';
import type { StoredTariff } from '../../../../domain/schemas/admin';
import { Check } from '../../../components/controls/Check';
import { Choices } from '../../../components/controls/Choices';
import { Notice } from '../../../components/feedback/Notice';
import { Controlled } from '../../../components/forms/Controlled';
import { DatePicker } from '../../../components/forms/DatePicker';
import { FormField } from '../../../components/forms/FormField';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Fact, Pair } from '../../../components/layout/containers';
import { useAllTariffs, useDeleteTariff, useIsPricedByClass, useSetTariff } from '../../../store/queries/admin/tariffs';
import { useCity, useMoney } from '../../../store/queries/city';
import { formatDate } from '../../../utils/format/dates';
import { admin } from '../../../utils/strings/admin';
import { classesText } from '../../../utils/strings/classes';
import type { ScreenProps } from '../../navigation/routes';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { Page } from '../../shared/page/Page';
import { ColumnFacts } from '../shared/ColumnFacts';
import { HydrantChoice } from '../shared/hydrantChoices';
import { RecordPanel } from '../shared/RecordPanel';
import { SaveOrRemove } from '../shared/SaveOrRemove';
import { submitAsking } from '../shared/submitAsking';
import { useTariffColumns } from './useTariffColumns';
import { useTariffEffects } from './useTariffEffects';

const text = admin.tariffs;

type Typed = Record<'baseCharge' | 'perKm' | 'minKm' | 'maxKm', string>;

const ratesOf = (typed: Typed) => ({
  baseCharge: readWhole(typed.baseCharge),
  perKm: readWhole(typed.perKm),
  minKm: readKm(typed.minKm),
  maxKm: readKm(typed.maxKm),
});

/** The price at the nearest, middle and farthest distance, by the sum that the service uses. */
function WorkedPrice({ rates }: { rates: ReturnType<typeof ratesOf> }) {
  const money = useMoney();
  const { baseCharge, perKm, minKm, maxKm } = rates;
  if (baseCharge === undefined || perKm === undefined || minKm === undefined || maxKm === undefined || maxKm < minKm)
    return null;
  return (
    <Card title={text.worked}>
      {[...new Set([minKm, Math.round((minKm + maxKm) * 5) / 10, maxKm])].map((km) => (
        <Fact
          key={km}
          name={km === minKm ? text.upTo(km) : text.at(km)}
          value={money(baseCharge + transportCharge({ minKm, perKm }, km))}
        />
      ))}
    </Card>
  );
}

/** A tariff that has started is the starting point for a new one, since it stays on record. A scheduled one is itself edited. */
function TariffForm({ navigation, route: { params }, saved }: ScreenProps<'Tariff'> & { saved?: StoredTariff }) {
  const strings = useStrings();
  const { today, unit, classes } = useCity();
  const isByClass = useIsPricedByClass();
  const write = useSetTariff();
  const remove = useDeleteTariff();
  const shown = (name: keyof Typed): string => (saved && !saved.withdrawn ? String(saved[name]) : '');
  const form = useSaveForm(
    {
      hydrantId: saved?.hydrantId ?? params?.hydrantId ?? '',
      tankerSize: String(saved?.tankerSize ?? ''),
      class: saved?.class ?? '',
      effectiveFrom: saved?.state === 'scheduled' ? saved.effectiveFrom : today,
      baseCharge: shown('baseCharge'),
      perKm: shown('perKm'),
      minKm: shown('minKm'),
      maxKm: shown('maxKm'),
      withdrawn: saved?.withdrawn ?? false,
    },
    { version: saved?.version, onSavedEarlier: (id) => navigation.setParams({ id }) },
  );
  const { control } = form;
  const typed = { ...form.getValues(), ...useWatch({ control }) };
  const tariff = {
    ...typed,
    ...ratesOf(typed),
    class: typed.class || undefined,
    tankerSize: readWhole(typed.tankerSize) as number,
  };
  const scheduled = saved?.state === 'scheduled' ? saved : undefined;
  const { ofDay, reach, warning, consequence } = useTariffEffects(tariff, scheduled);

  // Version 0 says that none was seen, so a tariff that a colleague has just added for that day is not replaced unseen.
  const save = () =>
    submitAsking(form, {
      consequence,
      save: (_values, version) =>
        write({
          ...tariff,
          id: scheduled?.id,
          version: scheduled || (saved && ofDay?.id === saved.id) ? version : (ofDay?.version ?? 0),
        }),
      onSaved: () => navigation.goBack(),
    });
  const removal = scheduled && {
    text,
    body: `${text.from} ${formatDate(strings, scheduled.effectiveFrom)}`,
    remove: () => remove(scheduled),
  };
  const classOptions = [
    { value: '', label: text.allClasses },
    ...classes.map(({ code, name }) => ({ value: code, label: name })),
  ];
  const rate = (name: keyof Typed, rule = fields.whole) => (
    <FormField control={control} name={name} rule={rule} label={text[name]} inputMode="decimal" />
  );

  return (
    <Page error={form.error} footer={<SaveOrRemove form={form} onSave={save} removal={removal} />}>
      <Controlled control={control} name="hydrantId" required={admin.chooseHydrant}>
        {(field) => <HydrantChoice {...field} />}
      </Controlled>
      {isByClass && (
        <Controlled control={control} name="class">
          {(field) => <Choices {...field} label={classesText.one} options={classOptions} hint={reach} />}
        </Controlled>
      )}
      <Pair>
        <FormField
          control={control}
          name="tankerSize"
          rule={fields.whole}
          label={text.size(strings.units[unit])}
          inputMode="numeric"
        />
        <Controlled control={control} name="effectiveFrom">
          {(field) => <DatePicker {...field} label={text.from} first={today} />}
        </Controlled>
      </Pair>
      {!typed.withdrawn && (
        <>
          <Pair>
            {rate('baseCharge')}
            {rate('perKm')}
          </Pair>
          <Pair>
            {rate('minKm', fields.km)}
            {rate('maxKm', fields.km)}
          </Pair>
          <WorkedPrice rates={tariff} />
        </>
      )}
      <Notice tone="info" message={text.byBookingDay} />
      <Notice isWarning message={warning} />
      {saved && (
        <Controlled control={control} name="withdrawn">
          {(field) => <Check {...field} label={typed.class ? text.withdrawOwn : text.withdraw} />}
        </Controlled>
      )}
    </Page>
  );
}

export function TariffScreen(props: ScreenProps<'Tariff'>) {
  const columns = useTariffColumns();
  const facts = (saved: StoredTariff) => (
    <>
      <ColumnFacts title={text.states[saved.state]} columns={columns} item={saved} />
      {!saved.withdrawn && <WorkedPrice rates={saved} />}
    </>
  );
  return (
    <RecordPanel list={useAllTariffs()} id={props.route.params?.id} facts={facts}>
      {(saved) => <TariffForm {...props} saved={saved} />}
    </RecordPanel>
  );
}
