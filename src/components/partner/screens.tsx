import { Stack } from '../../navigation/stack';
import { PartnerDashboardScreen } from './PartnerDashboardScreen';

export type PartnerParamList = { PartnerDashboard: undefined };

export const partnerScreens = (
  <Stack.Screen name="PartnerDashboard" component={PartnerDashboardScreen} />
);
