import { formatMoney } from '../../domain/numbers';
import { totalCharge } from '../../domain/price';
import type { CloseReason } from '../../domain/requestStatus';
import type { Message } from '../../domain/schemas/request';
import { hydrantRef, type City } from '../core/city';
import type { Row } from '../db/tables';
import { requestNo } from '../db/values';
import type { Phrase } from '../words';

export function statusText(kind: Message['kind'], request: Row<'requests'>, city: City, reason?: string): Phrase {
  return (words) =>
    words.text[kind === 'closed' ? (request.closeReason as CloseReason) : kind]({
      ...request,
      number: requestNo(request.seq),
      size: words.size(request.tankerSize, city.unit),
      hydrant: hydrantRef(city, request.hydrantId).name,
      date: request.preferredDate,
      reason: reason ?? null,
      charge: formatMoney(city.currency, totalCharge(request)),
    });
}
