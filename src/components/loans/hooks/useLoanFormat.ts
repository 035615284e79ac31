import { useTranslation } from 'react-i18next';
import type { LoanDue } from '../../../api';
import {
  formatAmount,
  formatDayAndMonth,
  preventLineBreaks,
} from '../../../utils';
import { useHasLargeText, useLanguage } from '../../common';
import { formatPercent } from '../utils/percent';

/** Formatters in the current language. */
export function useLoanFormat() {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasLargeText = useHasLargeText();

  function formatDay(day: string) {
    const text = formatDayAndMonth(day, language);
    // With large text, a whole date can be wider than its line.
    return hasLargeText ? text : preventLineBreaks(text);
  }

  return {
    language,
    formatDay,
    formatFrancs: (amount: number) => formatAmount(amount, language),
    formatRate: (basisPoints: number) => formatPercent(basisPoints, language),
    formatTerm: (count: number) => t('loans.months', { count }),
    // A date, unlike "tomorrow", stays true in a cached response.
    formatDue: ({ isLate, dueDate }: LoanDue) =>
      t(isLate ? 'loans.due.lateSince' : 'loans.due.dueOn', {
        date: formatDay(dueDate),
      }),
  };
}
