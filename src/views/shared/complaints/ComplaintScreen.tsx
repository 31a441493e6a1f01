import { useIsFocused } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import type { ComplaintAction } from '../../../../domain/complaintStatus';
import { fields } from '../../../../domain/fields';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { FormField } from '../../../components/forms/FormField';
import { useStrings } from '../../../components/language/useStrings';
import { Stack, Wrap } from '../../../components/layout/containers';
import { ComplaintThread } from '../../../components/records/ComplaintThread';
import { StatusChip } from '../../../components/records/statusChips';
import { Heading, Text } from '../../../components/theme/Text';
import { useComplaint, useComplaintAction, useMarkRead } from '../../../store/queries/complaints';
import { isErased } from '../../../utils/format/consumers';
import type { ScreenProps } from '../../navigation/routes';
import { ConsumerCard } from '../account/ConsumerCard';
import { DemoOutbox } from '../account/DemoTexts';
import { useSaveForm } from '../forms/useSaveForm';
import { OnlineButton } from '../page/OnlineButton';
import { LoadingPage, Page } from '../page/Page';

/** One complaint's thread, for its consumer or its hydrant's staff. */
export function ComplaintScreen({ navigation, route: { params } }: ScreenProps<'Complaint'>) {
  const strings = useStrings();
  const text = strings.complaint;
  const loaded = useComplaint(params.id);
  const act = useComplaintAction();
  const complaint = loaded.data;
  useMarkRead(complaint, useIsFocused());
  const form = useSaveForm({ text: '' }, { version: complaint?.version });
  const isTyped = useWatch({ control: form.control, name: 'text' }).trim() !== '';
  if (!complaint) return <LoadingPage on={loaded} />;

  const { id, actions, consumer, requestId, requestNo } = complaint;
  // A clerk must have read the whole thread. A consumer's words are welcome in any state.
  const answer = (action: ComplaintAction, words?: string, seen?: number) =>
    act({ id, action, text: words, version: consumer && seen }).then(() => form.reset({ text: '' }));
  const button = (action: ComplaintAction, label: string, isMain: boolean) => (
    <OnlineButton
      grow
      kind={isMain ? 'primary' : 'secondary'}
      label={label}
      busy={form.running === action}
      onPress={() =>
        action === 'reopen' && !isTyped
          ? form.run(() => answer(action), action)
          : form.submit((values, seen) => answer(action, values.text, seen), undefined, action)
      }
    />
  );
  const canResolve = actions.includes('resolve');
  const footer = actions.includes('reopen')
    ? button('reopen', isTyped ? text.replyAndReopen : text.reopen, true)
    : actions.includes('reply') && (
        <Wrap>
          {button('reply', text.sendReply, !canResolve)}
          {canResolve && button('resolve', text.resolve, true)}
        </Wrap>
      );

  return (
    <Page shows={loaded} error={form.error} footer={footer}>
      <Stack gap={2}>
        <Wrap spread>
          <Heading variant="title">{strings.categories[complaint.category]}</Heading>
          <StatusChip status={complaint.status} />
        </Wrap>
        <Wrap spread>
          <Text color="muted" selectable>
            {complaint.complaintNo}
          </Text>
          {requestId && requestNo && (
            <Button
              kind="plain"
              label={text.about(requestNo)}
              onPress={() => navigation.navigate('Request', { id: requestId })}
            />
          )}
        </Wrap>
        {complaint.filedBy && (
          <Text variant="small" color="muted">
            {strings.callers.filedBy(complaint.filedBy)}
          </Text>
        )}
      </Stack>
      {actions.includes('close') && (
        <Wrap>
          <Text color="muted">{complaint.hydrant.name}</Text>
          {(['reassign', 'close'] as const).map(
            (action) =>
              actions.includes(action) && (
                <OnlineButton
                  key={action}
                  grow
                  kind="secondary"
                  label={strings.desk[action]}
                  onPress={() => navigation.navigate('ComplaintMove', { action, id })}
                />
              ),
          )}
        </Wrap>
      )}
      {consumer && isErased(consumer) ? (
        <Text color="muted">{strings.consumers.erased}</Text>
      ) : (
        <ComplaintThread key={id} complaint={complaint} reader={consumer ? 'staff' : 'consumer'} />
      )}
      {actions.includes('reopen') && <Notice tone="info" message={text.reopenHint} />}
      {actions.includes('reply') ? (
        <FormField control={form.control} name="text" rule={fields.reply} label={text.reply} multiline />
      ) : (
        <Notice tone="neutral" message={text.closedHint} />
      )}
      {consumer && <ConsumerCard consumer={consumer} id={complaint.consumerId} />}
      <DemoOutbox about={complaint.complaintNo} />
    </Page>
  );
}
