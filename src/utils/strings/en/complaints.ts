import type { ComplaintCategory, ComplaintStatus } from '../../../../domain/complaintStatus';
import { fields } from '../../../../domain/fields';
import { limits } from '../../../../domain/limits';

export const complaints = {
  complaint: {
    title: 'Complaint',
    listTitle: 'Complaints',
    new: 'New complaint',
    unread: 'New',
    // In the order in which the tab shows them, which voice control needs.
    tabWithNews: (count: string) => `New: ${count}, Complaints`,
    none: 'No complaints',
    noneBody: 'If a tanker is late, overcharges or never comes, tell the hydrant here.',
    noneForStaff: "Complaints about this hydrant's deliveries appear here.",
    category: 'What is it about?',
    chooseCategory: 'Choose what the complaint is about.',
    request: 'Which request? (optional)',
    noRequest: 'Not about one request',
    text: 'What happened?',
    textHint: `Up to ${fields.complaint.max} characters.`,
    send: 'Send complaint',
    disputeText: (number: string) => `The water for request ${number} was not received.`,
    disputeNotice: (number: string) => `Sending this closes ${number} as not received, and you can book again.`,
    disputeUntil: (moment: string) => `If the water never came, you can report it until ${moment}.`,
    lateDisputeNotice: (number: string) =>
      `${number} is already closed. Sending this records it as not received, and tells the hydrant.`,
    confirmedSince: (number: string) =>
      `${number} has been confirmed as received. What you send now is an ordinary complaint, and does not change that.`,
    cannotDispute: (number: string) =>
      `${number} cannot be reported as not received now. What you send is an ordinary complaint.`,
    sendOrdinary: 'Send as an ordinary complaint',
    about: (number: string) => `Request ${number}`,
    reply: 'Your reply',
    sendReply: 'Send reply',
    resolve: 'Reply and resolve',
    reopen: 'Reopen',
    replyAndReopen: 'Reply and reopen',
    addAsReply: 'Add as a reply',
    disputed: (number: string) => `${number} is closed as not received, and its complaint is with the hydrant.`,
    reopenHint: `Not put right? You can reopen it for ${limits.reopenDays} days after it was resolved.`,
    closedHint: 'This complaint is closed and takes no replies.',
    you: 'You',
    authors: { consumer: 'Consumer', staff: 'Hydrant' },
  },
  complaintStatus: {
    open: 'Open',
    in_progress: 'In progress',
    resolved: 'Resolved',
    closed: 'Closed',
  } satisfies Record<ComplaintStatus, string>,
  categories: {
    not_delivered: 'Not delivered',
    late: 'Late',
    overcharged: 'Overcharged',
    driver_unreachable: 'Driver unreachable',
    driver_behaviour: 'Driver behaviour',
    water_quality: 'Water quality',
    other: 'Something else',
  } satisfies Record<ComplaintCategory, string>,
};
