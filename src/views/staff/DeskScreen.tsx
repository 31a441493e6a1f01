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
import { useStrings } from '../../components/useStrings';
import { useCity, useMapCity } from '../../store/city';
import { ask } from '../../store/question';
import { useRequest, useRequestAction } from '../../store/requests';
import { timelineOf, type KnownRequest } from '../../utils/timeline';
import { ConsumerCard } from '../common/ConsumerCard';
import { OnlineButton } from '../common/OnlineButton';
import { Page, WaitingPage } from '../common/Page';
import { DeliveryFacts, RequestHeader } from '../common/requestCards';
import { useAction } from '../common/useAction';
import { useLeaveGuard } from '../common/useLeaveGuard';
import type { ScreenProps } from '../navigation/routes';
import { CrewPicker } from './CrewPicker';
import { SentCrew } from './SentCrew';
import { TextsCard } from './TextsCard';

function DeliveryMap({ lat, lng }: Point) {
  const pin = useMemo(() => ({ lat, lng }), [lat, lng]);
  return <PinMap city={useMapCity()} pin={pin} focus={pin} />;
}

/** The clerk's unsaved choice of tanker or driver. It holds only for the version on which it was made. */
function usePick({ version, tankerId, driverId, closedAt }: KnownRequest) {
  const [made, setMade] = useState<CrewInput>();
  const saved = { tankerId: tankerId ?? undefined, driverId: driverId ?? undefined };
  const picked = made?.version === version ? made : undefined;
  const differs = (made?.tankerId ?? tankerId) !== tankerId || (made?.driverId ?? driverId) !== driverId;
  return {
    crew: { ...saved, ...picked },
    isOpen: picked !== undefined,
    isUnsaved: picked !== undefined && differs,
    wasOvertaken: picked === undefined && differs && closedAt === null,
    choose: (choice: CrewInput): void => setMade({ ...picked, ...choice, version }),
    drop: (): void => setMade(undefined),
  };
}

function Desk({
  navigation,
  loaded,
  request,
}: ScreenProps<'Request'> & { loaded: ReturnType<typeof useRequest>; request: KnownRequest }) {
  const strings = useStrings();
  const text = strings.desk;
  const { id, version, requestNo, actions, consumer } = request;
  const { currency } = useCity();
  const act = useRequestAction(id);
  const action = useAction(version);
  const pick = usePick(request);
  useLeaveGuard(pick.isUnsaved && !action.isBusy ? text.dropPick : undefined);

  const run = (name: RequestAction, crew?: CrewInput) =>
    action.run(() => act({ action: name, ...crew, version }).then(pick.drop), name);
  const button = (name: RequestAction, label: string, onPress: () => void) =>
    actions.includes(name) && <OnlineButton grow label={label} busy={action.running === name} onPress={onPress} />;
  const deliver = (): void =>
    ask({
      title: text.deliverTitle(requestNo),
      body: [request.addressSnapshot, ...(pick.isUnsaved ? [text.pickNotAssigned(request.driverName)] : [])].join(
        '\n\n',
      ),
      confirm: text.deliver,
      onConfirm: () => run('deliver'),
    });
  const moves = (['postpone', 'reassign', 'close'] as const).filter((move) => actions.includes(move));
  const isAssigned = request.driverId !== null && !pick.isUnsaved;

  return (
    <Page
      shows={loaded}
      stage={request.status}
      error={action.error ?? (pick.wasOvertaken ? text.pickOvertaken : undefined)}
      footer={
        actions.length > 0 && (
          <Wrap>
            {actions.includes('reject') && (
              <OnlineButton kind="danger" label={text.reject} onPress={() => navigation.navigate('Reject', { id })} />
            )}
            {button('accept', text.accept, () => run('accept'))}
            {button('dispatch', text.dispatch, () => run('dispatch', pick.crew))}
            {button('deliver', text.deliver, deliver)}
          </Wrap>
        )
      }
    >
      <RequestHeader request={request} />
      {moves.length > 0 && (
        <Wrap>
          {moves.map((move) => (
            <OnlineButton
              key={move}
              grow
              kind="secondary"
              label={text[move]}
              onPress={() =>
                move === 'postpone'
                  ? navigation.navigate('Postpone', { id })
                  : navigation.navigate('Move', { action: move, id })
              }
            />
          ))}
        </Wrap>
      )}
      <Notice message={request.unreached ? text.unreached : undefined} />
      {actions.includes('dispatch') || pick.isOpen ? (
        <CrewPicker
          hydrantId={request.hydrantId}
          size={request.tankerSize}
          crew={pick.crew}
          onChange={(choice) => {
            action.clear();
            pick.choose(choice);
          }}
        >
          {request.dispatchedAt && <Notice tone="info" message={text.changeCrewHint} />}
          <Wrap>
            {pick.isOpen && <Button kind="plain" label={strings.cancel} onPress={pick.drop} />}
            <OnlineButton
              grow
              kind="secondary"
              label={isAssigned ? text.assigned : text.assign}
              disabled={isAssigned}
              busy={action.running === 'assign'}
              onPress={() => run('assign', pick.crew)}
            />
          </Wrap>
        </CrewPicker>
      ) : (
        request.dispatchedAt && (
          <SentCrew
            request={request}
            isSending={action.running === 'assign'}
            onChange={() => pick.choose({})}
            onSendAgain={() => run('assign')}
          />
        )
      )}
      <Card>
        <DeliveryFacts request={request} />
        {request.addressSnapshot !== '' && <DeliveryMap lat={request.lat} lng={request.lng} />}
      </Card>
      <ChargeSlip charge={request} currency={currency} isSettled={request.status !== 'pending'} />
      {consumer && <ConsumerCard consumer={consumer} id={request.consumerId} />}
      <Timeline steps={timelineOf(strings, request)} />
      <TextsCard request={request} />
    </Page>
  );
}

/** One request as the clerk works it. The next step is always the main button. */
export function DeskScreen(props: ScreenProps<'Request'>) {
  const loaded = useRequest(props.route.params.id);
  return loaded.data ? <Desk {...props} loaded={loaded} request={loaded.data} /> : <WaitingPage on={loaded} />;
}
