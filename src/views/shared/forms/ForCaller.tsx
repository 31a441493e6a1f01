import type { ConsumerContact } from '../../../../domain/schemas/account';
import { Notice } from '../../../components/feedback/Notice';
import { useStrings } from '../../../components/language/useStrings';

/** Heads a resident's form that a desk is filling in. */
export function ForCaller({ caller }: { caller: ConsumerContact | undefined }) {
  const text = useStrings().callers;
  return <Notice tone="info" message={caller && text.for(caller.name, caller.mobile)} />;
}
