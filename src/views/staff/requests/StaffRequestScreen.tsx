import { useIsFocused } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { isWaiting, type RequestAction } from '../../../../domain/requestStatus';
import type { CrewInput } from '../../../../domain/schemas/request';
import { Button, type ButtonProps } from '../../../components/controls/Button';
import { hasShortcuts, useShortcuts } from '../../../components/controls/shortcuts';
import { Notice } from '../../../components/feedback/Notice';
import { useStrings } from '../../../components/language/useStrings';
import { Wrap } from '../../../components/layout/containers';
import { IsBesideContext } from '../../../components/layout/SplitView';
import { ChargeCard } from '../../../components/records/ChargeCard';
import { Timeline } from '../../../components/records/Timeline';
import { Text } from '../../../components/theme/Text';
import type { ApiError } from '../../../store/api/apiError';
import { useIsOffline } from '../../../store/api/connectivity';
import { useCity, useMayRise } from '../../../store/queries/city';
import { useFleet } from '../../../store/queries/fleet';
import { useKnownMe } from '../../../store/queries/profile';
import {
  useListedRequests,
  useRequest,
  useRequestAction,
  useWatchRequest,
  type ActionInput,
} from '../../../store/queries/requests';
import { useIsAgent } from '../../../store/queries/role';
import { passedOutOfTurn } from '../../../store/queries/turn';
import { ask } from '../../../store/ui/question';
import { formatVisit } from '../../../utils/format/dates';
import { timelineOf, type KnownRequest } from '../../../utils/format/timeline';
import { crewTrouble } from '../../../utils/records/crews';
import { staffText } from '../../../utils/strings/staff';
import type { ScreenProps } from '../../navigation/routes';
import { ConsumerCard } from '../../shared/account/ConsumerCard';
import { useLeaveGuard } from '../../shared/forms/useLeaveGuard';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { LoadingPage, Page } from '../../shared/page/Page';
import { useAction } from '../../shared/page/useAction';
import { RequestHeader } from '../../shared/requests/requestCards';
import { CallerActions, PlaceInLine } from '../callers/CallerActions';
import { CrewPicker } from './CrewPicker';
import { DeliverDialog } from './DeliverDialog';
import { DeliveryCard } from './DeliveryCard';
import { FailDialog } from './FailDialog';
import { NotReached } from './NotReached';
import { isObjection, OutOfTurnDialog, type OutOfTurn } from './OutOfTurnDialog';
import { RulingButton } from './RulingButton';
import { SentCrew } from './SentCrew';
import { TextsCard } from './TextsCard';
import { TripNotices } from './tripNotes';
import { useCrewDraft } from './useCrewDraft';
import { useMoveOn } from './useMoveOn';

/** `stage` is the request's when it was opened, so that it closes when that trip leaves or ends. */
type OpenDialog = { stage: string } & ({ name: 'deliver' | 'fail' } | ({ name: 'dispatch' } & OutOfTurn));

/** Says what became of the request before this one, whose place it has taken. */
function DealtWith({ id }: { id: string }) {
  const strings = useStrings();
  const [last] = useListedRequests([id]);
  const message =
    last && staffText.desk.dealtWith(last.requestNo, strings.requestStatus[last.status], formatVisit(strings, last));
  return <Notice tone="good" message={message} />;
}

