import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { LoanKeyFacts } from '../../../api';
import { colors, spacing } from '../../../theme';
import { AppText, Card, DetailRow, Divider, SectionHeader } from '../../common';
import { useLoanFormat } from '../hooks/useLoanFormat';

const UNKNOWN_VALUE = '—';

interface KeyFactsProps {
  /** Without them the rows stay in place, empty. */
  keyFacts: LoanKeyFacts | undefined;
  isLoading?: boolean;
}

/** The full cost of a loan, exactly as the server calculated it. */
export function KeyFacts({ keyFacts, isLoading }: KeyFactsProps) {
  const { t } = useTranslation();
  const { formatFrancs, formatRate, formatTerm } = useLoanFormat();

  function renderRow(
    name: keyof LoanKeyFacts,
    format: (value: number) => string = formatFrancs
  ) {
    return (
      <DetailRow
        label={t(`loans.keyFacts.rows.${name}`)}
        value={keyFacts ? format(keyFacts[name]) : UNKNOWN_VALUE}
        isTotal={name === 'totalAmount'}
        testID={`key-facts-${name}`}
      />
    );
  }

  return (
    <View>
      <SectionHeader
        title={t('loans.keyFacts.title')}
        action={
          isLoading && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.accent}
            />
          )
        }
      />
      <Card>
        {renderRow('receivedAmount')}
        {renderRow('installmentAmount')}
        {keyFacts?.lastInstallmentAmount !== keyFacts?.installmentAmount &&
          renderRow('lastInstallmentAmount')}
        {renderRow('totalAmount')}
        <Divider />
        {renderRow('amount')}
        {renderRow('termMonths', formatTerm)}
        {renderRow('fee')}
        {renderRow('totalInterest')}
        {renderRow('monthlyRateBasisPoints', formatRate)}
        {renderRow('aprBasisPoints', formatRate)}
      </Card>
      <AppText variant="secondary" color="textSecondary" style={styles.note}>
        {t('loans.keyFacts.note')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: spacing.md } });
