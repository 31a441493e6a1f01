// Google's token service and FCM's HTTP v1 API, answering as their documentation says they do.
import { generateKeyPairSync, verify } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

const [PROJECT, ACCOUNT] = ['tanker-test', 'push@tanker-test.iam.example.org'];

export function fcmError(code, status, errorCode, ...details) {
  if (errorCode) details.push({ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode });
  return { status: code, body: { error: { code, status, message: 'It could not be done.', details } } };
}
export const pushAccepted = { body: { name: `projects/${PROJECT}/messages/1` } };

export const newKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });
let sharedKeys;

export function fcmStandIn() {
  const accessTokens = new Set();
  let issued = 0;

  function isGenuine(assertion, audience) {
    const [header, claims, signature] = assertion.split('.').map((part) => Buffer.from(part, 'base64url'));
    const { iss, aud, scope, iat, exp } = JSON.parse(claims);
    return (
      JSON.parse(header).alg === 'RS256' &&
      verify('RSA-SHA256', Buffer.from(assertion.replace(/\.[^.]*$/, '')), sharedKeys.publicKey, signature) &&
      iss === ACCOUNT &&
      aud === audience &&
      scope === 'https://www.googleapis.com/auth/firebase.messaging' &&
      exp > iat &&
      exp - iat <= 3600
    );
  }

  return {
    accessTokens,
    sendPath: `/v1/projects/${PROJECT}/messages:send`,

    /** Writes a service account's key file, and gives the settings that use it. */
    settings(url, dir, { privateKey } = (sharedKeys ??= newKeys())) {
      const FCM_KEY_FILE = join(dir, 'service-account.json');
      const account = {
        type: 'service_account',
        project_id: PROJECT,
        client_email: ACCOUNT,
        token_uri: `${url}/token`,
      };
      const private_key = privateKey.export({ type: 'pkcs8', format: 'pem' });
      writeFileSync(FCM_KEY_FILE, JSON.stringify({ ...account, private_key }));
      return { FCM_KEY_FILE, FCM_URL: url };
    },

    grant(form, headers) {
      sharedKeys ??= newKeys();
      const { grant_type, assertion } = Object.fromEntries(new URLSearchParams(form));
      const isAsked = grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer';
      if (!isAsked || !isGenuine(assertion, `http://${headers.host}/token`)) {
        return { status: 400, body: { error: 'invalid_grant', error_description: 'Invalid JWT Signature.' } };
      }
      accessTokens.add(`access-${++issued}`);
      return { body: { access_token: `access-${issued}`, expires_in: 3599, token_type: 'Bearer' } };
    },

    /** Why FCM would refuse this call, if it would. */
    refusal({ message }, headers) {
      if (!accessTokens.has(headers.authorization?.replace('Bearer ', ''))) return fcmError(401, 'UNAUTHENTICATED');
      const isWellFormed =
        Object.values(message.data).every((value) => typeof value === 'string') &&
        /^\d+s$/.test(message.android.ttl) &&
        JSON.stringify(message).length <= 4096;
      const badRequest = { '@type': 'type.googleapis.com/google.rpc.BadRequest' };
      return isWellFormed ? undefined : fcmError(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', badRequest);
    },
  };
}
