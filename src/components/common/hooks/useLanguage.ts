import { useTranslation } from 'react-i18next';
import type { Language } from '../../../i18n';

/** Returns the displayed language, for the amount and date formatters. */
export function useLanguage(): Language {
  // `supportedLngs` restricts the resolved language to this type.
  return useTranslation().i18n.resolvedLanguage as Language;
}
