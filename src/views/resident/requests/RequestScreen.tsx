import { limits } from '../../../../domain/limits';
import { DAY } from '../../../../domain/time';
import { Notice } from '../../../components/feedback/Notice';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Wrap } from '../../../components/layout/containers';
import { ChargeCard } from '../../../components/records/ChargeCard';
import { Timeline } from '../../../components/records/Timeline';
import { Text } from '../../../components/theme/Text';
import { useCity, useMayRise } from '../../../store/queries/city';
import { useRequest, useRequestAction } from '../../../store/queries/requests';
import { ask } from '../../../store/ui/question';
import { formatMoment } from '../../../utils/format/dates';
import { timelineOf } from '../../../utils/format/timeline';
import type { ScreenProps } from '../../navigation/routes';
import { DemoOutbox } from '../../shared/account/DemoTexts';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { LoadingPage, Page } from '../../shared/page/Page';
import { useAction } from '../../shared/page/useAction';
import { CallDriverButton, CrewCard, DeliveryFacts, RequestHeader } from '../../shared/requests/requestCards';
import { offersChoices, RequestProgress } from './RequestProgress';
import { TankerMap } from './TankerMap';

export function RequestScreen({ navigation, route: { params } }: ScreenProps<'Request'>) {
  const strings = useStrings();
  const text = strings.request;
  const { currency } = useCity();
  const mayRise = useMayRise();
  const loaded = useRequest(params.id);
  const act = useRequestAction(params.id);
  const request = loaded.data;
  const action = useAction(request?.version);
  const run = (name: 'cancel' | 'confirm') => action.run(() => act({ action: name, version: request?.version }));
  if (!request) return <LoadingPage on={loaded} />;

  const { id, requestNo, status, actions, closedAt } = request;
  const mustChoose = offersChoices(request);
  const isCalledOff = status === 'cancelled' || status === 'rejected';
  const cancel = (): void =>
    ask({
      title: text.cancelTitle(requestNo),
      body: text.cancelBody,
      confirm: text.cancel,
      dismiss: text.keep,
      isDestructive: true,
      onConfirm: () => run('cancel'),
    });

  const footer = actions.includes('dispute') && (
    <Wrap>
      <OnlineButton
        grow
        kind="danger"
        label={text.dispute}
        onPress={() => navigation.navigate('NotReceived', { id })}
      />
      {actions.includes('confirm') && (
        <OnlineButton grow label={text.confirm} busy={action.isBusy} onPress={() => run('confirm')} />
      )}
    </Wrap>
  );
  const postponeButton = actions.includes('postpone') && (
    <OnlineButton
      kind="secondary"
      icon="calendar"
      label={strings.postpone.title}
      onPress={() => navigation.navigate('Postpone', { id })}
    />
  );
  const cancelButton = actions.includes('cancel') && (
    <OnlineButton kind="plain" label={text.cancel} busy={action.isBusy} onPress={cancel} />
  );
  const crew = (
    <CrewCard request={request}>
      {!request.driverPhone && <Text color="muted">{text.crewLater}</Text>}
      <CallDriverButton request={request} isMain={status === 'dispatched'} />
    </CrewCard>
  );

  return (
    <Page shows={loaded} error={action.error} footer={footer}>
      <RequestHeader request={request} />
      {!closedAt && (
        <Card>
          <RequestProgress request={request} />
          {status === 'dispatched' && <TankerMap request={request} />}
          {mustChoose && postponeButton}
          {mustChoose && cancelButton}
        </Card>
      )}
      {request.closeReason === 'confirmed' && actions.includes('dispute') && <Text>{text.confirmedByStaff}</Text>}
      {closedAt && request.deliveredAt && !request.proven && <Text color="muted">{text.noCodeMeans}</Text>}
      {closedAt && actions.includes('dispute') && (
        <Notice
          tone="info"
          message={strings.complaint.disputeUntil(
            formatMoment(strings, Date.parse(closedAt) + limits.disputeDays * DAY),
          )}
        />
      )}
      {status === 'dispatched' && crew}
      <ChargeCard
        charge={request}
        currency={currency}
        isSettled={status !== 'pending' || !mayRise(request)}
        note={
          isCalledOff ? strings.charge.nothingToPay : closedAt || request.deliveredAt ? undefined : strings.charge.cash
        }
      />
      <Timeline steps={timelineOf(strings, request)} />
      <Card title={text.delivery}>
        <DeliveryFacts request={request} />
        {!mustChoose && postponeButton}
        {actions.includes('correct') && (
          <OnlineButton
            kind="secondary"
            label={strings.correct.title}
            onPress={() => navigation.navigate('Correct', { id })}
          />
        )}
      </Card>
      {status !== 'dispatched' && (request.driverPhone || !closedAt) && crew}
      <OnlineButton
        kind="secondary"
        icon="complaint"
        label={text.complain}
        onPress={() => navigation.navigate('NewComplaint', { requestId: id })}
      />
      {!mustChoose && cancelButton}
      <DemoOutbox about={requestNo} />
    </Page>
  );
}
