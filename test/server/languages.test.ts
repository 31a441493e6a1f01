import { get } from 'node:http';
import { json } from 'node:stream/consumers';
import { SegmentedMessage } from 'sms-segments-calculator';
import { expect, test } from 'vitest';
import { slots } from '../../domain/booking';
import { fields } from '../../domain/fields';
import { DAY, MINUTE } from '../../domain/time';
import { applyCity } from '../../server/cityFile/apply';
import { exportCity } from '../../server/cityFile/export';
import { readCityFile } from '../../server/cityFile/read';
import { en } from '../../server/words';
import { ur } from '../../server/words/ur';
import { visit } from '../../server/words/ur/texts';
import { ur as screens } from '../../src/utils/strings/ur';
import { pins } from '../support/city';
import { refusal } from '../support/people';
import { scratchDir } from '../support/scratch';
import { startWorld } from '../support/world';

const listing =
  (...languages) =>
  (city) =>
    (city.languages = languages);
const bilingual = () => startWorld({ city: listing('en', 'ur'), push: true });
const asking = (language) => ({ 'accept-language': language });
const languageOf = (text) => (/\p{Script=Arabic}/u.test(text) ? 'ur' : 'en');

async function lastText(world, mobile) {
  await world.runJobs();
  return world.providers.textsTo(mobile).at(-1);
}

/** Fetch always sends an Accept-Language. */
const withNoHeader = (url) =>
  new Promise((resolve, reject) => get(url, (answer) => resolve(json(answer))).on('error', reject));

test('Accept-Language picks the message, and never the code', async () => {
  const { nobody, url } = await bilingual();
  const english = await withNoHeader(`${url}/trips/none`);
  expect(english).toEqual({ code: 'not_found', message: 'That trip was not found.' });
  const urdu = { ...english, message: 'یہ ٹرپ موجود نہیں ہے۔' };
  const bodies = {
    ur: urdu,
    UR: urdu,
    'ur-PK,en;q=0.8': urdu,
    'fr,ur;q=0.5': urdu,
    'en-US,ur;q=0.5': english,
    'ur;q=0': english,
    fr: english,
    '*': english,
  };
  for (const [header, body] of Object.entries(bodies)) {
    expect(await nobody.call('GET', '/trips/none', undefined, asking(header)), header).toMatchObject({
      status: 404,
      body,
    });
  }
});

test("a field's rule, a malformed call and a wait are refused in the caller's language", async () => {
  const { nobody, newMobile } = await bilingual();
  const ask = (body) => nobody.post('/auth/otp', body, asking('ur'));
  for (const [mobile, message] of [
    [' ', 'موبائل نمبر لکھیں۔'],
    ['12345', 'یہ پاکستان کا موبائل نمبر نہیں ہے۔ نمبر دوبارہ دیکھ لیں۔'],
    [undefined, ur.input.missing('mobile')],
    [5, ur.input.wrongType('mobile', 'string')],
  ]) {
    expect((await ask({ mobile })).body).toMatchObject({ field: 'mobile', message });
  }
  const mobile = newMobile();
  await ask({ mobile });
  expect((await ask({ mobile })).body.message).toContain(ur.signIn.justSent);
});

test("a sign-in code follows the call's header, not the account, and the whole text can be pasted", async () => {
  const world = await bilingual();
  const { mobile } = await world.resident({ language: 'ur' });
  for (const language of ['en', 'ur']) {
    await world.pass(MINUTE);
    await world.nobody.ok('POST', '/auth/otp', { mobile }, asking(language));
    const text = await lastText(world, mobile);
    expect(languageOf(text)).toBe(language);
    expect((await world.nobody.post('/auth/verify', { mobile, code: fields.code.clean(text) })).status).toBe(200);
  }
});

test("texts and pushes follow the account's setting, whoever sets it", async () => {
  const world = await bilingual();
  const { owner, desk, request } = await world.trip('pending', { language: 'ur' });
  await owner.ok('POST', '/device-tokens', { token: 'phone', platform: 'android' });
  async function heardAt(status) {
    await desk.advance(request, status);
    const text = await lastText(world, owner.mobile);
    const { title, body } = world.providers.pushes.at(-1).notification;
    return [text, title, body].map(languageOf);
  }

  expect(await heardAt('accepted')).toEqual(['ur', 'ur', 'ur']);
  expect(await lastText(world, owner.mobile)).toBe(
    'ٹینکر بکنگ R-100001 منظور: 1,000 گیلن، منگل 5 جنوری شام۔ صرف Rs 2,700 نقد دیں۔',
  );
  await owner.ok('PATCH', '/me/settings', { language: 'en' });
  expect(await heardAt('dispatched')).toEqual(['en', 'en', 'en']);
  expect(await desk.ok('POST', `/consumers/${owner.id}/language`, { language: 'ur' })).toMatchObject({
    language: 'ur',
  });
  expect(await owner.ok('PATCH', '/me/settings', { optionalTexts: false })).toMatchObject({ language: 'ur' });
  expect(await heardAt('delivered')).toEqual(['ur', 'ur', 'ur']);
});

