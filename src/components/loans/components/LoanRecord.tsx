import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Loan } from '../../../api';
import { groupDigits } from '../../../utils';
import { Card, DetailRow, Notice, SectionHeader } from '../../common';
import { useLoanFormat } from '../hooks/useLoanFormat';
import { KeyFacts } from './KeyFacts';
import { LoanTermsLink } from './LoanTermsLink';

/** The terms of an application or loan, and what the borrower declared. */
export function LoanRecord({ loan }: { loan: Loan }) {
  const { t } = useTranslation();
  const { formatFrancs } = useLoanFormat();
  const { business, sponsoredFee } = loan;
  // "Total to repay" would contradict "you owe nothing".
  const hasTerms = !['rejected', 'cancelled'].includes(loan.summary.status);
  const rows = [
    ['reference', loan.summary.reference],
    ['purpose', loan.purpose],
    ['businessName', business?.name],
    ['sector', business && t(`loans.sectors.${business.sector}`)],
    ['district', business?.district],
    ['monthlySales', business && formatFrancs(business.monthlySales)],
    ['tin', business?.tin && groupDigits(business.tin, [3])],
  ] as const;

  return (
    <>
      {/* A disbursed loan has the link above its schedule. */}
      {hasTerms && (
        <KeyFacts
          keyFacts={loan.keyFacts}
          action={
            loan.installments.length === 0 && <LoanTermsLink loan={loan} />
          }
        />
      )}
      {sponsoredFee ? (
        <Notice
          message={t('loans.detail.sponsoredFee', {
            fee: formatFrancs(sponsoredFee),
          })}
        />
      ) : null}
      <View>
        <SectionHeader title={t('loans.details.title')} />
        <Card>
          {rows.map(([name, value]) =>
            value ? (
              <DetailRow
                key={name}
                label={t(`loans.details.${name}`)}
                value={value}
              />
            ) : null
          )}
        </Card>
      </View>
    </>
  );
}
