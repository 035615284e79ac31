export { SavedRecipientPicker } from './components/SavedRecipientPicker';
export { SaveRecipientButton } from './components/SaveRecipientButton';
export {
  useHasSavedRecipient,
  useNickname,
  useSavedRecipientsCache,
} from './hooks/useSavedRecipientsCache';
export { recipientsScreens, type RecipientsParamList } from './screens';
export { canSaveCounterparty } from './utils/canSaveCounterparty';
