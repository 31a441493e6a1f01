import type { Slot } from '../../../../domain/booking';
import { limits } from '../../../../domain/limits';
import type { CloseReason, RequestStatus } from '../../../../domain/requestStatus';
import { fieldWords } from '../../../../domain/words';
import { onClock } from '../../format/dates';

const span = (count: number, unit: 'second' | 'minute' | 'hour' | 'day') => `${count} ${unit}${count === 1 ? '' : 's'}`;

const half = (hour: number) => (hour < 12 ? 'am' : 'pm');

export const common = {
  appName: 'Water Tanker',
  loading: 'Loading',
  retry: 'Try again',
  save: 'Save',
  cancel: 'Cancel',
  nowSays: (message: string, values: string[]) => `${message} It now says: ${values.join('; ')}`,
  dotted: (parts: string[]) => parts.join(' · '),
  crash: {
    title: 'Something went wrong',
    body: 'This screen could not be shown. What you saved is safe.',
    restart: 'Start again',
  },
  showMore: 'Show more',
  goBack: 'Go back',
  failedToLoad: 'This could not be loaded',
  units: { gallons: 'gallons', litres: 'litres' },
  km: (distance: number) => `${distance} km`,
  filters: { all: 'All', open: 'Open', closed: 'Closed', resolved: 'Resolved' },
  offline: {
    title: 'You are offline',
    noSignal: 'No connection',
    stale: 'Could not refresh',
    savedAgo: (age: string) => `Last updated ${age}.`,
    waiting: 'Trying to connect.',
    nothingSaved: 'Nothing is saved for this screen yet. It will load when the signal is back.',
    noAnswer: 'The service did not answer.',
    maybeSaved: 'The service did not answer. What you typed is kept, and it is safe to try again.',
  },
  age: {
    now: 'less than a minute ago',
    ago: (count: number, unit: 'minute' | 'hour' | 'day') =>
      count === 1 && unit === 'minute' ? 'a minute ago' : `${span(count, unit)} ago`,
    span,
  },
  discard: {
    title: 'Discard what you typed?',
    body: 'It has not been saved.',
    confirm: 'Discard',
    dismiss: 'Keep editing',
  },
  leaveUnsure: {
    title: 'Leave this screen?',
    body: 'What you typed has been sent, and may be saved even if you leave.',
    confirm: 'Leave',
    dismiss: 'Stay',
  },
  days: { today: 'Today', tomorrow: 'Tomorrow', yesterday: 'Yesterday', any: 'Any day' },
  slots: { morning: 'Morning', afternoon: 'Afternoon', evening: 'Evening' } satisfies Record<Slot, string>,
  requestStatus: {
    pending: 'Pending',
    accepted: 'Accepted',
    dispatched: 'Dispatched',
    delivered: 'Delivered',
    closed: 'Closed',
    rejected: 'Rejected',
    cancelled: 'Cancelled',
  } satisfies Record<RequestStatus, string>,
  marks: { urgent: 'Urgent', late: 'Late', noCode: 'No code' },
  closeReason: {
    confirmed: 'Confirmed as received',
    auto: `Closed automatically, ${limits.autoCloseHours} hours after delivery`,
    cancelled: 'Cancelled before dispatch',
    rejected: 'Rejected by the hydrant',
    disputed: 'Reported as not received',
    admin: 'Closed by the utility',
  } satisfies Record<CloseReason, string>,
  closedAutomatically: 'Closed automatically',
  field: fieldWords,
  dates: {
    locale: 'en-GB',
    time: (hour: number, minutes: string) => `${onClock(hour)}:${minutes} ${half(hour)}`,
    hours: (from: number, to: number) => `${onClock(from)} ${half(from)}–${onClock(to)} ${half(to)}`,
    dayAndTime: (day: string, time: string) => `${day}, ${time}`,
  },
};
