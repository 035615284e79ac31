import { useTranslation } from 'react-i18next';
import type { Loan } from '../../../api';
import { selectUser, useAppSelector } from '../../../store';
import { formatDate } from '../../../utils';
import { type PdfBlock, type PdfDescription, PdfLink } from '../../documents';
import { useKeyFactRows } from '../hooks/useKeyFactRows';
import { useLoanFormat } from '../hooks/useLoanFormat';

/** Shares the loan's key facts and schedule as a PDF. */
export function LoanTermsLink({ loan }: { loan: Loan }) {
  const { t } = useTranslation();
  const { language, formatFrancs } = useLoanFormat();
  const keyFactRows = useKeyFactRows(loan.keyFacts);
  const borrowerName = useAppSelector(selectUser)?.fullName ?? '';
  const { summary, installments, sponsoredFee } = loan;

  function describeSchedule(): PdfBlock {
    const amountNames = ['principal', 'interest', 'amount'] as const;
    if (installments.length === 0) {
      return { type: 'paragraph', text: t('documents.loan.noSchedule') };
    }
    return {
      type: 'table',
      columns: [
        { label: '#', weight: 1 },
        { label: t('documents.loan.dueDate'), weight: 5 },
        ...amountNames.map((name) => ({
          label: t(`documents.loan.${name}`),
          weight: 5,
          align: 'right' as const,
        })),
      ],
      rowCount: installments.length,
      getRow: (index) => [
        String(installments[index].number),
        formatDate(installments[index].dueDate, language),
        ...amountNames.map((name) => formatFrancs(installments[index][name])),
      ],
    };
  }

  function describePdf(): PdfDescription {
    const notes = [
      t('loans.keyFacts.note'),
      sponsoredFee &&
        t('loans.detail.sponsoredFee', { fee: formatFrancs(sponsoredFee) }),
    ];
    const rows = [
      { label: t('documents.loan.borrower'), value: borrowerName },
      { label: t('loans.details.purpose'), value: loan.purpose },
      {
        label: t('loans.timeline.submitted'),
        value: formatDate(summary.createdAt, language),
      },
      {
        label: t('documents.status'),
        value: t(`loans.status.${summary.status}`),
      },
    ];
    return {
      fileName: `agaseke-${t('documents.loan.fileName')}-${summary.reference}.pdf`,
      title: t('documents.loan.title'),
      subtitle: summary.reference,
      blocks: [
        { type: 'heading', text: summary.productName[language] },
        { type: 'details', rows },
        { type: 'heading', text: t('loans.keyFacts.title') },
        { type: 'details', rows: keyFactRows },
        { type: 'paragraph', text: notes.filter(Boolean).join(' ') },
        { type: 'heading', text: t('loans.schedule.title') },
        describeSchedule(),
      ],
    };
  }

  return (
    <PdfLink label={t('documents.loan.title')} describePdf={describePdf} />
  );
}