function Desk({
  navigation,
  route,
  loaded,
  request,
}: ScreenProps<'Request'> & { loaded: ReturnType<typeof useRequest>; request: KnownRequest }) {
  const strings = useStrings();
  const text = staffText.desk;
  const { id, version, requestNo, actions, consumer } = request;
  const { currency } = useCity();
  const mayRise = useMayRise();
  const act = useRequestAction(id);
  const action = useAction(version);
  const draft = useCrewDraft(request);
  const leave = useLeaveGuard(draft.isUnsaved && !action.isBusy ? text.dropPick : undefined);
  const moveOn = useMoveOn(id);
  // Read from the start, so that Accept leads straight to the tankers.
  const fleet = useFleet(request.hydrantId).data;
  const stage = `${request.status} ${request.dispatchedAt}`;
  const [dialog, setDialog] = useState<OpenDialog>();
  if (dialog && dialog.stage !== stage) setDialog(undefined);

  async function send(input: ActionInput): Promise<void> {
    await act(input).catch(async (error: ApiError) => {
      // That try may have locked the code.
      if (error.code === 'wrong_code') await loaded.refetch();
      throw error;
    });
    draft.drop();
    if (input.action !== 'assign') leave(moveOn);
  }
  function run(name: RequestAction, crew?: CrewInput): Promise<void> {
    function askAnyway(error: ApiError): void {
      if (!isObjection(error) || !navigation.isFocused()) throw error;
      const onConfirm = () => run(name, { ...crew, anyway: true });
      ask({ title: text.anywayTitle(requestNo), body: error.message, confirm: text.anyway, onConfirm });
    }
    const seen = name === 'dispatch' ? draft.version : version;
    // Nobody is asked for a reason for a dispatch that will be refused, or twice for the same one.
    const mayAskWhy = name === 'dispatch' && !draft.wasOvertaken && !crew?.anyway;
    if (draft.wasOvertaken) draft.drop();
    return action.run(async () => {
      if (mayAskWhy && crew?.tankerId && crew.driverId) {
        const passed = await passedOutOfTurn(request);
        if (passed) return setDialog({ name, stage, crew, passed });
      }
      await send({ action: name, ...crew, version: seen }).catch(askAnyway);
    }, name);
  }

  const steps = {
    accept: () => run('accept'),
    dispatch: () => run('dispatch', draft.crew),
    deliver: () => setDialog({ name: 'deliver', stage }),
    fail: () => setDialog({ name: 'fail', stage }),
    reject: () => navigation.navigate('Reject', { id }),
    recall: () => navigation.navigate('Recall', { id }),
    postpone: () => navigation.navigate('Postpone', { id }),
    correct: () => navigation.navigate('Correct', { id }),
    urgent: () => navigation.navigate('Urgent', { id }),
    reassign: () => navigation.navigate('Move', { action: 'reassign', id }),
    close: () => navigation.navigate('Move', { action: 'close', id }),
  };
  const step = (name: keyof typeof steps) => actions.includes(name) && steps[name];
  const button = (name: keyof typeof steps, kind?: ButtonProps['kind']) =>
    step(name) && (
      <OnlineButton
        key={name}
        grow={kind !== 'danger'}
        kind={kind}
        label={text[name]}
        busy={action.running === name}
        onPress={steps[name]}
      />
    );
  const moves = (['fail', 'postpone', 'reassign', 'close', 'urgent'] as const).filter(step);
  const hasNextStep = (['accept', 'dispatch', 'deliver', 'recall'] as const).some(step);
  // An admin's table has no keys, so neither has its panel.
  const isClerk = useKnownMe()?.role === 'staff';
  const takesKeys = useContext(IsBesideContext) && hasShortcuts && isClerk;
  const isFocused = useIsFocused();
  useWatchRequest(request, isFocused && isWaiting(request));
  const isOffline = useIsOffline();
  useShortcuts(
    { a: step('accept'), r: step('reject'), p: step('postpone'), d: step('dispatch') || step('deliver') },
    takesKeys && isFocused && !isOffline,
  );
  const isAssigned = request.driverId !== null && !draft.isUnsaved;
  const trouble = fleet && crewTrouble(fleet, request);
  const canGo = !trouble || (trouble.lent.length + trouble.deactivated.length === 0 && !trouble.isWrongSize);
  const dialogProps = { request, onSend: send, onDismiss: () => setDialog(undefined) };
  const unsavedPick = draft.isUnsaved ? text.pickNotAssigned(request.driverName) : undefined;
  // They are an agent's main work. A clerk's is the next step, so there they wait beside the consumer.
  const isAgent = useIsAgent();
  const callerActions = <CallerActions request={request} />;

  return (
    <>
      <Page
        shows={loaded}
        stage={request.status}
        error={action.error ?? (draft.wasOvertaken ? text.pickOvertaken : undefined)}
        footer={
          hasNextStep && (
            <>
              <Wrap>
                {button('reject', 'danger')}
                {button('recall', 'danger')}
                {button('accept')}
                {button('dispatch')}
                {button('deliver')}
              </Wrap>
              {takesKeys && (
                <Text variant="small" color="muted">
                  {text.keys}
                </Text>
              )}
            </>
          )
        }
      >
        {route.params.after && <DealtWith id={route.params.after} />}
        <RequestHeader request={request}>
          <PlaceInLine request={request} />
        </RequestHeader>
        <TripNotices request={request} />
        <RulingButton request={request} />
        {moves.length > 0 && <Wrap>{moves.map((move) => button(move, 'secondary'))}</Wrap>}
        {isAgent && callerActions}
        <NotReached request={request} />
        {actions.includes('dispatch') || draft.isOpen ? (
          <CrewPicker
            request={request}
            crew={draft.crew}
            isUnsaved={draft.isUnsaved}
            onChange={(choice) => {
              action.clear();
              draft.choose(choice);
            }}
          >
            {request.dispatchedAt && <Notice tone="info" message={text.changeCrewHint} />}
            <Wrap>
              {draft.isOpen && <Button kind="plain" label={strings.cancel} onPress={draft.drop} />}
              <OnlineButton
                grow
                kind="secondary"
                label={isAssigned && canGo ? text.assigned : text.assign}
                disabled={isAssigned}
                busy={action.running === 'assign'}
                onPress={() => run('assign', draft.crew)}
              />
            </Wrap>
          </CrewPicker>
        ) : (
          request.dispatchedAt && (
            <SentCrew
              request={request}
              isSending={action.running === 'assign'}
              onChange={() => draft.choose({})}
              onSendAgain={() => run('assign')}
            />
          )
        )}
        <DeliveryCard request={request}>{button('correct', 'plain')}</DeliveryCard>
        <ChargeCard
          charge={request}
          currency={currency}
          isSettled={request.status !== 'pending' || !mayRise(request)}
        />
        {consumer && <ConsumerCard consumer={consumer} id={request.consumerId} />}
        {!isAgent && callerActions}
        <Timeline steps={timelineOf(strings, request)} />
        <TextsCard request={request} />
      </Page>
      {dialog?.name === 'dispatch' && <OutOfTurnDialog {...dialogProps} {...dialog} />}
      {dialog?.name === 'deliver' && <DeliverDialog {...dialogProps} warning={unsavedPick} />}
      {dialog?.name === 'fail' && <FailDialog {...dialogProps} warning={unsavedPick} />}
    </>
  );
}

/** One request as the clerk works it. The next step is always the main button. */
export function StaffRequestScreen(props: ScreenProps<'Request'>) {
  const loaded = useRequest(props.route.params.id);
  return loaded.data ? <Desk {...props} loaded={loaded} request={loaded.data} /> : <LoadingPage on={loaded} />;
}
