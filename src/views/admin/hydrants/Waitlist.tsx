import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { HydrantLoad } from '../../../../domain/schemas/admin';
import type { WaitlistMove } from '../../../../domain/schemas/waitlist';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Controlled } from '../../../components/forms/Controlled';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Fact } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { useMoveWaitlist, useOverview } from '../../../store/queries/admin/hydrants';
import { formatHours } from '../../../utils/format/reports';
import { admin } from '../../../utils/strings/admin';
import type { ScreenProps } from '../../navigation/routes';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { LoadingPage, Page } from '../../shared/page/Page';
import { WriteButton } from '../../shared/page/WriteButton';
import { HydrantChoice } from '../shared/hydrantChoices';

const text = admin.waitlist;

function LongestWait({ load }: { load: HydrantLoad }) {
  return <Fact name={text.longestWait} value={formatHours(load.longestWaitHours ?? 0)} />;
}

/** Who waits for a place at this hydrant, if anyone does, and the way to move them. */
export function WaitlistCard({ hydrantId }: { hydrantId: string }) {
  const navigation = useNavigation();
  const load = useOverview().data?.find(({ id }) => id === hydrantId);
  if (!load?.waiting) return null;
  return (
    <Card title={text.onList(load.waiting)}>
      <LongestWait load={load} />
      <Text color="muted">{load.active ? text.whileActive : text.whilePaused}</Text>
      <WriteButton
        kind={load.active ? 'secondary' : 'primary'}
        label={text.move}
        onPress={() => navigation.navigate('WaitlistMove', { hydrantId })}
      />
    </Card>
  );
}

export function WaitlistMoveScreen({ navigation, route: { params } }: ScreenProps<'WaitlistMove'>) {
  const strings = useStrings();
  const overview = useOverview();
  const move = useMoveWaitlist();
  const [result, setResult] = useState<WaitlistMove>();
  const form = useSaveForm({ hydrantId: '' }, { asksBeforeLeaving: false });
  const targetId = useWatch({ control: form.control, name: 'hydrantId' });
  if (!overview.data) return <LoadingPage on={overview} />;

  const source = overview.data.find(({ id }) => id === params.hydrantId);
  const target = overview.data.find(({ id }) => id === targetId);
  if (result || !source?.waiting) {
    const name = target?.name ?? '';
    return (
      <Page footer={<Button label={strings.panel.done} onPress={navigation.goBack} />}>
        {result && result.moved > 0 && <Notice tone="good" message={text.moved(result.moved, name)} />}
        {result && result.left > 0 && <Notice tone="waiting" message={text.left(result.left, name)} />}
        {!source?.waiting && <Notice tone="good" message={text.nobody} />}
      </Page>
    );
  }

  const send = () => form.submit((values) => move({ ...values, fromHydrantId: source.id }), setResult);
  const warnings = target && [
    target.missing.length > 0 && admin.overview.missing.atHydrant(target.name, target.missing),
    target.waiting > 0 && text.alreadyWaiting(target.waiting, target.name),
  ];
  return (
    <Page error={form.error} footer={<OnlineButton label={text.move} busy={form.isBusy} onPress={send} />}>
      <Card title={source.name}>
        <Text>{text.onList(source.waiting)}</Text>
        <LongestWait load={source} />
      </Card>
      <Controlled control={form.control} name="hydrantId" required={admin.chooseHydrant}>
        {(field) => (
          <HydrantChoice
            {...field}
            label={admin.move.to}
            none={admin.move.noOther}
            only={({ id, active }) => id === targetId || (active && id !== source.id)}
          />
        )}
      </Controlled>
      <Notice tone="info" message={text.effects} />
      <Notice isWarning message={warnings?.filter(Boolean).join(' ')} />
    </Page>
  );
}
