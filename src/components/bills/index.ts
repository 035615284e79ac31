export { AirtimeEntry } from './AirtimeScreen';
export { ElectricityEntry } from './ElectricityScreen';
export { billsScreens, type BillsParamList } from './screens';
