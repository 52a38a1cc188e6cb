export const isShallowEqual = <T>(first: readonly T[], second: readonly T[]): boolean =>
  first.length === second.length && first.every((value, index) => value === second[index]);
