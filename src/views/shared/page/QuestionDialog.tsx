import { useEffect } from 'react';
import { Button } from '../../../components/controls/Button';
import { useStrings } from '../../../components/language/useStrings';
import { Wrap } from '../../../components/layout/containers';
import { Dialog } from '../../../components/layout/Dialog';
import { Heading, Text } from '../../../components/theme/Text';
import { dismissQuestion, useQuestion } from '../../../store/ui/question';

export function QuestionDialog() {
  const strings = useStrings();
  const question = useQuestion();
  // A question does not outlast the session that asked it.
  useEffect(() => dismissQuestion, []);
  if (!question) return null;

  const { title, body, confirm, dismiss = strings.goBack, isDestructive, onConfirm } = question;
  const onPress = (): unknown => {
    dismissQuestion();
    return onConfirm();
  };
  return (
    <Dialog label={title} onDismiss={dismissQuestion}>
      <Heading variant="title">{title}</Heading>
      <Text>{body}</Text>
      <Wrap>
        <Button grow kind="secondary" label={dismiss} onPress={dismissQuestion} />
        <Button grow kind={isDestructive ? 'danger' : 'primary'} label={confirm} onPress={onPress} />
      </Wrap>
    </Dialog>
  );
}
