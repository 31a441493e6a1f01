import { wrongCodes } from './codes';

/** A phone at the sign-in screens. It keeps the key that it is given, and sends it in both calls. */
export function device({ nobody, providers }, deviceKey) {
  const ask = (mobile) => nobody.post('/auth/otp', { mobile, deviceKey });

  async function verify(mobile, code) {
    const answer = await nobody.post('/auth/verify', { mobile, code, deviceKey });
    deviceKey = answer.body.deviceKey ?? deviceKey;
    return answer;
  }

  async function newCode(mobile) {
    await nobody.ok('POST', '/auth/otp', { mobile, deviceKey });
    return providers.lastCode(mobile);
  }

  /** Asks for a code, and guesses wrong five times. */
  async function lockOut(mobile) {
    await newCode(mobile);
    const sent = providers.texts.map(({ text }) => text.slice(0, 6));
    const wrong = wrongCodes(5, ...sent);
    for (const code of wrong.slice(0, 4)) await verify(mobile, code);
    return verify(mobile, wrong[4]);
  }

  return { ask, verify, lockOut, signIn: async (mobile) => verify(mobile, await newCode(mobile)) };
}
