import { useWatch } from 'react-hook-form';
import { Notice } from '../../../components/feedback/Notice';
import { Controlled } from '../../../components/forms/Controlled';
import { useStrings } from '../../../components/language/useStrings';
import { Text } from '../../../components/theme/Text';
import type { ApiError } from '../../../store/api/apiError';
import { useCity } from '../../../store/queries/city';
import { useRequest, useRequestAction, useRequestDays } from '../../../store/queries/requests';
import { formatVisit } from '../../../utils/format/dates';
import { daysOnOffer, statePassed, visitProblem, type Visit } from '../../../utils/format/visits';
import type { ScreenProps } from '../../navigation/routes';
import { ReasonField } from '../forms/ReasonField';
import { useFinishWhenSaved } from '../forms/useFinishWhenSaved';
import { useSaveForm } from '../forms/useSaveForm';
import { OnlineButton } from '../page/OnlineButton';
import { LoadingPage, Page } from '../page/Page';
import { sendOrWarn, usePasses } from './anyway';
import { RequestHeader } from './requestCards';
import { VisitChoices } from './VisitChoices';

/** Moves a request to another day or time, for its consumer or for staff, who must say why. */
export function PostponeScreen({
  navigation,
  route: { params },
  onDone,
}: ScreenProps<'Postpone'> & { onDone?(): void }) {
  const strings = useStrings();
  const text = strings.postpone;
  const city = useCity();
  const loaded = useRequest(params.id);
  const quoted = useRequestDays(params.id);
  const act = useRequestAction(params.id);
  const passes = usePasses();
  const request = loaded.data;
  const isStaff = request?.consumer !== undefined;
  const form = useSaveForm(
    { visit: null as Visit | null, reason: '' },
    { version: request?.version, mindsAnyChange: isStaff },
  );
  const visit = useWatch({ control: form.control, name: 'visit' }) ?? undefined;
  const isSame = visit !== undefined && visit.preferredDate === request?.preferredDate && visit.slot === request.slot;

  function refresh(error: ApiError): never {
    void quoted.refetch();
    throw error;
  }
  const send = (anyway?: true) =>
    form.submit(
      ({ reason }, version) => act({ action: 'postpone', ...visit, reason, anyway, version }).catch(refresh),
      () => (onDone ?? navigation.goBack)(),
    );
  useFinishWhenSaved(form, isSame, send);
  if (!request || !quoted.data) return <LoadingPage on={request ? quoted : loaded} />;

  const days = daysOnOffer(city, quoted.data);
  const problem = visitProblem(strings, days, visit, passes);
  const isLater = visit !== undefined && visit.preferredDate > request.preferredDate;

  return (
    <Page
      error={problem ?? form.error}
      footer={
        <OnlineButton
          label={visit && !isSame ? text.to(formatVisit(strings, visit)) : text.choose}
          disabled={!visit || problem !== undefined || (isSame && !form.failure)}
          busy={form.isBusy}
          onPress={() => sendOrWarn(statePassed(days, visit, passes), send)}
        />
      }
    >
      <RequestHeader request={request}>
        <Text>{text.now(formatVisit(strings, request))}</Text>
      </RequestHeader>
      <Controlled control={form.control} name="visit">
        {({ onChange }) => (
          <VisitChoices days={days} value={visit} passes={passes} usualSlot={request.slot} onChange={onChange} />
        )}
      </Controlled>
      <Notice isWarning message={isLater && !problem ? text.losesPlace : undefined} />
      {isStaff && <ReasonField control={form.control} name="reason" hint={strings.consumers.reasonHint} />}
    </Page>
  );
}
