type Sortable = { sortIndex: number };

export const sortRecords = <T extends Sortable>(records: readonly T[]): T[] =>
  [...records].sort((first, second) => first.sortIndex - second.sortIndex);

export const getNextSortIndex = (records: readonly Sortable[]): number =>
  records.reduce((nextIndex, record) => Math.max(nextIndex, record.sortIndex + 1), 0);

export const updateRecord = <T extends { id: string }>(
  records: readonly T[],
  id: string,
  changes: Partial<T>,
): T[] => records.map((record) => (record.id === id ? { ...record, ...changes } : record));

/** Returns `records` itself if nothing matches, so that an unchanged collection is not written. */
export const removeRecords = <T>(records: T[], isMatch: (record: T) => boolean): T[] =>
  records.some(isMatch) ? records.filter((record) => !isMatch(record)) : records;

/** Sets `sortIndex` of each record in `orderedIds` to its index there. */
export const reorderRecords = <T extends Sortable & { id: string }>(
  records: readonly T[],
  orderedIds: readonly string[],
): T[] => {
  const indexById = new Map(orderedIds.map((id, index) => [id, index]));

  return records.map((record) => {
    const sortIndex = indexById.get(record.id);

    return sortIndex === undefined ? record : { ...record, sortIndex };
  });
};
