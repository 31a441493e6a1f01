import { fields } from '../../../domain/fields';
import { Button } from '../../components/Button';
import { StatusChip } from '../../components/Chip';
import { ComplaintThread } from '../../components/ComplaintThread';
import { Stack, Wrap } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Heading, Text } from '../../components/Text';
import { FormField } from '../../components/TextField';
import { useComplaint, useComplaintAction } from '../../store/complaints';
import { strings } from '../../utils/strings';
import type { ScreenProps } from '../navigation/routes';
import { OnlineButton } from '../common/OnlineButton';
import { Page, WaitingPage } from '../common/Page';
import { ConsumerCard } from '../common/requestCards';
import { useSaveForm } from '../common/useSaveForm';

/** One complaint's thread, for its consumer or its hydrant's staff. */
export function ComplaintScreen({ navigation, route: { params } }: ScreenProps<'Complaint'>) {
  const text = strings.complaint;
  const loaded = useComplaint(params.id);
  const answer = useComplaintAction(params.id);
  const reopen = useComplaintAction(params.id);
  const form = useSaveForm({ text: '' });
  const complaint = loaded.data;
  if (!complaint) return <WaitingPage on={loaded} />;

  const { actions, consumer, requestId, requestNo } = complaint;
  const canResolve = actions.includes('resolve');
  const answerButton = (action: 'reply' | 'resolve', label: string, isMain: boolean) => (
    <OnlineButton
      grow
      kind={isMain ? 'primary' : 'secondary'}
      label={label}
      busy={answer.isPending && answer.variables.action === action}
      onPress={() =>
        form.submit(
          (values) => answer.mutateAsync({ action, ...values }),
          () => form.reset(),
        )
      }
    />
  );

  return (
    <Page
      shows={loaded}
      error={form.error ?? reopen.error?.message}
      footer={
        actions.includes('reply') && (
          <Wrap>
            {actions.includes('reopen') && (
              <OnlineButton
                grow
                kind="secondary"
                label={text.reopen}
                busy={reopen.isPending}
                onPress={() => reopen.mutate({ action: 'reopen' })}
              />
            )}
            {answerButton('reply', text.sendReply, !canResolve)}
            {canResolve && answerButton('resolve', text.resolve, true)}
          </Wrap>
        )
      }
    >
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
      </Stack>
      <ComplaintThread complaint={complaint} reader={consumer ? 'staff' : 'consumer'} />
      {actions.includes('reopen') && <Notice tone="info" message={text.reopenHint} />}
      {actions.includes('reply') ? (
        <FormField control={form.control} name="text" rule={fields.reply} label={text.reply} multiline />
      ) : (
        <Notice tone="neutral" message={text.closedHint} />
      )}
      {consumer && <ConsumerCard consumer={consumer} />}
    </Page>
  );
}
