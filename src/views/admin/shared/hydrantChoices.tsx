// What several of the administrator's screens share.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, type ReactNode } from 'react';
import type { Hydrant } from '../../../../domain/schemas/admin';
import { Button } from '../../../components/controls/Button';
import { Choices } from '../../../components/controls/Choices';
import { Card, Wrap } from '../../../components/layout/containers';
import { Notice } from '../../../components/feedback/Notice';
import { Select } from '../../../components/controls/Select';
import { Placard } from '../../../components/feedback/EmptyState';
import { Text } from '../../../components/theme/Text';
import { useStrings } from '../../../components/language/useStrings';
import { useHydrants } from '../../../store/queries/admin/hydrants';
import { useZones } from '../../../store/queries/admin/zones';
import { useMapCity } from '../../../store/queries/places';
import { ask } from '../../../store/ui/question';
import type { Loadable } from '../../../store/cache/records';
import { useRequests } from '../../../store/queries/requests';
import { fromCoordinates } from '../../../utils/geo/outline';
import { admin } from '../../../utils/strings/admin';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { Page, WaitingPage } from '../../shared/page/Page';
import type { useSaveForm } from '../../shared/forms/useSaveForm';
import { useOpen } from '../../navigation/panels';

const MOST_COUNTED = 1000;

export function HydrantFilter(choice: { value: string | undefined; onChange(id: string | undefined): void }) {
  const options = (useHydrants().data ?? []).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Select
      {...choice}
      label={admin.hydrant}
      icon="drop"
      options={[{ value: undefined, label: admin.allHydrants }, ...options]}
    />
  );
}

interface ChoiceProps {
  label?: string;
  value: string;
  onChange(id: string): void;
  error?: string;
  /** A first option, whose value is empty. */
  all?: string;
  only?(hydrant: Hydrant): boolean;
  none?: string;
}

export function HydrantChoice({
  label = admin.hydrant,
  all,
  only = () => true,
  none = admin.needsHydrant,
  ...choice
}: ChoiceProps) {
  const hydrants = useHydrants().data?.filter(only);
  const options = [...(all ? [{ id: '', name: all }] : []), ...(hydrants ?? [])].map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  return <Choices {...choice} label={label} options={options} hint={hydrants?.length === 0 ? none : undefined} />;
}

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
  if (!list.data) return <WaitingPage on={list} />;
  const saved = list.data.find((record) => record.id === id);
  if (saved || id === undefined) return children(saved);
  return (
    <Page>
      <Placard picture="info" title={admin.gone}>
        <Button kind="secondary" label={strings.goBack} onPress={navigation.goBack} />
      </Placard>
    </Page>
  );
}

interface SaveOrRemoveProps {
  form: Pick<ReturnType<typeof useSaveForm>, 'run' | 'running' | 'leave'>;
  onSave(): void;
  /** Where the record can be removed: the words that ask, and the call. */
  removal?: { text: { remove: string; removeTitle: string }; body: string; remove(): Promise<unknown> };
}

/** The foot of a form whose save runs under the name `save`. */
export function SaveOrRemove({ form, onSave, removal }: SaveOrRemoveProps) {
  const [strings, navigation] = [useStrings(), useNavigation()];
  function confirm({ text, body, remove }: NonNullable<typeof removal>): void {
    const onConfirm = () => form.run(() => remove().then(() => form.leave(navigation.goBack)), 'remove');
    ask({ title: text.removeTitle, body, confirm: text.remove, isDestructive: true, onConfirm });
  }
  return (
    <Wrap>
      {removal && (
        <OnlineButton
          kind="danger"
          label={removal.text.remove}
          busy={form.running === 'remove'}
          onPress={() => confirm(removal)}
        />
      )}
      <OnlineButton grow label={strings.save} busy={form.running === 'save'} onPress={onSave} />
    </Wrap>
  );
}

/** The open requests that a pause or a closure leaves waiting, and the way to move them. */
export function Affected(filter: { hydrantId?: string; from?: string; to?: string }) {
  const text = admin.affected;
  const open = useOpen();
  const { data, more, upTo } = useRequests({ state: 'open', ...filter });
  const count = useEffectEvent(() => upTo(MOST_COUNTED));
  const isLoaded = data !== undefined;
  useEffect(() => void (isLoaded && count()), [isLoaded]);

  if (!data) return null;
  if (data.length === 0) return <Notice tone="good" message={text.none} />;
  return (
    <Card title={text.title(data.length, more !== undefined)}>
      <Text color="muted">{text.body}</Text>
      <Button label={text.move} onPress={() => open('AllRequests', filter)} />
    </Card>
  );
}

/** What the map draws of the city: its zones and hydrants, but for the one being edited. */
export function useCityLayers(exceptId?: string) {
  const [zones, hydrants] = [useZones().data, useHydrants().data];
  return {
    city: useMapCity(),
    areas: useMemo(
      () => zones?.filter(({ id }) => id !== exceptId).map(({ shape }) => fromCoordinates(shape.coordinates)),
      [zones, exceptId],
    ),
    marks: useMemo(
      () => hydrants?.filter(({ id }) => id !== exceptId).map(({ name, lat, lng }) => ({ text: name, lat, lng })),
      [hydrants, exceptId],
    ),
  };
}
