import type { TypedStartListening } from '@reduxjs/toolkit';
import { api, responsesRestored } from '../../api';
import type { AppDispatch, RootState } from '../types';
import { hasNewOfflineResponse } from './offlineQueries';
import type { ResponseStorage } from './responseStorage';

const selectLoanOverview = api.endpoints.getLoanOverview.select();

/** Stores each new offline response, and fetches those that no screen requests. */
export function startOfflineListeners(
  startListening: TypedStartListening<RootState, AppDispatch>,
  responseStorage: ResponseStorage
) {
  startListening({
    predicate: (action, state, previousState) =>
      !responsesRestored.match(action) &&
      hasNewOfflineResponse(state.api.queries, previousState.api.queries),
    effect: async () => {
      await responseStorage.save();
    },
  });

  // A schedule is refetched only when the summary of its loan has changed.
  startListening({
    matcher: api.endpoints.getLoanOverview.matchFulfilled,
    effect: (_action, { dispatch, getOriginalState, getState }) => {
      const previous = selectLoanOverview(getOriginalState()).data;
      const current = selectLoanOverview(getState()).data;
      for (const loan of current?.activeLoans ?? []) {
        const force = !previous?.activeLoans.includes(loan);
        dispatch(api.util.prefetch('getLoan', { id: loan.id }, { force }));
      }
    },
  });

  startListening({
    matcher: api.endpoints.saveRecipient.matchFulfilled,
    effect: (_action, { dispatch }) => {
      dispatch(
        api.util.prefetch('listSavedRecipients', undefined, { force: true })
      );
    },
  });
}
