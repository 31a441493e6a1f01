// Keep these in the GSM-7 alphabet: one curly quote or long dash cuts a part from 160 characters to 70.
import { limits } from '../../domain/limits';
import { formatMoney, groupThousands } from '../../domain/numbers';
import type { Message } from '../../domain/schemas/request';
import type { Row } from '../db/tables';
import { requestNo } from '../db/values';
import { totalCharge } from '../../domain/price';

export function codeText(code: string): string {
  return `${code} is your Water Tanker code. It works for ${limits.codeMinutes} minutes. Do not share it, even with a driver.`;
}

function closing({ closeReason, reason }: Row<'requests'>): string {
  if (closeReason === 'confirmed') return '. Thank you for confirming.';
  if (closeReason === 'disputed') return ' as not received. Your complaint has gone to the hydrant.';
  if (closeReason === 'auto')
    return `, ${limits.autoCloseHours} hours after delivery. If it never came, complain in the app.`;
  return ` by the utility. Reason: ${reason}`;
}

export function statusText(kind: Message['kind'], request: Row<'requests'>, currency: string): string {
  const subject = `Tanker request ${requestNo(request.seq)}`;
  const charge = formatMoney(currency, totalCharge(request));
  switch (kind) {
    case 'accepted':
      return `${subject} is accepted: ${groupThousands(request.tankerSize)} gallons for ${charge}. Pay the driver this amount in cash, and no more.`;
    case 'dispatched':
      // It repeats the charge because it can replace an accepted text that never went out.
      return `${subject} is on its way. Driver ${request.driverName}, ${request.driverPhone}, tanker ${request.plateNo}. Pay ${charge} in cash.`;
    case 'delivered':
      return `${subject} is marked delivered. In the app, confirm it or tap Not received within ${limits.autoCloseHours} hours.`;
    case 'closed':
      return `${subject} is closed${closing(request)}`;
    case 'rejected':
      return `${subject} was rejected. Reason: ${request.reason}`;
    case 'cancelled':
      return `${subject} is cancelled. There is nothing to pay.`;
  }
}
