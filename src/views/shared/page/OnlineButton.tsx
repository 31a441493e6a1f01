import { Button, type ButtonProps } from '../../../components/controls/Button';
import { useIsOffline } from '../../../store/api/connectivity';

/** A button that needs the service. Nothing is queued, so offline it is disabled. */
export function OnlineButton(props: ButtonProps) {
  const isOffline = useIsOffline();
  return <Button {...props} disabled={props.disabled || isOffline} />;
}
