export { AppLock } from './AppLock';
export { PinPrompt } from './components/PinPrompt';
export { PinSheet } from './components/PinSheet';
export { SignOutSheet } from './components/SignOutSheet';
export { authScreens, type AuthParamList } from './screens';
export { isCredentialError } from './utils/errors';
