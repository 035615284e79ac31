import { Stack } from '../../navigation/stack';
import { ChangePinScreen } from './ChangePinScreen';
import { DevicesScreen } from './DevicesScreen';
import { FeesAndLimitsScreen } from './FeesAndLimitsScreen';

export type SecurityParamList = {
  ChangePin: undefined;
  Devices: undefined;
  FeesAndLimits: undefined;
};

export const securityScreens = (
  <>
    <Stack.Screen name="ChangePin" component={ChangePinScreen} />
    <Stack.Screen name="Devices" component={DevicesScreen} />
    <Stack.Screen name="FeesAndLimits" component={FeesAndLimitsScreen} />
  </>
);
