import { QueryStatus } from '@reduxjs/toolkit/query';
import type { Language } from '../../../src/api';
import { type AppThunk, type RootState, setLanguage } from '../../../src/store';

function listPendingRequestIds({ api }: RootState) {
  return [...Object.values(api.queries), ...Object.values(api.mutations)]
    .filter((request) => request?.status === QueryStatus.pending)
    .map((request) => request?.requestId);
}

/** Sets the language as Profile does, and waits for the requests that this starts. */
export function switchLanguage(language: Language): AppThunk {
  return async (dispatch, getState) => {
    const earlierIds = listPendingRequestIds(getState());
    dispatch(setLanguage(language));
    do {
      await new Promise(requestAnimationFrame);
    } while (
      listPendingRequestIds(getState()).some((id) => !earlierIds.includes(id))
    );
  };
}
