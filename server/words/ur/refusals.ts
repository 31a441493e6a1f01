import { limits } from '../../../domain/limits';
import { groupThousands } from '../../../domain/numbers';
import { ltr, typed } from '../../../domain/urdu';
import type { refusals as english } from '../en/refusals';
import { dayName, slots, visit } from './texts';

const countryNames = new Intl.DisplayNames('ur', { type: 'region' });
const units = { gallons: 'گیلن', litres: 'لیٹر', hour: 'گھنٹے', minute: 'منٹ', second: 'سیکنڈ' };
const statuses = {
  pending: 'انتظار میں ہے',
  accepted: 'منظور ہو چکی ہے',
  dispatched: 'کا ٹینکر روانہ ہو چکا ہے',
  delivered: 'کی ڈیلیوری درج ہو چکی ہے',
  closed: 'بند ہو چکی ہے',
  rejected: 'مسترد ہو چکی ہے',
  cancelled: 'کینسل ہو چکی ہے',
  ruled: 'کا فیصلہ ہو چکا ہے',
  moved: 'تبدیل ہو چکی ہے',
  open: 'کھلی ہوئی ہے',
  in_progress: 'پر کارروائی جاری ہے',
  resolved: 'حل ہو چکی ہے',
};
const triesLeft = (left: number): string => `آپ ${ltr(left)} بار اور کوشش کر سکتے ہیں۔`;

