import { fields } from '../../../../domain/fields';
import type { TankerRequest } from '../../../../domain/schemas/request';
import { Notice } from '../../../components/feedback/Notice';
import { FormField } from '../../../components/forms/FormField';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Fact } from '../../../components/layout/containers';
import { useRequest, useRequestAction } from '../../../store/queries/requests';
import { callerIdOf } from '../../../utils/records/callers';
import type { ScreenProps } from '../../navigation/routes';
import { ForCaller } from '../forms/ForCaller';
import { useFinishWhenSaved } from '../forms/useFinishWhenSaved';
import { OnlineButton } from '../page/OnlineButton';
import { LoadingPage, Page } from '../page/Page';
import { useComplaintForm } from './useComplaintForm';

function NotReceivedForm({ navigation, request }: ScreenProps<'NotReceived'> & { request: TankerRequest }) {
  const strings = useStrings();
  const text = strings.complaint;
  const { id, version, requestNo, closeReason, closedAt } = request;
  const actions = request.callerActions ?? request.actions;
  const consumerId = callerIdOf(request);
  const act = useRequestAction(id);
  const suggested = text.disputeText(requestNo);
  const form = useComplaintForm({ text: suggested }, version);
  const isDisputed = closeReason === 'disputed';
  const isTooLate = !actions.includes('dispute') && !isDisputed;

  // If it can no longer be disputed, what was typed still goes, as an ordinary complaint.
  const send = () =>
    !isTooLate && !form.isFiled
      ? form.submit(
          // The suggested sentence is not sent, so that each reader gets it in their own language.
          ({ text: typed }, seen) =>
            act({ action: 'dispute', text: typed === suggested ? undefined : typed, consumerId, version: seen }),
          () => navigation.goBack(),
        )
      : form.send((values) => ({ category: 'not_delivered', requestId: id, consumerId, ...values }));

  useFinishWhenSaved(form, isDisputed, send);
  const label = isTooLate && !form.isFiled ? text.sendOrdinary : form.label;

  return (
    <Page error={form.error} footer={<OnlineButton label={label} busy={form.isBusy} onPress={send} />}>
      <ForCaller caller={request.consumer} />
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
      {actions.includes('dispute') && (
        <Notice tone="info" message={(closedAt ? text.lateDisputeNotice : text.disputeNotice)(requestNo)} />
      )}
      {isTooLate && (
        <Notice
          isWarning
          message={(closeReason === 'confirmed' ? text.confirmedSince : text.cannotDispute)(requestNo)}
        />
      )}
      {isDisputed && <Notice tone="info" message={text.disputed(requestNo)} />}
    </Page>
  );
}

export function NotReceivedScreen(props: ScreenProps<'NotReceived'>) {
  const loaded = useRequest(props.route.params.id);
  return loaded.data ? <NotReceivedForm {...props} request={loaded.data} /> : <LoadingPage on={loaded} />;
}
