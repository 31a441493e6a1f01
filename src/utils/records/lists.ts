/** The list with this item in place of the one that has its id, or else at the end. */
export function upsertById<T extends { id: string }>(list: T[], item: T): T[] {
  return list.some(({ id }) => id === item.id) ? list.map((old) => (old.id === item.id ? item : old)) : [...list, item];
}

/** The item that is wanted, or the first where that one is not on offer. */
export function wantedOrFirst<T>(list: readonly T[] | undefined, isWanted: (item: T) => boolean): T | undefined {
  return list?.find(isWanted) ?? list?.[0];
}

/** The fields whose values differ from the saved record's. */
export function changedFields(saved: object, fields: object): object {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(saved[name as keyof object]) !== JSON.stringify(value),
    ),
  );
}
