import { useNavigation, useRoute } from '@react-navigation/native';
import { fields } from '../../../../domain/fields';
import type { Driver, DriverInput, Fleet, Tanker, TankerInput } from '../../../../domain/schemas/fleet';
import { Choices } from '../../../components/controls/Choices';
import { Controlled } from '../../../components/forms/Controlled';
import { FormField } from '../../../components/forms/FormField';
import { useStrings } from '../../../components/language/useStrings';
import { useCity } from '../../../store/queries/city';
import { useFleet, useSaveToFleet } from '../../../store/queries/fleet';
import { sizeOptions } from '../../../utils/format/sizes';
import { staffText } from '../../../utils/strings/staff';
import type { ScreenProps } from '../../navigation/routes';
import { MobileField, NameField } from '../../shared/forms/personFields';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { LoadingPage, Page } from '../../shared/page/Page';
import { ActiveField } from '../forms/ActiveField';
import { CrewChoice } from '../forms/CrewChoice';
import { TheirLanguage } from '../forms/TheirLanguage';

/** The form and the page around it, for either kind of member. */
function useMemberForm<Values extends TankerInput | DriverInput>(
  kind: keyof Fleet,
  values: Values,
  saved?: Tanker | Driver,
) {
  const strings = useStrings();
  const navigation = useNavigation<ScreenProps<'Tanker' | 'Driver'>['navigation']>();
  const write = useSaveToFleet(kind, useRoute<ScreenProps<'Tanker' | 'Driver'>['route']>().params?.hydrantId, saved);
  const form = useSaveForm(values, { version: saved?.version, onSavedEarlier: (id) => navigation.setParams({ id }) });
  const save = () =>
    form.submit(
      (typed, version) => write({ ...typed, version }),
      () => navigation.goBack(),
    );
  const footer = <OnlineButton label={strings.save} busy={form.isBusy} onPress={save} />;
  return { control: form.control, page: { error: form.error, footer } };
}

function TankerForm({ saved, drivers, wanted }: { saved?: Tanker; drivers: Driver[]; wanted?: number }) {
  const strings = useStrings();
  const text = staffText.fleet;
  const { sizes, unit } = useCity();
  const { plateNo = '', size = wanted ?? sizes[0] ?? 0, driverId = null, active = true } = saved ?? {};
  const form = useMemberForm('tankers', { plateNo, size, driverId, active }, saved);
  const offered = drivers.filter((driver) => driver.active || driver.id === driverId);
  return (
    <Page {...form.page}>
      <FormField
        control={form.control}
        name="plateNo"
        rule={fields.plateNo}
        label={text.plateNo}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Controlled control={form.control} name="size" validate={(chosen) => chosen > 0 || text.noSizes}>
        {(field) => (
          <Choices
            {...field}
            label={strings.booking.size}
            options={sizeOptions(strings, size === 0 || sizes.includes(size) ? sizes : [size, ...sizes], unit)}
            hint={sizes.length === 0 ? text.noSizes : undefined}
          />
        )}
      </Controlled>
      {offered.length > 0 && (
        <Controlled control={form.control} name="driverId">
          {({ value, onChange }) => (
            <CrewChoice
              label={text.usualDriver}
              filterLabel={staffText.desk.findDriver}
              options={[
                { value: '', label: text.noUsualDriver },
                ...offered.map(({ id, name, phone }) => ({ value: id, label: name, detail: phone })),
              ]}
              value={value ?? ''}
              onChange={(id) => onChange(id || null)}
            />
          )}
        </Controlled>
      )}
      {saved && <ActiveField control={form.control} name="active" />}
    </Page>
  );
}

function DriverForm({ saved }: { saved?: Driver }) {
  const text = staffText.fleet;
  const { name = '', phone = '', language, active = true } = saved ?? {};
  const form = useMemberForm('drivers', { name, phone, language: language ?? undefined, active }, saved);
  return (
    <Page {...form.page}>
      <NameField control={form.control} name="name" label={text.driverName} />
      <MobileField control={form.control} name="phone" label={text.driverPhone} hint={text.driverPhoneHint} />
      <Controlled control={form.control} name="language">
        {(field) => <TheirLanguage {...field} />}
      </Controlled>
      {saved && <ActiveField control={form.control} name="active" />}
    </Page>
  );
}

export function TankerScreen({ route: { params } }: ScreenProps<'Tanker'>) {
  const fleet = useFleet(params?.hydrantId);
  return fleet.data ? (
    <TankerForm
      drivers={fleet.data.drivers}
      wanted={params?.size}
      saved={fleet.data.tankers.find(({ id }) => id === params?.id)}
    />
  ) : (
    <LoadingPage on={fleet} />
  );
}

export function DriverScreen({ route: { params } }: ScreenProps<'Driver'>) {
  const fleet = useFleet(params?.hydrantId);
  return fleet.data ? (
    <DriverForm saved={fleet.data.drivers.find(({ id }) => id === params?.id)} />
  ) : (
    <LoadingPage on={fleet} />
  );
}
