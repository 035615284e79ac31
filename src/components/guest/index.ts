export { GuestRecovery } from './GuestRecovery';
export { guestScreens, type GuestParamList } from './screens';
