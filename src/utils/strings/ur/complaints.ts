import { fields } from '../../../../domain/fields';
import { limits } from '../../../../domain/limits';
import { ltr } from '../../../../domain/urdu';
import type { complaints as english } from '../en/complaints';

export const complaints: typeof english = {
  complaint: {
    title: 'شکایت',
    listTitle: 'شکایات',
    new: 'نئی شکایت',
    unread: 'نیا',
    tabWithNews: (count) => `نیا: ${ltr(count)}، شکایات`,
    none: 'کوئی شکایت نہیں',
    noneBody: 'ٹینکر دیر سے آئے، نہ آئے یا زیادہ پیسے مانگے جائیں تو یہاں ہائیڈرنٹ کو بتائیں۔',
    noneForStaff: 'اس ہائیڈرنٹ کی ڈیلیوری کی شکایات یہاں نظر آئیں گی۔',
    category: 'شکایت کس بارے میں ہے؟',
    chooseCategory: 'چنیں کہ شکایت کس بارے میں ہے۔',
    request: 'کون سی بکنگ؟ (ضروری نہیں)',
    noRequest: 'کوئی خاص بکنگ نہیں',
    text: 'کیا ہوا؟',
    textHint: `زیادہ سے زیادہ ${fields.complaint.max} حروف۔`,
    send: 'شکایت بھیجیں',
    // It is put into the field and stored as typed text, so it takes no isolates.
    disputeText: (number) => `بکنگ ${number} کا پانی نہیں ملا۔`,
    disputeNotice: (number) =>
      `یہ بھیجنے پر درج ہوگا کہ پانی نہیں ملا، اور بکنگ ${ltr(number)} بند ہو جائے گی۔ پھر آپ نئی بکنگ کر سکتے ہیں۔`,
    disputeUntil: (moment) => `اگر پانی نہیں ملا تو آپ ${moment} تک شکایت کر سکتے ہیں۔`,
    lateDisputeNotice: (number) =>
      `بکنگ ${ltr(number)} بند ہو چکی ہے۔ یہ بھیجنے پر درج ہوگا کہ پانی نہیں ملا، اور ہائیڈرنٹ کو اطلاع مل جائے گی۔`,
    confirmedSince: (number) =>
      `بکنگ ${ltr(number)} کا پانی ملنے کی تصدیق ہو چکی ہے۔ اب آپ جو بھیجیں گے وہ عام شکایت ہوگی، اور اس سے تصدیق نہیں بدلے گی۔`,
    cannotDispute: (number) =>
      `بکنگ ${ltr(number)} پر اب پانی نہ ملنا درج نہیں ہو سکتا۔ آپ جو بھیجیں گے وہ عام شکایت ہوگی۔`,
    sendOrdinary: 'عام شکایت کے طور پر بھیجیں',
    about: (number) => `بکنگ ${ltr(number)}`,
    reply: 'آپ کا جواب',
    sendReply: 'جواب بھیجیں',
    resolve: 'جواب دے کر حل کریں',
    reopen: 'دوبارہ کھولیں',
    replyAndReopen: 'جواب دے کر دوبارہ کھولیں',
    addAsReply: 'جواب کے طور پر بھیجیں',
    disputed: (number) => `بکنگ ${ltr(number)} پانی نہ ملنے پر بند ہو چکی ہے، اور اس کی شکایت ہائیڈرنٹ کے پاس ہے۔`,
    reopenHint: `مسئلہ باقی ہے؟ شکایت حل ہونے کے ${limits.reopenDays} دن بعد تک آپ اسے دوبارہ کھول سکتے ہیں۔`,
    closedHint: 'یہ شکایت بند ہے۔ اب اس پر جواب نہیں بھیجا جا سکتا۔',
    you: 'آپ',
    authors: { consumer: 'صارف', staff: 'ہائیڈرنٹ' },
  },
  complaintStatus: { open: 'درج', in_progress: 'کارروائی جاری', resolved: 'حل شدہ', closed: 'بند' },
  categories: {
    not_delivered: 'ٹینکر نہیں آیا',
    late: 'دیر ہوئی',
    overcharged: 'زیادہ پیسے لیے',
    driver_unreachable: 'ڈرائیور سے رابطہ نہیں',
    driver_behaviour: 'ڈرائیور کا رویہ',
    water_quality: 'پانی خراب تھا',
    other: 'کچھ اور',
  },
};
