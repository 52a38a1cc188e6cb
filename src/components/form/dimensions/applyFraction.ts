/** Replaces the decimals or the fraction of `text` with `fraction`: "8.5" and "⅝" give "8⅝". */
export const applyFraction = (text: string, fraction: string): string => {
  const [, wholePart = ''] = /^\s*(\d+)(?![\d/])/.exec(text) ?? [];

  return wholePart + fraction;
};
