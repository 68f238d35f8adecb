import type { Language } from '@agri/core/locales/languages';
import { OVERSEAS_COUNTRIES } from '@agri/core/rules/countries';

export function countryNamer(language: Language): (code: string) => string {
  const names = new Intl.DisplayNames(language, { type: 'region' });
  return (code) => names.of(code) ?? code;
}

export function listCountries(language: Language) {
  const nameOf = countryNamer(language);
  const alphabet = new Intl.Collator(language);
  return OVERSEAS_COUNTRIES.map((code) => ({ code, name: nameOf(code) })).sort((one, other) =>
    alphabet.compare(one.name, other.name),
  );
}
