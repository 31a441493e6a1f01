import { Button, type ButtonProps } from '../../components/Button';
import { signOut } from '../../store/auth';
import { ask } from '../../store/question';
import { strings } from '../../utils/strings';

export function SignOutButton({ kind }: Pick<ButtonProps, 'kind'>) {
  const { action, title, body } = strings.signOut;
  return (
    <Button kind={kind} label={action} onPress={() => ask({ title, body, confirm: action, onConfirm: signOut })} />
  );
}
