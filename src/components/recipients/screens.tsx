import { Stack } from '../../navigation/stack';
import { SavedRecipientsScreen } from './SavedRecipientsScreen';

export type RecipientsParamList = { SavedRecipients: undefined };

export const recipientsScreens = (
  <Stack.Screen name="SavedRecipients" component={SavedRecipientsScreen} />
);
