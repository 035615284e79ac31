export { AppLock } from './AppLock';
export { authScreens, type AuthParamList } from './screens';
