import type { AuditEntry } from '../../../domain/schemas/admin';
import type { Strings } from '../strings';
import { admin } from '../strings/admin';
import { audit } from '../strings/audit';
import { staffText } from '../strings/staff';
import { formatDate } from './dates';

/** `timeZone` as "Time zone". */
const inWords = (name: string): string => {
  const words = name.replace(/Id(s?)$/, '$1').replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
};

const dateFields = ['from', 'to', 'preferredDate'];

/** The words for a field's values, where it holds codes or ids. */
function wordsFor(strings: Strings, { kind, names }: AuditEntry, field: string): Record<string, string> | undefined {
  const byField: Record<string, Record<string, string>> = {
    status: kind === 'complaint' ? strings.complaintStatus : strings.requestStatus,
    slot: strings.slots,
    language: staffText.desk.languages,
    languages: staffText.desk.languages,
    role: admin.staff.roles,
    link: audit.links,
    hydrantId: names,
    zoneIds: names,
    driverId: names,
  };
  return byField[field];
}

function shown(strings: Strings, entry: AuditEntry, field: string, value: unknown): string {
  if (value === null || value === undefined || value === '') {
    if (field === 'anyway') return audit.no;
    return field === 'hydrantId' ? admin.allHydrants : audit.nothing;
  }
  if (typeof value === 'boolean') return value ? audit.yes : audit.no;
  if (Array.isArray(value)) return value.map((one) => shown(strings, entry, field, one)).join(', ') || audit.nothing;
  if (typeof value === 'object')
    return Object.entries(value)
      .map((pair) => pair.join(' '))
      .join(', ');
  if (dateFields.includes(field)) return formatDate(strings, String(value));
  return wordsFor(strings, entry, field)?.[String(value)] ?? String(value);
}

export function describeEntry({ action: recorded, kind, label, before }: AuditEntry): string {
  const action = recorded === 'refuse' && before?.link === 'verified' ? 'unlink' : recorded;
  return `${audit.actions[action] ?? inWords(action)} ${audit.kinds[kind].word} ${label}`;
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

/** An edit in a line. What was added or removed is too long for one. */
export function summariseEdit(strings: Strings, entry: AuditEntry): string {
  if (!entry.before || !entry.after) return '';
  return fieldChanges(strings, entry)
    .map(({ name, before, after }) =>
      before === audit.nothing || before === audit.no ? `${name}: ${after}` : `${name}: ${before} → ${after}`,
    )
    .join('; ');
}
