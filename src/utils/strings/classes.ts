// Classes are set by an administrator, so English only.
import { count } from './staff';

const ration = (days: number): string => (days === 0 ? 'no ration' : `${count(days, 'day')} between loads`);

export const classesText = {
  title: 'Classes',
  one: 'Class',
  add: 'Add class',
  what: 'A class, such as households or hospitals, can have its own tariffs and ration. A consumer has the one that an administrator gave them, or else that of their verified row of the register, or else the default.',
  whatOfOne:
    'Every consumer is of this one class. Give it days between loads to ration water, or add a class to treat some consumers differently.',
  default: 'Default',
  code: 'Code',
  codeHint: 'A short name for files, such as shop. It never changes.',
  daysBetween: 'Days between loads',
  daysBetweenHint: 'With 3, a load on Monday allows the next on Thursday. With 0 there is no ration.',
  noRation: 'No ration',
  ration,
  line: 'In line',
  inTurn: 'In turn',
  urgent: 'Urgent',
  makeUrgent: 'Urgent: first in line, and booked past a full day',
  makeDefault: 'The default, for everyone with no other class',
  newHint: 'It pays the tariffs for all classes until you give it its own.',
  isDefault: 'This is the default, for everyone with no other class. To remove it, first make another the default.',
  isOnly: 'This holds for every consumer in the city.',
  remove: 'Remove class',
  removeTitle: 'Remove this class?',
  removeBody: (name: string) =>
    `${name} goes, with its past tariffs. That is refused while a consumer, the register, an open request or a current tariff has it.`,
  change: {
    title: 'Change this at once?',
    confirm: 'Change it now',
    everyone: 'every consumer',
    members: (name: string) => `every consumer of ${name}`,
    default: (before: string, after: string, days: number) =>
      `Everyone with no class from an administrator or the register moves from ${before} to ${after}, with its prices and ${ration(days)}.`,
    unserved: (hydrants: string[], name: string) =>
      `${name} has no tariff at ${hydrants.join(', ')}, so they could not book there.`,
    ration: (who: string, before: number, after: number) =>
      `For ${who}, the ration goes from ${before === 0 ? 'none' : ration(before)} to ${after === 0 ? 'none' : `${ration(after)}, counted from the last load that they had`}.`,
    urgent: (who: string) => `New requests of ${who} come first in line, and are booked past a full day.`,
    notUrgent: (who: string) => `New requests of ${who} wait their turn.`,
    booked: 'What is already booked keeps its day and price.',
  },
  ofConsumer: {
    change: 'Change class',
    sources: { given: 'Given by an administrator', register: 'From the register', default: 'The default' },
    notGiven: 'None given',
    notGivenDetail: 'That of their verified row of the register, or else the default',
    effects: 'Its prices and ration hold from their next booking. What they have booked keeps its price.',
  },
};
