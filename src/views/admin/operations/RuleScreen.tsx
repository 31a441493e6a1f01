import type { TripRecord } from '../../../../domain/schemas/report';
import { rulings } from '../../../../domain/trips';
import { Button } from '../../../components/controls/Button';
import { Choices } from '../../../components/controls/Choices';
import { Notice } from '../../../components/feedback/Notice';
import { Controlled } from '../../../components/forms/Controlled';
import { useStrings } from '../../../components/language/useStrings';
import { Rule } from '../../../components/layout/containers';
import { useFlags } from '../../../store/queries/admin/flags';
import { useEvidence } from '../../../store/queries/admin/rulings';
import { useCity } from '../../../store/queries/city';
import { useRequest, useRequestAction } from '../../../store/queries/requests';
import { useIsReadOnly } from '../../../store/queries/role';
import { formatMoment } from '../../../utils/format/dates';
import { moneyEffects } from '../../../utils/format/rulings';
import type { KnownRequest } from '../../../utils/format/timeline';
import { rulingsText as text } from '../../../utils/strings/rulings';
import type { ScreenProps } from '../../navigation/routes';
import { ReasonField } from '../../shared/forms/ReasonField';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { LoadingPage, Page } from '../../shared/page/Page';
import { EvidenceView, type EvidenceProps } from './Evidence';

function RulingForm({ trip, ...shown }: EvidenceProps & { trip: TripRecord }) {
  const { id, requestNo, version } = shown.request;
  const act = useRequestAction(id);
  const effects = moneyEffects(trip, useCity().currency);
  const form = useSaveForm({ ruling: '', reason: '' }, { version, mindsAnyChange: true });
  const options = rulings.map((value) => ({ value, label: text.choices[value], detail: effects[value] }));
  const send = () =>
    form.submit(({ ruling, reason }, seen) =>
      act({ action: 'rule', stands: ruling === 'stands', reason, version: seen }),
    );
  return (
    <Page error={form.error} footer={<OnlineButton label={text.save} busy={form.isBusy} onPress={send} />}>
      <EvidenceView {...shown} />
      <Rule />
      <Controlled control={form.control} name="ruling" required={text.choose}>
        {(field) => <Choices<string> {...field} label={text.ruling(requestNo)} layout="list" options={options} />}
      </Controlled>
      <ReasonField control={form.control} name="reason" hint={text.reasonHint} />
    </Page>
  );
}

/** Who ruled, which may be a colleague who was quicker, or else why nobody can. */
function WhyNoForm({ request }: { request: KnownRequest }) {
  const strings = useStrings();
  const isReadOnly = useIsReadOnly();
  if (!request.ruling) return <Notice tone="info" message={isReadOnly ? undefined : text.cannotRule} />;
  const event = request.events?.filter(({ details }) => details?.stands !== undefined).at(-1);
  return (
    <Notice tone="info" message={event?.staffName && text.ruledBy(event.staffName, formatMoment(strings, event.at))} />
  );
}

/** The evidence on a request's trip, and for an administrator the ruling on it. */
export function RuleScreen({ navigation, route: { params } }: ScreenProps<'Rule'>) {
  const strings = useStrings();
  const isReadOnly = useIsReadOnly();
  const request = useRequest(params.id);
  const evidence = useEvidence(params.id, request.data?.version);
  const flags = useFlags({ requestId: params.id });
  if (!request.data) return <LoadingPage on={request} />;
  if (!evidence.data) return <LoadingPage on={evidence} />;
  if (!flags.data) return <LoadingPage on={flags} />;

  const shown = { request: request.data, evidence: evidence.data, flags: flags.data };
  const trip = evidence.data.trips.at(-1);
  if (trip && request.data.actions.includes('rule')) return <RulingForm {...shown} trip={trip} />;
  return (
    <Page shows={request} footer={!isReadOnly && <Button label={strings.panel.done} onPress={navigation.goBack} />}>
      <WhyNoForm request={request.data} />
      <EvidenceView {...shown} />
    </Page>
  );
}
