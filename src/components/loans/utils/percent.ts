import type { Language } from '../../../i18n';

/** Formats 4005 basis points as `40.05%`, or `40,05 %` in French. */
export function formatPercent(basisPoints: number, language: Language): string {
  const percent = String(basisPoints / 100);
  return language === 'fr'
    ? `${percent.replace('.', ',')}\u00a0%`
    : `${percent}%`;
}
