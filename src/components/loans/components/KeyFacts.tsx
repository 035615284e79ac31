import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { LoanKeyFacts } from '../../../api';
import { colors, spacing } from '../../../theme';
import { AppText, Card, DetailRow, Divider, SectionHeader } from '../../common';
import { useKeyFactRows } from '../hooks/useKeyFactRows';

interface KeyFactsProps {
  /** Without them the rows stay in place, empty. */
  keyFacts: LoanKeyFacts | undefined;
  isLoading?: boolean;
  action?: ReactNode;
}

/** The full cost of a loan, exactly as the server calculated it. */
export function KeyFacts({ keyFacts, isLoading, action }: KeyFactsProps) {
  const { t } = useTranslation();
  const rows = useKeyFactRows(keyFacts);

  return (
    <View>
      <SectionHeader
        title={t('loans.keyFacts.title')}
        action={
          isLoading ? (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.accent}
            />
          ) : (
            action
          )
        }
      />
      <Card>
        {rows.map(({ name, label, value }) => (
          <Fragment key={name}>
            <DetailRow
              label={label}
              value={value}
              isTotal={name === 'totalAmount'}
              testID={`key-facts-${name}`}
            />
            {name === 'aprBasisPoints' && <Divider />}
          </Fragment>
        ))}
      </Card>
      <AppText variant="secondary" color="textSecondary" style={styles.note}>
        {t('loans.keyFacts.note')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: spacing.md } });
