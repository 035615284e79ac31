import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LoanSummary } from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { selectIsBalanceHidden, useAppSelector } from '../../../store';
import { getTint, spacing } from '../../../theme';
import {
  Card,
  IconBadge,
  LinkButton,
  ListRow,
  useHasLargeText,
  useIsCompactWindow,
} from '../../common';
import { useLoanFormat } from '../hooks/useLoanFormat';
import { RepaySheet } from './RepaySheet';

/** Home's reminder of an installment that is due soon or late. */
export function DueLoanCard({ loan }: { loan: LoanSummary }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isBalanceHidden = useAppSelector(selectIsBalanceHidden);
  const { language, formatDue, formatFrancs } = useLoanFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isStacked = useHasLargeText();
  const isCompact = useIsCompactWindow();
  const { nextDue } = loan;
  if (!nextDue) {
    return null;
  }
  const color = nextDue.isLate ? 'error' : 'warning';
  const name = loan.productName[language];

  return (
    <Card
      style={[!isStacked && styles.row, { backgroundColor: getTint(color) }]}
      testID="due-loan"
    >
      <View style={!isStacked && styles.summary}>
        <ListRow
          title={isBalanceHidden ? name : formatFrancs(nextDue.amount)}
          subtitle={
            isBalanceHidden
              ? formatDue(nextDue)
              : `${name}\n${formatDue(nextDue)}`
          }
          leading={
            !isCompact && (
              <IconBadge icon={CalendarClock} color={color} size={36} />
            )
          }
          onPress={() => navigation.navigate('Loan', { loanId: loan.id })}
        />
      </View>
      <LinkButton
        label={t('loans.repay.short')}
        onPress={() => setIsSheetOpen(true)}
      />
      <RepaySheet
        loan={loan}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
});
