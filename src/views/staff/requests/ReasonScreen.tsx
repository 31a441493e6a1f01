import { useStrings } from '../../../components/language/useStrings';
import { Card } from '../../../components/layout/containers';
import { useRequest, useRequestAction } from '../../../store/queries/requests';
import { staffText } from '../../../utils/strings/staff';
import type { ScreenProps } from '../../navigation/routes';
import { ReasonField } from '../../shared/forms/ReasonField';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { LoadingPage, Page } from '../../shared/page/Page';
import { CrewCard, DeliveryFacts, RequestHeader } from '../../shared/requests/requestCards';
import { useMoveOn } from './useMoveOn';

const actions = { Reject: 'reject', Recall: 'recall', Urgent: 'urgent' } as const;

/** Rejects a request, recalls its trip, or marks it urgent. */
export function ReasonScreen({ navigation, route: { name, params } }: ScreenProps<keyof typeof actions>) {
  const action = actions[name];
  const moveOn = useMoveOn(params.id, navigation.goBack);
  const text = staffText.desk;
  const hints = { reject: useStrings().consumers.reasonHint, recall: text.recallHint, urgent: text.urgentHint };
  const loaded = useRequest(params.id);
  const act = useRequestAction(params.id);
  const form = useSaveForm({ reason: '' }, { version: loaded.data?.version, mindsAnyChange: true });
  if (!loaded.data) return <LoadingPage on={loaded} />;

  const send = () => form.submit((values, version) => act({ action, ...values, version }), moveOn);
  return (
    <Page
      error={form.error}
      footer={
        <OnlineButton
          kind={action === 'urgent' ? 'primary' : 'danger'}
          label={text[`${action}Title`]}
          busy={form.isBusy}
          onPress={send}
        />
      }
    >
      <RequestHeader request={loaded.data} />
      {loaded.data.driverId && <CrewCard request={loaded.data} />}
      <Card>
        <DeliveryFacts request={loaded.data} />
      </Card>
      <ReasonField control={form.control} name="reason" hint={hints[action]} autoFocus />
    </Page>
  );
}
