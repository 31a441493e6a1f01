import { useStrings } from '../../../components/language/useStrings';
import { offerPush } from '../../../store/push/pushPermission';
import { useCity } from '../../../store/queries/city';

/** Gives a way to offer pushes, for the moment when their use is plain. */
export function usePushOffer(to: 'resident' | 'staff'): () => void {
  const { offers, turnOn: confirm, notNow: dismiss } = useStrings().notifications;
  const { push } = useCity();
  return () => void (push && offerPush({ ...offers[to], confirm, dismiss }));
}
