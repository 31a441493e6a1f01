import { useNavigation } from '@react-navigation/native';
import { Controller } from 'react-hook-form';
import { tankerSizes } from '../../../domain/booking';
import { fields } from '../../../domain/fields';
import type { Driver, Tanker } from '../../../domain/schemas/fleet';
import { Choices } from '../../components/Choices';
import { FormField } from '../../components/TextField';
import { useFleet, useSaveToFleet } from '../../store/fleet';
import { sizeOptions } from '../../utils/sizes';
import { strings } from '../../utils/strings';
import type { ScreenProps } from '../navigation/routes';
import { OnlineButton } from '../common/OnlineButton';
import { Page, WaitingPage } from '../common/Page';
import { useSaveForm } from '../common/useSaveForm';

const text = strings.fleet;

function statusChoice({ field }: { field: { value: boolean; onChange(value: boolean): void } }) {
  const options = [
    { value: true, label: text.active },
    { value: false, label: text.inactive },
  ];
  return (
    <Choices
      label={text.status}
      hint={text.statusHint}
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

function TankerForm({ saved }: { saved?: Tanker }) {
  const navigation = useNavigation();
  const write = useSaveToFleet('tankers', saved?.id);
  const form = useSaveForm({
    plateNo: saved?.plateNo ?? '',
    size: saved?.size ?? tankerSizes[0],
    active: saved?.active ?? true,
  });
  const save = () => form.submit(write.mutateAsync, () => navigation.goBack());
  return (
    <Page error={form.error} footer={<OnlineButton label={strings.save} busy={form.isBusy} onPress={save} />}>
      <FormField
        control={form.control}
        name="plateNo"
        rule={fields.plateNo}
        label={text.plateNo}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Controller
        control={form.control}
        name="size"
        render={({ field }) => (
          <Choices
            label={strings.booking.size}
            options={sizeOptions(tankerSizes)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {saved && <Controller control={form.control} name="active" render={statusChoice} />}
    </Page>
  );
}

function DriverForm({ saved }: { saved?: Driver }) {
  const navigation = useNavigation();
  const write = useSaveToFleet('drivers', saved?.id);
  const form = useSaveForm({ name: saved?.name ?? '', phone: saved?.phone ?? '', active: saved?.active ?? true });
  const save = () => form.submit(write.mutateAsync, () => navigation.goBack());
  return (
    <Page error={form.error} footer={<OnlineButton label={strings.save} busy={form.isBusy} onPress={save} />}>
      <FormField control={form.control} name="name" rule={fields.name} label={text.driverName} autoCapitalize="words" />
      <FormField
        control={form.control}
        name="phone"
        rule={fields.mobile}
        label={text.driverPhone}
        hint={text.driverPhoneHint}
        inputMode="tel"
      />
      {saved && <Controller control={form.control} name="active" render={statusChoice} />}
    </Page>
  );
}

export function TankerScreen({ route: { params } }: ScreenProps<'Tanker'>) {
  const fleet = useFleet();
  return fleet.data ? (
    <TankerForm saved={fleet.data.tankers.find(({ id }) => id === params?.id)} />
  ) : (
    <WaitingPage on={fleet} />
  );
}

export function DriverScreen({ route: { params } }: ScreenProps<'Driver'>) {
  const fleet = useFleet();
  return fleet.data ? (
    <DriverForm saved={fleet.data.drivers.find(({ id }) => id === params?.id)} />
  ) : (
    <WaitingPage on={fleet} />
  );
}
