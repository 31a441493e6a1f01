// Keys are made by an administrator, so English only.
import type { KeyRole } from '../../../domain/schemas/keys';

export const keysText = {
  title: 'Keys',
  one: 'Key',
  add: 'Add key',
  none: 'No keys',
  what: 'A key lets another program, such as a billing system or a phone menu, use this service under its own name.',
  nameHint: 'The program that will use it. What it does goes on record under this name.',
  role: 'Role',
  chooseRole: 'Choose what it may do.',
  roles: { agent: 'Agent', auditor: 'Auditor', tracker: 'Tracker' } satisfies Record<KeyRole, string>,
  rights: {
    agent: 'Finds any caller, and books, cancels and complains for them',
    auditor: 'Reads all that an administrator reads, and changes nothing',
    tracker: 'Reports where tankers are, and reads nothing',
  } satisfies Record<KeyRole, string>,
  added: 'Added',
  token: 'Token',
  keep: (name: string) =>
    `Copy the token of ${name} now. It is not shown again. Keep it as you would a password: it needs no code or second factor.`,
  use: 'The program sends it in each call, as "Authorization: Bearer" and the token.',
  copy: 'Copy token',
  copied: 'Copied.',
  notCopied: 'The browser would not copy it. Select the token, and copy it by hand.',
  kept: 'I have stored it',
  leaveUnkept: {
    title: 'Leave before it is stored?',
    body: 'The key is of no use without its token, which is not shown again.',
    confirm: 'Leave',
  },
  shownOnce: 'Its token was shown once. If that is lost or has leaked, remove this key and add another.',
  tokenLost: (name: string) =>
    `${name} is saved, but the answer that held its token was lost. Remove this key, and add it again.`,
  remove: 'Remove key',
  removeTitle: 'Remove this key?',
  removeBody: (name: string) => `Whatever uses ${name} stops working within seconds. This cannot be undone.`,
};
