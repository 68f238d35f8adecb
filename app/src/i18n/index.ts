import 'intl-pluralrules';
import type { strings } from '@agri/core/locales/en/app';
import { addFormats } from '@agri/core/locales/formats';
import { type Language, LANGUAGE_CODES, LANGUAGES } from '@agri/core/locales/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { declareLanguage } from '@/device/page';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof strings };
  }
}

export const LANGUAGE_KEY = 'language';

export const i18n = createInstance();
void i18n
  .use(initReactI18next)
  .init({ resources: {}, fallbackLng: false, initAsync: false, interpolation: { escapeValue: false } });
addFormats(i18n);

export function knownLanguage(code: string | null): Language {
  return LANGUAGE_CODES.find((known) => known === code) ?? 'en';
}

export async function showLanguage(language: Language): Promise<void> {
  i18n.addResourceBundle(language, 'translation', (await LANGUAGES[language].app()).strings);
  await i18n.changeLanguage(language);
  declareLanguage(language);
}

export async function restoreLanguage(): Promise<void> {
  await showLanguage(knownLanguage(await AsyncStorage.getItem(LANGUAGE_KEY)));
}
