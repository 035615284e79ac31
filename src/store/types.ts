import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { ApiContext } from '../api';
import type { Services } from '../services';
import type { ResponseStorage } from './offline/responseStorage';
import type { createRootReducer } from './rootReducer';
import type { SessionTokens } from './sessionTokens';

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;

/** The third argument of every thunk. */
export interface ThunkContext extends ApiContext {
  /** Writes the persisted slices now, instead of on redux-persist's timer. */
  flushSlices(): Promise<unknown>;
  responseStorage: ResponseStorage;
  services: Services;
  sessionTokens: SessionTokens;
}

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };
