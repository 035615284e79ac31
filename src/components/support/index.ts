export { GetHelpButton } from './components/GetHelpButton';
export { supportScreens, type SupportParamList } from './screens';
