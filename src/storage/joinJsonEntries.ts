export type JsonEntry = readonly [key: string, json: string];

/** Builds a JSON object from values that are already serialized, without serializing them again. */
export const joinJsonEntries = (entries: readonly JsonEntry[]): string =>
  `{${entries.map(([key, json]) => `${JSON.stringify(key)}:${json}`).join(',')}}`;
