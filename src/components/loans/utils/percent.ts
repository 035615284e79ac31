import type { Language } from '../../../i18n';
import { formatDecimal } from '../../../utils';

/** Formats 4005 basis points as `40.05%`, or `40,05 %` in French. */
export function formatPercent(basisPoints: number, language: Language): string {
  const percent = formatDecimal(String(basisPoints / 100), language);
  return language === 'fr' ? `${percent}\u00a0%` : `${percent}%`;
}
