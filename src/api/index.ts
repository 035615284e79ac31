export { responsesRestored } from './baseApi';
export {
  type ApiContext,
  apiReachabilityObserved,
  sessionRejected,
} from './baseQuery';
export {
  type ApiError,
  type ApiErrorCode,
  isRefusal,
  toApiError,
  UNREACHABLE_ERROR,
} from './errors';
export * from './generated';
export type { Event as PushEvent } from './generated';
export { createAuthorizationHeader, createHttpClient } from './httpClient';
export { definePages, useNotificationPages, useTicketPages } from './pages';
export { invalidateAllTags, invalidateTags } from './tags';
