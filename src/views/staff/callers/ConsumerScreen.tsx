import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ComponentType, type ReactNode } from 'react';
import type { ConsumerRecord } from '../../../../domain/schemas/account';
import type { TankerRequest } from '../../../../domain/schemas/request';
import type { Language } from '../../../../domain/words';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { useStrings } from '../../../components/language/useStrings';
import { Fact, Stack, Wrap } from '../../../components/layout/containers';
import { Heading, Text } from '../../../components/theme/Text';
import type { List } from '../../../store/cache/lists';
import {
  HISTORY_ROWS,
  useComplaintsOf,
  useConsumerRecord,
  useRequestsOf,
  useSetLanguage,
} from '../../../store/queries/consumers';
import { useEntitlement } from '../../../store/queries/profile';
import { useIsReadOnly } from '../../../store/queries/role';
import { describeOpenRequest } from '../../../utils/format/consumers';
import { describeRation, describeSuspension } from '../../../utils/format/entitlement';
import { staffText } from '../../../utils/strings/staff';
import type { ScreenProps } from '../../navigation/routes';
import { ConsumerCard } from '../../shared/account/ConsumerCard';
import { ComplaintListItem } from '../../shared/complaints/ComplaintRow';
import { useListEnds } from '../../shared/page/ListPage';
import { LoadingPage, Page } from '../../shared/page/Page';
import { useAction } from '../../shared/page/useAction';
import { WriteButton } from '../../shared/page/WriteButton';
import { RequestListItem } from '../../shared/requests/RequestRow';
import { WaitingCard } from '../../shared/requests/WaitingCard';
import { TheirLanguage } from '../forms/TheirLanguage';
import { useClassName } from '../lists/ClassLine';
import { CallerAddresses } from './CallerAddresses';
import { CallerRequestCard } from './CallerRequestCard';

type Props = { consumer: ConsumerRecord };

/** What they may book, which is the first thing that a caller asks. */
function Entitlement({ consumer }: Props) {
  const strings = useStrings();
  const { suspension, nextDate, waiting } = useEntitlement(consumer);
  const className = useClassName(consumer.class);
  return (
    <>
      {className && <Fact name={staffText.desk.class} value={className} />}
      {suspension && <Notice tone="waiting" message={describeSuspension(strings, suspension)} />}
      {nextDate && <Notice tone="info" message={describeRation(strings, nextDate)} />}
      {waiting && <WaitingCard entry={waiting} consumerId={consumer.id} />}
    </>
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

function MainActions({ consumer }: Props) {
  const { id: consumerId, openRequest } = consumer;
  const { waiting, suspension } = useEntitlement(consumer);
  const strings = useStrings();
  const navigation = useNavigation();
  const id = openRequest?.id;
  return (
    <>
      {openRequest && !id && <Notice tone="waiting" message={describeOpenRequest(strings, openRequest)} />}
      <Wrap>
        <WriteButton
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
        {!openRequest && !waiting && (
          <WriteButton
            grow
            disabled={suspension !== null}
            label={staffText.callers.book}
            onPress={() => navigation.navigate('NewRequest', { consumerId })}
          />
        )}
      </Wrap>
    </>
  );
}

/** The newest request, and the recent ones that can still be answered. Show more adds none, out of sight, to these. */
const isCurrent = ({ callerActions = [] }: TankerRequest, index: number): boolean =>
  index === 0 || (index < HISTORY_ROWS && callerActions.length > 0);

/** Its rows leave out the name, which heads the screen. */
function Caller({ consumer, Account }: Props & { Account?: ComponentType<Props> }) {
  const strings = useStrings();
  const text = staffText.callers;
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const requests = useRequestsOf(consumer);
  const { id, isDeleted, usesApp, mayJudge } = consumer;
  const current = requests.data?.filter(isCurrent) ?? [];
  const earlier = requests.data?.filter((request) => !current.includes(request));
  return (
    <>
      <ConsumerCard consumer={consumer} />
      {!isDeleted && <Entitlement consumer={consumer} />}
      {current.map((request) => (
        <CallerRequestCard key={request.id} request={request} />
      ))}
      <Past
        title={strings.complaint.listTitle}
        list={useComplaintsOf(consumer)}
        row={(complaint) => <ComplaintListItem complaint={{ ...complaint, consumer: undefined }} />}
      />
      {!isDeleted && (
        <>
          <CallerAddresses consumerId={id} />
          {!usesApp && <Notice tone="info" message={text.noApp} />}
          {mayJudge && (
            <Button
              kind="secondary"
              label={staffText.claims.review}
              onPress={() => navigation.navigate('Claim', { id })}
            />
          )}
          <TextsLanguage consumer={consumer} />
          {Account && !isReadOnly && <Account consumer={consumer} />}
        </>
      )}
      <Past
        title={text.earlier}
        list={{ ...requests, data: earlier }}
        row={(request) => <RequestListItem request={{ ...request, consumer: undefined }} />}
      />
    </>
  );
}

/** One page for a caller, from which staff do all that a resident can. `Account` is what only an admin can. */
export function ConsumerScreen({ route, Account }: ScreenProps<'Consumer'> & { Account?: ComponentType<Props> }) {
  const { id } = route.params;
  const loaded = useConsumerRecord(id);
  const isReadOnly = useIsReadOnly();
  const consumer = loaded.data;
  if (!consumer) return <LoadingPage on={loaded} />;
  const hasActions = !consumer.isDeleted && (!isReadOnly || consumer.openRequest !== null);
  return (
    <Page
      key={id}
      shows={loaded}
      stage={`${consumer.isDeleted}`}
      footer={hasActions && <MainActions consumer={consumer} />}
    >
      <Caller consumer={consumer} Account={Account} />
    </Page>
  );
}
