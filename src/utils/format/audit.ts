import type { AuditEntry } from '../../../domain/schemas/admin';
import { admin } from '../strings/admin';

/** `dailyCapacity` as "Daily capacity". */
const inWords = (name: string): string => {
  const words = name.replace(/Id(s?)$/, '$1').replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
};

function shown(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (typeof value !== 'object') return String(value ?? '') || 'none';
  const parts = Array.isArray(value) ? value : Object.entries(value ?? {}).map((pair) => pair.join(' '));
  return parts.join(', ') || 'none';
}

export function describeEntry({ action: recorded, kind, label, before }: AuditEntry): string {
  const { actions, kinds } = admin.audit;
  const action = recorded === 'refuse' && before?.link === 'verified' ? 'unlink' : recorded;
  return `${actions[action] ?? inWords(action)} ${kinds[kind]} ${label}`;
}

/** Each field that an entry speaks of. One that was added has no `before`, and one that was removed no `after`. */
export function fieldChanges({ before, after }: AuditEntry): { name: string; before?: string; after?: string }[] {
  return Object.keys({ ...before, ...after }).map((name) => ({
    name: inWords(name),
    before: before ? shown(before[name]) : undefined,
    after: after ? shown(after[name]) : undefined,
  }));
}
