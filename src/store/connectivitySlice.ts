import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { apiReachabilityObserved } from '../api';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {
    isNetworkConnected: true,
    isApiReachable: true,
    isForeground: true,
  },
  reducers: {
    networkChanged(state, { payload }: PayloadAction<boolean>) {
      state.isNetworkConnected = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(apiReachabilityObserved, (state, { payload }) => {
      state.isApiReachable = payload;
    });
  },
  selectors: {
    selectIsForeground: (state) => state.isForeground,
    selectIsOffline: (state) =>
      !state.isNetworkConnected || !state.isApiReachable,
    selectShouldProbeApi: (state) =>
      state.isForeground && state.isNetworkConnected && !state.isApiReachable,
  },
});

export const { foregroundChanged, networkChanged } = connectivitySlice.actions;
export const { selectIsForeground, selectIsOffline, selectShouldProbeApi } =
  connectivitySlice.selectors;
