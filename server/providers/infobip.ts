import { z } from 'zod';
import { callProvider } from './call';
import type { ServiceSettings } from '../settings';

export interface Text {
  /** The same on every attempt, so that Infobip can drop a duplicate. */
  id: string;
  to: string;
  body: string;
  validMinutes?: number;
}

/** Resolves once the provider has taken the text. */
export type SendText = (text: Text) => Promise<void>;

const Status = z.object({ groupId: z.number(), id: z.number(), name: z.string() }).partial();
const Answer = z.object({ messages: z.array(z.object({ status: Status.optional() })) });

const ACCEPTED_GROUPS = [0, 1, 3];
/** Rejected as a duplicate: an earlier attempt went out. */
const DUPLICATE = 23;

export function infobip({ INFOBIP_URL, INFOBIP_KEY, SMS_SENDER }: ServiceSettings): SendText {
  return async ({ id, to, body, validMinutes }) => {
    const destinations = [{ to: to.replace('+', ''), messageId: id }];
    const { messages } = await callProvider(`${INFOBIP_URL}/sms/2/text/advanced`, Answer, {
      method: 'POST',
      headers: { authorization: `App ${INFOBIP_KEY}`, 'content-type': 'application/json', accept: 'application/json' },
      body: JSON.stringify({
        messages: [{ from: SMS_SENDER, destinations, text: body, validityPeriod: validMinutes }],
      }),
    });
    // A refusal, such as for lack of credit, arrives inside a 200.
    const { groupId = -1, id: statusId, name = 'no status' } = messages[0]?.status ?? {};
    if (!ACCEPTED_GROUPS.includes(groupId) && statusId !== DUPLICATE) throw new Error(`Infobip refused: ${name}`);
  };
}
