export const insertAt = <T>(values: readonly T[], index: number, value: T): T[] => [
  ...values.slice(0, index),
  value,
  ...values.slice(index),
];
