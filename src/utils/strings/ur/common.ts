import { limits } from '../../../../domain/limits';
import { ltr, typed, urduFieldWords } from '../../../../domain/urdu';
import { onClock } from '../../format/dates';
import type { common as english } from '../en/common';

// Every sentence puts بعد, پہلے or کے لیے after a span, so one hour is گھنٹے too.
const units = { second: 'سیکنڈ', minute: 'منٹ', hour: 'گھنٹے', day: 'دن' };
const span = (count: number, unit: keyof typeof units): string => `${ltr(count)} ${units[unit]}`;

function partOfDay(hour: number): string {
  if (hour < 4 || hour >= 20) return 'رات';
  return hour < 12 ? 'صبح' : hour < 17 ? 'دوپہر' : 'شام';
}

export const common: typeof english = {
  appName: 'واٹر ٹینکر',
  loading: 'لوڈ ہو رہا ہے',
  retry: 'دوبارہ کوشش کریں',
  save: 'محفوظ کریں',
  cancel: 'رہنے دیں',
  nowSays: (message, values) => `${message} اب یہ لکھا ہے: ${values.map(typed).join('؛ ')}`,
  dotted: (parts) => `\u200f${parts.map(typed).join(' · ')}`,
  crash: {
    title: 'کچھ گڑبڑ ہو گئی',
    body: 'یہ اسکرین نہیں کھل سکی۔ آپ نے جو محفوظ کیا تھا وہ موجود ہے۔',
    restart: 'دوبارہ شروع کریں',
  },
  showMore: 'مزید دیکھیں',
  goBack: 'واپس جائیں',
  failedToLoad: 'یہ لوڈ نہیں ہو سکا',
  units: { gallons: 'گیلن', litres: 'لیٹر' },
  km: (distance) => `${ltr(distance)} کلومیٹر`,
  filters: { all: 'سب', open: 'جاری', closed: 'بند', resolved: 'حل شدہ' },
  offline: {
    title: 'آپ آف لائن ہیں',
    noSignal: 'انٹرنیٹ نہیں ہے',
    stale: 'تازہ معلومات نہیں مل سکیں',
    savedAgo: (age) => `یہ معلومات ${age} کی ہیں۔`,
    waiting: 'رابطے کی کوشش جاری ہے۔',
    nothingSaved: 'اس اسکرین کی معلومات ابھی محفوظ نہیں ہیں۔ سگنل آنے پر لوڈ ہو جائیں گی۔',
    noAnswer: 'سروس سے جواب نہیں آیا۔',
    maybeSaved: 'سروس سے جواب نہیں آیا۔ آپ کا لکھا ہوا موجود ہے، بے فکر ہو کر دوبارہ کوشش کریں۔',
  },
  age: {
    now: 'چند سیکنڈ پہلے',
    ago: (count, unit) => `${span(count, unit)} پہلے`,
    span,
  },
  discard: {
    title: 'جو لکھا ہے اسے مٹا دیں؟',
    body: 'یہ ابھی محفوظ نہیں ہوا۔',
    confirm: 'مٹا دیں',
    dismiss: 'لکھتے رہیں',
  },
  leaveUnsure: {
    title: 'یہ اسکرین چھوڑ دیں؟',
    body: 'آپ کا لکھا ہوا بھیجا جا چکا ہے۔ ہو سکتا ہے آپ کے جانے کے بعد بھی محفوظ ہو جائے۔',
    confirm: 'چھوڑ دیں',
    dismiss: 'یہیں رہیں',
  },
  days: { today: 'آج', tomorrow: 'کل', yesterday: 'گزشتہ کل', any: 'کوئی بھی دن' },
  slots: { morning: 'صبح', afternoon: 'دوپہر', evening: 'شام' },
  requestStatus: {
    pending: 'انتظار میں',
    accepted: 'منظور',
    dispatched: 'روانہ',
    delivered: 'پہنچ گیا',
    closed: 'بند',
    rejected: 'مسترد',
    cancelled: 'کینسل',
  },
  marks: { urgent: 'ایمرجنسی', late: 'لیٹ', noCode: 'کوڈ کے بغیر' },
  closeReason: {
    confirmed: 'پانی ملنے کی تصدیق ہو گئی',
    auto: `ڈیلیوری کے ${limits.autoCloseHours} گھنٹے بعد خود بند ہو گئی`,
    cancelled: 'ٹینکر نکلنے سے پہلے کینسل ہوئی',
    rejected: 'ہائیڈرنٹ نے مسترد کر دی',
    disputed: 'پانی نہ ملنے کی شکایت ہوئی',
    admin: 'محکمے نے بند کر دی',
  },
  closedAutomatically: 'خود بند ہو گئی',
  field: urduFieldWords,
  dates: {
    // Not ur-IN, which writes Urdu digits.
    locale: 'ur-PK',
    time: (hour, minutes) => `${partOfDay(hour)} ${ltr(`${onClock(hour)}:${minutes}`)} بجے`,
    hours: (from, to) => `${partOfDay(from)} ${onClock(from)} سے ${onClock(to)} بجے`,
    dayAndTime: (day, time) => `${day}، ${time}`,
  },
};
