import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ComponentType, type ReactNode } from 'react';
import type { ConsumerRecord } from '../../../../domain/schemas/account';
import type { Language } from '../../../../domain/words';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Stack, Wrap } from '../../../components/layout/containers';
import { Heading, Text } from '../../../components/theme/Text';
import type { List } from '../../../store/cache/lists';
import { useAddresses } from '../../../store/queries/addresses';
import { useComplaintsOf, useConsumerRecord, useRequestsOf, useSetLanguage } from '../../../store/queries/consumers';
import { describeOpenRequest } from '../../../utils/format/consumers';
import { staffText } from '../../../utils/strings/staff';
import type { ScreenProps } from '../../navigation/routes';
import { ConsumerCard } from '../../shared/account/ConsumerCard';
import { AddAddressButton } from '../../shared/address/AddAddressButton';
import { ComplaintListItem } from '../../shared/complaints/ComplaintRow';
import { useListEnds } from '../../shared/page/ListPage';
import { LoadingOrError } from '../../shared/page/LoadingOrError';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { LoadingPage, Page } from '../../shared/page/Page';
import { useAction } from '../../shared/page/useAction';
import { RequestListItem } from '../../shared/requests/RequestRow';
import { TheirLanguage } from '../forms/TheirLanguage';

type Props = { consumer: ConsumerRecord };

function Addresses({ consumer: { id: consumerId } }: Props) {
  const strings = useStrings();
  const navigation = useNavigation();
  const addresses = useAddresses(consumerId);
  return (
    <Card title={strings.profile.addresses}>
      {addresses.data?.map(({ id, label, text }) => (
        <Stack key={id} gap={0}>
          <Text variant="label">{label}</Text>
          <Text selectable>{text}</Text>
        </Stack>
      )) ?? <LoadingOrError on={addresses} />}
      {addresses.data?.length === 0 && <Text color="muted">{strings.consumers.noneServed}</Text>}
      <AddAddressButton
        kind="plain"
        count={addresses.data?.length}
        onPress={() => navigation.navigate('Address', { consumerId })}
      />
    </Card>
  );
}

function TextsLanguage({ consumer: { id, language } }: Props) {
  const action = useAction();
  const save = useSetLanguage(id);
  const [wanted, setWanted] = useState<Language>();
  function choose(next: Language): Promise<void> {
    setWanted(next);
    return action.run(() => save(next));
  }
  // Where the record holds the choice, it was saved, even if its answer was lost.
  return <TheirLanguage value={language} error={wanted === language ? undefined : action.error} onChange={choose} />;
}

function Past<T extends { id: string }>({
  title,
  list,
  row,
}: {
  title: string;
  list: List<T>;
  row(item: T): ReactNode;
}) {
  const ends = useListEnds(list, <Text color="muted">{staffText.callers.noneYet}</Text>);
  return (
    <Stack gap={8}>
      <Heading>{title}</Heading>
      {list.data?.length ? list.data.map((item) => <Fragment key={item.id}>{row(item)}</Fragment>) : ends.empty}
      {ends.footer}
    </Stack>
  );
}

/** Its rows leave out the name, which heads the screen. */
function History({ consumer }: Props) {
  const strings = useStrings();
  return (
    <>
      <Past
        title={strings.request.listTitle}
        list={useRequestsOf(consumer)}
        row={(request) => <RequestListItem request={{ ...request, consumer: undefined }} />}
      />
      <Past
        title={strings.complaint.listTitle}
        list={useComplaintsOf(consumer)}
        row={(complaint) => <ComplaintListItem complaint={{ ...complaint, consumer: undefined }} />}
      />
    </>
  );
}

function CallActions({ consumer: { id: consumerId, openRequest } }: Props) {
  const strings = useStrings();
  const navigation = useNavigation();
  const id = openRequest?.id;
  return (
    <>
      {openRequest && <Notice tone="waiting" message={describeOpenRequest(strings, openRequest)} />}
      <Wrap>
        <OnlineButton
          grow
          kind="secondary"
          label={strings.complaint.new}
          onPress={() => navigation.navigate('NewComplaint', { consumerId })}
        />
        {id && (
          <Button
            grow
            label={strings.booking.viewOpen(openRequest.requestNo)}
            onPress={() => navigation.navigate('Request', { id })}
          />
        )}
        {!openRequest && (
          <OnlineButton
            grow
            label={staffText.callers.book}
            onPress={() => navigation.navigate('NewRequest', { consumerId })}
          />
        )}
      </Wrap>
    </>
  );
}

/** A consumer's record, with what a desk can do for them. `Account` is what only an admin can. */
export function ConsumerScreen({
  navigation,
  route: {
    params: { id },
  },
  Account,
}: ScreenProps<'Consumer'> & { Account?: ComponentType<Props> }) {
  const loaded = useConsumerRecord(id);
  const consumer = loaded.data;
  if (!consumer) return <LoadingPage on={loaded} />;
  const { isDeleted, usesApp, mayJudge } = consumer;
  return (
    <Page key={id} shows={loaded} stage={`${isDeleted}`} footer={!isDeleted && <CallActions consumer={consumer} />}>
      <ConsumerCard consumer={consumer} />
      {!isDeleted && (
        <>
          {!usesApp && <Notice tone="info" message={staffText.callers.noApp} />}
          {mayJudge && (
            <Button
              kind="secondary"
              label={staffText.claims.review}
              onPress={() => navigation.navigate('Claim', { id })}
            />
          )}
          <Addresses consumer={consumer} />
          <TextsLanguage consumer={consumer} />
          {Account && <Account consumer={consumer} />}
        </>
      )}
      <History consumer={consumer} />
    </Page>
  );
}
