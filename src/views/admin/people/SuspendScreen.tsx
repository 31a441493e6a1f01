import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import type { ConsumerRecord } from '../../../../domain/schemas/account';
import { Choices } from '../../../components/controls/Choices';
import { Notice } from '../../../components/feedback/Notice';
import { Controlled } from '../../../components/forms/Controlled';
import { DatePicker } from '../../../components/forms/DatePicker';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Fact } from '../../../components/layout/containers';
import { useSuspend } from '../../../store/queries/admin/consumers';
import { useCity } from '../../../store/queries/city';
import { addDays } from '../../../utils/format/dates';
import { admin } from '../../../utils/strings/admin';
import type { ScreenProps } from '../../navigation/routes';
import { ReasonField } from '../../shared/forms/ReasonField';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { Page } from '../../shared/page/Page';
import { WithConsumer } from '../../staff/callers/WithConsumer';

const text = admin.suspension;
const USUAL_DAYS = 30;
const spans = [
  { value: false, label: text.untilLifted },
  { value: true, label: text.untilDay },
];

function SuspendForm({ consumer }: { consumer: ConsumerRecord }) {
  const { id, version, name, consumerNo, openRequest, waiting, suspension } = consumer;
  const strings = useStrings();
  const navigation = useNavigation();
  const { today } = useCity();
  const suspend = useSuspend(id);
  const form = useSaveForm(
    { reason: '', hasEnd: false, until: addDays(today, USUAL_DAYS) },
    { version, mindsAnyChange: true },
  );
  const { control } = form;
  const hasEnd = useWatch({ control, name: 'hasEnd' });
  const save = () =>
    form.submit(
      ({ reason, until }, seen) => suspend({ reason, until: hasEnd ? until : undefined, version: seen }),
      () => navigation.goBack(),
    );
  const effects = [
    suspension && text.replaces(suspension.reason),
    text.effects,
    openRequest && text.keepsRequest(openRequest.requestNo),
    waiting && text.losesPlace,
  ];

  return (
    <Page
      error={form.error}
      footer={<OnlineButton kind="danger" label={text.title} busy={form.isBusy} onPress={save} />}
    >
      <Card title={name}>
        <Fact name={strings.profile.consumerNo} value={consumerNo} />
      </Card>
      <ReasonField control={control} name="reason" hint={text.reasonHint} />
      <Controlled control={control} name="hasEnd">
        {(field) => <Choices {...field} label={text.span} options={spans} />}
      </Controlled>
      {hasEnd && (
        <Controlled control={control} name="until">
          {(field) => <DatePicker {...field} label={text.lastDay} first={today} />}
        </Controlled>
      )}
      <Notice isWarning message={effects.filter(Boolean).join(' ')} />
    </Page>
  );
}

export function SuspendScreen({ route }: ScreenProps<'Suspend'>) {
  return <WithConsumer id={route.params.id}>{(consumer) => <SuspendForm consumer={consumer} />}</WithConsumer>;
}
