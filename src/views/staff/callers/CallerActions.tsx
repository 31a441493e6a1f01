import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { isWaiting } from '../../../../domain/requestStatus';
import type { TankerRequest } from '../../../../domain/schemas/request';
import { Notice } from '../../../components/feedback/Notice';
import { useStrings } from '../../../components/language/useStrings';
import { Wrap } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { useRequestAction } from '../../../store/queries/requests';
import { ask } from '../../../store/ui/question';
import { staffText } from '../../../utils/strings/staff';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { useAction } from '../../shared/page/useAction';

export function PlaceInLine({ request }: { request: TankerRequest }) {
  // A copy that has left the line can still hold its last place.
  if (!isWaiting(request) || request.ahead === undefined) return null;
  return <Text variant="strong">{staffText.callers.ahead(request.ahead)}</Text>;
}

/** What is the consumer's own to do, and staff do when they ring. `children` are more buttons for the same row. */
export function CallerActions({ request, children }: { request: TankerRequest; children?: ReactNode }) {
  const strings = useStrings();
  const navigation = useNavigation();
  const { id, version, requestNo, consumerId, callerActions = [] } = request;
  const act = useRequestAction(id);
  const action = useAction(version);

  function button(name: 'cancel' | 'confirm') {
    const { title, ...question } = staffText.callers[name];
    const isDestructive = name === 'cancel';
    const onConfirm = () => action.run(() => act({ action: name, consumerId, version }));
    return (
      callerActions.includes(name) && (
        <OnlineButton
          grow
          kind={isDestructive ? 'danger' : 'secondary'}
          label={strings.request[name]}
          busy={action.isBusy}
          onPress={() => ask({ ...question, title: title(requestNo), isDestructive, onConfirm })}
        />
      )
    );
  }

  return (
    <>
      <Notice message={action.error} />
      {(children || callerActions.length > 0) && (
        <Wrap>
          {children}
          {button('cancel')}
          {callerActions.includes('dispute') && (
            <OnlineButton
              grow
              kind="danger"
              label={strings.request.dispute}
              onPress={() => navigation.navigate('NotReceived', { id })}
            />
          )}
          {button('confirm')}
        </Wrap>
      )}
    </>
  );
}
