import { LANGUAGE_CODES, LANGUAGES } from '@agri/core/locales/languages';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/useLanguage';
import { Segments } from './Segments';

const OPTIONS = LANGUAGE_CODES.map((value) => ({ value, label: LANGUAGES[value].name }));

export function LanguageSwitch() {
  const { t } = useTranslation();
  const { language, chooseLanguage } = useLanguage();
  return (
    <Segments
      pill
      label={t('common.language')}
      options={OPTIONS}
      value={language}
      onChange={(next) => void chooseLanguage(next)}
    />
  );
}
