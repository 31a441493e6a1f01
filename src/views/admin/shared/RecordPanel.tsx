import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useStrings } from '../../../components/language/useStrings';
import type { Loadable } from '../../../store/cache/records';
import { useIsReadOnly } from '../../../store/queries/role';
import { admin } from '../../../utils/strings/admin';
import { LoadingPage, Page } from '../../shared/page/Page';
import { NotForAuditors } from './NotForAuditors';

interface Props<T> {
  list: Loadable<T[]>;
  id: string | undefined;
  /** What an auditor reads in the form's place. */
  facts(saved: T): ReactNode;
  children(saved?: T): ReactNode;
}

/** A form for the record with this id, once its list has loaded; with no id, for a new one. */
export function RecordPanel<T extends { id: string }>({ list, id, facts, children }: Props<T>) {
  const strings = useStrings();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  if (!list.data) return <LoadingPage on={list} />;
  const saved = list.data.find((record) => record.id === id);
  if (!saved && id !== undefined) {
    return (
      <Page>
        <EmptyState picture="info" title={admin.gone}>
          <Button kind="secondary" label={strings.goBack} onPress={navigation.goBack} />
        </EmptyState>
      </Page>
    );
  }
  if (!isReadOnly) return children(saved);
  return saved ? <Page shows={list}>{facts(saved)}</Page> : <NotForAuditors />;
}
