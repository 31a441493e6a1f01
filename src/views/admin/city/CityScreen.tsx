import { units } from '../../../../domain/booking';
import { fields } from '../../../../domain/fields';
import { readDegrees } from '../../../../domain/reading';
import type { Bounds, CityInfo } from '../../../../domain/schemas/city';
import { languages } from '../../../../domain/words';
import { Check } from '../../../components/controls/Check';
import { Choices } from '../../../components/controls/Choices';
import { Controlled } from '../../../components/forms/Controlled';
import { FormField } from '../../../components/forms/FormField';
import { useStrings } from '../../../components/language/useStrings';
import { Pair, Stack } from '../../../components/layout/containers';
import { Heading, Text } from '../../../components/theme/Text';
import { useSaveDetails } from '../../../store/queries/admin/details';
import { useCity } from '../../../store/queries/city';
import { useIsReadOnly } from '../../../store/queries/role';
import { admin } from '../../../utils/strings/admin';
import { staffText } from '../../../utils/strings/staff';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { Page } from '../../shared/page/Page';
import { CityFacts } from './CityFacts';

function valuesOf({ name, utility, helpline, languages, currency, timeZone, unit, bounds }: CityInfo) {
  const { south, west, north, east } = bounds;
  return {
    name,
    utility: utility ?? '',
    helpline: helpline ?? '',
    languages,
    currency,
    timeZone,
    unit,
    south: `${south}`,
    west: `${west}`,
    north: `${north}`,
    east: `${east}`,
  };
}

function CityForm() {
  const strings = useStrings();
  const text = admin.city;
  const city = useCity();
  const write = useSaveDetails(city);
  const form = useSaveForm(valuesOf(city), { version: city.version });
  const { control } = form;

  const save = () =>
    form.submit(async ({ south, west, north, east, utility, helpline, ...details }, version) => {
      const bounds = {
        south: readDegrees(south),
        west: readDegrees(west),
        north: readDegrees(north),
        east: readDegrees(east),
      } as Bounds;
      form.reset(
        valuesOf(await write({ ...details, utility: utility || null, helpline: helpline || null, bounds, version })),
      );
    });
  const side = (name: keyof Bounds) => (
    <FormField control={control} name={name} rule={fields.degrees} label={text.sides[name]} />
  );

  return (
    <Page
      error={form.error}
      footer={
        <OnlineButton
          label={form.isDirty ? strings.save : admin.saved}
          disabled={!form.isDirty}
          busy={form.isBusy}
          onPress={save}
        />
      }
    >
      <FormField control={control} name="name" rule={fields.name} label={admin.name} />
      <FormField control={control} name="utility" rule={fields.utility} label={text.optional(text.utility)} />
      <FormField
        control={control}
        name="helpline"
        rule={fields.helpline}
        label={text.optional(text.helpline)}
        inputMode="tel"
      />
      <Pair>
        <FormField
          control={control}
          name="currency"
          rule={fields.currency}
          label={text.currency}
          hint={text.currencyHint}
        />
        <FormField
          control={control}
          name="timeZone"
          rule={fields.timeZone}
          label={text.timeZone}
          autoCapitalize="none"
        />
      </Pair>
      <Controlled control={control} name="unit">
        {(field) => (
          <Choices
            {...field}
            label={text.unit}
            options={units.map((value) => ({ value, label: strings.units[value] }))}
          />
        )}
      </Controlled>
      <Controlled control={control} name="languages">
        {({ value, onChange }) => (
          <Stack gap={0}>
            <Text variant="label">{text.languages}</Text>
            {languages.map((language) => (
              <Check
                key={language}
                label={staffText.desk.languages[language]}
                value={value.includes(language)}
                onChange={(isListed) =>
                  onChange(isListed ? [...value, language] : value.filter((other) => other !== language))
                }
              />
            ))}
          </Stack>
        )}
      </Controlled>
      <Stack gap={2}>
        <Heading>{text.bounds}</Heading>
        <Text variant="small" color="muted">
          {text.boundsHint}
        </Text>
      </Stack>
      <Pair>
        {side('south')}
        {side('north')}
      </Pair>
      <Pair>
        {side('west')}
        {side('east')}
      </Pair>
    </Page>
  );
}

export function CityScreen() {
  return useIsReadOnly() ? <CityFacts /> : <CityForm />;
}