test('a caller is told of their registration in the language that the clerk chose', async () => {
  const world = await bilingual();
  const [desk, mobile] = [await world.clerk(), world.newMobile()];
  const address = { label: 'Home', text: 'House 1', ...pins.east };
  const { consumerNo } = await desk.ok('POST', '/consumers', { name: 'Caller', mobile, address, language: 'ur' });
  expect(await lastText(world, mobile)).toBe(ur.text.account.registered(consumerNo, '021 3000 0000'));
});

test("a driver's texts and page follow his own language", async () => {
  const world = await bilingual();
  const { desk, request } = await world.trip('accepted');
  const [{ driver }, relief] = [desk.crew, await desk.newCrew()];
  async function readBy(who) {
    const page = await world.nobody.get(`/trips/${await world.tripToken(who)}`);
    return [languageOf(await lastText(world, who.phone)), page.language];
  }

  await desk.ok('PATCH', `/fleet/drivers/${driver.id}`, { language: 'ur' });
  await desk.advance(request, 'dispatched');
  expect(await readBy(driver)).toEqual(['ur', 'ur']);
  await desk.ok('POST', `/requests/${request.id}/assign`, relief.anyway);
  expect(await readBy(relief.driver)).toEqual(['en', 'en']);
  expect(await lastText(world, driver.phone)).toBe(ur.text.driver.recalled(request.requestNo));
});

test('a language that the city does not list is refused', async () => {
  const world = await startWorld();
  const [owner, desk, newcomer] = [await world.resident(), await world.clerk(), await world.signIn()];
  const [language, address] = ['ur', { label: 'Home', text: 'House 1', ...pins.east }];
  for (const answer of [
    await newcomer.post('/consumers', { name: 'Ayesha', address, language }),
    await owner.patch('/me/settings', { language }),
    await desk.post(`/consumers/${owner.id}/language`, { language }),
    await desk.post('/fleet/drivers', { name: 'Aslam', phone: world.newMobile(), language }),
    await desk.patch(`/fleet/drivers/${desk.crew.driver.id}`, { language }),
  ]) {
    expect(answer).toMatchObject(refusal(422, 'invalid_input', { field: 'language' }));
  }
  expect(await world.rows('consumers')).toHaveLength(1);
});

test('a language that the city stops listing falls back to its first, and returns when it is listed again', async () => {
  const world = await bilingual();
  const { owner, desk, request } = await world.trip('accepted', { language: 'ur' });
  const [{ driver }, mobile] = [desk.crew, world.newMobile()];
  await desk.ok('PATCH', `/fleet/drivers/${driver.id}`, { language: 'ur' });
  await world.loadCity(listing('en'));
  await desk.advance(request, 'dispatched');
  await world.nobody.ok('POST', '/auth/otp', { mobile }, asking('ur'));
  const page = `/trips/${await world.tripToken(driver)}`;
  const settings = async () => [await owner.get('/me/settings'), await world.nobody.get(page)];

  for (const to of [owner.mobile, driver.phone, mobile]) expect(languageOf(await lastText(world, to))).toBe('en');
  expect(await settings()).toMatchObject([{ language: 'en' }, { language: 'en' }]);
  await world.loadCity(listing('en', 'ur'));
  expect(await settings()).toMatchObject([{ language: 'ur' }, { language: 'ur' }]);
});

test("whoever has chosen no language gets the city's first", async () => {
  const world = await startWorld({ city: listing('ur', 'en') });
  const { owner, desk } = await world.trip('dispatched');
  await world.runJobs();
  const texts = [owner.mobile, desk.crew.driver.phone].flatMap((to) => world.providers.textsTo(to));
  expect(new Set(texts.map(languageOf))).toEqual(new Set(['ur']));
});

test('languages and utility load, export and load back with no change', async () => {
  const details = { languages: ['ur', 'en'], utility: 'کراچی واٹر بورڈ' };
  const world = await startWorld({ city: (city) => Object.assign(city, details) });
  async function loadsBack(expected) {
    expect(await world.nobody.get('/city')).toMatchObject(expected);
    const plan = await readCityFile((await exportCity(world.ctx, scratchDir()))[0]);
    expect(plan.details).toMatchObject(expected);
    expect((await applyCity(world.ctx, plan)).entries).toEqual([]);
  }

  await loadsBack(details);
  await (await world.admin()).ok('PATCH', '/city', { languages: ['en'], utility: '' });
  await loadsBack({ languages: ['en'], utility: null });
});

