import { Button } from '../../components/Button';
import { Beside, Card } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useStrings } from '../../components/useStrings';
import { useDeleteAccount } from '../../store/account';
import { useConsumer, useMe } from '../../store/profile';
import { ask } from '../../store/question';
import { useLatestRequest } from '../../store/requests';
import { OnlineButton } from '../common/OnlineButton';
import { Page } from '../common/Page';
import { useAction } from '../common/useAction';
import type { ScreenProps } from '../navigation/routes';

function Points({ title, points }: { title: string; points: string[] }) {
  return (
    <Card title={title}>
      {points.map((point) => (
        <Beside key={point} lead={<Text aria-hidden>•</Text>}>
          <Text>{point}</Text>
        </Beside>
      ))}
    </Card>
  );
}

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const strings = useStrings();
  const text = strings.deletion;
  const consumer = useConsumer();
  const hasOthers = useMe().data?.matches !== undefined;
  const latest = useLatestRequest().data;
  const open = latest?.closedAt === null ? latest : undefined;
  const deleteAccount = useDeleteAccount();
  const action = useAction(consumer.version);
  const confirm = () =>
    ask({
      title: text.askTitle(consumer.name),
      body: text.askBody,
      confirm: text.confirm,
      dismiss: text.keep,
      isDestructive: true,
      onConfirm: () => action.run(() => deleteAccount(consumer)),
    });
  const error = action.failure?.code === 'offline' ? text.unsure : action.error;

  return (
    <Page
      error={open ? undefined : error}
      footer={
        open ? (
          <>
            <Notice tone="waiting" message={text.requestOpen(open.requestNo)} />
            <Button
              kind="secondary"
              label={strings.booking.viewOpen(open.requestNo)}
              onPress={() => navigation.navigate('Request', { id: open.id })}
            />
          </>
        ) : (
          <OnlineButton kind="danger" label={text.title} busy={action.isBusy} onPress={confirm} />
        )
      }
    >
      <Points title={text.goes} points={text.erased} />
      <Points title={text.stays} points={hasOthers ? [...text.kept, text.others] : text.kept} />
    </Page>
  );
}
