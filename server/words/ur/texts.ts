// Keep these within two parts, which hold 134 characters of Urdu.
// Old phones draw the isolate characters as boxes, so an Urdu word or full stop parts each Latin value from the next.
import type { Slot } from '../../../domain/booking';
import { limits } from '../../../domain/limits';
import { excerpt, type RequestFacts, type texts as english } from '../en/texts';
import { withNumbersInOrder } from '../inOrder';

const dayFormat = new Intl.DateTimeFormat('ur-PK', { weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' });
const slots: Record<Slot, string> = { morning: 'صبح', afternoon: 'دوپہر', evening: 'شام' };

export const visit = ({ date, slot }: Pick<RequestFacts, 'date' | 'slot'>): string =>
  `${dayFormat.format(new Date(date)).replace('،', '')} ${slots[slot]}`;

const call = (helpline: string | null): string => `${helpline ? `${helpline} پر` : 'ہائیڈرنٹ کو'} کال کریں`;

const about =
  (news: (facts: RequestFacts) => string) =>
  (facts: RequestFacts): string =>
    `ٹینکر بکنگ ${facts.number} ${news(facts)}`;

export const texts = withNumbersInOrder<typeof english>({
  code: (code) =>
    `${code} آپ کا واٹر ٹینکر کوڈ ہے۔ یہ ${limits.codeMinutes} منٹ تک چلے گا۔ کسی کو نہ بتائیں، ڈرائیور کو بھی نہیں۔`,
  account: {
    registered: (number, helpline) =>
      `واٹر ٹینکر کے لیے آپ رجسٹر ہو گئے۔ کنزیومر نمبر ${number} ہے۔ آپ نے نہیں کہا تھا تو ${call(helpline)}۔`,
    movedAway: (number, helpline) =>
      `واٹر ٹینکر اکاؤنٹ ${number} اب دوسرے موبائل نمبر پر ہے۔ آپ نے نہیں کہا تھا تو ${call(helpline)}۔`,
    movedHere: (number, helpline) =>
      `واٹر ٹینکر اکاؤنٹ ${number} اب اس موبائل نمبر پر ہے۔ یہ آپ کا نہیں تو ${call(helpline)}۔`,
  },
  pending: about(
    (facts) => `ہو گئی: ${facts.size}، ${visit(facts)}، ${facts.charge}۔ یہ آپ کی نہیں تو ${call(facts.helpline)}۔`,
  ),
  accepted: about(
    (facts) =>
      `منظور: ${facts.size}، ${visit(facts)}۔ ` +
      (facts.oldCharge ? `فاصلے سے قیمت بدلی، پہلے ${facts.oldCharge} تھی۔ ` : '') +
      `صرف ${facts.charge} نقد دیں۔`,
  ),
  dispatched: ({ number, driverName, driverPhone, plateNo, charge, deliveryCode }) =>
    `بکنگ ${number} کا ٹینکر روانہ۔ ${driverName}، فون ${driverPhone}، گاڑی ${plateNo}۔ ` +
    `نقد ${charge} دیں۔ کوڈ ${deliveryCode} پانی ملنے کے بعد ہی دیں۔`,
  recalled: ({ number, charge, reason }) =>
    `بکنگ ${number} کے لیے اب دوسرا ٹینکر آئے گا۔ قیمت وہی ${charge} ہے۔ وجہ: ${reason}`,
  late: ({ number, charge, usesApp, helpline }) =>
    `بکنگ ${number} کا ٹینکر لیٹ ہے۔ باری وہی، قیمت وہی ${charge}۔ انتظار کریں، یا ` +
    (usesApp ? 'ایپ میں دن بدلیں یا کینسل کریں۔' : `دن بدلنے یا کینسل کے لیے ${call(helpline)}۔`),
  driver: {
    trip: ({ number, address, name, mobile, note, charge, link }) =>
      [
        `ٹرپ ${number} کا پتہ: ${address}`,
        `نام ${name}، فون ${mobile}`,
        note,
        `نقد ${charge} وصول کریں۔ پانی ڈالنے کے بعد کوڈ مانگیں۔`,
        link,
      ]
        .filter(Boolean)
        .join('\n'),
    recalled: (number) => `ٹرپ ${number} اب آپ کا نہیں ہے۔ یہ ڈیلیوری نہ کریں۔ ہائیڈرنٹ کو کال کریں۔`,
  },
  delivered: about(({ usesApp, helpline }) =>
    usesApp
      ? `کی ڈیلیوری درج ہو گئی۔ ${limits.autoCloseHours} گھنٹے کے اندر ایپ میں "پانی مل گیا" یا "پانی نہیں ملا" دبائیں۔`
      : `کی ڈیلیوری درج ہو گئی۔ پانی نہیں ملا تو ${call(helpline)}۔`,
  ),
  reassigned: about(({ hydrant, charge, reason }) => `اب ${hydrant} کے پاس ہے۔ قیمت وہی ${charge} ہے۔ وجہ: ${reason}`),
  postponed: about(
    (facts) =>
      `کا نیا وقت: ${visit(facts)}۔ قیمت وہی ${facts.charge} ہے۔${facts.reason ? ` وجہ: ${facts.reason}` : ''}`,
  ),
  complaint: {
    open: (number) => `آپ کی شکایت درج ہو گئی۔ شکایت نمبر ${number} ہے۔ جواب میسج پر آئے گا۔`,
    resolved: (number, answer, { usesApp, helpline }) =>
      `شکایت ${number} حل ہو گئی: "${excerpt(answer, 55)}" ` +
      (usesApp
        ? `آپ اسے ${limits.reopenDays} دن تک ایپ میں دوبارہ کھول سکتے ہیں۔`
        : `حل نہیں ہوئی تو ${call(helpline)}۔`),
    closed: (number, reason) => `شکایت ${number} محکمے نے بند کر دی۔ وجہ: ${reason}`,
  },
  confirmed: about(() => 'بند ہو گئی۔ تصدیق کا شکریہ۔'),
  disputed: about(() => 'پانی نہ ملنے پر بند ہو گئی۔ آپ کی شکایت ہائیڈرنٹ کو بھیج دی گئی ہے۔'),
  auto: about(
    ({ usesApp, helpline }) =>
      `ڈیلیوری کے ${limits.autoCloseHours} گھنٹے بعد بند ہو گئی۔ ٹینکر نہیں آیا تو ` +
      (usesApp ? `${limits.disputeDays} دن کے اندر ایپ میں "پانی نہیں ملا" دبائیں۔` : `${call(helpline)}۔`),
  ),
  admin: about(({ reason }) => `محکمے نے بند کر دی۔ وجہ: ${reason}`),
  rejected: about(({ reason }) => `مسترد ہو گئی۔ وجہ: ${reason}`),
  cancelled: about(() => 'کینسل ہو گئی۔ آپ کو کوئی رقم نہیں دینی۔'),
});
