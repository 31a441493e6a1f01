import { useState } from 'react';
import type { Key, KeyRole } from '../../../../domain/schemas/keys';
import { Choices } from '../../../components/controls/Choices';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { Controlled } from '../../../components/forms/Controlled';
import { useStrings } from '../../../components/language/useStrings';
import type { Column } from '../../../components/table/Table';
import { Text } from '../../../components/theme/Text';
import { useAddKey, useKeys, useRemoveKey } from '../../../store/queries/admin/keys';
import { formatMoment } from '../../../utils/format/dates';
import { admin } from '../../../utils/strings/admin';
import { keysText as text } from '../../../utils/strings/keys';
import { useOpen } from '../../navigation/panels';
import type { ScreenProps } from '../../navigation/routes';
import { NameField } from '../../shared/forms/personFields';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { Page } from '../../shared/page/Page';
import { WriteButton } from '../../shared/page/WriteButton';
import { TablePage } from '../../staff/lists/TablePage';
import { ColumnFacts } from '../shared/ColumnFacts';
import { RecordPanel } from '../shared/RecordPanel';
import { RemovablePage } from '../shared/RemovablePage';
import { NewToken } from './NewToken';

const roles = (Object.keys(text.roles) as KeyRole[]).map((value) => ({
  value,
  label: text.roles[value],
  detail: text.rights[value],
}));

function useColumns(): Column<Key>[] {
  const strings = useStrings();
  return [
    { title: admin.name, width: 200, cell: ({ name }) => name },
    { title: text.role, width: 100, cell: ({ role }) => text.roles[role] },
    { title: text.added, width: 140, cell: ({ createdAt }) => formatMoment(strings, createdAt) },
  ];
}

export function KeysScreen() {
  const open = useOpen();
  const list = useKeys();
  return (
    <TablePage
      list={list}
      items={list.data}
      columns={useColumns()}
      onOpen={({ id }) => open('Key', { id })}
      tools={<WriteButton icon="add" label={text.add} onPress={() => open('Key')} />}
      empty={<EmptyState picture="key" title={text.none} body={text.what} />}
    />
  );
}

function KeyForm({ onToken, onTokenLost }: { onToken(key: Key): void; onTokenLost(id: string): void }) {
  const strings = useStrings();
  const add = useAddKey();
  const form = useSaveForm({ name: '', role: '' as KeyRole }, { onSavedEarlier: onTokenLost });
  // Only the first answer holds the token, so a repeat after a lost answer has none.
  const save = () => form.submit(add, (key) => (key.token ? onToken(key) : onTokenLost(key.id)));
  return (
    <Page error={form.error} footer={<OnlineButton label={strings.save} busy={form.isBusy} onPress={save} />}>
      <NameField control={form.control} name="name" label={admin.name} hint={text.nameHint} />
      <Controlled control={form.control} name="role" required={text.chooseRole}>
        {(field) => <Choices {...field} label={text.role} layout="list" options={roles} />}
      </Controlled>
    </Page>
  );
}

function KeyFacts({ saved }: { saved: Key }) {
  return (
    <>
      <ColumnFacts columns={useColumns()} item={saved} />
      <Text color="muted">{text.rights[saved.role]}.</Text>
    </>
  );
}

function SavedKey({ saved, isTokenLost }: { saved: Key; isTokenLost: boolean }) {
  const remove = useRemoveKey();
  return (
    <RemovablePage removal={{ text, body: text.removeBody(saved.name), remove: () => remove(saved.id) }}>
      <Notice
        tone={isTokenLost ? 'waiting' : 'info'}
        message={isTokenLost ? text.tokenLost(saved.name) : text.shownOnce}
      />
      <KeyFacts saved={saved} />
    </RemovablePage>
  );
}

export function KeyScreen({ navigation, route: { params } }: ScreenProps<'Key'>) {
  const list = useKeys();
  const [withToken, setWithToken] = useState<Key>();
  const [isTokenLost, setIsTokenLost] = useState(false);
  function showWithoutToken(id: string): void {
    setIsTokenLost(true);
    navigation.setParams({ id });
  }
  if (withToken) return <NewToken {...withToken} onDone={navigation.goBack} />;
  return (
    <RecordPanel list={list} id={params?.id} facts={(saved) => <KeyFacts saved={saved} />}>
      {(saved) =>
        saved ? (
          <SavedKey saved={saved} isTokenLost={isTokenLost} />
        ) : (
          <KeyForm onToken={setWithToken} onTokenLost={showWithoutToken} />
        )
      }
    </RecordPanel>
  );
}
