import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { StaffMember, StaffPatch, StaffRole } from '../../../../domain/schemas/admin';
import { Choices } from '../../../components/controls/Choices';
import { Chip } from '../../../components/feedback/Chip';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { Controlled } from '../../../components/forms/Controlled';
import { useStrings } from '../../../components/language/useStrings';
import type { Column } from '../../../components/table/Table';
import { isTransient, type ApiError } from '../../../store/api/apiError';
import { useHydrantName } from '../../../store/queries/admin/hydrants';
import { useSaveStaff, useStaff } from '../../../store/queries/admin/staff';
import { ask } from '../../../store/ui/question';
import { admin } from '../../../utils/strings/admin';
import { staffText } from '../../../utils/strings/staff';
import { useOpen } from '../../navigation/panels';
import type { ScreenProps } from '../../navigation/routes';
import { MobileField, NameField } from '../../shared/forms/personFields';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { Page } from '../../shared/page/Page';
import { WriteButton } from '../../shared/page/WriteButton';
import { ActiveField } from '../../staff/forms/ActiveField';
import { TablePage } from '../../staff/lists/TablePage';
import { ColumnFacts } from '../shared/ColumnFacts';
import { HydrantChoice } from '../shared/hydrantChoices';
import { RecordPanel } from '../shared/RecordPanel';
import { submitAsking } from '../shared/submitAsking';
import { NewFactor } from './NewFactor';
import { useMobileConsequence } from './useMobileConsequence';

const text = admin.staff;
const roles = (Object.keys(text.roles) as StaffRole[]).map((value) => ({ value, label: text.roles[value] }));
const hasFactor = (member?: { role?: StaffRole }): boolean => member?.role === 'admin' || member?.role === 'auditor';

function useColumns(): Column<StaffMember>[] {
  const nameOf = useHydrantName();
  return [
    { title: admin.name, width: 160, cell: ({ name }) => name },
    { title: text.role, width: 100, cell: ({ role }) => text.roles[role] },
    {
      title: admin.hydrant,
      width: 120,
      cell: ({ hydrantId }) => (hydrantId === null ? admin.allHydrants : nameOf(hydrantId)),
    },
    { title: text.mobile, width: 120, cell: ({ mobile }) => mobile },
    {
      title: admin.status,
      width: 100,
      cell: ({ active }) => (
        <Chip label={active ? staffText.fleet.active : staffText.fleet.inactive} tone={active ? 'good' : 'neutral'} />
      ),
    },
  ];
}

export function StaffScreen() {
  const open = useOpen();
  const list = useStaff();
  return (
    <TablePage
      list={list}
      items={list.data && [...list.data].sort((a, b) => Number(b.active) - Number(a.active))}
      columns={useColumns()}
      onOpen={({ id }) => open('StaffMember', { id })}
      tools={<WriteButton icon="add" label={text.add} onPress={() => open('StaffMember')} />}
      empty={<EmptyState picture="user" title={text.title} />}
    />
  );
}

function valuesOf({ name = '', mobile = '', role = 'staff', hydrantId, active = true }: Partial<StaffMember> = {}) {
  return { name, mobile, role, hydrantId: hydrantId ?? '', active };
}

function StaffForm({
  navigation,
  route,
  saved,
  onFactor,
}: ScreenProps<'StaffMember'> & { saved?: StaffMember; onFactor(member: StaffMember): void }) {
  const strings = useStrings();
  const write = useSaveStaff(saved);
  const consequence = useMobileConsequence(saved);
  const show = (id: string): void => navigation.setParams({ id });
  const form = useSaveForm(valuesOf(saved ?? route.params), { version: saved?.version, onSavedEarlier: show });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const isClerk = role === 'staff';

  // Only the first answer holds a new second factor. This is the version from which such a call went unanswered.
  const [unansweredAt, setUnansweredAt] = useState<number>();
  const isFactorLost = saved && hasFactor(saved) && unansweredAt !== undefined && saved.version > unansweredAt;
  function send(patch: StaffPatch): Promise<StaffMember> {
    const bringsFactor = patch.resetTotp ?? (hasFactor(patch) && !hasFactor(saved));
    return write(patch).catch((error: ApiError) => {
      if (bringsFactor && isTransient(error)) setUnansweredAt((first) => first ?? saved?.version ?? 0);
      throw error;
    });
  }
  function onSaved(member: StaffMember): void {
    if (member.totpUri) return onFactor(member);
    if (!hasFactor(member) || unansweredAt === undefined) return navigation.goBack();
    form.reset(valuesOf(member));
    show(member.id);
  }

  const save = () =>
    submitAsking(form, {
      consequence,
      save: ({ hydrantId, ...values }, version) =>
        send({ ...values, hydrantId: isClerk ? hydrantId : undefined, version }),
      onSaved,
    });
  const reset = (): void =>
    ask({
      title: text.resetTitle,
      body: text.resetBody,
      confirm: text.reset,
      isDestructive: true,
      onConfirm: () => form.run(() => send({ resetTotp: true, version: saved?.version }).then(onFactor), 'reset'),
    });

  return (
    <Page
      error={form.error}
      footer={<OnlineButton label={strings.save} busy={form.running === 'save'} onPress={save} />}
    >
      <NameField control={control} name="name" label={admin.name} />
      <MobileField control={control} name="mobile" label={text.mobile} hint={text.mobileHint} />
      <Controlled control={control} name="role">
        {(field) => <Choices {...field} label={text.role} options={roles} hint={text.rights[role]} />}
      </Controlled>
      {isClerk && (
        <Controlled control={control} name="hydrantId" required={admin.chooseHydrant}>
          {(field) => <HydrantChoice {...field} />}
        </Controlled>
      )}
      {saved && <ActiveField control={control} name="active" hint={text.statusHint} />}
      <Notice isWarning message={isFactorLost ? text.factorLost(saved.name) : undefined} />
      {hasFactor(saved) && (
        <OnlineButton kind="secondary" label={text.reset} busy={form.running === 'reset'} onPress={reset} />
      )}
    </Page>
  );
}

export function StaffMemberScreen(props: ScreenProps<'StaffMember'>) {
  const list = useStaff();
  const columns = useColumns();
  const [withFactor, setWithFactor] = useState<StaffMember>();
  if (withFactor) return <NewFactor {...withFactor} onDone={props.navigation.goBack} />;
  return (
    <RecordPanel
      list={list}
      id={props.route.params?.id}
      facts={(saved) => <ColumnFacts columns={columns} item={saved} />}
    >
      {(saved) => <StaffForm {...props} saved={saved} onFactor={setWithFactor} />}
    </RecordPanel>
  );
}
