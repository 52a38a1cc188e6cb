/** Orders by UTF-16 code units, which puts the latest UTC timestamp first. */
export const compareDescending = (first: string, second: string): number => {
  if (first === second) return 0;

  return first < second ? 1 : -1;
};
