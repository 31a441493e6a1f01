import type { TextFault } from '../../../domain/schemas/account';
import { formatMoment } from '../../utils/format/dates';
import { useStrings } from '../language/useStrings';
import { Banner } from './Banner';

/** A clerk is told how to work round it, and an admin how to end it. */
export function TextTroubleBanner({ cause, since, isAdmin }: { cause: TextFault; since: string; isAdmin: boolean }) {
  const strings = useStrings();
  const text = strings.textTrouble;
  const { name, remedy } = text.causes[cause];
  const body = text.body(formatMoment(strings, since), isAdmin ? remedy : text.call);
  return <Banner icon="alert" tone="bad" title={text.title(name)} body={body} />;
}
