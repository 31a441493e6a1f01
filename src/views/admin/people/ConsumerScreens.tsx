import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ConsumerRecord } from '../../../../domain/schemas/account';
import { Notice } from '../../../components/feedback/Notice';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Fact } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import {
  useAccountAction,
  useChangeMobile,
  useDeleteConsumer,
  useUnsuspend,
} from '../../../store/queries/admin/consumers';
import { readMobileHolders } from '../../../store/queries/admin/staff';
import { useJudgeClaim } from '../../../store/queries/consumers';
import { ask } from '../../../store/ui/question';
import { admin } from '../../../utils/strings/admin';
import { useOpen } from '../../navigation/panels';
import type { ScreenProps } from '../../navigation/routes';
import { MobileField } from '../../shared/forms/personFields';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { Page } from '../../shared/page/Page';
import { useAction } from '../../shared/page/useAction';
import { ClaimsScreen } from '../../staff/callers/ClaimScreens';
import { ConsumerScreen } from '../../staff/callers/ConsumerScreen';
import { FindScreen } from '../../staff/callers/FindScreen';
import { WithConsumer } from '../../staff/callers/WithConsumer';
import { submitAsking, type Consequence } from '../shared/submitAsking';
import { ClassCard } from './ConsumerClass';

const text = admin.consumers;

function Account({ consumer }: { consumer: ConsumerRecord }) {
  const { id, version, name, mobile, link, existingConsumerNo, isLocked, openRequest, suspension } = consumer;
  const navigation = useNavigation();
  const send = useAccountAction(id);
  const judge = useJudgeClaim();
  const remove = useDeleteConsumer(id);
  const unsuspend = useUnsuspend(id);
  const action = useAction(version);
  const [tried, setTried] = useState<string>();
  // The record says that a lock is lifted, even where the answer was lost.
  const isLifted = tried === 'unlock' && !isLocked;
  const isSignedOut = tried === 'sign-out' && !action.isBusy && !action.failure;

  function run(name: string, work: () => Promise<unknown>): Promise<void> {
    setTried(name);
    return action.run(work, name);
  }
  const lift = () => run('unlock', () => send('unlock'));
  const signOut = (): void =>
    ask({ ...text.signOut, body: text.signOut.body(mobile), onConfirm: () => run('sign-out', () => send('sign-out')) });
  const unlink = (): void =>
    ask({
      ...text.unlink,
      body: text.unlink.body(existingConsumerNo ?? ''),
      isDestructive: true,
      onConfirm: () => run('unlink', () => judge({ id, version, approve: false })),
    });
  const liftSuspension = (): void =>
    ask({
      ...admin.suspension.lifting,
      body: admin.suspension.lifting.body(name),
      onConfirm: () => run('unsuspend', () => unsuspend({ version })),
    });
  const erase = (): void =>
    ask({
      ...text.deletion,
      title: text.deletion.title(name),
      isDestructive: true,
      onConfirm: () => run('delete', () => remove({ version })),
    });

  return (
    <Card title={text.account}>
      <Notice message={isLifted ? undefined : action.error} />
      {isLocked ? (
        <>
          <Notice tone="waiting" message={text.locked} />
          <OnlineButton kind="secondary" label={text.unlock} busy={action.running === 'unlock'} onPress={lift} />
        </>
      ) : (
        isLifted && <Notice tone="good" message={text.unlocked} />
      )}
      {suspension ? (
        <OnlineButton
          kind="secondary"
          label={admin.suspension.lift}
          busy={action.running === 'unsuspend'}
          onPress={liftSuspension}
        />
      ) : (
        <>
          {tried === 'unsuspend' && <Notice tone="good" message={admin.suspension.lifted} />}
          <OnlineButton
            kind="secondary"
            label={admin.suspension.open}
            onPress={() => navigation.navigate('Suspend', { id })}
          />
        </>
      )}
      <OnlineButton
        kind="secondary"
        label={text.changeMobile}
        onPress={() => navigation.navigate('ConsumerMobile', { id })}
      />
      <OnlineButton
        kind="secondary"
        label={text.signOutEverywhere}
        busy={action.running === 'sign-out'}
        onPress={signOut}
      />
      {isSignedOut && <Notice tone="good" message={text.signedOut} />}
      {link === 'verified' && (
        <OnlineButton kind="secondary" label={text.unlinkBill} busy={action.running === 'unlink'} onPress={unlink} />
      )}
      <OnlineButton
        kind="danger"
        label={text.delete}
        disabled={openRequest !== null}
        busy={action.running === 'delete'}
        onPress={erase}
      />
      {openRequest && (
        <Text variant="small" color="muted">
          {text.deleteLater(openRequest.requestNo)}
        </Text>
      )}
    </Card>
  );
}

function AdminCards({ consumer }: { consumer: ConsumerRecord }) {
  return (
    <>
      <ClassCard consumer={consumer} />
      <Account consumer={consumer} />
    </>
  );
}

function MobileForm({ consumer }: { consumer: ConsumerRecord }) {
  const { id, version, name, consumerNo, existingConsumerNo, mobile } = consumer;
  const strings = useStrings();
  const navigation = useNavigation();
  const change = useChangeMobile(id);
  const form = useSaveForm({ mobile: '' }, { version, mindsAnyChange: true });
  async function consequence(values: { mobile: string }): Promise<Consequence> {
    const holders = await readMobileHolders(values.mobile);
    if (holders.mobile === mobile) return undefined;
    // Their own row of the register is no stranger.
    const residents = holders.residents.filter((other) =>
      other.id === null ? other.number !== existingConsumerNo : other.id !== id,
    );
    if (residents.length === 0) return undefined;
    return { ...text.sharedMobile, body: text.sharedMobile.body({ ...holders, residents }, name), isDestructive: true };
  }
  const save = () =>
    submitAsking(form, {
      consequence,
      save: (values, seen) => change({ ...values, version: seen }),
      onSaved: () => navigation.goBack(),
    });
  return (
    <Page error={form.error} footer={<OnlineButton label={text.changeMobile} busy={form.isBusy} onPress={save} />}>
      <Card title={name}>
        <Fact name={strings.profile.consumerNo} value={consumerNo} />
        <Fact name={strings.profile.mobile} value={mobile} />
      </Card>
      <MobileField
        control={form.control}
        name="mobile"
        label={text.newMobile}
        autoComplete="off"
        onSubmitEditing={save}
      />
      <Notice isWarning message={text.mobileEffects} />
    </Page>
  );
}

export function ConsumersScreen(props: ScreenProps<'Consumers'>) {
  return <FindScreen {...props} open={useOpen()} />;
}

export function AllClaimsScreen(props: ScreenProps<'Claims'>) {
  return <ClaimsScreen {...props} open={useOpen()} />;
}

export function ConsumerAccountScreen(props: ScreenProps<'Consumer'>) {
  return <ConsumerScreen {...props} Account={AdminCards} />;
}

export function ConsumerMobileScreen({ route }: ScreenProps<'ConsumerMobile'>) {
  return <WithConsumer id={route.params.id}>{(consumer) => <MobileForm consumer={consumer} />}</WithConsumer>;
}
