import { createAction } from '@reduxjs/toolkit';
import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

/** Carries the part of the API's state that was stored on the device. */
export const responsesRestored = createAction<object>('responses/restored');

/** The API without endpoints; generated.ts injects them. */
export const baseApi = createApi({
  reducerPath: 'api',
  baseQuery,
  endpoints: () => ({}),
  // A screen draws the cached response first, and refetches it when it mounts.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  extractRehydrationInfo(action) {
    if (responsesRestored.match(action)) {
      return action.payload as never;
    }
  },
});
