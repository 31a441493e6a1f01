import type { ButtonProps } from '../../../components/controls/Button';
import { useIsReadOnly } from '../../../store/queries/role';
import { OnlineButton } from './OnlineButton';

/** A button that changes something, or opens a form that does. An auditor is not offered it. */
export function WriteButton(props: ButtonProps) {
  return useIsReadOnly() ? null : <OnlineButton {...props} />;
}
