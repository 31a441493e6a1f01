/** A page of a list: which records it holds, and in what order. The records themselves are kept apart. */
export interface ListPage {
  entries: { id: string; rank: number }[];
  nextCursor: string | null;
  /** The highest rank that belongs on this page. Null on a list's last page. */
  lastRank: number | null;
}

/** The pages after these records changed, given those of them that the list holds now. Pages not loaded stay so. */
export function withChanges(pages: ListPage[], changed: string[], held: ListPage['entries']): ListPage[] {
  const pageFor = (rank: number) => pages.find(({ lastRank }) => lastRank === null || rank <= lastRank);
  return pages.map((page) => ({
    ...page,
    entries: [
      ...page.entries.filter(({ id }) => !changed.includes(id)),
      ...held.filter(({ rank }) => pageFor(rank) === page),
    ].sort((a, b) => a.rank - b.rank),
  }));
}
