// Only Urdu code imports this file, so that an English reader's browser downloads none of it.
import type { FieldWords } from './words';

/** Keeps a phone, plate, price or number in its own left-to-right order inside an Urdu sentence. */
export const ltr = (value: string | number): string => `\u2066${value}\u2069`;

/** Keeps what somebody typed, in whichever script, from reordering the sentence around it. */
export const typed = (text: string): string => `\u2068${text}\u2069`;

export const urduFieldWords: FieldWords = {
  nouns: {
    name: 'نام',
    label: 'پتے کا نام',
    address: 'پتہ',
    note: 'نوٹ',
    reason: 'وجہ',
    notice: 'اطلاع',
    complaint: 'شکایت',
    reply: 'جواب',
    place: 'جگہ کا نام',
    mobile: 'موبائل نمبر',
    plate: 'نمبر پلیٹ',
    consumerNo: 'کنزیومر نمبر',
    hydrantCode: 'کوڈ',
    currency: 'کرنسی',
    helpline: 'ہیلپ لائن',
    timeZone: 'ٹائم زون',
  },
  missing: (noun) => `${noun} لکھیں۔`,
  tooShort: (least) => `کم از کم ${ltr(least)} حروف لکھیں۔`,
  tooLong: (noun, length, most) => `${noun} مختصر کریں۔ ${ltr(length)} حروف لکھے ہیں، حد ${ltr(most)} ہے۔`,
  code: (digits) => `میسج میں آیا ہوا ${ltr(digits)} ہندسوں کا کوڈ لکھیں۔`,
  deliveryCode: (digits) => `صارف سے پوچھ کر ${ltr(digits)} ہندسوں کا کوڈ لکھیں۔`,
  totp: 'اپنی آتھینٹیکیٹر ایپ کا 6 ہندسوں کا کوڈ لکھیں۔',
  whole: 'پورا عدد لکھیں، جیسے 1300۔',
  decimal: 'عدد لکھیں، جیسے 12.5۔',
  date: `تاریخ میں پہلے سال لکھیں، جیسے ${ltr('2027-01-31')}۔`,
};
