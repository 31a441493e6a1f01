import { fields } from '../../../../domain/fields';
import { tariffsInForce } from '../../../../domain/price';
import type { ConsumerClass } from '../../../../domain/schemas/city';
import { Check } from '../../../components/controls/Check';
import { Notice } from '../../../components/feedback/Notice';
import { Controlled } from '../../../components/forms/Controlled';
import { FormField } from '../../../components/forms/FormField';
import { useClassList, type ListedClass } from '../../../store/queries/admin/classes';
import { useSaveDetails } from '../../../store/queries/admin/details';
import { useHydrants } from '../../../store/queries/admin/hydrants';
import { useAllTariffs } from '../../../store/queries/admin/tariffs';
import { useCity } from '../../../store/queries/city';
import { describeClassChanges } from '../../../utils/format/classes';
import { withClass } from '../../../utils/records/classList';
import { admin } from '../../../utils/strings/admin';
import { classesText as text } from '../../../utils/strings/classes';
import type { ScreenProps } from '../../navigation/routes';
import { NameField } from '../../shared/forms/personFields';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { Page } from '../../shared/page/Page';
import { ColumnFacts } from '../shared/ColumnFacts';
import { RecordPanel } from '../shared/RecordPanel';
import { SaveOrRemove } from '../shared/SaveOrRemove';
import { submitAsking, type Consequence } from '../shared/submitAsking';
import { classColumns } from './ClassesScreen';

/** Whom it would affect to save this list of classes. */
function useConsequence(): (next: ConsumerClass[]) => Consequence {
  const { classes, today } = useCity();
  const hydrants = useHydrants().data ?? [];
  const tariffs = useAllTariffs().data ?? [];
  function serves(hydrantId: string, [byDefault]: ConsumerClass[]): boolean {
    const own = tariffs.filter((tariff) => tariff.hydrantId === hydrantId);
    return tariffsInForce(own, today, byDefault?.code ?? '').length > 0;
  }
  return (next) => {
    const lines = describeClassChanges(classes, next);
    // The service will refuse two of one code, so there is nothing to agree to.
    const isRefused = new Set(next.map(({ code }) => code)).size < next.length;
    if (lines.length === 0 || isRefused) return undefined;
    const unserved = hydrants.filter(({ id }) => serves(id, classes) && !serves(id, next)).map(({ name }) => name);
    if (unserved.length > 0) lines.push(text.change.unserved(unserved, next[0]?.name ?? ''));
    const { title, confirm, booked } = text.change;
    return { title, confirm, body: [...lines, booked].join('\n\n') };
  };
}

function valuesOf({
  name = '',
  code = '',
  daysBetween = 0,
  urgent = false,
  isDefault = false,
}: Partial<ListedClass> = {}) {
  return { name, code, daysBetween: String(daysBetween), urgent, isDefault };
}

function ClassForm({ navigation, saved }: ScreenProps<'Class'> & { saved?: ListedClass }) {
  const city = useCity();
  const { classes } = city;
  const write = useSaveDetails(city);
  const consequence = useConsequence();
  const form = useSaveForm(valuesOf(saved), { version: city.version });
  const { control } = form;

  function listWith({ name, code, daysBetween, urgent, isDefault }: ReturnType<typeof valuesOf>): ConsumerClass[] {
    const typed = {
      code: fields.classCode.clean(code),
      name: fields.name.clean(name),
      daysBetween: Number(fields.whole.clean(daysBetween)),
      urgent,
    };
    return withClass(classes, typed, { isNew: !saved, isDefault });
  }
  const save = () =>
    submitAsking(form, {
      consequence: (values) => consequence(listWith(values)),
      save: (values, version) => write({ classes: listWith(values), version }),
      onSaved: () => navigation.goBack(),
    });
  // The default has members that no check can see, so another class takes its place first.
  const removal =
    saved && !saved.isDefault
      ? {
          text,
          body: text.removeBody(saved.name),
          remove: () => write({ classes: classes.filter(({ code }) => code !== saved.code), version: city.version }),
        }
      : undefined;
  const check = (name: 'urgent' | 'isDefault', label: string) => (
    <Controlled control={control} name={name}>
      {(field) => <Check {...field} label={label} />}
    </Controlled>
  );

  return (
    <Page error={form.error} footer={<SaveOrRemove form={form} onSave={save} removal={removal} />}>
      <NameField control={control} name="name" label={admin.name} />
      {!saved && (
        <FormField
          control={control}
          name="code"
          rule={fields.classCode}
          label={text.code}
          hint={text.codeHint}
          autoCapitalize="none"
        />
      )}
      <FormField
        control={control}
        name="daysBetween"
        rule={fields.whole}
        label={text.daysBetween}
        hint={text.daysBetweenHint}
        inputMode="numeric"
      />
      {(!saved || saved.urgent || classes.length > 1) && check('urgent', text.makeUrgent)}
      {!saved?.isDefault && check('isDefault', text.makeDefault)}
      {!saved && <Notice tone="info" message={text.newHint} />}
      {saved?.isDefault && <Notice tone="info" message={classes.length > 1 ? text.isDefault : text.isOnly} />}
    </Page>
  );
}

export function ClassScreen(props: ScreenProps<'Class'>) {
  return (
    <RecordPanel
      list={useClassList()}
      id={props.route.params?.id}
      facts={(saved) => <ColumnFacts columns={classColumns} item={saved} />}
    >
      {(saved) => <ClassForm {...props} saved={saved} />}
    </RecordPanel>
  );
}