/** Each sentence of a catalogue as `[key, sentence]`. A template is given the values of its key, or else a number. */
function sentencesOf(words, valuesOf, prefix = '') {
  return Object.entries(words).flatMap(([name, entry]) => {
    const key = prefix + name;
    if (typeof entry === 'object') return sentencesOf(entry, valuesOf, `${key}.`);
    return [[key, typeof entry === 'function' ? entry(...(valuesOf(key) ?? [1, 2, 3])) : entry]];
  });
}

const [longestVisit] = Array.from({ length: 366 }, (_, day) => new Date(Date.UTC(2028, 0, 1) + day * DAY))
  .flatMap((day) => slots.map((slot) => ({ date: day.toISOString().slice(0, 10), slot })))
  .sort((a, b) => visit(b).length - visit(a).length);

/** With nothing that anyone typed, but for an answer, which the text cuts to fit. */
function urduTexts(wayBack) {
  const [number, complaintNo, charge, mobile] = ['R-1000000', 'C-1000000', 'Rs 12,700', '+923001234567'];
  const request = {
    ...{ ...wayBack, ...longestVisit, number, charge, oldCharge: 'Rs 11,700', size: ur.size(10_000, 'gallons') },
    ...{ hydrant: '', reason: ' ', driverName: '', driverPhone: mobile, plateNo: 'TKA-1234', deliveryCode: '1234' },
    failCause: 'refused',
  };
  const values = {
    code: ['123456'],
    'driver.trip': [{ number, mobile, charge, address: '', name: '', note: '', hasCode: true }],
    'driver.hand_in': [{ amount: charge, balance: charge, staffName: '' }],
    'driver.reversal': [{ amount: charge, balance: charge, staffName: '', isInCredit: true }],
    'driver.recalled': [number],
    'complaint.open': [complaintNo],
    // Someone with no app is sent an answer whole.
    'complaint.resolved': [complaintNo, wayBack.usesApp ? 'ج'.repeat(500) : '', wayBack],
    'complaint.reply': [complaintNo, ''],
    'complaint.addedForYou': [complaintNo, wayBack],
    'complaint.reopenedForYou': [complaintNo, wayBack],
    'driver.corrected': [{ number, address: '', note: '' }],
    'account.addressChanged': [wayBack.helpline],
    'account.corrected': [number, 'ج'.repeat(300), wayBack.helpline],
    'account.suspended': ['', longestVisit.date, wayBack.helpline],
    'waitlist.joined': [wayBack.helpline],
    'waitlist.left': [wayBack.helpline],
    'complaint.closed': [complaintNo, ''],
  };
  return sentencesOf(
    ur.text,
    (key) => values[key] ?? (key.startsWith('account.') ? ['12345678', wayBack.helpline] : [request]),
  );
}

test.each([
  { usesApp: true, helpline: '021 3000 0000' },
  { usesApp: false, helpline: '021 3000 0000' },
  { usesApp: false, helpline: null },
])('every Urdu text fits two parts, with no English and no isolates: %j', (wayBack) => {
  const texts = urduTexts(wayBack);
  expect(texts.length).toBeGreaterThan(20);
  expect(texts.filter(([, text]) => new SegmentedMessage(text).segmentsCount > 2)).toEqual([]);
  const isForeign = (text) => /[a-z\u2066-\u2069]/i.test(text.replace(/Rs |[A-Z]+-\d+/g, ''));
  expect(texts.filter(([, text]) => isForeign(text))).toEqual([]);
});

test('a text names a button by its label', () => {
  const texts = Object.fromEntries(urduTexts({ usesApp: true, helpline: null }));
  expect(texts.delivered).toContain(`"${screens.request.confirm}" یا "${screens.request.dispute}"`);
  expect(texts.auto).toContain(`"${screens.request.dispute}"`);
  expect(texts.late).toContain(screens.postpone.title);
});

test('no Urdu refusal or push holds an English word', () => {
  const values = {
    size: [1000, 'litres'],
    tryAgainIn: ['', 1, 'hour'],
    'input.notMobile': ['PK'],
    'write.notNow': [1, 'in_progress'],
    'write.doneAlready': [1, 'moved', ''],
    'write.theEntry': ['morning'],
    'write.theBooking': [1, '2027-01-05', 'morning'],
  };
  const withEnglish = (words) =>
    sentencesOf({ ...words, text: {}, staff: {}, imports: {} }, (key) => values[key])
      .filter(([, sentence]) => /[a-z]/i.test(sentence.replace('application/json', '')))
      .map(([key]) => key);
  expect(withEnglish(en).length).toBeGreaterThan(100);
  expect(withEnglish(ur)).toEqual([]);
});
