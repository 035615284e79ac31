import { useTranslation } from 'react-i18next';
import type { LoanKeyFacts } from '../../../api';
import { useLoanFormat } from './useLoanFormat';

const UNKNOWN_VALUE = '—';

/** The key facts in display order. Without them, each row has a placeholder. */
export function useKeyFactRows(keyFacts: LoanKeyFacts | undefined) {
  const { t } = useTranslation();
  const { formatFrancs, formatRate, formatTerm } = useLoanFormat();

  function createRow(
    name: keyof LoanKeyFacts,
    format: (value: number) => string = formatFrancs
  ) {
    const value = keyFacts ? format(keyFacts[name]) : UNKNOWN_VALUE;
    return { name, label: t(`loans.keyFacts.rows.${name}`), value };
  }

  const hasEqualInstallments =
    keyFacts?.lastInstallmentAmount === keyFacts?.installmentAmount;
  return [
    createRow('receivedAmount'),
    createRow('totalAmount'),
    createRow('installmentAmount'),
    ...(hasEqualInstallments ? [] : [createRow('lastInstallmentAmount')]),
    createRow('aprBasisPoints', formatRate),
    createRow('amount'),
    createRow('termMonths', formatTerm),
    createRow('fee'),
    createRow('totalInterest'),
    createRow('monthlyRateBasisPoints', formatRate),
  ];
}
