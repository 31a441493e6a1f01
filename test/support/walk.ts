// Every screen of the resident's and the driver's, found by the labels of one language.
import { expect } from 'vitest';
import { MINUTE } from '../../domain/time';
import { formatVisit } from '../../src/utils/format/dates';

const MOBILE = '+923001234567';
const NAME = 'صاحبزادہ محمد عبدالرحمٰن خان یوسفزئی';
const ADDRESS = 'مکان 12، بلاک 7، گلستانِ جوہر، پارک کے سامنے';
const REPLY = 'ہم معذرت چاہتے ہیں۔ ڈرائیور کو بلا لیا گیا ہے۔';

const within = (words) => new RegExp(words.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));

/** `check(app, screen, words)` inspects each screen once it shows those words. `open(path)` gives a new browser. */
export async function walk({ world, strings: s, open, check }) {
  const app = await open('');
  const at = (screen, words) => check(app, screen, words);
  const back = () => app.role('button', s.goBack).last().click();
  const desk = await world.clerk();

  async function signIn() {
    await app.type(s.signIn.mobile, '0300 1234567');
    await at('sign-in', s.signIn.tagline);
    await app.tap(s.signIn.send);
    await app.field(s.signIn.code).waitFor();
    const code = world.providers.lastCode(MOBILE);
    await app.type(s.signIn.code, code === '111111' ? '222222' : '111111');
    await app.tap(s.signIn.title);
    await app.role('alert').waitFor();
    await at('code', s.signIn.sentTo);
    await app.type(s.signIn.code, code);
    await app.tap(s.signIn.title);
  }

  async function book() {
    await app.tap(s.home.request);
    await app.choose(within(s.days.tomorrow));
    await at('new-request', s.booking.confirmAt('Rs 2,700', false));
    await app.type(s.booking.note, 'نیلا گیٹ');
    await app.tap(s.booking.confirmAt('Rs 2,700', false));
    await app.sees(s.headline.pending);
    return (await world.rows('requests')).find(({ status }) => status === 'pending');
  }

  await signIn();
  await at('register', s.register.name);
  await app.type(s.register.name, NAME);
  await app.type(s.register.existingNo, 'A-0451');
  await app.type(s.address.text, ADDRESS);
  await app.type(s.pin.search, 'gulsh');
  await app.tap(s.pin.find);
  await app.tap('Gulshan-e-Iqbal');
  await app.tap(s.pin.placeHere);
  await at('register-pin', s.pin.placed);
  await app.tap(s.register.title);
  await at('home-empty', s.home.emptyTitle);
  await app.tab(s.request.listTitle);
  await at('requests-empty', s.request.none);

  const first = await book();
  await at('request-pending', s.headline.pending);
  await app.tap(s.request.cancel);
  await at('cancel', s.request.cancelBody);
  await app.tap(s.request.keep);
  await app.tap(s.postpone.title);
  await app.choose(s.days.tomorrow);
  await app.choose(within(s.slots.afternoon));
  await at('postpone', s.slots.afternoon);
  await app.tap(s.postpone.to(formatVisit(s, { preferredDate: first.preferredDate, slot: 'afternoon' })));
  await app.sees(s.headline.pending);
  await desk.ok('PATCH', `/fleet/drivers/${desk.crew.driver.id}`, { name: 'غلام مصطفیٰ' });
  await world.pass(12 * MINUTE);
  await desk.advance(first, 'dispatched');
  await app.text(s.headline.dispatched).scrollIntoViewIfNeeded();
  await at('request-dispatched', s.headline.dispatched);
  const code = await app.text(/^\d{4}$/).innerText();
  await back();
  await at('requests', 'R-100001');
  await app.tab(s.home.title);
  await at('home', s.headline.dispatched);

  const driver = await open(`trip/${await world.tripToken(desk.crew.driver)}`);
  await check(driver, 'trip', s.trip.collect);
  await driver.type(s.trip.code, code === '1234' ? '4321' : '1234');
  await driver.tap(s.trip.confirm);
  await driver.role('alert').waitFor();
  await check(driver, 'trip-refused', s.trip.collect);
  await driver.type(s.trip.code, code);
  await driver.tap(s.trip.confirm);
  await check(driver, 'trip-delivered', s.trip.ends.proven.body);

  await app.tap(s.home.answer);
  await at('request-delivered', s.headline.delivered);
  await app.tap(s.request.confirm);
  await at('request-closed', s.closeReason.confirmed);
  await back();
  await at('home-last', s.home.last);

  await desk.advance(await book(), 'delivered');
  await app.tap(s.request.dispute);
  await at('not-received', s.complaint.disputeNotice('R-100002'));
  await app.tap(s.complaint.send);
  await at('request-disputed', s.closeReason.disputed);
  await back();
  const [complaint] = await world.rows('complaints');
  expect(complaint.text).toBe('');
  await desk.ok('POST', `/complaints/${complaint.id}/resolve`, { text: REPLY });
  await app.tab(s.complaint.tabWithNews('1'));
  await at('complaints', s.complaintStatus.resolved);
  await app.tap(/C-10001/);
  await app.sees(s.complaint.disputeText('R-100002'));
  await at('complaint', REPLY);
  await back();
  await app.tap(s.complaint.new);
  await app.tap(s.complaint.send);
  await at('new-complaint', s.complaint.chooseCategory);
  await back();

  await app.tab(s.profile.title);
  await at('profile', s.profile.consumerNo);
  for (const [screen, button, words] of [
    ['name', s.profile.editName, s.register.name],
    ['bill-number', within(s.bill.states.claimed), s.bill.remove],
    ['notifications', s.notifications.title, s.notifications.alwaysTexted],
    ['address', within(s.address.default), s.pin.placed],
    ['delete-account', s.deletion.title, s.deletion.goes],
  ]) {
    await app.tap(button);
    await at(screen, words);
    await back();
  }
  await app.context.setOffline(true);
  await at('offline', s.offline.title);
  await app.context.setOffline(false);

  await world.addRows({ number: '0100231', mobile: MOBILE }, { number: '0100477', mobile: MOBILE });
  await app.page.reload();
  await app.tap(s.choose.switch);
  await at('choose', s.choose.body);
}
