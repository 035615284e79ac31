export { transferScreens, type TransferParamList } from './screens';
