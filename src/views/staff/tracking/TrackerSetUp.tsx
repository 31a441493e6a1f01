import { useEffect, useState } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { fields } from '../../../../domain/fields';
import type { Tanker } from '../../../../domain/schemas/fleet';
import { SECOND } from '../../../../domain/time';
import { Notice } from '../../../components/feedback/Notice';
import { FormField } from '../../../components/forms/FormField';
import { useStrings } from '../../../components/language/useStrings';
import { Card, Rule, Stack, Wrap } from '../../../components/layout/containers';
import { Text } from '../../../components/theme/Text';
import { isTransient } from '../../../store/api/apiError';
import { apiUrl } from '../../../store/api/apiUrl';
import { useNow } from '../../../store/device/clock';
import { useFleet } from '../../../store/queries/fleet';
import { useCheckTrackers, useNewPhoneSecret } from '../../../store/queries/positions';
import { ask } from '../../../store/ui/question';
import { formatAge } from '../../../utils/format/dates';
import { trackingText } from '../../../utils/strings/tracking';
import { OnlineButton } from '../../shared/page/OnlineButton';
import { useAction } from '../../shared/page/useAction';
import { WriteButton } from '../../shared/page/WriteButton';

const text = trackingText.setUp;

function LastReport({ hydrantId, reportAgeSeconds: age }: Tanker) {
  const strings = useStrings();
  const sinceRead = Math.max(0, useNow(20 * SECOND) - useFleet(hydrantId).dataUpdatedAt);
  const check = useCheckTrackers();
  const action = useAction();
  useEffect(() => void check(), [check]);
  return (
    <Wrap spread>
      <Text>{age === null ? text.neverReported : text.reported(formatAge(strings, age * SECOND + sinceRead))}</Text>
      <OnlineButton kind="plain" label={text.check} busy={action.isBusy} onPress={() => action.run(check)} />
    </Wrap>
  );
}

function Setting({ name, value }: { name: string; value: string }) {
  return (
    <Stack gap={2}>
      <Text color="muted">{name}</Text>
      <Text variant="strong" selectable>
        {value}
      </Text>
    </Stack>
  );
}

function PhoneSecret({ id, hasPhoneSecret }: Tanker) {
  const [secret, setSecret] = useState<string>();
  const newSecret = useNewPhoneSecret(id);
  const action = useAction();
  const make = () => action.run(async () => setSecret(await newSecret(undefined)));

  if (secret) {
    return (
      <>
        <Notice tone="waiting" message={text.typeNow} />
        <Setting name={text.identifier} value={secret} />
        <Setting name={text.server} value={`${apiUrl()}/positions`} />
        <Text color="muted">{text.interval}</Text>
      </>
    );
  }
  return (
    <>
      <Text color="muted">{hasPhoneSecret ? text.hasSecret : text.byPhone}</Text>
      <Notice message={action.failure && isTransient(action.failure) ? text.lost : action.error} />
      <WriteButton
        kind="secondary"
        label={hasPhoneSecret ? text.newSecret : text.makeSecret}
        busy={action.isBusy}
        onPress={hasPhoneSecret ? () => ask({ ...text.replace, isDestructive: true, onConfirm: make }) : make}
      />
    </>
  );
}

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Absent for a new tanker. */
  saved?: Tanker;
}

/** The part of a tanker's form that says where its positions come from. */
export function TrackerSetUp<Values extends FieldValues>({ saved, ...field }: Props<Values>) {
  return (
    <Card title={text.title}>
      {saved && <LastReport {...saved} />}
      <FormField
        {...field}
        rule={fields.trackerId}
        label={text.trackerId}
        hint={text.trackerIdHint}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Rule />
      {saved ? <PhoneSecret key={saved.id} {...saved} /> : <Text color="muted">{text.saveFirst}</Text>}
    </Card>
  );
}
