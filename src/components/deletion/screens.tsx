import { Stack } from '../../navigation/stack';
import { DeletionScreen } from './DeletionScreen';

export type DeletionParamList = { Deletion: undefined };

export const deletionScreens = (
  <Stack.Screen name="Deletion" component={DeletionScreen} />
);
