export { scanScreens, type ScanParamList } from './screens';
