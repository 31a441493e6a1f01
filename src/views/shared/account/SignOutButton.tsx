import { useState } from 'react';
import { Button, type ButtonProps } from '../../../components/controls/Button';
import { Check } from '../../../components/controls/Check';
import { Notice } from '../../../components/feedback/Notice';
import { useStrings } from '../../../components/language/useStrings';
import { Wrap } from '../../../components/layout/containers';
import { Dialog } from '../../../components/layout/Dialog';
import { Heading, Text } from '../../../components/theme/Text';
import { signOut, signOutEverywhere } from '../../../store/session/auth';
import { useAction } from '../page/useAction';

function SignOutDialog({ onDismiss }: { onDismiss(): void }) {
  const strings = useStrings();
  const text = strings.signOut;
  const [isEverywhere, setIsEverywhere] = useState(false);
  const action = useAction();
  return (
    <Dialog label={text.title} onDismiss={onDismiss}>
      <Heading variant="title">{text.title}</Heading>
      <Text>{isEverywhere ? text.everywhereBody : text.body}</Text>
      <Check label={text.alsoOthers} value={isEverywhere} onChange={setIsEverywhere} />
      <Notice message={action.error} />
      <Wrap>
        <Button grow kind="secondary" label={strings.goBack} onPress={onDismiss} />
        <Button
          grow
          label={isEverywhere ? text.everywhere : text.action}
          busy={action.isBusy}
          onPress={() => action.run(isEverywhere ? signOutEverywhere : signOut)}
        />
      </Wrap>
    </Dialog>
  );
}

export function SignOutButton({ kind }: Pick<ButtonProps, 'kind'>) {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button kind={kind} label={useStrings().signOut.action} onPress={() => setIsAsking(true)} />
      {isAsking && <SignOutDialog onDismiss={() => setIsAsking(false)} />}
    </>
  );
}
