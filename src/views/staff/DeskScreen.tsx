import { useMemo, useState } from 'react';
import type { RequestAction } from '../../../domain/requestStatus';
import type { Point } from '../../../domain/schemas/common';
import type { CrewInput } from '../../../domain/schemas/request';
import { Button } from '../../components/Button';
import { ChargeSlip } from '../../components/ChargeSlip';
import { Card, Wrap } from '../../components/layout';
import { PinMap } from '../../components/map/PinMap';
import { Notice } from '../../components/Notice';
import { Timeline } from '../../components/Timeline';
import { useCity } from '../../store/city';
import { ask } from '../../store/question';
import { useRequest, useRequestAction } from '../../store/requests';
import { strings } from '../../utils/strings';
import { timelineOf } from '../../utils/timeline';
import type { ScreenProps } from '../navigation/routes';
import { OnlineButton } from '../common/OnlineButton';
import { Page, WaitingPage } from '../common/Page';
import { CallDriverButton, ConsumerCard, CrewCard, DeliveryFacts, RequestHeader } from '../common/requestCards';
import { CrewPicker } from './CrewPicker';
import { TextsCard } from './TextsCard';

function DeliveryMap({ lat, lng }: Point) {
  const pin = useMemo(() => ({ lat, lng }), [lat, lng]);
  return <PinMap city={useCity()} pin={pin} focus={pin} />;
}

/** One request as the clerk works it. The next step is always the main button. */
export function DeskScreen({ navigation, route: { params } }: ScreenProps<'Request'>) {
  const text = strings.desk;
  const { currency } = useCity();
  const loaded = useRequest(params.id);
  const act = useRequestAction(params.id);
  /** The clerk's unsaved choice of tanker or driver. */
  const [picked, setPicked] = useState<CrewInput>();
  const request = loaded.data;
  if (!request) return <WaitingPage on={loaded} />;

  const { id, requestNo, actions, consumer, messages = [] } = request;
  const crew = { tankerId: request.tankerId ?? undefined, driverId: request.driverId ?? undefined, ...picked };
  const isCrewSaved = crew.tankerId === request.tankerId && crew.driverId === request.driverId;
  const isPicking = actions.includes('dispatch') || (actions.includes('assign') && picked !== undefined);

  const run = (action: RequestAction, input?: CrewInput): void =>
    act.mutate({ action, ...input }, { onSuccess: () => setPicked(undefined) });
  const button = (action: RequestAction, label: string, onPress: () => void) =>
    actions.includes(action) && (
      <OnlineButton grow label={label} busy={act.isPending && act.variables.action === action} onPress={onPress} />
    );
  const deliver = (): void =>
    ask({
      title: text.deliverTitle(requestNo),
      body: request.addressSnapshot,
      confirm: text.deliver,
      onConfirm: () => run('deliver'),
    });

  return (
    <Page
      shows={loaded}
      stage={request.status}
      error={act.error?.message}
      footer={
        actions.length > 0 && (
          <Wrap>
            {actions.includes('reject') && (
              <OnlineButton kind="danger" label={text.reject} onPress={() => navigation.navigate('Reject', { id })} />
            )}
            {button('accept', text.accept, () => run('accept'))}
            {button('dispatch', text.dispatch, () => run('dispatch', crew))}
            {button('deliver', text.deliver, deliver)}
          </Wrap>
        )
      }
    >
      <RequestHeader request={request} />
      <Notice message={messages.at(-1)?.status === 'failed' ? text.textFailed : undefined} />
      {isPicking ? (
        <CrewPicker
          size={request.tankerSize}
          crew={crew}
          onChange={(choice) => {
            act.reset();
            setPicked({ ...picked, ...choice });
          }}
        >
          {request.dispatchedAt && <Notice tone="info" message={text.changeCrewHint} />}
          <OnlineButton
            kind="secondary"
            label={isCrewSaved ? text.assigned : text.assign}
            disabled={isCrewSaved}
            busy={act.isPending && act.variables.action === 'assign'}
            onPress={() => run('assign', crew)}
          />
        </CrewPicker>
      ) : (
        request.dispatchedAt && (
          <CrewCard request={request}>
            <CallDriverButton request={request} />
            {actions.includes('assign') && (
              <Button kind="plain" label={text.changeCrew} onPress={() => setPicked({})} />
            )}
          </CrewCard>
        )
      )}
      <Card>
        <DeliveryFacts request={request} />
        <DeliveryMap lat={request.lat} lng={request.lng} />
      </Card>
      <ChargeSlip charge={request} currency={currency} isSettled={request.status !== 'pending'} />
      {consumer && <ConsumerCard consumer={consumer} />}
      <Timeline steps={timelineOf(request)} />
      <TextsCard messages={messages} />
    </Page>
  );
}
