// Keep these within two parts, which hold 134 characters of Urdu.
// Old phones draw the isolate characters as boxes, so an Urdu word or full stop parts each Latin value from the next.
import type { Slot } from '../../../domain/booking';
import { limits } from '../../../domain/limits';
import type { FailCause } from '../../../domain/trips';
import { excerpt, type RequestFacts, type texts as english, type WayBack } from '../en/texts';
import { withNumbersInOrder } from '../inOrder';

const dayFormat = new Intl.DateTimeFormat('ur-PK', { weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' });
export const slots: Record<Slot, string> = { morning: 'صبح', afternoon: 'دوپہر', evening: 'شام' };

export const dayName = (date: string): string => dayFormat.format(new Date(date)).replace('،', '');
export const visit = ({ date, slot }: Pick<RequestFacts, 'date' | 'slot'>): string => `${dayName(date)} ${slots[slot]}`;

const call = (helpline: string | null): string => `${helpline ? `${helpline} پر` : 'ہائیڈرنٹ کو'} کال کریں`;

const ifNotAsked = (helpline: string | null): string => `آپ نے نہیں کہا تھا تو ${call(helpline)}۔`;
const sameCost = (charge: string | undefined): string => (charge ? `قیمت وہی ${charge} ہے۔` : 'یہ اب بھی مفت ہے۔');
const NOTHING_TO_PAY = 'کوئی رقم نہیں دینی۔';

const ifNeverCame = ({ usesApp, helpline }: WayBack): string =>
  `ٹینکر نہیں آیا تو ${limits.disputeDays} دن کے اندر ${usesApp ? 'ایپ میں "پانی نہیں ملا" دبائیں' : call(helpline)}۔`;

const failCauses: Record<FailCause, string> = {
  nobody_home: 'گھر پر کوئی نہیں تھا',
  no_access: 'راستہ نہیں ملا',
  refused: 'پانی لینے سے انکار ہوا',
  breakdown: 'ٹینکر خراب ہو گیا',
};

const waitOrChange = ({ usesApp, helpline }: WayBack): string =>
  `انتظار کریں، یا ${usesApp ? 'ایپ میں دن بدلیں یا کینسل کریں' : `دن بدلنے یا کینسل کے لیے ${call(helpline)}`}۔`;

const balanceOf = ({ balance, isInCredit }: { balance: string; isInCredit: boolean }): string =>
  isInCredit ? `اب آپ کو ${balance} واپس ملنے ہیں۔` : `اب آپ کے ذمے ${balance} ہیں۔`;

const about =
  (news: (facts: RequestFacts) => string) =>
  (facts: RequestFacts): string =>
    `ٹینکر بکنگ ${facts.number} ${news(facts)}`;

export const texts = withNumbersInOrder<typeof english>({
  code: (code) =>
    `${code} آپ کا واٹر ٹینکر کوڈ ہے۔ یہ ${limits.codeMinutes} منٹ تک چلے گا۔ کسی کو نہ بتائیں، ڈرائیور کو بھی نہیں۔`,
  account: {
    registered: (number, helpline) =>
      `واٹر ٹینکر کے لیے آپ رجسٹر ہو گئے۔ کنزیومر نمبر ${number} ہے۔ ${ifNotAsked(helpline)}`,
    movedAway: (number, helpline) => `واٹر ٹینکر اکاؤنٹ ${number} اب دوسرے موبائل نمبر پر ہے۔ ${ifNotAsked(helpline)}`,
    addressChanged: (helpline) => `عملے نے واٹر ٹینکر کے لیے آپ کے پتے میں تبدیلی کی ہے۔ ${ifNotAsked(helpline)}`,
    corrected: (number, address, helpline) =>
      `عملے نے بکنگ ${number} درست کی۔ پتہ: "${excerpt(address, 45)}" ${ifNotAsked(helpline)}`,
    suspended: (reason, until, helpline) =>
      `آپ کی ٹینکر بکنگ ${until ? `${dayName(until)} تک ` : ''}بند ہے۔ شکایت کے لیے ${call(helpline)}۔ وجہ: ${reason}`,
    unsuspended: () => 'اب آپ دوبارہ واٹر ٹینکر بک کر سکتے ہیں۔',
    movedHere: (number, helpline) =>
      `واٹر ٹینکر اکاؤنٹ ${number} اب اس موبائل نمبر پر ہے۔ یہ آپ کا نہیں تو ${call(helpline)}۔`,
  },
  waitlist: {
    joined: (helpline) =>
      `آپ کا نام ٹینکر کی ویٹنگ لسٹ میں ہے۔ بکنگ ہونے پر میسج آئے گا۔ نام نکلوانے کے لیے ${call(helpline)}۔`,
    left: (helpline) => `عملے نے آپ کا نام ٹینکر کی ویٹنگ لسٹ سے نکال دیا ہے۔ ${ifNotAsked(helpline)}`,
    lapsed: ({ usesApp, helpline }) =>
      `${limits.waitlistDays} دن میں ٹینکر نہ مل سکا، اس لیے ویٹنگ لسٹ میں آپ کی باری ختم ہو گئی۔ ` +
      `دوبارہ نام لکھوانے کے لیے ${usesApp ? 'ایپ کھولیں' : call(helpline)}۔`,
  },
  fromWaitlist: (facts) =>
    `ویٹنگ لسٹ سے بکنگ ${facts.number} ہو گئی: ${facts.size}، ${visit(facts)}، ${facts.charge ?? 'مفت'}۔ ` +
    `کینسل کے لیے ${facts.usesApp ? 'ایپ کھولیں' : call(facts.helpline)}۔`,
  pending: about(
    (facts) =>
      `ہو گئی: ${facts.size}، ${visit(facts)}، ${facts.charge ?? 'مفت'}۔ یہ آپ کی نہیں تو ${call(facts.helpline)}۔`,
  ),
  accepted: about(
    (facts) =>
      `منظور: ${facts.size}، ${visit(facts)}۔ ` +
      (facts.oldCharge ? `فاصلے سے قیمت بدلی، پہلے ${facts.oldCharge} تھی۔ ` : '') +
      (facts.charge ? `صرف ${facts.charge} نقد دیں۔` : NOTHING_TO_PAY),
  ),
  dispatched: ({ number, driverName, driverPhone, plateNo, charge, deliveryCode }) =>
    `بکنگ ${number} کا ٹینکر روانہ۔ ${driverName}، فون ${driverPhone}، گاڑی ${plateNo}۔ ` +
    `${charge ? `نقد ${charge} دیں۔` : NOTHING_TO_PAY}` +
    (deliveryCode ? ` کوڈ ${deliveryCode} پانی ملنے کے بعد ہی دیں۔` : ''),
  recalled: ({ number, charge, reason }) =>
    `بکنگ ${number} کے لیے اب دوسرا ٹینکر آئے گا۔ ${sameCost(charge)} وجہ: ${reason}`,
  late: (facts) =>
    `بکنگ ${facts.number} کا ٹینکر لیٹ ہے۔ باری وہی${facts.charge ? `، قیمت وہی ${facts.charge}` : ''}۔ ${waitOrChange(facts)}`,
  failed: (facts) =>
    `بکنگ ${facts.number} کی ڈیلیوری نہ ہو سکی: ${failCauses[facts.failCause as FailCause]}۔ ${waitOrChange(facts)}`,
  stands: ({ number, reason }) => `محکمے کا فیصلہ: بکنگ ${number} کی ڈیلیوری ہوئی تھی۔ وجہ: ${reason}`,
  void: ({ number, reason }) => `محکمے کا فیصلہ: بکنگ ${number} کی ڈیلیوری نہیں ہوئی۔ وجہ: ${reason}`,
  driver: {
    trip: ({ number, address, name, mobile, note, charge, link, hasCode }) =>
      [
        `ٹرپ ${number} کا پتہ: ${address}`,
        `نام ${name}، فون ${mobile}`,
        note,
        `${charge ? `نقد ${charge} وصول کریں۔` : 'یہ ٹینکر مفت ہے۔'} پانی ڈالنے کے بعد ${hasCode ? 'کوڈ مانگیں' : call(null)}۔`,
        link,
      ]
        .filter(Boolean)
        .join('\n'),
    corrected: ({ number, address, note }) =>
      [`ٹرپ ${number} کا درست پتہ: ${address}`, note].filter(Boolean).join('\n'),
    hand_in: (cash) => `آپ کے ${cash.amount} جمع ہو گئے۔ وصول کنندہ: ${cash.staffName}۔ ${balanceOf(cash)}`,
    reversal: (cash) =>
      `آپ کے ${cash.amount} کا اندراج منسوخ ہوا۔ منسوخ کرنے والا: ${cash.staffName}۔ ${balanceOf(cash)}`,
    recalled: (number) => `ٹرپ ${number} اب آپ کا نہیں ہے۔ یہ ڈیلیوری نہ کریں۔ ہائیڈرنٹ کو کال کریں۔`,
  },
  delivered: about(({ usesApp, helpline }) =>
    usesApp
      ? `کی ڈیلیوری درج ہو گئی۔ ${limits.autoCloseHours} گھنٹے کے اندر ایپ میں "پانی مل گیا" یا "پانی نہیں ملا" دبائیں۔`
      : `کی ڈیلیوری درج ہو گئی۔ پانی نہیں ملا تو ${call(helpline)}۔`,
  ),
  reassigned: about(({ hydrant, charge, reason }) => `اب ${hydrant} کے پاس ہے۔ ${sameCost(charge)} وجہ: ${reason}`),
  postponed: about(
    (facts) => `کا نیا وقت: ${visit(facts)}۔ ${sameCost(facts.charge)}${facts.reason ? ` وجہ: ${facts.reason}` : ''}`,
  ),
  complaint: {
    open: (number) => `آپ کی شکایت درج ہو گئی۔ شکایت نمبر ${number} ہے۔ جواب میسج پر آئے گا۔`,
    reply: (number, answer) => `شکایت ${number} کا جواب: "${answer}"`,
    addedForYou: (number, { helpline }) => `عملے نے آپ کی بات شکایت ${number} میں لکھ دی ہے۔ ${ifNotAsked(helpline)}`,
    reopenedForYou: (number, { helpline }) =>
      `عملے نے آپ کی شکایت ${number} دوبارہ کھول دی ہے۔ ${ifNotAsked(helpline)}`,
    resolved: (number, answer, { usesApp, helpline }) =>
      `شکایت ${number} حل ہو گئی: "${usesApp ? excerpt(answer, 55) : answer}" ` +
      (usesApp
        ? `آپ اسے ${limits.reopenDays} دن تک ایپ میں دوبارہ کھول سکتے ہیں۔`
        : `حل نہیں ہوئی تو ${call(helpline)}۔`),
    closed: (number, reason) => `شکایت ${number} محکمے نے بند کر دی۔ وجہ: ${reason}`,
  },
  confirmed: about(() => 'بند ہو گئی۔ تصدیق کا شکریہ۔'),
  disputed: about(() => 'پانی نہ ملنے پر بند ہو گئی۔ آپ کی شکایت ہائیڈرنٹ کو بھیج دی گئی ہے۔'),
  confirmedForYou: about((facts) => `کی تصدیق عملے نے آپ کی طرف سے کر دی۔ ${ifNeverCame(facts)}`),
  auto: about((facts) => `ڈیلیوری کے ${limits.autoCloseHours} گھنٹے بعد بند ہو گئی۔ ${ifNeverCame(facts)}`),
  admin: about(({ reason }) => `محکمے نے بند کر دی۔ وجہ: ${reason}`),
  rejected: about(({ reason }) => `مسترد ہو گئی۔ وجہ: ${reason}`),
  cancelled: about(() => 'کینسل ہو گئی۔ آپ کو کوئی رقم نہیں دینی۔'),
  cancelledForYou: about(({ helpline }) => `عملے نے آپ کی طرف سے کینسل کر دی۔ ${ifNotAsked(helpline)}`),
});
