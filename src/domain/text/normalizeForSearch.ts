import deburr from 'lodash.deburr';

/**
 * Removes case and accents, so that "Crème" and "creme" compare equal. Greek ς and σ are the same
 * letter, in final and in other positions.
 */
export const normalizeForSearch = (text: string): string =>
  deburr(text.normalize('NFKD')).toLowerCase().replaceAll('ς', 'σ').trim();
