import { Notice } from '../../../components/feedback/Notice';
import { Controlled } from '../../../components/forms/Controlled';
import { Text } from '../../../components/theme/Text';
import { useRequest, useRequestAction } from '../../../store/queries/requests';
import { staffText } from '../../../utils/strings/staff';
import type { ScreenProps } from '../../navigation/routes';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { LoadingPage, Page } from '../../shared/page/Page';
import { RequestHeader } from '../../shared/requests/requestCards';
import { blankMove, MoveFields, type Destination } from './MoveFields';
import { MoveMany } from './MoveMany';
import { VoidField } from './VoidField';

type Props = ScreenProps<'Move'> & { destination?: Destination };

function MoveOne({ id, navigation, route, destination }: Props & { id: string }) {
  const text = staffText.move;
  const { action } = route.params;
  const loaded = useRequest(id);
  const request = loaded.data;
  const act = useRequestAction(id);
  const form = useSaveForm(blankMove, { version: request?.version, mindsAnyChange: true });
  if (!request) return <LoadingPage on={loaded} />;

  const mayVoid = action === 'close' && request.actions.includes('rule');
  const send = () =>
    form.submit(
      ({ hydrantId, anyway, visit, reason, isVoid }, version) =>
        act({ action, hydrantId, anyway, ...visit, reason, void: mayVoid && isVoid, version }),
      () => navigation.goBack(),
    );
  return (
    <Page
      error={form.error}
      footer={
        <OnlineButton
          kind={action === 'close' || action === 'reject' ? 'danger' : 'primary'}
          label={text.confirm(staffText.desk[action], 1)}
          busy={form.isBusy}
          onPress={send}
        />
      }
    >
      <RequestHeader request={request} />
      {request.status === 'dispatched' && <Notice isWarning tone="waiting" message={text.stopsTrip(request.plateNo)} />}
      {mayVoid ? (
        <Controlled control={form.control} name="isVoid">
          {(field) => <VoidField {...field} request={request} />}
        </Controlled>
      ) : (
        <Text color="muted">{text.what[action]}</Text>
      )}
      <MoveFields
        action={action}
        destination={destination}
        control={form.control}
        requests={[request]}
        targets={[request]}
      />
    </Page>
  );
}

/** Acts on one request, or on those that are ticked in the list. */
export function MoveScreen(props: Props) {
  const { id } = props.route.params;
  return id ? <MoveOne {...props} id={id} /> : <MoveMany {...props} />;
}
