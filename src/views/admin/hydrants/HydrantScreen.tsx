import { useState } from 'react';
import { coordinatesIn } from '../../../../domain/coordinates';
import { fields } from '../../../../domain/fields';
import type { Hydrant } from '../../../../domain/schemas/admin';
import type { Point } from '../../../../domain/schemas/common';
import { Check } from '../../../components/controls/Check';
import { Choices } from '../../../components/controls/Choices';
import { Controlled } from '../../../components/forms/Controlled';
import { FormField } from '../../../components/forms/FormField';
import { FieldNote, TextField } from '../../../components/forms/TextField';
import { useStrings } from '../../../components/language/useStrings';
import { Stack } from '../../../components/layout/containers';
import { PinMap } from '../../../components/map/PinMap';
import { Text } from '../../../components/theme/Text';
import { useHydrants, useSaveHydrant } from '../../../store/queries/admin/hydrants';
import { useZones } from '../../../store/queries/admin/zones';
import { admin } from '../../../utils/strings/admin';
import type { ScreenProps } from '../../navigation/routes';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { Page } from '../../shared/page/Page';
import { RecordPanel } from '../shared/RecordPanel';
import { useCityLayers } from '../shared/useCityLayers';
import { HydrantFacts, HydrantLinks } from './HydrantFacts';

/** A city of wards gets a field to narrow them. */
const MOST_ZONES_SHOWN = 8;

function ZoneChecks({ value, onChange }: { value: string[]; onChange(ids: string[]): void }) {
  const text = admin.hydrants;
  const zones = useZones().data;
  const [typed, setTyped] = useState('');
  const matches = (zones ?? [])
    .filter(({ name }) => name.toLowerCase().includes(typed.trim().toLowerCase()))
    .slice(0, MOST_ZONES_SHOWN);
  return (
    <Stack gap={0} role="group" aria-label={text.zones}>
      <Text variant="label">{text.zones}</Text>
      {zones && zones.length > MOST_ZONES_SHOWN && (
        <TextField label={text.findZone} hideLabel placeholder={text.findZone} value={typed} onChangeText={setTyped} />
      )}
      {zones
        ?.filter((zone) => value.includes(zone.id) || matches.includes(zone))
        .map(({ id, name }) => (
          <Check
            key={id}
            label={name}
            value={value.includes(id)}
            onChange={(isOn) => onChange(isOn ? [...value, id].sort() : value.filter((other) => other !== id))}
          />
        ))}
      <FieldNote hint={zones?.length === 0 ? text.noZones : undefined} />
    </Stack>
  );
}

interface PinProps {
  id?: string;
  value: Point | null;
  onChange(pin: Point): void;
  error?: string;
  /** The field in which its coordinates can be typed. */
  typed: { value: string; onChange(words: string): void; error?: string };
}

/** Words that cannot be read would leave the old pin in place. */
const checkCoordinates = (words: string): true | string =>
  words.trim() === '' || coordinatesIn(words) !== undefined || admin.hydrants.notCoordinates;

function HydrantPin({ id, value, onChange, error, typed }: PinProps) {
  const text = admin.hydrants;
  const [focus, setFocus] = useState(value ?? undefined);
  function type(words: string): void {
    const point = coordinatesIn(words);
    typed.onChange(words);
    if (point) onChange(point);
    if (point) setFocus(point);
  }
  return (
    <Stack gap={6}>
      <Text variant="label">{text.pin}</Text>
      <PinMap
        {...useCityLayers(id)}
        pin={value ?? undefined}
        focus={focus}
        editing={{ onPinChange: (pin) => (typed.onChange(''), onChange(pin)) }}
      />
      <FieldNote error={error} hint={value ? `${value.lat.toFixed(5)}, ${value.lng.toFixed(5)}` : text.pinNeeded} />
      <TextField
        label={text.coordinates}
        hideLabel
        placeholder={text.coordinates}
        value={typed.value}
        onChangeText={type}
        error={typed.error}
      />
    </Stack>
  );
}

function valuesOf(saved: Hydrant | undefined) {
  const { name = '', code = '', zoneIds = [], active = true } = saved ?? {};
  const pin = saved ? { lat: saved.lat, lng: saved.lng } : null;
  return { name, code, dailyCapacity: String(saved?.dailyCapacity ?? ''), zoneIds, active, pin, coordinates: '' };
}

function HydrantForm({ navigation, saved }: ScreenProps<'Hydrant'> & { saved?: Hydrant }) {
  const strings = useStrings();
  const text = admin.hydrants;
  const write = useSaveHydrant(saved);
  const show = (id: string): void => navigation.setParams({ id });
  const form = useSaveForm(valuesOf(saved), { version: saved?.version, onSavedEarlier: show });
  const { control } = form;

  // It stays open, since a new hydrant needs a fleet and a paused one may have requests to move.
  const save = () =>
    form.submit(async ({ pin: point, dailyCapacity, ...values }, version) => {
      const stored = await write({
        name: values.name,
        code: values.code,
        zoneIds: values.zoneIds,
        active: values.active,
        ...(point as Point),
        dailyCapacity: Number(fields.whole.clean(dailyCapacity)),
        version,
      });
      form.reset(valuesOf(stored));
      show(stored.id);
    });

  return (
    <Page
      stage={String(saved?.active ?? true)}
      error={form.error}
      footer={
        <OnlineButton
          label={form.isDirty || !saved ? strings.save : admin.saved}
          disabled={saved && !form.isDirty}
          busy={form.isBusy}
          onPress={save}
        />
      }
    >
      {saved && <HydrantLinks hydrant={saved} />}
      <FormField control={control} name="name" rule={fields.name} label={admin.name} />
      {!saved && (
        <FormField
          control={control}
          name="code"
          rule={fields.hydrantCode}
          label={text.code}
          hint={text.codeHint}
          autoCapitalize="none"
        />
      )}
      <FormField control={control} name="dailyCapacity" rule={fields.whole} label={text.capacity} inputMode="numeric" />
      {saved && (
        <Controlled control={control} name="active">
          {(field) => (
            <Choices
              {...field}
              label={admin.status}
              hint={text.pauseHint}
              options={[
                { value: true, label: text.active },
                { value: false, label: text.paused },
              ]}
            />
          )}
        </Controlled>
      )}
      <Controlled control={control} name="zoneIds">
        {(field) => <ZoneChecks {...field} />}
      </Controlled>
      <Controlled control={control} name="pin" required={text.pinNeeded}>
        {(field) => (
          <Controlled control={control} name="coordinates" validate={checkCoordinates}>
            {(typed) => <HydrantPin {...field} id={saved?.id} typed={typed} />}
          </Controlled>
        )}
      </Controlled>
    </Page>
  );
}

export function HydrantScreen(props: ScreenProps<'Hydrant'>) {
  return (
    <RecordPanel list={useHydrants()} id={props.route.params?.id} facts={(saved) => <HydrantFacts hydrant={saved} />}>
      {(saved) => <HydrantForm {...props} saved={saved} />}
    </RecordPanel>
  );
}
