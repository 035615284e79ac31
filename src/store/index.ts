export { selectIsForeground, selectIsOffline } from './connectivitySlice';
export { createAppStore } from './createAppStore';
export { useAppDispatch, useAppSelector, useIsOffline } from './hooks';
export {
  notificationHandled,
  selectNextNotification,
} from './notificationsSlice';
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
export { discardResponses, signOut, startSession } from './sessionThunks';
export { StoreProvider } from './StoreProvider';
export {
  selectTicketDraft,
  ticketDraftEdited,
  ticketDraftSent,
  type TicketValues,
} from './ticketDraftsSlice';
export type { AppDispatch, AppStore, AppThunk, RootState } from './types';
