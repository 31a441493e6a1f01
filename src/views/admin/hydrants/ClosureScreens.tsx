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
import { Card, Fact } from '../../../components/layout/containers';
import type { Column } from '../../../components/table/Table';
import { Text } from '../../../components/theme/Text';
import { useAddClosure, useClosures, useRemoveClosure } from '../../../store/queries/admin/closures';
import { useHydrantName } from '../../../store/queries/admin/hydrants';
import { useCity } from '../../../store/queries/city';
import { ask } from '../../../store/ui/question';
import { formatDate } from '../../../utils/format/dates';
import { admin } from '../../../utils/strings/admin';
import { useOpen } from '../../navigation/panels';
import type { ScreenProps } from '../../navigation/routes';
import { useLeaveGuard } from '../../shared/forms/useLeaveGuard';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { Page } from '../../shared/page/Page';
import { useAction } from '../../shared/page/useAction';
import { TablePage } from '../../staff/lists/TablePage';
import { HydrantChoice, HydrantFilter } from '../shared/hydrantChoices';
import { RecordPanel } from '../shared/RecordPanel';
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
          <OnlineButton icon="add" label={text.add} onPress={() => open('Closure', { hydrantId })} />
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

function SavedClosure({
  navigation,
  closure,
  isEarlierTry,
}: ScreenProps<'Closure'> & { closure: Closure; isEarlierTry: boolean }) {
  const action = useAction();
  const remove = useRemoveClosure();
  const leave = useLeaveGuard(undefined);
  const [, ...facts] = useFacts();
  const { hydrantId, from, to, notice } = closure;
  const onConfirm = () => action.run(() => remove(closure).then(() => leave(navigation.goBack)));
  const confirm = (): void =>
    ask({ title: text.removeTitle, body: notice, confirm: text.remove, isDestructive: true, onConfirm });
  return (
    <Page
      error={action.error}
      footer={<OnlineButton kind="danger" label={text.remove} busy={action.isBusy} onPress={confirm} />}
    >
      <Notice tone="waiting" message={isEarlierTry ? text.savedEarlier : undefined} />
      <Card title={notice}>
        {facts.map(({ title, cell }) => (
          <Fact key={title} name={title} value={String(cell(closure))} />
        ))}
      </Card>
      <AffectedByClosure hydrantId={hydrantId ?? undefined} from={from} to={to} />
    </Page>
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
    <RecordPanel list={useClosures()} id={props.route.params?.id}>
      {(saved) =>
        saved ? (
          <SavedClosure {...props} closure={saved} isEarlierTry={isEarlierTry} />
        ) : (
          <ClosureForm {...props} onSavedEarlier={showEarlierTry} />
        )
      }
    </RecordPanel>
  );
}
