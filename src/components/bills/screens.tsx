import { Stack } from '../../navigation/stack';
import { AirtimeScreen } from './AirtimeScreen';
import { ElectricityScreen } from './ElectricityScreen';

export type BillsParamList = {
  Airtime: undefined;
  Electricity: undefined;
};

export const billsScreens = (
  <>
    <Stack.Screen name="Airtime" component={AirtimeScreen} />
    <Stack.Screen name="Electricity" component={ElectricityScreen} />
  </>
);
