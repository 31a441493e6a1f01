import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { fields } from '../../../../domain/fields';
import type { Driver, DriverInput, Fleet, Tanker, TankerInput } from '../../../../domain/schemas/fleet';
import { Choices } from '../../../components/controls/Choices';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Controlled } from '../../../components/forms/Controlled';
import { FormField } from '../../../components/forms/FormField';
import { useStrings } from '../../../components/language/useStrings';
import { useCity } from '../../../store/queries/city';
import { useFleet, useFleetOwner, useSaveToFleet } from '../../../store/queries/fleet';
import { useIsAdmin } from '../../../store/queries/role';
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
import { TrackerSetUp } from '../tracking/TrackerSetUp';
import { LendField } from './LendField';
import { OwnerChoices } from './OwnerChoices';

/** The form and the page around it, for either kind of member. */
function useMemberForm<Values extends TankerInput | DriverInput>(
  kind: keyof Fleet,
  values: Values,
  saved?: Tanker | Driver,
) {
  const strings = useStrings();
  const navigation = useNavigation<ScreenProps<'Tanker' | 'Driver'>['navigation']>();
  const hydrantId = useFleetOwner(useRoute<ScreenProps<'Tanker' | 'Driver'>['route']>().params?.hydrantId) ?? '';
  const write = useSaveToFleet(kind, hydrantId, saved);
  const form = useSaveForm(
    { ...values, hydrantId },
    { version: saved?.version, onSavedEarlier: (id) => navigation.setParams({ id }) },
  );
  const save = () =>
    form.submit(
      // A usual driver stays behind, even one who was chosen before the other hydrant was.
      (typed, version) =>
        write({ ...typed, ...(kind === 'tankers' && typed.hydrantId !== hydrantId && { driverId: null }), version }),
      () => navigation.goBack(),
    );
  const footer = <OnlineButton label={strings.save} busy={form.isBusy} onPress={save} />;
  return { control: form.control, mayLend: useIsAdmin(), page: { error: form.error, footer } };
}

function TankerForm({ saved, fleet: { tankers, drivers }, wanted }: { saved?: Tanker; fleet: Fleet; wanted?: number }) {
  const strings = useStrings();
  const text = staffText.fleet;
  const { sizes, unit } = useCity();
  const { plateNo = '', size = wanted ?? sizes[0] ?? 0, driverId = null, active = true } = saved ?? {};
  const owner = saved?.owner ?? '';
  const trackerId = saved?.trackerId ?? '';
  const form = useMemberForm('tankers', { plateNo, size, owner, trackerId, driverId, active }, saved);
  const isLeaving = useWatch({ control: form.control, name: 'hydrantId' }) !== saved?.hydrantId && saved !== undefined;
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
      {offered.length > 0 && !isLeaving && (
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
      <FormField
        control={form.control}
        name="owner"
        rule={fields.owner}
        label={text.owner}
        hint={text.ownerHint}
        autoComplete="off"
        autoCorrect={false}
      />
      <Controlled control={form.control} name="owner">
        {(field) => <OwnerChoices {...field} tankers={tankers} />}
      </Controlled>
      <TrackerSetUp control={form.control} name="trackerId" saved={saved} />
      {saved && <ActiveField control={form.control} name="active" />}
      {saved && form.mayLend && (
        <Controlled control={form.control} name="hydrantId">
          {(field) => <LendField {...field} member={saved} />}
        </Controlled>
      )}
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
      {saved && form.mayLend && (
        <Controlled control={form.control} name="hydrantId">
          {(field) => <LendField {...field} member={saved} />}
        </Controlled>
      )}
    </Page>
  );
}

/** A form, once its fleet has loaded. That of a member who has left the fleet must not turn into one for a new member. */
function WithFleet({
  id,
  hydrantId,
  children,
}: {
  id?: string;
  hydrantId?: string;
  children(fleet: Fleet): ReactNode;
}) {
  const text = staffText.fleet;
  const fleet = useFleet(hydrantId);
  if (!fleet.data) return <LoadingPage on={fleet} />;
  const members = [...fleet.data.tankers, ...fleet.data.drivers];
  if (!id || members.some((member) => member.id === id)) return children(fleet.data);
  return (
    <Page>
      <EmptyState picture="truck" title={text.gone} body={text.goneBody} />
    </Page>
  );
}

export function TankerScreen({ route: { params } }: ScreenProps<'Tanker'>) {
  return (
    <WithFleet {...params}>
      {(fleet) => (
        <TankerForm fleet={fleet} wanted={params?.size} saved={fleet.tankers.find(({ id }) => id === params?.id)} />
      )}
    </WithFleet>
  );
}

export function DriverScreen({ route: { params } }: ScreenProps<'Driver'>) {
  return (
    <WithFleet {...params}>
      {({ drivers }) => <DriverForm saved={drivers.find(({ id }) => id === params?.id)} />}
    </WithFleet>
  );
}
