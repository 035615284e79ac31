export { selectIsOffline } from './connectivitySlice';
export { createAppStore } from './createAppStore';
export { useAppDispatch, useAppSelector, useIsOffline } from './hooks';
export {
  selectIsBalanceHidden,
  selectLanguage,
  setLanguage,
  toggleBalanceHidden,
} from './preferencesSlice';
export { receiptSaved, selectSavedReceipts } from './receiptsSlice';
export {
  lockApp,
  recordPinLock,
  selectHasSessionExpired,
  selectPinLock,
  selectSessionStatus,
  selectUser,
  type SessionStatus,
  unlockApp,
} from './sessionSlice';
export { signOut, startSession } from './sessionThunks';
export { StoreProvider } from './StoreProvider';
export type { AppDispatch, AppStore, AppThunk, RootState } from './types';
