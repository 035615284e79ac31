export { billsScreens, type BillsParamList } from './screens';
