import { fields } from '../../../domain/fields';
import { Card } from '../../components/layout';
import { FormField } from '../../components/TextField';
import { useStrings } from '../../components/useStrings';
import { useRequest, useRequestAction } from '../../store/requests';
import type { ScreenProps } from '../navigation/routes';
import { OnlineButton } from '../common/OnlineButton';
import { Page, WaitingPage } from '../common/Page';
import { CrewCard, DeliveryFacts, RequestHeader } from '../common/requestCards';
import { useSaveForm } from '../common/useSaveForm';

export function RejectScreen({ navigation, route: { params } }: ScreenProps<'Reject'>) {
  const strings = useStrings();
  const text = strings.desk;
  const loaded = useRequest(params.id);
  const act = useRequestAction(params.id);
  const form = useSaveForm({ reason: '' }, { version: loaded.data?.version, mindsAnyChange: true });
  if (!loaded.data) return <WaitingPage on={loaded} />;

  const reject = () =>
    form.submit(
      (values, version) => act({ action: 'reject', ...values, version }),
      () => navigation.goBack(),
    );
  return (
    <Page
      error={form.error}
      footer={<OnlineButton kind="danger" label={text.rejectTitle} busy={form.isBusy} onPress={reject} />}
    >
      <RequestHeader request={loaded.data} />
      {loaded.data.driverId && <CrewCard request={loaded.data} />}
      <Card>
        <DeliveryFacts request={loaded.data} />
      </Card>
      <FormField
        control={form.control}
        name="reason"
        rule={fields.reason}
        label={text.reason}
        hint={text.reasonHint}
        multiline
        autoFocus
      />
    </Page>
  );
}
