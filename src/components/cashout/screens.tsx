import { Stack } from '../../navigation/stack';
import { CashOutCodeScreen } from './CashOutCodeScreen';
import { CashOutScreen } from './CashOutScreen';

export type CashOutParamList = {
  CashOut: undefined;
  CashOutCode: { transactionId: string };
};

export const cashOutScreens = (
  <>
    <Stack.Screen name="CashOut" component={CashOutScreen} />
    <Stack.Screen name="CashOutCode" component={CashOutCodeScreen} />
  </>
);
