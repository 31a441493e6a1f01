import { groupThousands } from '../../../domain/numbers';
import type { AuditEntry } from '../../../domain/schemas/admin';
import type { ConsumerClass } from '../../../domain/schemas/city';
import type { Strings } from '../strings';
import { admin } from '../strings/admin';
import { audit } from '../strings/audit';
import { keysText } from '../strings/keys';
import { staffText } from '../strings/staff';
import { describeRules } from './classes';
import { formatDate } from './dates';

/** `timeZone` as "Time zone". */
const inWords = (name: string): string => {
  const words = name.replace(/Id(s?)$/, '$1').replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
};

const dateFields = ['from', 'to', 'preferredDate', 'until'];

/** Staff do these only on a caller's word. */
const callersActions = ['cancel', 'confirm', 'dispute', 'correct', 'reopen'];

/** What it means that a field is empty, where that is not just "none". */
const whenEmpty: Record<string, string> = {
  anyway: audit.no,
  urgent: audit.no,
  hydrantId: admin.allHydrants,
  until: admin.suspension.untilLifted,
};

/** The city's list, whose first is the default. */
const describeClasses = (classes: ConsumerClass[]): string =>
  classes
    .map((one, index) => `${one.name} (${index === 0 ? `${audit.default}, ` : ''}${describeRules(one)})`)
    .join(', ');

/** An entry names a class by its code. */
export const withClassNames = (entry: AuditEntry, classes: ConsumerClass[]): AuditEntry => ({
  ...entry,
  names: { ...Object.fromEntries(classes.map(({ code, name }) => [code, name])), ...entry.names },
});

/** The words for a field's values, where it holds codes or ids. */
function wordsFor(strings: Strings, { kind, names }: AuditEntry, field: string): Record<string, string> | undefined {
  const byField: Record<string, Record<string, string>> = {
    status: kind === 'complaint' ? strings.complaintStatus : strings.requestStatus,
    slot: strings.slots,
    ruling: strings.rulings,
    language: staffText.desk.languages,
    languages: staffText.desk.languages,
    role: kind === 'key' ? keysText.roles : admin.staff.roles,
    class: names,
    link: audit.links,
    hydrantId: names,
    zoneIds: names,
    driverId: names,
  };
  return byField[field];
}

function shown(strings: Strings, entry: AuditEntry, field: string, value: unknown): string {
  if (value === null || value === undefined || value === '') return whenEmpty[field] ?? audit.nothing;
  if (field === 'classes') return describeClasses(value as ConsumerClass[]);
  if (typeof value === 'boolean') return value ? audit.yes : audit.no;
  if (Array.isArray(value)) return value.map((one) => shown(strings, entry, field, one)).join(', ') || audit.nothing;
  if (typeof value === 'object')
    return Object.entries(value)
      .map((pair) => pair.join(' '))
      .join(', ');
  if (field === 'amount') return groupThousands(Number(value));
  if (dateFields.includes(field)) return formatDate(strings, String(value));
  return wordsFor(strings, entry, field)?.[String(value)] ?? String(value);
}

export function describeEntry({ action: recorded, kind, label, before }: AuditEntry): string {
  const action = recorded === 'refuse' && before?.link === 'verified' ? 'unlink' : recorded;
  const deed = `${audit.actions[action] ?? inWords(action)} ${audit.kinds[kind].word} ${label}`;
  return callersActions.includes(action) ? audit.forCaller(deed) : deed;
}

/** Each field that an entry speaks of. One that was added has no `before`, and one that was removed no `after`. */
export function fieldChanges(strings: Strings, entry: AuditEntry): { name: string; before?: string; after?: string }[] {
  const { before, after } = entry;
  return Object.keys({ ...before, ...after }).map((field) => ({
    name: audit.fields[field] ?? inWords(field),
    before: before ? shown(strings, entry, field, before[field]) : undefined,
    after: after ? shown(strings, entry, field, after[field]) : undefined,
  }));
}

/** An edit, a suspension, a move or a reversal in a line. What was added or removed is too long for one. */
export function summariseEdit(strings: Strings, entry: AuditEntry): string {
  const isEdit = entry.before !== null && entry.after !== null;
  if (!isEdit && !['suspend', 'moveWaitlist', 'reverse'].includes(entry.action)) return '';
  return fieldChanges(strings, entry)
    .map(({ name, before, after }) =>
      !isEdit || before === audit.nothing || before === audit.no
        ? `${name}: ${after}`
        : `${name}: ${before} → ${after}`,
    )
    .join('; ');
}
