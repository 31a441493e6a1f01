// Infobip, OSRM and Google, answering as their documentation says they do.
import { text as readBody } from 'node:stream/consumers';
import { listen } from './http';

export const smsStatus = (groupId, id, name) => ({ body: { messages: [{ status: { groupId, id, name } }] } });
export const sms = {
  accepted: smsStatus(1, 26, 'PENDING_ACCEPTED'),
  noCredit: smsStatus(5, 12, 'REJECTED_NOT_ENOUGH_CREDITS'),
  serverError: { status: 500, body: { requestError: { serviceException: { messageId: 'GENERAL_ERROR' } } } },
};

export const route = (distance, snap = 4) => ({
  body: { code: 'Ok', routes: [{ distance, duration: 1010.2 }], waypoints: [{ distance: 3 }, { distance: snap }] },
});
export const noRoute = { status: 400, body: { code: 'NoRoute', message: 'Impossible route between points' } };

/** Set `answers` to a `{status, body}`, to 'hang' or to 'drop'. */
export async function startProviders() {
  const answers = {
    sms: sms.accepted,
    route: route(12_034.5),
    places: { body: { status: 'ZERO_RESULTS', results: [] } },
  };
  const calls = { sms: [], route: [], places: [] };
  /** The texts that Infobip took. */
  const texts = [];

  const server = await listen(async (request, response) => {
    const url = new URL(request.url, 'http://provider');
    const raw = await readBody(request).catch(() => '');
    const kind = url.pathname === '/sms/2/text/advanced' ? 'sms' : url.pathname === '/geocode' ? 'places' : 'route';
    if (kind === 'sms' && !raw) return response.destroy();
    const body = raw && JSON.parse(raw);
    calls[kind].push({ url, headers: request.headers, body });

    const answer = answers[kind];
    if (answer === 'hang') return;
    if (answer === 'drop') return response.destroy();
    if (answer === sms.accepted) {
      const [{ text, destinations }] = body.messages;
      texts.push({ to: `+${destinations[0].to}`, id: destinations[0].messageId, text });
    }
    response.writeHead(answer.status ?? 200, { 'content-type': 'application/json' });
    response.end(typeof answer.body === 'string' ? answer.body : JSON.stringify(answer.body));
  });

  return {
    ...server,
    answers,
    calls,
    texts,
    textsAbout: ({ requestNo }) => texts.map(({ text }) => text).filter((text) => text.includes(requestNo)),
    lastCode: (mobile) => texts.findLast(({ to, text }) => to === mobile && /^\d{6} /.test(text)).text.slice(0, 6),
    env: {
      TANKER_SECRET: 'a-secret-for-tests-of-32-or-more-characters',
      INFOBIP_URL: server.url,
      INFOBIP_KEY: 'infobip-test-key',
      OSRM_URL: server.url,
      GOOGLE_MAPS_KEY: 'google-test-key',
      GOOGLE_GEOCODE_URL: `${server.url}/geocode`,
    },
  };
}
