import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { fields } from '../../../../domain/fields';
import type { TankerRequest } from '../../../../domain/schemas/request';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { FormField } from '../../../components/forms/FormField';
import { useStrings } from '../../../components/language/useStrings';
import { Text } from '../../../components/theme/Text';
import { useRequest, useRequestAction } from '../../../store/queries/requests';
import { callerIdOf } from '../../../utils/records/callers';
import type { ScreenProps } from '../../navigation/routes';
import { ForCaller } from '../forms/ForCaller';
import { useFinishWhenSaved } from '../forms/useFinishWhenSaved';
import { useSaveForm } from '../forms/useSaveForm';
import { OnlineButton } from '../page/OnlineButton';
import { LoadingPage, Page } from '../page/Page';

function CorrectForm({ navigation, route, request }: ScreenProps<'Correct'> & { request: TankerRequest }) {
  const strings = useStrings();
  const text = strings.correct;
  const { id, requestNo, addressSnapshot, note, version } = request;
  const act = useRequestAction(id);
  const form = useSaveForm({ addressText: addressSnapshot, note }, { version });
  const { control, setValue } = form;
  const offered = route.params.addressText;
  useEffect(() => {
    if (offered) setValue('addressText', offered, { shouldDirty: true });
  }, [offered, setValue]);

  const [typedAddress, typedNote] = useWatch({ control, name: ['addressText', 'note'] });
  const isSame = fields.address.clean(typedAddress) === addressSnapshot && fields.note.clean(typedNote) === note;
  const send = () =>
    form.submit(
      (words, seen) => act({ action: 'correct', ...words, consumerId: callerIdOf(request), version: seen }),
      () => navigation.goBack(),
    );
  useFinishWhenSaved(form, isSame, send);
  const isTooLate = !request.actions.includes('correct');

  const footer = (
    <>
      <OnlineButton
        label={text.save(requestNo)}
        disabled={isTooLate || (isSame && !form.failure)}
        busy={form.isBusy}
        onPress={send}
      />
      {offered && <Button kind="plain" label={text.leaveAlone} onPress={() => form.leave(navigation.goBack)} />}
    </>
  );
  return (
    <Page error={isTooLate ? text.tooLate(requestNo) : form.error} footer={footer}>
      <ForCaller caller={request.consumer} />
      {offered && offered !== addressSnapshot && (
        <Notice tone="info" message={text.offer(requestNo, addressSnapshot)} />
      )}
      <FormField
        control={control}
        name="addressText"
        rule={fields.address}
        label={strings.address.text}
        hint={text.stays}
        multiline
      />
      <FormField control={control} name="note" rule={fields.note} label={strings.booking.note} multiline />
      {request.status === 'dispatched' && <Text color="muted">{text.driverTexted}</Text>}
    </Page>
  );
}

/** Mends the words that lead the driver to the gate, for the consumer or for staff. */
export function CorrectScreen(props: ScreenProps<'Correct'>) {
  const loaded = useRequest(props.route.params.id);
  return loaded.data ? <CorrectForm {...props} request={loaded.data} /> : <LoadingPage on={loaded} />;
}
