import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { ComplaintAction } from '../../../../domain/complaintStatus';
import { fields } from '../../../../domain/fields';
import type { Complaint } from '../../../../domain/schemas/complaint';
import { billedParts } from '../../../../domain/texts';
import { Button } from '../../../components/controls/Button';
import { Choices } from '../../../components/controls/Choices';
import { Notice } from '../../../components/feedback/Notice';
import { FormField } from '../../../components/forms/FormField';
import { useStrings } from '../../../components/language/useStrings';
import { Stack, Wrap } from '../../../components/layout/containers';
import { ComplaintThread } from '../../../components/records/ComplaintThread';
import { StatusChip } from '../../../components/records/statusChips';
import { Heading, Text } from '../../../components/theme/Text';
import { useComplaint, useComplaintAction, useMarkRead } from '../../../store/queries/complaints';
import { useMe } from '../../../store/queries/profile';
import { isErased } from '../../../utils/format/consumers';
import { forCallers } from '../../../utils/strings/forCallers';
import type { ScreenProps } from '../../navigation/routes';
import { ConsumerCard } from '../account/ConsumerCard';
import { DemoOutbox } from '../account/DemoTexts';
import { useFinishWhenSaved } from '../forms/useFinishWhenSaved';
import { useSaveForm } from '../forms/useSaveForm';
import { OnlineButton } from '../page/OnlineButton';
import { LoadingPage, Page } from '../page/Page';

const authors = (['ours', 'callers'] as const).map((value) => ({ value, label: forCallers.words[value] }));

/** What an answer costs to send, where it goes by text. */
function costOf({ textFrames, actions }: Complaint, typed: string): string | undefined {
  if (!textFrames) return undefined;
  const toResolve = actions.includes('resolve') ? billedParts(textFrames.resolve + typed) : undefined;
  return forCallers.billed(billedParts(textFrames.reply + typed), toResolve);
}

/** One complaint's thread, for its consumer or for staff, who can also take down a caller's words. */
export function ComplaintScreen({ navigation, route: { params } }: ScreenProps<'Complaint'>) {
  const strings = useStrings();
  const text = strings.complaint;
  const loaded = useComplaint(params.id);
  const act = useComplaintAction();
  const complaint = loaded.data;
  useMarkRead(complaint, useIsFocused());
  const form = useSaveForm({ text: '' }, { version: complaint?.version });
  const typed = fields.reply.clean(useWatch({ control: form.control, name: 'text' }));
  const isTyped = typed !== '';
  // Someone who is typing has not read what came meanwhile, until a refusal has told them of it.
  const [readVersion, setReadVersion] = useState(complaint?.version);
  const known = isTyped ? Math.max(readVersion ?? 0, form.failure?.version ?? 0) : complaint?.version;
  if (known !== readVersion) setReadVersion(known);

  const isAgent = useMe().data?.role === 'agent';
  const [author, setAuthor] = useState(isAgent ? 'callers' : 'ours');
  const mayTakeWords = (complaint?.callerActions?.length ?? 0) > 0;
  const isForCaller = mayTakeWords && author === 'callers';

  const [lastAction, setLastAction] = useState<ComplaintAction>('reply');
  function send(action: ComplaintAction): Promise<void> {
    setLastAction(action);
    // A clerk must have read the whole thread. A consumer's words are welcome in any state.
    const version = complaint?.consumer && !isForCaller ? readVersion : undefined;
    const consumerId = isForCaller ? complaint?.consumerId : undefined;
    const answer = (words?: string) =>
      act({ id: params.id, action, text: words, consumerId, version }).then(() => form.reset({ text: '' }));
    return action === 'reopen' && !isTyped
      ? form.run(answer, action)
      : form.submit((values) => answer(values.text), undefined, action);
  }
  const isInThread = complaint?.replies.some((reply) => reply.text === typed) ?? false;
  useFinishWhenSaved(form, isInThread, () => send(lastAction));
  if (!complaint) return <LoadingPage on={loaded} />;

  const { id, actions, consumer, requestId, requestNo } = complaint;
  const button = (action: ComplaintAction, label: string, isMain: boolean) => (
    <OnlineButton
      grow
      kind={isMain ? 'primary' : 'secondary'}
      label={label}
      busy={form.running === action}
      onPress={() => send(action)}
    />
  );
  const offered = (isForCaller && complaint.callerActions) || actions;
  const canResolve = offered.includes('resolve');
  const footer = offered.includes('reopen')
    ? button('reopen', isForCaller ? forCallers.reopen : isTyped ? text.replyAndReopen : text.reopen, true)
    : offered.includes('reply') && (
        <Wrap>
          {button('reply', isForCaller ? forCallers.addWords : text.sendReply, !canResolve)}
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
                  label={strings.consumers.complaintMoves[action]}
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
      {mayTakeWords && <Choices label={forCallers.words.label} options={authors} value={author} onChange={setAuthor} />}
      {offered.includes('reply') && (
        <FormField
          control={form.control}
          name="text"
          rule={fields.reply}
          label={isForCaller ? forCallers.words.callers : text.reply}
          hint={isForCaller ? undefined : costOf(complaint, typed)}
          multiline
        />
      )}
      {complaint.status === 'closed' && <Notice tone="neutral" message={text.closedHint} />}
      {consumer && <ConsumerCard consumer={consumer} id={complaint.consumerId} />}
      <DemoOutbox about={complaint.complaintNo} />
    </Page>
  );
}
