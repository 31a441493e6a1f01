// Residents, clerks and admins, acting through the real API.
import { totpAt } from './authenticator';
import { ADMIN, NIPA_DESK, pins } from './city';

export function caller(url, token) {
  async function call(method, path, body, headers = {}) {
    const response = await fetch((typeof url === 'function' ? url() : url) + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text || undefined };
  }

  /** The body of a call that has to succeed. */
  async function ok(method, path, body, headers) {
    const answer = await call(method, path, body, headers);
    if (answer.status >= 300) throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  return {
    token,
    call,
    ok,
    get: (path) => ok('GET', path),
    post: (path, body, headers) => call('POST', path, body, headers),
    patch: (path, body) => call('PATCH', path, body),
    act: (request, action, body) => call('POST', `/requests/${request.id}/${action}`, body),
    read: (request) => ok('GET', `/requests/${request.id}`),
  };
}

export const refusal = (status, code, more = {}) => ({ status, body: { code, ...more } });

/** `operator` has the service's clock, and an `addAdmin` that answers with the address of a second factor. */
export function people(url, providers, operator) {
  const nobody = caller(url);
  const clerks = new Map();
  const admins = new Map();
  let count = 0;
  const newMobile = () => `+92301${String(++count).padStart(7, '0')}`;

  async function signIn(mobile = newMobile(), totpUri) {
    await nobody.ok('POST', '/auth/otp', { mobile });
    const totp = totpUri && totpAt(totpUri, operator.now());
    const { token } = await nobody.ok('POST', '/auth/verify', { mobile, code: providers.lastCode(mobile), totp });
    return { ...caller(url, token), mobile };
  }

  async function resident({ pin = pins.east, name = 'Test resident', mobile, ...more } = {}) {
    const session = await signIn(mobile);
    const address = { label: 'Home', text: 'House 1, Street 2', ...pin };
    const consumer = await session.ok('POST', '/consumers', { name, address, ...more });
    const quote = (values) =>
      session.post('/quotes', { addressId: consumer.defaultAddressId, tankerSize: 1000, ...values });
    /** A booking's body, for tomorrow evening unless told otherwise. */
    const booking = async (values) => ({
      quoteId: (await quote()).body.quoteId,
      preferredDate: (await nobody.get('/city')).days.at(-7).date,
      slot: 'evening',
      ...values,
    });
    const book = async (values) => session.ok('POST', '/requests', await booking(values));
    const complain = (values, headers) =>
      session.post('/complaints', { category: 'late', text: 'The tanker came hours late.', ...values }, headers);
    return { ...session, ...consumer, quote, booking, book, complain };
  }

  async function newClerk(mobile) {
    const session = await signIn(mobile);
    const newCrew = async (size = 1000) => {
      const tanker = await session.ok('POST', '/fleet/tankers', { plateNo: `TK-${++count}`, size });
      const driver = await session.ok('POST', '/fleet/drivers', { name: `Driver ${count}`, phone: newMobile() });
      const ids = { tankerId: tanker.id, driverId: driver.id };
      // Tests book for tomorrow, and send one crew on every trip.
      return { tanker, driver, ids, anyway: { ...ids, anyway: true } };
    };
    const crew = await newCrew();
    /** Takes a request on from where it is, as far as the status given. */
    async function advance(request, status) {
      const steps = { pending: 'accept', accepted: 'dispatch', dispatched: 'deliver' };
      let current = await session.read(request);
      while (current.status !== status) {
        current = await session.ok('POST', `/requests/${request.id}/${steps[current.status]}`, crew.anyway);
      }
      return current;
    }
    return { ...session, crew, newCrew, advance };
  }

  function clerk(mobile = NIPA_DESK) {
    if (!clerks.has(mobile)) clerks.set(mobile, newClerk(mobile));
    return clerks.get(mobile);
  }

  /** Makes an admin, who has yet to sign in. Answers with the address of their second factor. */
  const addAdmin = (mobile = ADMIN, name = 'Head office') => operator.addAdmin(mobile, name);

  async function newAdmin(mobile, name) {
    const totpUri = await addAdmin(mobile, name);
    return { ...(await signIn(mobile, totpUri)), totpUri };
  }

  function admin(mobile = ADMIN, name) {
    if (!admins.has(mobile)) admins.set(mobile, newAdmin(mobile, name));
    return admins.get(mobile);
  }

  /** A new agent or auditor, signed in. */
  async function member(role, name = `Test ${role}`) {
    const { id, mobile, totpUri } = await (await admin()).ok('POST', '/staff', { name, mobile: newMobile(), role });
    return { ...(await signIn(mobile, totpUri)), id, totpUri };
  }

  /** A program that calls with a new key. */
  async function key(role, name = `Key ${++count}`) {
    const { id, token } = await (await admin()).ok('POST', '/keys', { name, role });
    return { ...caller(url, token), id, name };
  }

  /** A new resident's request, taken to a status. */
  async function trip(status = 'pending', who) {
    const [owner, desk] = [await resident(who), await clerk()];
    return { owner, desk, request: await desk.advance(await owner.book(), status) };
  }

  return { nobody, newMobile, signIn, resident, clerk, addAdmin, admin, member, key, trip };
}
