import { fields } from '../../../domain/fields';
import type { Opened } from '../../../domain/schemas/account';
import { Button } from '../../components/controls/Button';
import { Chip } from '../../components/feedback/Chip';
import { Notice } from '../../components/feedback/Notice';
import { FormField } from '../../components/forms/FormField';
import { useStrings } from '../../components/language/useStrings';
import { Card, Wrap } from '../../components/layout/containers';
import { Heading, Text } from '../../components/theme/Text';
import { useDemo } from '../../store/queries/city';
import { useMe } from '../../store/queries/profile';
import { useChooseConsumer } from '../../store/session/account';
import { useSaveForm } from '../shared/forms/useSaveForm';
import { OnlineButton } from '../shared/page/OnlineButton';
import { Page } from '../shared/page/Page';
import { useAction } from '../shared/page/useAction';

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

/** One that this session has had open, and so goes back to without its number being typed again. */
function OpenedConsumer({ consumerNo, isCurrent }: Opened) {
  const text = useStrings().choose;
  const chooseConsumer = useChooseConsumer();
  const action = useAction();
  return (
    <Card>
      {isCurrent ? (
        <Wrap>
          <Text variant="strong">{consumerNo}</Text>
          <Chip label={text.current} tone="good" />
        </Wrap>
      ) : (
        <OnlineButton
          kind="secondary"
          label={text.open(consumerNo)}
          busy={action.isBusy}
          onPress={() => action.run(() => chooseConsumer({ consumerNo }))}
        />
      )}
      <Notice message={action.error} />
    </Card>
  );
}

/** Picks one of a mobile's several consumers, after sign-in or later. */
export function ChooseScreen() {
  const text = useStrings().choose;
  const { matches = [], opened = [] } = useMe().data ?? {};
  const endings = matches.flatMap(({ consumerNo }, index) =>
    opened.some(({ match }) => match === index) ? [] : consumerNo,
  );
  const needsTyping = endings.length > 0;
  const chooseConsumer = useChooseConsumer();
  const form = useSaveForm({ consumerNo: '' }, { asksBeforeLeaving: false });
  const choose = () => form.submit(chooseConsumer);

  return (
    <Page
      error={form.error}
      footer={needsTyping && <OnlineButton label={text.action} busy={form.isBusy} onPress={choose} />}
    >
      <Heading variant="title">{text.count(matches.length)}</Heading>
      {opened.map((consumer) => (
        <OpenedConsumer key={consumer.consumerNo} {...consumer} />
      ))}
      {needsTyping && (
        <>
          <Card>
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
        </>
      )}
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
