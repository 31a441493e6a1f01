import { fields } from '../../../domain/fields';
import type { TankerRequest } from '../../../domain/schemas/request';
import { Card, Fact } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { FormField } from '../../components/TextField';
import { useFileComplaint } from '../../store/complaints';
import { useRequest, useRequestAction } from '../../store/requests';
import { strings } from '../../utils/strings';
import type { ScreenProps } from '../navigation/routes';
import { OnlineButton } from '../common/OnlineButton';
import { Page, WaitingPage } from '../common/Page';
import { useSaveForm } from '../common/useSaveForm';

function NotReceivedForm({ navigation, request }: ScreenProps<'NotReceived'> & { request: TankerRequest }) {
  const text = strings.complaint;
  const { id, requestNo, actions, closeReason } = request;
  const act = useRequestAction(id);
  const file = useFileComplaint();
  const form = useSaveForm({ text: text.disputeText(requestNo) });
  // If the request closed by itself meanwhile, what was typed still goes, as an ordinary complaint.
  const closesRequest = actions.includes('dispute') || closeReason === 'disputed';

  const send = () =>
    closesRequest
      ? form.submit(
          (values) => act.mutateAsync({ action: 'dispute', ...values }),
          () => navigation.goBack(),
        )
      : form.submit(
          (values) => file.mutateAsync({ category: 'not_delivered', requestId: id, ...values }),
          (complaint) => navigation.replace('Complaint', { id: complaint.id }),
        );

  return (
    <Page error={form.error} footer={<OnlineButton label={text.send} busy={form.isBusy} onPress={send} />}>
      <Card>
        <Fact name={strings.request.title} value={requestNo} />
        <Fact name={text.title} value={strings.categories.not_delivered} />
      </Card>
      <FormField
        control={form.control}
        name="text"
        rule={fields.complaint}
        label={text.text}
        hint={text.textHint}
        multiline
      />
      {closesRequest && <Notice tone="info" message={text.disputeNotice(requestNo)} />}
    </Page>
  );
}

export function NotReceivedScreen(props: ScreenProps<'NotReceived'>) {
  const loaded = useRequest(props.route.params.id);
  return loaded.data ? <NotReceivedForm {...props} request={loaded.data} /> : <WaitingPage on={loaded} />;
}
