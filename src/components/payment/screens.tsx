import type { ApiError, PaymentDetails } from '../../api';
import { Stack } from '../../navigation/stack';
import { AddMoneyScreen } from './AddMoneyScreen';
import { CheckingScreen } from './CheckingScreen';
import { ConfirmScreen } from './ConfirmScreen';
import { NotPaidScreen } from './NotPaidScreen';
import { ResultScreen } from './ResultScreen';

export type PaymentParamList = {
  AddMoney: { amount?: number } | undefined;
  Confirm: { details: PaymentDetails; recipientName?: string };
  Checking: undefined;
  NotPaid: { error?: ApiError };
  Result: { transactionId: string };
};

export const paymentScreens = (
  <>
    <Stack.Screen name="AddMoney" component={AddMoneyScreen} />
    <Stack.Screen name="Confirm" component={ConfirmScreen} />
    <Stack.Screen name="Checking" component={CheckingScreen} />
    <Stack.Screen name="NotPaid" component={NotPaidScreen} />
    <Stack.Screen name="Result" component={ResultScreen} />
  </>
);
