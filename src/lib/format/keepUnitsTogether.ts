const SPACE_BEFORE_UNIT = / (?=(cm|in|kg|lb)\b)/g;

/** For text on screen: keeps a line break from parting a number from its unit. */
export const keepUnitsTogether = (text: string): string =>
  text.replace(SPACE_BEFORE_UNIT, '\u00A0');
