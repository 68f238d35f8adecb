import { type Formats, formatsOf } from '@agri/core/locales/formats';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Writes rupees, dates and names in the language shown. */
export function useFormats(): Formats {
  const { i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(() => formatsOf(i18n, language), [i18n, language]);
}
