import * as z from 'zod';
import type { TextFault } from '../../domain/schemas/account';
import type { ServiceSettings } from '../settings';
import { callProvider, HttpError, readJson } from './call';
import { TextRefused, TooFast, type Report, type SmsProvider } from './sms';

const Status = z.object({ groupId: z.number(), id: z.number(), name: z.string() }).partial();
type Status = z.infer<typeof Status>;
const Answer = z.object({ messages: z.array(z.object({ status: Status.optional() })) });
const Logs = z.object({
  results: z.array(z.object({ messageId: z.string(), status: Status }).partial()).default([]),
});
const Cause = z.union([
  z
    .object({ requestError: z.object({ serviceException: z.object({ messageId: z.string(), text: z.string() }) }) })
    .transform(({ requestError: { serviceException } }) => `${serviceException.messageId}, ${serviceException.text}`),
  z
    .object({ errorCode: z.string(), description: z.string() })
    .transform(({ errorCode, description }) => `${errorCode}, ${description}`),
]);

// Groups of statuses.
const ACCEPTED = 0;
const PENDING = 1;
const UNDELIVERABLE = 2;
const DELIVERED = 3;
const EXPIRED = 4;

/** The operator has the text and says no more: delivered to it (2), its report awaited (3) or unreadable (29). */
const WITH_OPERATOR = [2, 3, 29];
/** Rejected as a duplicate: an earlier attempt went out. */
const DUPLICATE = 23;
/** Refusals of one number or one text, such as one that a trial account may not text (18) and the flood filter (20). */
const OF_THIS_TEXT = [6, 8, 10, 14, 18, 20, 25, 51, 52];
/** The sender is not registered (11) or is blocked (13). The credit is spent (12) or has expired (17). */
const accountFaults: Record<number, TextFault> = { 11: 'sender', 12: 'credit', 13: 'sender', 17: 'credit' };

const isWithOperator = ({ id = -1 }: Status): boolean => WITH_OPERATOR.includes(id);
const isUndelivered = ({ groupId }: Status): boolean => groupId === UNDELIVERABLE || groupId === EXPIRED;
const isAccepted = ({ groupId = -1 }: Status): boolean => [ACCEPTED, PENDING, DELIVERED].includes(groupId);

function refusalOf(status: Status): TextRefused {
  const { id = -1, name = 'no status' } = status;
  const isOfThisText = isUndelivered(status) || OF_THIS_TEXT.includes(id);
  return new TextRefused(`Infobip refused: ${name}`, isOfThisText ? undefined : (accountFaults[id] ?? 'provider'));
}

function explain(error: unknown): never {
  if (!(error instanceof HttpError)) throw error;
  const { status, body } = error;
  // It may quote the text, and so a delivery code or a driver's link.
  const cause = (readJson(body, Cause) ?? body).replace(/\d{4,}|trip\\?\/\S+/g, '...');
  const message = `Infobip answered HTTP ${status}: ${cause.slice(0, 200)}`;
  if (status === 429) throw new TooFast(message);
  throw new TextRefused(message, status === 401 || status === 403 ? 'key' : 'provider');
}

/** Each attempt at a text is in the logs under its one id, so a refused attempt does not speak for a later one. */
function reportOf(attempts: Status[]): Report {
  if (attempts.some((status) => status.groupId === DELIVERED && !isWithOperator(status))) return 'delivered';
  if (attempts.some(isWithOperator)) return 'withOperator';
  if (attempts.some(isAccepted)) return 'unknown';
  if (attempts.some(isUndelivered)) return 'undelivered';
  const refusals = attempts.filter(({ groupId, id }) => groupId !== undefined && id !== DUPLICATE).map(refusalOf);
  return refusals.find(({ fault }) => fault) ?? refusals[0] ?? 'unknown';
}

export function infobip({ INFOBIP_URL, INFOBIP_KEY, SMS_SENDER }: ServiceSettings): SmsProvider {
  const headers = { authorization: `App ${INFOBIP_KEY}`, accept: 'application/json' };
  return {
    async send({ id, to, body, validMinutes }) {
      const destinations = [{ to: to.replace('+', ''), messageId: id }];
      const { messages } = await callProvider(`${INFOBIP_URL}/sms/2/text/advanced`, Answer, {
        method: 'POST',
        headers: { ...headers, 'content-type': 'application/json' },
        body: JSON.stringify({
          messages: [{ from: SMS_SENDER, destinations, text: body, validityPeriod: validMinutes }],
        }),
      }).catch(explain);
      // A refusal, such as for lack of credit, arrives inside a 200.
      const status = messages[0]?.status ?? {};
      if (isAccepted(status) || isWithOperator(status) || status.id === DUPLICATE) return;
      throw refusalOf(status);
    },

    async deliveries(ids) {
      const query = new URLSearchParams({ limit: '1000' });
      for (const id of ids) query.append('messageId', id);
      const { results } = await callProvider(`${INFOBIP_URL}/sms/3/logs?${query}`, Logs, { headers }).catch(explain);
      const attemptsAt = (id: string) => results.flatMap(({ messageId, status }) => (messageId === id && status) || []);
      return new Map(ids.map((id) => [id, reportOf(attemptsAt(id))]));
    },
  };
}
