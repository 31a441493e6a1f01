import type { ApiError } from '../../../store/api/apiError';
import type { Strings } from '../../../utils/strings';

/** The server words its own refusals. A call that got no answer is worded here. */
export function errorText(strings: Strings, { code, message, isWrite }: ApiError): string {
  if (code !== 'offline') return message;
  return isWrite ? strings.offline.maybeSaved : strings.offline.noAnswer;
}
