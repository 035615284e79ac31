import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Notification } from '../api';

/** The notifications that have arrived and are still to be displayed. */
export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: [] as Notification[],
  reducers: {
    notificationReceived(state, { payload }: PayloadAction<Notification>) {
      state.push(payload);
    },
    notificationHandled: (state, { payload: id }: PayloadAction<string>) =>
      state.filter((notification) => notification.id !== id),
  },
  selectors: { selectNextNotification: (state) => state.at(0) },
});

export const { notificationHandled, notificationReceived } =
  notificationsSlice.actions;
export const { selectNextNotification } = notificationsSlice.selectors;
