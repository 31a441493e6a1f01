// Infobip, FCM, OSRM and Google, answering as their documentation says they do.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text as readBody } from 'node:stream/consumers';
import { fcmStandIn, pushAccepted } from './fcm';
import { listen } from './http';

export const smsStatus = (groupId, id, name) => ({ body: { messages: [{ status: { groupId, id, name } }] } });
const smsError = (status, messageId, text) => ({
  status,
  body: { requestError: { serviceException: { messageId, text } } },
});
export const sms = {
  accepted: smsStatus(1, 26, 'PENDING_ACCEPTED'),
  noCredit: smsStatus(5, 12, 'REJECTED_NOT_ENOUGH_CREDITS'),
  serverError: smsError(500, 'GENERAL_ERROR', 'Something went wrong'),
  wrongKey: smsError(401, 'UNAUTHORIZED', 'Invalid login details'),
  tooMany: smsError(429, 'TOO_MANY_REQUESTS', 'Too many requests'),
};

export const route = (distance, snap = 4) => ({
  body: { code: 'Ok', routes: [{ distance, duration: 1010.2 }], waypoints: [{ distance: 3 }, { distance: snap }] },
});
export const noRoute = { status: 400, body: { code: 'NoRoute', message: 'Impossible route between points' } };

/** Set `answers` to a `{status, body, headers}`, to 'hang' or to 'drop'. `smsLater` is what the logs say of a text. */
export async function startProviders() {
  const answers = {
    sms: sms.accepted,
    push: pushAccepted,
    route: route(12_034.5),
    places: { body: { status: 'ZERO_RESULTS', results: [] } },
  };
  const calls = { sms: [], logs: [], grant: [], push: [], route: [], places: [] };
  /** What Infobip and FCM took. */
  const [texts, pushes] = [[], []];
  const limits = { textsPerSecond: Infinity };
  const smsLog = [];
  const fcm = fcmStandIn();
  let keyDir;

  function takeText({ messages: [{ text, destinations }] }) {
    const [{ to, messageId }] = destinations;
    const at = performance.now();
    if (at - texts[texts.length - limits.textsPerSecond]?.at < 1000) return sms.tooMany;
    const status = answers.sms.body?.messages?.[0].status;
    const loggedRefusal = answers.smsLater?.body.messages[0].status;
    if (status) smsLog.push({ messageId, status: loggedRefusal ?? status });
    if (answers.sms === sms.accepted && !loggedRefusal) texts.push({ to: `+${to}`, id: messageId, text, at });
    return answers.sms;
  }

  function readLogs(_body, _headers, { searchParams }) {
    if (answers.logs) return answers.logs;
    // An outage takes the logs with it.
    if (typeof answers.sms === 'string' || answers.sms.status) return answers.sms;
    const ids = searchParams.getAll('messageId');
    return { body: { results: smsLog.filter(({ messageId }) => ids.includes(messageId)) } };
  }

  function takePush(body, headers) {
    const answer = fcm.refusal(body, headers) ?? answers.push;
    if (answer === pushAccepted) pushes.push(body.message);
    return answer;
  }

  const services = {
    '/sms/2/text/advanced': ['sms', takeText],
    '/sms/3/logs': ['logs', readLogs],
    '/token': ['grant', (...call) => answers.grant ?? fcm.grant(...call)],
    [fcm.sendPath]: ['push', takePush],
    '/geocode': ['places'],
  };

  const server = await listen(async (request, response) => {
    const { headers, method } = request;
    const url = new URL(request.url, 'http://provider');
    const raw = await readBody(request).catch(() => '');
    if (method === 'POST' && !raw) return response.destroy();
    const [kind, serve] = services[url.pathname] ?? ['route'];
    const body = headers['content-type'] === 'application/json' ? JSON.parse(raw) : raw;
    calls[kind].push({ url, headers, body });

    const answer = serve?.(body, headers, url) ?? answers[kind];
    if (answer === 'hang') return;
    if (answer === 'drop') return response.destroy();
    response.writeHead(answer.status ?? 200, { 'content-type': 'application/json', ...answer.headers });
    response.end(typeof answer.body === 'string' ? answer.body : JSON.stringify(answer.body));
  });

  return {
    ...server,
    answers,
    limits,
    calls,
    texts,
    pushes,
    accessTokens: fcm.accessTokens,
    textsAbout: ({ requestNo, complaintNo }) =>
      texts.map(({ text }) => text).filter((text) => text.includes(complaintNo ?? `request ${requestNo}`)),
    textsTo: (mobile) => texts.flatMap(({ to, text }) => (to === mobile ? text : [])),
    lastCode: (mobile) => texts.findLast(({ to, text }) => to === mobile && /^\d{6} /.test(text)).text.slice(0, 6),
    /** The network reports on a text that Infobip took. */
    deliver(id, isDelivered = true) {
      const entry = smsLog.findLast(({ messageId }) => messageId === id);
      entry.status = isDelivered
        ? { groupId: 3, id: 5, name: 'DELIVERED_TO_HANDSET' }
        : { groupId: 2, id: 9, name: 'UNDELIVERABLE_NOT_DELIVERED' };
    },
    /** The settings that turn push on. Other `keys` than the account's make a key file that Google refuses. */
    pushEnv: (keys) => fcm.settings(server.url, (keyDir ??= mkdtempSync(join(tmpdir(), 'tanker-key-'))), keys),
    async stop() {
      if (keyDir) rmSync(keyDir, { recursive: true, force: true });
      await server.stop();
    },
    env: {
      TANKER_SECRET: 'a-secret-for-tests-of-32-or-more-characters',
      INFOBIP_URL: server.url,
      INFOBIP_KEY: 'infobip-test-key',
      PUBLIC_URL: 'https://tanker.example.org',
      SMS_PER_SECOND: '100000',
      OSRM_URL: server.url,
      GOOGLE_MAPS_KEY: 'google-test-key',
      GOOGLE_GEOCODE_URL: `${server.url}/geocode`,
    },
  };
}
