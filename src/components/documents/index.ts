export { PdfLink } from './components/PdfLink';
export { ReceiptButtons } from './components/ReceiptButtons';
export { SavedReceiptsLink } from './components/SavedReceiptsLink';
export {
  type DocumentsParamList,
  documentsScreens,
  guestDocumentsScreens,
} from './screens';
export type { PdfBlock, PdfDescription } from './types';
export {
  getReceiptTitle,
  listProductRows,
  listReceiptDetails,
} from './utils/receiptDetails';
export { useDocumentTask } from './hooks/useDocumentTask';
