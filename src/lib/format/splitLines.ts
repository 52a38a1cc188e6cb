const LINE_BREAK = /[\n\v\f\r\u0085\u2028\u2029]/;

/** Returns the lines of `text` that are not blank, trimmed. */
export const splitLines = (text: string): string[] =>
  text
    .split(LINE_BREAK)
    .map((line) => line.trim())
    .filter((line) => line !== '');
