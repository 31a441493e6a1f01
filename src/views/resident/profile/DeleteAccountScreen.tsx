import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { useStrings } from '../../../components/language/useStrings';
import { Beside, Card, Fact } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { useConsumer, useMe } from '../../../store/queries/profile';
import { useLatestRequest } from '../../../store/queries/requests';
import { useDeleteAccount } from '../../../store/session/account';
import { ask } from '../../../store/ui/question';
import type { ScreenProps } from '../../navigation/routes';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { Page } from '../../shared/page/Page';
import { useAction } from '../../shared/page/useAction';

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
  const billNo = consumer.link === 'verified' && consumer.existingConsumerNo;
  const connection = billNo ? strings.home.billNo(billNo) : strings.home.consumer(consumer.consumerNo);
  const confirm = () =>
    ask({
      title: text.askTitle(consumer.name),
      body: `${connection}\n${text.askBody}`,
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
      <Card title={consumer.name}>
        <Fact name={strings.profile.consumerNo} value={consumer.consumerNo} />
        {billNo && <Fact name={strings.bill.title} value={billNo} />}
      </Card>
      <Points title={text.goes} points={text.erased} />
      <Points title={text.stays} points={hasOthers ? [...text.kept, text.others] : text.kept} />
    </Page>
  );
}
