import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useStrings } from '../../../components/language/useStrings';
import type { Loadable } from '../../../store/cache/records';
import { admin } from '../../../utils/strings/admin';
import { LoadingPage, Page } from '../../shared/page/Page';

/** A form for the record with this id, once its list has loaded; with no id, for a new one. */
export function RecordPanel<T extends { id: string }>({
  list,
  id,
  children,
}: {
  list: Loadable<T[]>;
  id: string | undefined;
  children(saved?: T): ReactNode;
}) {
  const strings = useStrings();
  const navigation = useNavigation();
  if (!list.data) return <LoadingPage on={list} />;
  const saved = list.data.find((record) => record.id === id);
  if (saved || id === undefined) return children(saved);
  return (
    <Page>
      <EmptyState picture="info" title={admin.gone}>
        <Button kind="secondary" label={strings.goBack} onPress={navigation.goBack} />
      </EmptyState>
    </Page>
  );
}
