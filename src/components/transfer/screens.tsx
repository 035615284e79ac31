import { Stack } from '../../navigation/stack';
import { SendScreen } from './SendScreen';

export type TransferParamList = { Send: undefined };

export const transferScreens = (
  <Stack.Screen name="Send" component={SendScreen} />
);
