import { Stack } from '../../navigation/stack';
import type { PaymentDraft } from '../payment';
import { MerchantCodeScreen } from './MerchantCodeScreen';
import { ReceiveScreen } from './ReceiveScreen';
import { ScannedAmountScreen } from './ScannedAmountScreen';
import { ScanScreen } from './ScanScreen';

export type ScanParamList = {
  Scan: undefined;
  ScannedAmount: PaymentDraft;
  MerchantCode: undefined;
  Receive: undefined;
};

export const scanScreens = (
  <>
    <Stack.Screen name="Scan" component={ScanScreen} />
    <Stack.Screen name="ScannedAmount" component={ScannedAmountScreen} />
    <Stack.Screen name="MerchantCode" component={MerchantCodeScreen} />
    <Stack.Screen name="Receive" component={ReceiveScreen} />
  </>
);
