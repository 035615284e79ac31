import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

export interface TicketValues {
  subject?: string;
  body?: string;
}

interface TicketDraft {
  values: TicketValues;
  /** Outlives edits and a restart, so that no retry opens a second ticket. */
  idempotencyKey: string;
}

const initialState: { byId: Record<string, TicketDraft | undefined> } = {
  byId: {},
};

/** Unsent messages to support. They survive a restart, but not a sign-out. */
export const ticketDraftsSlice = createSlice({
  name: 'ticketDrafts',
  initialState,
  reducers: {
    /** An existing draft keeps its key, and an empty one is removed. */
    ticketDraftEdited(
      { byId },
      { payload }: PayloadAction<TicketDraft & { id: string }>
    ) {
      const { id, values, idempotencyKey } = payload;
      if (values.subject || values.body) {
        byId[id] = { idempotencyKey, ...byId[id], values };
      } else {
        delete byId[id];
      }
    },
    ticketDraftSent({ byId }, { payload: id }: PayloadAction<string>) {
      delete byId[id];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: { selectTicketDraft: (state, id: string) => state.byId[id] },
});

export const { ticketDraftEdited, ticketDraftSent } = ticketDraftsSlice.actions;
export const { selectTicketDraft } = ticketDraftsSlice.selectors;
