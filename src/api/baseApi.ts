import { createApi } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';
import { baseQuery } from './baseQuery';

const REDUCER_PATH = 'api';

/** The API without endpoints; generated.ts injects them. */
export const baseApi = createApi({
  reducerPath: REDUCER_PATH,
  baseQuery,
  endpoints: () => ({}),
  // Responses stay for offline use until a tag invalidates them. A screen draws
  // the cached response first, and refetches it when it mounts.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  extractRehydrationInfo(action) {
    if (action.type === REHYDRATE && action.key === REDUCER_PATH) {
      return action.payload as never;
    }
  },
});
