/** An input stops at `maxLength`, which also cuts pasted text, so reaching it is reported. */
export const getLengthHint = (text: string, maxLength: number): string | undefined =>
  text.length >= maxLength ? `Limit of ${maxLength} characters reached` : undefined;
