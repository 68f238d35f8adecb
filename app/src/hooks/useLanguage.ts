import type { Language } from '@agri/core/locales/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useTranslation } from 'react-i18next';
import { refreshAnswers } from '@/api/cache';
import { announce } from '@/context/announcements';
import { i18n, knownLanguage, LANGUAGE_KEY, showLanguage } from '@/i18n';

async function chooseLanguage(language: Language): Promise<void> {
  try {
    await showLanguage(language);
  } catch {
    // The web app fetches a language when it is first chosen.
    announce(i18n.t('common.unreachable'));
    return;
  }
  await AsyncStorage.setItem(LANGUAGE_KEY, language);
  // Answers hold sentences in the language that they were asked in.
  await refreshAnswers();
}

export function useLanguage() {
  return { language: knownLanguage(useTranslation().i18n.language), chooseLanguage };
}
