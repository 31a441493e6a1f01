import { useState, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import type { BulkResult } from '../../../../domain/schemas/admin';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Controlled } from '../../../components/forms/Controlled';
import { FieldNote } from '../../../components/forms/TextField';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Stack } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { actOnMany, useSelection } from '../../../store/queries/bulk';
import { useCity } from '../../../store/queries/city';
import { useListedRequests, useRequestAction } from '../../../store/queries/requests';
import type { KnownRequest } from '../../../utils/format/timeline';
import { daysOnOffer, type Visit } from '../../../utils/format/visits';
import type { ScreenProps } from '../../navigation/routes';
import { ReasonField } from '../../shared/forms/ReasonField';
import { useSaveForm } from '../../shared/forms/useSaveForm';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { Page } from '../../shared/page/Page';
import { RequestHeader } from '../../shared/requests/requestCards';
import { VisitChoices } from '../../shared/requests/VisitChoices';

const blank = { hydrantId: '', anyway: false, visit: null as Visit | null, reason: '' };

interface Props extends ScreenProps<'Move'> {
  /** The fields that say where to reassign, which only an admin has. */
  destination?(control: Control<typeof blank>, requests: KnownRequest[]): ReactNode;
}

/** Refusals with the same words are listed once, with their requests. */
function Refusals({ refused }: Pick<BulkResult, 'refused'>) {
  const text = useStrings().move;
  const requests = useListedRequests(refused.map(({ id }) => id));
  const numbersOf = (message: string): string =>
    requests
      .flatMap(({ id, requestNo }) =>
        refused.some((one) => one.id === id && one.message === message) ? requestNo : [],
      )
      .join(', ');
  return (
    <Card title={text.refused(refused.length)}>
      {[...new Set(refused.map(({ message }) => message))].map((message) => (
        <Stack key={message} gap={2}>
          <FieldNote error={message} />
          <Text variant="small" color="muted">
            {numbersOf(message)}
          </Text>
        </Stack>
      ))}
    </Card>
  );
}

/** Acts on one request, or on those that are ticked in the list. */
export function MoveScreen({ navigation, route: { params }, destination }: Props) {
  const strings = useStrings();
  const { action, id } = params;
  const text = strings.move;
  const city = useCity();
  const ticked = useSelection(({ ids }) => ids);
  const [result, setResult] = useState<BulkResult>();
  const selected = useListedRequests(id ? [id] : ticked.filter((one) => !result?.done.includes(one)));
  const requests = selected.filter(({ actions }) => actions.includes(action));
  const one = id ? selected[0] : undefined;
  const actOnOne = useRequestAction(id ?? '');
  const form = useSaveForm(blank, {
    version: one?.version,
    mindsAnyChange: true,
    asksBeforeLeaving: result === undefined,
  });
  const { control } = form;

  const send = () =>
    form.submit(
      async ({ visit, ...values }, version) => {
        const input = { ...values, ...visit };
        if (one) return void (await actOnOne({ action, ...input, version }));
        const { done, refused } = await actOnMany(action, requests, input);
        setResult({ done: [...(result?.done ?? []), ...done], refused });
      },
      one && (() => navigation.goBack()),
    );

  const outcome = result && result.done.length > 0 && (
    <Notice tone="good" message={text.did(result.done.length, text.result[action])} />
  );
  if (!form.isBusy && !one && requests.length === 0) {
    return (
      <Page footer={<Button label={strings.panel.done} onPress={navigation.goBack} />}>
        {outcome || <Notice tone="info" message={selected.length > 0 ? text.leftOut(selected.length) : text.nothing} />}
        {result && result.refused.length > 0 && <Refusals refused={result.refused} />}
      </Page>
    );
  }

  return (
    <Page
      error={form.error}
      footer={
        <OnlineButton
          kind={action === 'close' || action === 'reject' ? 'danger' : 'primary'}
          label={text.confirm(strings.desk[action], one ? 1 : requests.length)}
          busy={form.isBusy}
          onPress={send}
        />
      }
    >
      {one && <RequestHeader request={one} />}
      {outcome}
      {result && result.refused.length > 0 && <Refusals refused={result.refused} />}
      <Text color="muted">{text.what[action]}</Text>
      {!one && (
        <Notice
          tone="waiting"
          message={selected.length > requests.length ? text.leftOut(selected.length - requests.length) : undefined}
        />
      )}
      {action === 'reassign' && destination?.(control, selected)}
      {action === 'postpone' && (
        <Controlled control={control} name="visit" required={strings.postpone.choose}>
          {({ value, onChange, error }) => (
            <>
              <VisitChoices days={daysOnOffer(city)} value={value ?? undefined} onChange={onChange} />
              <FieldNote error={error} />
            </>
          )}
        </Controlled>
      )}
      {action !== 'accept' && <ReasonField control={control} name="reason" hint={text.reasonHint} />}
    </Page>
  );
}
