import { type CurrencyCodeRecord, data as CURRENCIES } from 'currency-codes';

import { normalizeForSearch } from '@/domain/text/normalizeForSearch';

/** Matches codes, names and countries. The code that was typed, or else `currentCode`, comes first. */
export const searchCurrencies = (query: string, currentCode: string): CurrencyCodeRecord[] => {
  const searchText = normalizeForSearch(query);
  const firstCode = searchText.toUpperCase() || currentCode;
  const matches = CURRENCIES.filter(({ code, currency, countries }) =>
    normalizeForSearch([code, currency, ...countries].join('\n')).includes(searchText),
  );

  return [
    ...matches.filter(({ code }) => code === firstCode),
    ...matches.filter(({ code }) => code !== firstCode),
  ];
};
