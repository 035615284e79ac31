import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import type { Transaction } from '../../../api';
import { useServices } from '../../../services';
import {
  receiptSaved,
  selectSavedReceipts,
  selectUser,
  useAppSelector,
  type RootState,
} from '../../../store';
import { useLanguage } from '../../common';
import { createPdfFile, toPdfFile } from '../utils/createPdfFile';
import { describeReceipt } from '../utils/describeReceipt';
import { useDocumentTask } from './useDocumentTask';

/** Saves, reopens and shares a transaction's receipt. None of it needs a network. */
export function useReceipt(transaction: Transaction) {
  const { t } = useTranslation();
  const language = useLanguage();
  const store = useStore<RootState>();
  const { files, random, shareSheet } = useServices();
  const { runTask, runningName, errorMessage } = useDocumentTask<
    'file' | 'share'
  >();
  // A receipt that was saved before a reversal is outdated.
  const saved = useAppSelector(selectSavedReceipts).find(
    (receipt) =>
      receipt.transactionId === transaction.id &&
      receipt.transaction.status === transaction.status
  );

  function createFile() {
    return createPdfFile(describeReceipt(transaction, t, language), files, t);
  }

  async function saveReceipt() {
    const userId = selectUser(store.getState())?.id;
    const { name, content } = await createFile();
    // After a sign-out during the build, the next person could open the receipt.
    if (selectUser(store.getState())?.id !== userId) {
      return;
    }
    await files.writeFile(name, content);
    store.dispatch(
      receiptSaved({
        id: random.createUuid(),
        transactionId: transaction.id,
        savedAt: new Date().toISOString(),
        localPath: name,
        transaction,
      })
    );
  }

  async function openReceipt(localPath: string) {
    const content = await files.readFile(localPath);
    await shareSheet.shareFile(toPdfFile(localPath, content));
  }

  async function shareReceipt(signal: AbortSignal) {
    const file = await createFile();
    if (!signal.aborted) {
      await shareSheet.shareFile(file);
    }
  }

  return {
    isSaved: Boolean(saved),
    saveOrOpenReceipt: () =>
      runTask('file', saved ? () => openReceipt(saved.localPath) : saveReceipt),
    shareReceipt: () => runTask('share', shareReceipt),
    runningName,
    errorMessage,
  };
}
