import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { fields } from '../../../../domain/fields';
import type { Closure } from '../../../../domain/schemas/admin';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { Controlled } from '../../../components/forms/Controlled';
import { DatePicker } from '../../../components/forms/DatePicker';
import { FormField } from '../../../components/forms/FormField';
import { useStrings } from '../../../components/language/useStrings';
import type { Column } from '../../../components/table/Table';
import { Text } from '../../../components/theme/Text';
import { useAddClosure, useClosures, useRemoveClosure } from '../../../store/queries/admin/closures';
import { useHydrantName } from '../../../store/queries/admin/hydrants';
import { useCity } from '../../../store/queries/city';
import { formatDate } from '../../../utils/format/dates';
import { admin } from '../../../utils/strings/admin';
import { useOpen } from '../../navigation/panels';
import type { ScreenProps } from '../../navigation/routes';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { Page } from '../../shared/page/Page';
import { WriteButton } from '../../shared/page/WriteButton';
import { TablePage } from '../../staff/lists/TablePage';
import { ColumnFacts } from '../shared/ColumnFacts';
import { HydrantChoice, HydrantFilter } from '../shared/hydrantChoices';
import { RecordPanel } from '../shared/RecordPanel';
import { RemovablePage } from '../shared/RemovablePage';
import { AffectedByClosure, ClosureWarning } from './AffectedRequests';

const text = admin.closures;

function useFacts(): Column<Closure>[] {
  const strings = useStrings();
  const nameOf = useHydrantName();
  return [
    { title: text.notice, width: 220, cell: ({ notice }) => notice },
    {
      title: admin.hydrant,
      width: 120,
      cell: ({ hydrantId }) => (hydrantId === null ? admin.allHydrants : nameOf(hydrantId)),
    },
    { title: text.from, width: 120, cell: ({ from }) => formatDate(strings, from) },
    { title: text.to, width: 120, cell: ({ to }) => formatDate(strings, to) },
  ];
}

export function ClosuresScreen({ navigation, route: { params } }: ScreenProps<'Closures'>) {
  const open = useOpen();
  const hydrantId = params?.hydrantId;
  const closures = useClosures();
  const items = closures.data?.filter((closure) => !hydrantId || (closure.hydrantId ?? hydrantId) === hydrantId);
  return (
    <TablePage
      list={closures}
      items={items}
      columns={useFacts()}
      onOpen={({ id }) => open('Closure', { id })}
      tools={
        <>
          <WriteButton icon="add" label={text.add} onPress={() => open('Closure', { hydrantId })} />
          <HydrantFilter value={hydrantId} onChange={(id) => navigation.setParams({ hydrantId: id })} />
        </>
      }
      empty={<EmptyState picture="calendar" title={text.none} body={text.what} />}
    />
  );
}

function ClosureForm({
  navigation,
  route: { params },
  onSavedEarlier,
}: ScreenProps<'Closure'> & { onSavedEarlier(id: string): void }) {
  const strings = useStrings();
  const { today } = useCity();
  const add = useAddClosure();
  const form = useSaveForm(
    { hydrantId: params?.hydrantId ?? '', from: today, to: today, notice: '' },
    { onSavedEarlier },
  );
  const { control } = form;
  const [hydrantId, from, to] = useWatch({ control, name: ['hydrantId', 'from', 'to'] });
  const save = () => form.submit(add, ({ id }) => navigation.setParams({ id }));
  function moveStart(date: string): void {
    form.setValue('from', date, { shouldDirty: true });
    if (form.getValues('to') < date) form.setValue('to', date);
  }

  return (
    <Page error={form.error} footer={<OnlineButton label={strings.save} busy={form.isBusy} onPress={save} />}>
      <Text color="muted">{text.what}</Text>
      <Controlled control={control} name="hydrantId">
        {(field) => <HydrantChoice {...field} all={admin.allHydrants} />}
      </Controlled>
      <DatePicker label={text.from} first={today} value={from} onChange={moveStart} />
      <Controlled control={control} name="to">
        {(field) => <DatePicker {...field} label={text.to} first={from} />}
      </Controlled>
      <FormField
        control={control}
        name="notice"
        rule={fields.notice}
        label={text.notice}
        hint={text.noticeHint}
        multiline
      />
      <ClosureWarning hydrantId={hydrantId || undefined} from={from} to={to} />
    </Page>
  );
}

function ClosureFacts({ closure }: { closure: Closure }) {
  const [, ...columns] = useFacts();
  const { hydrantId, from, to, notice } = closure;
  return (
    <>
      <ColumnFacts title={notice} columns={columns} item={closure} />
      <AffectedByClosure hydrantId={hydrantId ?? undefined} from={from} to={to} />
    </>
  );
}

function SavedClosure({ closure, isEarlierTry }: { closure: Closure; isEarlierTry: boolean }) {
  const remove = useRemoveClosure();
  return (
    <RemovablePage removal={{ text, body: closure.notice, remove: () => remove(closure) }}>
      <Notice tone="waiting" message={isEarlierTry ? text.savedEarlier : undefined} />
      <ClosureFacts closure={closure} />
    </RemovablePage>
  );
}

export function ClosureScreen(props: ScreenProps<'Closure'>) {
  const [isEarlierTry, setIsEarlierTry] = useState(false);
  // A closure cannot be edited, so saving the form again would add a second.
  function showEarlierTry(id: string): void {
    setIsEarlierTry(true);
    props.navigation.setParams({ id });
  }
  return (
    <RecordPanel list={useClosures()} id={props.route.params?.id} facts={(saved) => <ClosureFacts closure={saved} />}>
      {(saved) =>
        saved ? (
          <SavedClosure closure={saved} isEarlierTry={isEarlierTry} />
        ) : (
          <ClosureForm {...props} onSavedEarlier={showEarlierTry} />
        )
      }
    </RecordPanel>
  );
}
