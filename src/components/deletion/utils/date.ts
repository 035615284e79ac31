import type { Language } from '../../../i18n';
import { formatDate, preventLineBreaks } from '../../../utils';

/** Formats a date that stays on one line inside a sentence. */
export function formatUnbrokenDate(instant: string, language: Language) {
  return preventLineBreaks(formatDate(instant, language));
}