export const refusals: typeof english = {
  things: {
    page: 'صفحہ',
    consumer: 'صارف',
    claim: 'دعویٰ',
    trip: 'ٹرپ',
    address: 'پتہ',
    quote: 'قیمت',
    request: 'بکنگ',
    complaint: 'شکایت',
    tanker: 'ٹینکر',
    driver: 'ڈرائیور',
    hydrant: 'ہائیڈرنٹ',
    zone: 'زون',
    tariff: 'ریٹ',
    closure: 'بندش',
    staffMember: 'ملازم',
    entry: 'ویٹنگ لسٹ میں نام',
    key: 'کلید',
    handIn: 'جمع کرائی گئی رقم',
    flag: 'نشان',
  },
  // Texts use it too, so it takes no isolates.
  size: (size, unit) => `${groupThousands(size)} ${units[unit]}`,
  notFound: (thing) => `یہ ${thing} موجود نہیں ہے۔`,
  signInAgain: 'دوبارہ لاگ اِن کریں۔',
  registerFirst: 'پہلے رجسٹر کریں۔',
  chooseFirst: 'پہلے اپنا کنزیومر نمبر لکھیں۔',
  forbidden: 'آپ کے اکاؤنٹ سے یہ کام نہیں ہو سکتا۔',
  unavailable: 'سروس ابھی دستیاب نہیں۔ تھوڑی دیر بعد دوبارہ کوشش کریں۔',
  readOnly: 'ڈیٹا بیس میں ابھی کچھ محفوظ نہیں ہو سکتا۔',
  internal: 'ہماری طرف کچھ گڑبڑ ہو گئی۔ دوبارہ کوشش کریں۔',
  tryAgainIn: (cause, number, unit) => `${cause} ${ltr(number)} ${units[unit]} بعد دوبارہ کوشش کریں۔`,
  tooManySearches: 'بہت زیادہ بار تلاش کی گئی ہے۔',
  tooManyWaits: 'اس اکاؤنٹ کی بہت سی ونڈوز کھلی ہوئی ہیں۔',
  tooManyQuotes: 'بہت زیادہ بار قیمت دیکھی گئی ہے۔',

  input: {
    tooLarge: (bytes) =>
      `یہ بہت لمبا ہے۔ حد ${bytes < 2 ** 20 ? `${ltr(bytes / 1024)} کلو بائٹ` : `${ltr(bytes / 2 ** 20)} میگا بائٹ`} ہے۔`,
    notJson: `ڈیٹا ${ltr('application/json')} کی شکل میں بھیجیں۔`,
    unreadable: 'بھیجی گئی معلومات پڑھی نہیں جا سکیں۔',
    body: 'ڈیٹا',
    missing: (field) => `${typed(field)} موجود نہیں ہے۔`,
    wrongType: (field, type) => `${typed(field)} کی قسم ${ltr(type)} ہونی چاہیے۔`,
    notAmong: (field, values) => `${typed(field)} کے لیے ان میں سے ایک چنیں: ${ltr(values)}۔`,
    invalid: (field) => `${typed(field)} درست نہیں ہے۔`,
    notMobile: (country) => `یہ ${countryNames.of(country)} کا موبائل نمبر نہیں ہے۔ نمبر دوبارہ دیکھ لیں۔`,
  },

  write: {
    changed: (what) => `کسی اور نے ابھی ${typed(what)} میں تبدیلی کی ہے۔ اسے دیکھ کر دوبارہ کوشش کریں۔`,
    thisAddress: 'اس پتے',
    yourProfile: 'آپ کی پروفائل',
    savedEarlier: (saved) =>
      `آپ نے پہلے جو بھیجا تھا وہ محفوظ ہو چکا ہے: ${typed(saved)}۔ اس کے بعد کی تبدیلی ابھی محفوظ نہیں ہوئی۔`,
    notNow: (number, status) => `${ltr(number)} ${statuses[status]}، اس لیے ابھی یہ نہیں ہو سکتا۔`,
    doneAlready: (number, status, saved) =>
      `بکنگ ${ltr(number)} ${statuses[status]} (${saved})۔ آپ کا لکھا ہوا محفوظ نہیں ہوا۔`,
    theReason: (reason) => `وجہ: ${typed(reason)}`,
    theComplaint: (text) => `شکایت: ${typed(text)}`,
    theEntry: (slot) => `ویٹنگ لسٹ میں نام، ${slots[slot]} کے لیے`,
    theBooking: (number, date, slot) => `بکنگ ${ltr(number)}، ${visit({ date, slot })}`,
  },

  signIn: {
    locked: 'کئی بار غلط کوڈ لکھا گیا۔',
    tooManyCodes: 'بہت زیادہ کوڈ منگوائے گئے ہیں۔',
    justSent: 'کوڈ منگوائے ابھی ایک منٹ نہیں ہوا۔',
    justFailed: 'پچھلا کوڈ بھیجا نہیں جا سکا۔',
    notSent: 'کوڈ بھیجا نہیں جا سکا۔ تھوڑی دیر بعد دوبارہ کوشش کریں۔',
    slow: 'میسج ابھی دیر سے پہنچ رہے ہیں۔ کوڈ آ گیا تو چل جائے گا۔',
    expired: 'اس کوڈ کا وقت ختم ہو گیا ہے، یا یہ استعمال ہو چکا ہے۔ نیا کوڈ منگوائیں۔',
    wrong: (left) => `یہ کوڈ غلط ہے۔ ${triesLeft(left)}`,
    registered: 'یہ موبائل نمبر پہلے سے رجسٹرڈ ہے۔',
    wrongNumber: (left) => `یہ کنزیومر نمبر اس موبائل کا نہیں ہے۔ ${triesLeft(left)}`,
    switched: 'یہاں اب دوسرا کنکشن کھلا ہوا ہے۔',
    lastNumber: 'یہ نمبر بھی غلط ہے، اور یہ آخری کوشش تھی۔ کل دوبارہ کوشش کریں، یا ہیلپ لائن پر کال کریں۔',
    numbersLocked: 'کئی بار غلط کنزیومر نمبر لکھا گیا۔',
  },

  account: {
    mobileByAdmin: 'آپ کا موبائل نمبر صرف محکمہ بدل سکتا ہے۔',
    numberVerified: 'اس نمبر کی تصدیق ہو چکی ہے، اس لیے اسے صرف محکمہ بدل سکتا ہے۔',
    requestOpen: (number) => `بکنگ ${ltr(number)} ابھی جاری ہے۔ اس کے بند ہونے پر اکاؤنٹ ڈیلیٹ ہو سکتا ہے۔`,
  },

  address: {
    limit: `آپ زیادہ سے زیادہ ${limits.addresses} پتے رکھ سکتے ہیں۔ پہلے کوئی ایک ڈیلیٹ کریں۔`,
    last: 'آپ کا یہی ایک پتہ ہے۔ اسے ڈیلیٹ کرنے سے پہلے دوسرا پتہ شامل کریں۔',
  },

  booking: {
    notServed: 'اس علاقے میں سروس نہیں ہے',
    paused: 'اس علاقے میں ڈیلیوری فی الحال بند ہے۔',
    closed: (hydrant, notice) => `${typed(hydrant)} اس دن بند ہے: ${typed(notice)}`,
    sizeNotOffered: (hydrant, size) => `${typed(hydrant)} پر ${size} کا ٹینکر دستیاب نہیں۔`,
    tooFar: (km, hydrant, most) =>
      `یہ پتہ ${typed(hydrant)} سے ${ltr(km)} کلومیٹر دور ہے۔ وہاں سے ٹینکر صرف ${ltr(most)} کلومیٹر تک جاتا ہے۔`,
    quoteExpired: 'یہ قیمت پرانی ہو گئی ہے۔ نئی قیمت دیکھ کر بک کریں۔',
    slotEnded: 'یہ وقت گزر چکا ہے۔ بعد کا کوئی وقت چنیں۔',
    tooFarAhead: `آج سے اگلے ${limits.daysAhead} دن تک کی کوئی تاریخ چنیں۔`,
    alreadyOpen: 'آپ کی ایک بکنگ پہلے سے جاری ہے۔',
    limit: `آپ ایک دن میں ${limits.bookingsPerDay} بار بکنگ کر سکتے ہیں۔ کل دوبارہ کوشش کریں۔`,
    full: (hydrant) => `${typed(hydrant)} پر اس دن کی بکنگ فل ہے۔ کوئی اور دن چنیں۔`,
    tooSoon: (nextDate) => `پانی کی راشن بندی ہے۔ اگلا ٹینکر ${dayName(nextDate)} یا اس کے بعد کے لیے بک ہو سکتا ہے۔`,
    suspended: (reason, until) =>
      `اس اکاؤنٹ پر بکنگ ${until ? `${dayName(until)} تک ` : ''}بند ہے۔ ` +
      (reason ? `وجہ: ${typed(reason)}` : 'یہ پابندی ایک ختم کیے گئے اکاؤنٹ سے چلی آ رہی ہے۔'),
    hasRoom: 'ایک دن خالی ہے، انتظار کی ضرورت نہیں۔ وہ دن بک کر لیں۔',
    alreadyWaiting: 'آپ کا نام پہلے سے ویٹنگ لسٹ میں ہے۔',
    justBooked: (number) => `لسٹ سے ابھی آپ کی بکنگ ${ltr(number)} ہو گئی ہے۔ اسے کینسل کیا جا سکتا ہے۔`,
    correctionLimit: `ایک بکنگ ${limits.corrections} بار درست کی جا سکتی ہے۔ مزید کے لیے ہیلپ لائن پر کال کریں۔`,
  },

  trip: {
    noTriesLeft:
      'کئی بار غلط کوڈ لکھا گیا، اس لیے اس ٹرپ پر اب کوئی کوڈ نہیں چلے گا۔ ہائیڈرنٹ کوڈ کے بغیر ڈیلیوری درج کر سکتا ہے۔',
    noCode: 'کوڈ کے بغیر',
  },

  complaint: {
    limit: `آپ ایک دن میں ${limits.complaintsPerDay} شکایات کر سکتے ہیں۔ انہی میں سے کسی پر جواب لکھیں، یا کل کوشش کریں۔`,
    replyLimit: `ایک شکایت پر آپ ${limits.replies} بار جواب دے سکتے ہیں۔ نئی شکایت درج کریں۔`,
  },
};
