import { Stack } from '../../navigation/stack';
import { ApplyScreen } from './ApplyScreen';
import { LoanScreen } from './LoanScreen';
import { StandingOrderScreen } from './StandingOrderScreen';

export type LoansParamList = {
  ApplyForLoan: { productId: string };
  /** An application, or the loan that it became. */
  Loan: { loanId: string };
  StandingOrder: { loanId: string };
};

export const loansScreens = (
  <>
    <Stack.Screen name="ApplyForLoan" component={ApplyScreen} />
    <Stack.Screen name="Loan" component={LoanScreen} />
    <Stack.Screen name="StandingOrder" component={StandingOrderScreen} />
  </>
);
