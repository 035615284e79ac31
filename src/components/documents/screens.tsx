import { Stack } from '../../navigation/stack';
import { SavedReceiptsScreen } from './SavedReceiptsScreen';
import { StatementScreen } from './StatementScreen';

export type DocumentsParamList = {
  SavedReceipts: undefined;
  Statement: undefined;
};

export const documentsScreens = (
  <>
    <Stack.Screen name="SavedReceipts" component={SavedReceiptsScreen} />
    <Stack.Screen name="Statement" component={StatementScreen} />
  </>
);

/** The key makes a sign-out close the screen, which exists in both navigators. */
export const guestDocumentsScreens = (
  <Stack.Screen
    navigationKey="guest"
    name="SavedReceipts"
    component={SavedReceiptsScreen}
  />
);
