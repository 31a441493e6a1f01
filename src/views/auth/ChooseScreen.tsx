import { fields } from '../../../domain/fields';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Card } from '../../components/layout';
import { Heading, Text } from '../../components/Text';
import { useStrings } from '../../components/useStrings';
import { useChooseConsumer } from '../../store/account';
import { useDemo } from '../../store/city';
import { useMe } from '../../store/profile';
import { OnlineButton } from '../common/OnlineButton';
import { Page } from '../common/Page';
import { useSaveForm } from '../common/useSaveForm';

/** In the demo, the numbers that would be on this mobile's bills. */
function DemoNumbers({ endings, onUse }: { endings: string[]; onUse(number: string): void }) {
  const text = useStrings().demo;
  const all = useDemo()?.accounts.flatMap(({ numbers = [] }) => numbers) ?? [];
  const own = all.filter((number) => endings.some((ending) => number.endsWith(ending)));
  if (own.length === 0) return null;
  return (
    <Card title={text.numbers}>
      {own.map((number) => (
        <Button key={number} kind="secondary" label={text.useNumber(number)} onPress={() => onUse(number)} />
      ))}
    </Card>
  );
}

/** Picks one of a mobile's several consumers, after sign-in or later. */
export function ChooseScreen() {
  const text = useStrings().choose;
  const endings = useMe().data?.matches?.map(({ consumerNo }) => consumerNo) ?? [];
  const chooseConsumer = useChooseConsumer();
  const form = useSaveForm({ consumerNo: '' }, { asksBeforeLeaving: false });
  const choose = () => form.submit(chooseConsumer);

  return (
    <Page error={form.error} footer={<OnlineButton label={text.action} busy={form.isBusy} onPress={choose} />}>
      <Card>
        <Heading variant="title">{text.count(endings.length)}</Heading>
        {endings.map((ending, index) => (
          <Text key={index} variant="strong">
            {text.endsIn(ending)}
          </Text>
        ))}
        <Text color="muted">{text.body}</Text>
      </Card>
      <FormField
        control={form.control}
        name="consumerNo"
        rule={fields.consumerNo}
        label={text.number}
        hint={text.numberHint}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={choose}
      />
      <DemoNumbers
        endings={endings}
        onUse={(number) => {
          form.setValue('consumerNo', number);
          void choose();
        }}
      />
    </Page>
  );
}
