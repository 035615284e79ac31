import type { Language } from '../../../i18n';
import { formatDate } from '../../../utils';

/** Formats a date that stays on one line inside a sentence. */
export function formatUnbrokenDate(instant: string, language: Language) {
  return formatDate(instant, language).replaceAll(' ', '\u00a0');
}
