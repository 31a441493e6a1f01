export interface Column {
  /** Its standard header, which wins over its `names`. */
  title: string;
  /** Headers that say more than the title, and win over it. */
  surerNames?: string[];
  /** Its usual headers, the surest first. Two of the same rank are rivals, between which the user chooses. */
  names: string[][];
  isRequired?: boolean;
  /** Holds digits that are no quantity, such as a phone number, which spreadsheets tend to spoil. */
  isCode?: boolean;
  /** Numbered headers, such as "Address 1" and "Address 2", are its parts. */
  hasParts?: boolean;
  /** Whether its neighbours suggest that the header at a place means something else, so that the user is asked. */
  isDoubtful?(headers: string[], place: number): boolean;
}

/** The first is the one that no two rows share. */
export type Columns<Key extends string> = Partial<Record<Key, Column>>;

export const entriesOf = <Key extends string>(columns: Columns<Key>): [Key, Column][] =>
  Object.entries(columns) as [Key, Column][];

/** Each first word before each last. */
export const each = (firsts: string[], lasts: string[]): string[] =>
  firsts.flatMap((first) => lasts.map((last) => `${first} ${last}`));

/** A header as it is compared. Case, spaces and punctuation do not count, and "Number" and "#" are "No". */
export const plainHeader = (header: string): string =>
  header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’]s\b|\bthe\b/g, '')
    .replace(/number|num(?![a-z])|#/g, 'no')
    // Windows' Arabic code page has no Urdu forms of these letters.
    .replace(/[يى]/g, 'ی')
    .replace(/ك/g, 'ک')
    .replace(/ه/g, 'ہ')
    .replace(/[^\p{L}\p{N}]/gu, '');
