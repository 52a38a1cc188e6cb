import deburr from 'lodash.deburr';

/** Removes case and accents, so that "Crème" and "creme" compare equal. */
export const normalizeForSearch = (text: string): string =>
  deburr(text.normalize('NFD')).toLowerCase().trim();
