import type { Recipient } from '../../api';
import { Stack } from '../../navigation/stack';
import { AirtimeScreen } from './AirtimeScreen';
import { BundlesScreen } from './BundlesScreen';
import { ElectricityScreen } from './ElectricityScreen';
import { TaxBillScreen } from './TaxBillScreen';
import { TaxScreen } from './TaxScreen';

export type BillsParamList = {
  Airtime: undefined;
  Electricity: undefined;
  Bundles: undefined;
  Tax: undefined;
  TaxBill: { bill: Recipient };
};

export const billsScreens = (
  <>
    <Stack.Screen name="Airtime" component={AirtimeScreen} />
    <Stack.Screen name="Electricity" component={ElectricityScreen} />
    <Stack.Screen name="Bundles" component={BundlesScreen} />
    <Stack.Screen name="Tax" component={TaxScreen} />
    <Stack.Screen name="TaxBill" component={TaxBillScreen} />
  </>
);
