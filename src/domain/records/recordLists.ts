type Sortable = { sortIndex: number };

export const compareSortIndex = (first: Sortable, second: Sortable): number =>
  first.sortIndex - second.sortIndex;

export const sortRecords = <T extends Sortable>(records: readonly T[]): T[] =>
  [...records].sort(compareSortIndex);

export const getNextSortIndex = (records: readonly Sortable[]): number =>
  records.reduce((nextIndex, record) => Math.max(nextIndex, record.sortIndex + 1), 0);

/** Searches from the end, where the records of open plans are. Returns -1 if `id` is absent. */
export const findRecordIndex = (records: readonly { id: string }[], id: string): number =>
  records.findLastIndex((record) => record.id === id);

/** Returns `records` itself if `id` is absent. */
export const updateRecord = <T extends { id: string }>(
  records: T[],
  id: string,
  changes: Partial<T>,
): T[] => {
  const index = findRecordIndex(records, id);
  const record = records[index];
  if (!record) return records;

  const updatedRecords = records.slice();
  updatedRecords[index] = { ...record, ...changes };

  return updatedRecords;
};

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
