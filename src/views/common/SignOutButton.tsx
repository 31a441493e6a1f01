import { Button, type ButtonProps } from '../../components/Button';
import { useStrings } from '../../components/useStrings';
import { signOut } from '../../store/auth';
import { ask } from '../../store/question';

export function SignOutButton({ kind }: Pick<ButtonProps, 'kind'>) {
  const strings = useStrings();
  const { action, title, body } = strings.signOut;
  return (
    <Button kind={kind} label={action} onPress={() => ask({ title, body, confirm: action, onConfirm: signOut })} />
  );
}
