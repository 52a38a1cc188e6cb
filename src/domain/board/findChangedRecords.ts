const subtractRecords = <T>(records: readonly T[], others: readonly T[]): T[] => {
  const otherSet = new Set(others);

  return records.filter((record) => !otherSet.has(record));
};

/** Returns the records that are in only one of the two lists, compared by identity. */
export const findChangedRecords = <T>(before: readonly T[], after: readonly T[]): T[] => {
  if (before === after) return [];

  // Skipping the common prefix and suffix leaves one record of each list after a typical edit.
  let start = 0;
  let beforeEnd = before.length;
  let afterEnd = after.length;
  while (start < beforeEnd && before[start] === after[start]) start += 1;
  while (beforeEnd > start && afterEnd > start && before[beforeEnd - 1] === after[afterEnd - 1]) {
    beforeEnd -= 1;
    afterEnd -= 1;
  }
  const oldRecords = before.slice(start, beforeEnd);
  const newRecords = after.slice(start, afterEnd);

  return [...subtractRecords(oldRecords, newRecords), ...subtractRecords(newRecords, oldRecords)];
};
