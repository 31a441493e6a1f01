import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { StaffMember } from '../../../../domain/schemas/admin';
import { Button } from '../../../components/controls/Button';
import { Choices } from '../../../components/controls/Choices';
import { Chip } from '../../../components/feedback/Chip';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { Controlled } from '../../../components/forms/Controlled';
import { QrCode } from '../../../components/graphics/QrCode';
import { useStrings } from '../../../components/language/useStrings';
import { Card } from '../../../components/layout/containers';
import type { Column } from '../../../components/table/Table';
import { Text } from '../../../components/theme/Text';
import { useHydrantName } from '../../../store/queries/admin/hydrants';
import { useSaveStaff, useStaff } from '../../../store/queries/admin/staff';
import { ask } from '../../../store/ui/question';
import { admin } from '../../../utils/strings/admin';
import { useOpen } from '../../navigation/panels';
import type { ScreenProps } from '../../navigation/routes';
import { MobileField, NameField } from '../../shared/forms/personFields';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { Page } from '../../shared/page/Page';
import { ActiveField } from '../../staff/forms/ActiveField';
import { TablePage } from '../../staff/lists/TablePage';
import { HydrantChoice } from '../shared/hydrantChoices';
import { RecordPanel } from '../shared/RecordPanel';

const text = admin.staff;
const roles = (['staff', 'admin'] as const).map((value) => ({ value, label: text.roles[value] }));

export function StaffScreen() {
  const strings = useStrings();
  const nameOf = useHydrantName();
  const open = useOpen();
  const list = useStaff();
  const columns: Column<StaffMember>[] = [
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
        <Chip label={active ? strings.fleet.active : strings.fleet.inactive} tone={active ? 'good' : 'neutral'} />
      ),
    },
  ];
  return (
    <TablePage
      list={list}
      items={list.data && [...list.data].sort((a, b) => Number(b.active) - Number(a.active))}
      columns={columns}
      onOpen={({ id }) => open('StaffMember', { id })}
      tools={<OnlineButton icon="add" label={text.add} onPress={() => open('StaffMember')} />}
      empty={<EmptyState picture="user" title={text.title} />}
    />
  );
}

function NewFactor({ name, totpUri = '', onDone }: StaffMember & { onDone(): void }) {
  return (
    <Page footer={<Button label={useStrings().panel.done} onPress={onDone} />}>
      <Notice tone="waiting" message={text.scan(name)} />
      <QrCode text={totpUri} label={text.qr} />
      <Card title={text.key}>
        <Text selectable>{/secret=(\w+)/.exec(totpUri)?.[1]?.replace(/.{4}(?=.)/g, '$& ')}</Text>
      </Card>
    </Page>
  );
}

function StaffForm({
  navigation,
  saved,
  onFactor,
}: ScreenProps<'StaffMember'> & { saved?: StaffMember; onFactor(member: StaffMember): void }) {
  const strings = useStrings();
  const write = useSaveStaff(saved);
  const { name = '', mobile = '', role = 'staff', active = true } = saved ?? {};
  const form = useSaveForm(
    { name, mobile, role, hydrantId: saved?.hydrantId ?? '', active },
    { version: saved?.version, onSavedEarlier: (id) => navigation.setParams({ id }) },
  );
  const { control } = form;
  const isClerk = useWatch({ control, name: 'role' }) === 'staff';

  const save = () =>
    form.submit(
      ({ hydrantId, ...values }, version) => write({ ...values, hydrantId: isClerk ? hydrantId : undefined, version }),
      (member) => (member.totpUri ? onFactor(member) : navigation.goBack()),
      'save',
    );
  const reset = (): void =>
    ask({
      title: text.resetTitle,
      body: text.resetBody,
      confirm: text.reset,
      isDestructive: true,
      onConfirm: () => form.run(() => write({ resetTotp: true, version: saved?.version }).then(onFactor), 'reset'),
    });

  return (
    <Page
      error={form.error}
      footer={<OnlineButton label={strings.save} busy={form.running === 'save'} onPress={save} />}
    >
      <NameField control={control} name="name" label={admin.name} />
      <MobileField control={control} name="mobile" label={text.mobile} hint={text.mobileHint} />
      <Controlled control={control} name="role">
        {(field) => <Choices {...field} label={text.role} options={roles} />}
      </Controlled>
      {isClerk && (
        <Controlled control={control} name="hydrantId" required={admin.chooseHydrant}>
          {(field) => <HydrantChoice {...field} />}
        </Controlled>
      )}
      {saved && <ActiveField control={control} name="active" hint={text.statusHint} />}
      {saved?.role === 'admin' && (
        <OnlineButton kind="secondary" label={text.reset} busy={form.running === 'reset'} onPress={reset} />
      )}
    </Page>
  );
}

export function StaffMemberScreen(props: ScreenProps<'StaffMember'>) {
  const list = useStaff();
  const [withFactor, setWithFactor] = useState<StaffMember>();
  if (withFactor) return <NewFactor {...withFactor} onDone={props.navigation.goBack} />;
  return (
    <RecordPanel list={list} id={props.route.params?.id}>
      {(saved) => <StaffForm {...props} saved={saved} onFactor={setWithFactor} />}
    </RecordPanel>
  );
}
