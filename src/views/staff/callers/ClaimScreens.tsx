import { useNavigation } from '@react-navigation/native';
import type { ConsumerRecord } from '../../../../domain/schemas/account';
import { Chip } from '../../../components/feedback/Chip';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Notice } from '../../../components/feedback/Notice';
import { Card, Pair, Stack, Wrap } from '../../../components/layout/containers';
import { Heading, Text } from '../../../components/theme/Text';
import { useAddresses } from '../../../store/queries/addresses';
import { useClaims, useJudgeClaim } from '../../../store/queries/consumers';
import { useIsReadOnly } from '../../../store/queries/role';
import { ask } from '../../../store/ui/question';
import { readAlike } from '../../../utils/format/consumers';
import { wantedOrFirst } from '../../../utils/records/lists';
import { staffText } from '../../../utils/strings/staff';
import type { Open, ScreenProps } from '../../navigation/routes';
import { ConsumerCard } from '../../shared/account/ConsumerCard';
import { ListPage } from '../../shared/page/ListPage';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { LoadingPage, Page } from '../../shared/page/Page';
import { useAction } from '../../shared/page/useAction';
import { ConsumerRow } from './ConsumerRow';
import { WithConsumer } from './WithConsumer';

export function ClaimsScreen({
  navigation,
  open = navigation.navigate as Open,
}: ScreenProps<'Claims'> & { open?: Open }) {
  const text = staffText.claims;
  return (
    <ListPage
      list={useClaims()}
      row={(id) => <ConsumerRow id={id} onPress={() => open('Claim', { id })} />}
      empty={<EmptyState picture="check" title={text.none} body={text.noneBody} />}
    />
  );
}

function Compared({ name, typed, register }: { name: string; typed?: string; register?: string | null }) {
  const text = staffText.claims;
  const side = (title: string, value?: string | null) => (
    <Stack gap={0}>
      <Text variant="small" color="muted">
        {title}
      </Text>
      <Text selectable color={value ? 'ink' : 'muted'}>
        {value || text.missing}
      </Text>
    </Stack>
  );
  return (
    <Card>
      <Wrap spread>
        <Heading>{name}</Heading>
        {!!typed &&
          !!register &&
          (readAlike(typed, register) ? (
            <Chip tone="good" label={text.same} />
          ) : (
            <Chip tone="waiting" label={text.differs} />
          ))}
      </Wrap>
      <Pair least={120}>
        {side(text.sides.typed, typed)}
        {side(text.sides.register, register)}
      </Pair>
    </Card>
  );
}

function Claim({ consumer }: { consumer: ConsumerRecord }) {
  const text = staffText.claims;
  const navigation = useNavigation();
  const { id, version, name, mobile, row, mayJudge, defaultAddressId } = consumer;
  const number = consumer.existingConsumerNo ?? '';
  const addresses = useAddresses(id);
  const judge = useJudgeClaim();
  const action = useAction(version);
  const isReadOnly = useIsReadOnly();
  if (!addresses.data) return <LoadingPage on={addresses} />;

  function decide(verdict: 'approve' | 'refuse'): void {
    const { body, ...question } = text[verdict];
    const send = () =>
      judge({ id, version, approve: verdict === 'approve' }).then(() => navigation.isFocused() && navigation.goBack());
    ask({
      ...question,
      body: body(name, number),
      isDestructive: verdict === 'refuse',
      onConfirm: () => action.run(send, verdict),
    });
  }
  const obstacle = !row ? text.noRow : row.isTaken ? text.taken : undefined;
  const home = wantedOrFirst(addresses.data, (address) => address.id === defaultAddressId);

  return (
    <Page
      error={action.error}
      footer={
        mayJudge && (
          <Wrap>
            <OnlineButton
              kind="danger"
              label={text.refuse.confirm}
              busy={action.running === 'refuse'}
              onPress={() => decide('refuse')}
            />
            <OnlineButton
              grow
              label={text.approve.confirm}
              disabled={obstacle !== undefined}
              busy={action.running === 'approve'}
              onPress={() => decide('approve')}
            />
          </Wrap>
        )
      }
    >
      {mayJudge || (isReadOnly && consumer.link === 'claimed') ? (
        <>
          <Heading variant="title">{text.of(number)}</Heading>
          <Notice isWarning message={obstacle} />
          <Compared name={text.fields.name} typed={name} register={row?.name} />
          <Compared name={text.fields.mobile} typed={mobile} register={row?.mobile} />
          <Compared name={text.fields.address} typed={home?.text} register={row?.address} />
        </>
      ) : (
        <Notice tone="info" message={text.settled} />
      )}
      <ConsumerCard consumer={consumer} id={id} />
    </Page>
  );
}

export function ClaimScreen({ route }: ScreenProps<'Claim'>) {
  return <WithConsumer id={route.params.id}>{(consumer) => <Claim consumer={consumer} />}</WithConsumer>;
}
