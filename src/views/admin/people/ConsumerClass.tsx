import { useNavigation } from '@react-navigation/native';
import type { ConsumerRecord } from '../../../../domain/schemas/account';
import { Choices } from '../../../components/controls/Choices';
import { Notice } from '../../../components/feedback/Notice';
import { Controlled } from '../../../components/forms/Controlled';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Fact } from '../../../components/layout/containers';
import { useGiveClass } from '../../../store/queries/admin/consumers';
import { useCity } from '../../../store/queries/city';
import { describeRules, nameOfClass, sourceOfClass } from '../../../utils/format/classes';
import { classesText } from '../../../utils/strings/classes';
import type { ScreenProps } from '../../navigation/routes';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { Page } from '../../shared/page/Page';
import { WithConsumer } from '../../staff/callers/WithConsumer';

const text = classesText.ofConsumer;

type Props = { consumer: ConsumerRecord };

function ClassFact({ consumer }: Props) {
  const { classes } = useCity();
  return <Fact name={nameOfClass(classes, consumer.class)} value={sourceOfClass(classes, consumer)} />;
}

export function ClassCard({ consumer }: Props) {
  const navigation = useNavigation();
  if (useCity().classes.length === 1) return null;
  return (
    <Card title={classesText.one}>
      <ClassFact consumer={consumer} />
      <OnlineButton
        kind="secondary"
        label={text.change}
        onPress={() => navigation.navigate('ConsumerClass', { id: consumer.id })}
      />
    </Card>
  );
}

function ClassForm({ consumer }: Props) {
  const { id, version, name, givenClass } = consumer;
  const strings = useStrings();
  const navigation = useNavigation();
  const give = useGiveClass(id);
  const form = useSaveForm({ class: givenClass ?? '' }, { version });
  const options = [
    ...useCity().classes.map((one) => ({ value: one.code, label: one.name, detail: describeRules(one) })),
    { value: '', label: text.notGiven, detail: text.notGivenDetail },
  ];
  const save = () =>
    form.submit(
      (values, seen) => give({ class: values.class || null, version: seen }),
      () => navigation.goBack(),
    );
  return (
    <Page error={form.error} footer={<OnlineButton label={strings.save} busy={form.isBusy} onPress={save} />}>
      <Card title={name}>
        <ClassFact consumer={consumer} />
      </Card>
      <Controlled control={form.control} name="class">
        {(field) => <Choices {...field} label={classesText.one} layout="list" options={options} />}
      </Controlled>
      <Notice tone="info" message={text.effects} />
    </Page>
  );
}

export function ConsumerClassScreen({ route }: ScreenProps<'ConsumerClass'>) {
  return <WithConsumer id={route.params.id}>{(consumer) => <ClassForm consumer={consumer} />}</WithConsumer>;
}
