import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Transaction } from '../api';

export interface SavedReceipt {
  id: string;
  transactionId: string;
  savedAt: string;
  /** The PDF's name in FileStorage. An absolute path changes with an iOS update. */
  localPath: string;
  /** The transaction when it was saved, for the list of receipts. */
  transaction: Transaction;
}

const initialState = { items: [] as SavedReceipt[] };

export const receiptsSlice = createSlice({
  name: 'receipts',
  initialState,
  reducers: {
    receiptSaved(state, { payload }: PayloadAction<SavedReceipt>) {
      const others = state.items.filter(
        (receipt) => receipt.transactionId !== payload.transactionId
      );
      state.items = [payload, ...others];
    },
    receiptsCleared: () => initialState,
  },
  selectors: { selectSavedReceipts: (state) => state.items },
});

export const { receiptSaved, receiptsCleared } = receiptsSlice.actions;
export const { selectSavedReceipts } = receiptsSlice.selectors;
