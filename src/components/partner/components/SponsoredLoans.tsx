import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SponsoredLoanPage } from '../../../api';
import { spacing } from '../../../theme';
import {
  AmountText,
  AppText,
  Card,
  ListRow,
  RefreshError,
  SectionHeader,
  SubmitButton,
  useLanguage,
} from '../../common';
import { LoanStatusBadge } from '../../loans';
import { useSponsoredLoans } from '../hooks/useSponsoredLoans';

interface SponsoredLoansProps {
  firstPage: SponsoredLoanPage;
}

export function SponsoredLoans({ firstPage }: SponsoredLoansProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { loans, hasNextPage, error, isFetching, loadNextPage } =
    useSponsoredLoans(firstPage);

  return (
    <>
      <View>
        <SectionHeader
          title={t('partner.sponsoredLoans')}
          action={
            <AppText
              variant="secondary"
              color="textSecondary"
              style={styles.caption}
            >
              {t('loans.detail.leftToPay')}
            </AppText>
          }
        />
        <Card>
          {loans.map((loan) => (
            <ListRow
              key={loan.reference}
              title={`${loan.borrowerInitials} · ${loan.productName[language]}`}
              subtitle={loan.reference}
              trailing={
                <>
                  <AmountText amount={loan.outstandingAmount} />
                  <LoanStatusBadge status={loan.status} isLate={loan.isLate} />
                </>
              }
              testID="sponsored-loan"
            />
          ))}
        </Card>
      </View>
      <RefreshError error={error} onRetry={loadNextPage} />
      {hasNextPage && (
        <SubmitButton
          variant="secondary"
          label={t('partner.showMore')}
          onPress={loadNextPage}
          isLoading={isFetching}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { marginLeft: 'auto', paddingVertical: spacing.xs },
});
