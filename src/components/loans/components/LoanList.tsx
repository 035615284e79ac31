import { View } from 'react-native';
import type { LoanSummary } from '../../../api';
import { useRootNavigation } from '../../../navigation/stack';
import { formatDate } from '../../../utils';
import {
  AmountRow,
  AmountText,
  Card,
  SectionHeader,
  useLanguage,
} from '../../common';
import { LoanStatusBadge } from './LoanStatusBadge';

interface LoanListProps {
  title: string;
  loans: readonly LoanSummary[];
}

/** A section of applications or closed loans, absent while it is empty. */
export function LoanList({ title, loans }: LoanListProps) {
  const navigation = useRootNavigation();
  const language = useLanguage();
  if (loans.length === 0) {
    return null;
  }

  return (
    <View>
      <SectionHeader title={title} />
      <Card>
        {loans.map((loan) => (
          <AmountRow
            key={loan.id}
            title={loan.productName[language]}
            subtitle={formatDate(loan.createdAt, language)}
            trailing={
              <>
                <AmountText amount={loan.amount} />
                <LoanStatusBadge status={loan.status} />
              </>
            }
            onPress={() => navigation.navigate('Loan', { loanId: loan.id })}
            testID="loan-row"
          />
        ))}
      </Card>
    </View>
  );
}
