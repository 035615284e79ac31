import { NavigationContainer } from '@react-navigation/native';
import { AppLock, authScreens } from '../components/auth';
import { billsScreens } from '../components/bills';
import { cashOutScreens } from '../components/cashout';
import { SheetHost, useReducedMotion } from '../components/common';
import { deletionScreens } from '../components/deletion';
import {
  documentsScreens,
  guestDocumentsScreens,
} from '../components/documents';
import { GuestRecovery, guestScreens } from '../components/guest';
import { historyScreens } from '../components/history';
import { loansScreens } from '../components/loans';
import {
  NotificationRouter,
  notificationsScreens,
} from '../components/notifications';
import { partnerScreens } from '../components/partner';
import { paymentScreens, renderPaymentLayout } from '../components/payment';
import { recipientsScreens } from '../components/recipients';
import { scanScreens } from '../components/scan';
import { requestsScreens } from '../components/requests';
import { securityScreens } from '../components/security';
import { supportScreens } from '../components/support';
import { transferScreens } from '../components/transfer';
import { selectSessionStatus, useAppSelector } from '../store';
import { LaunchScreen } from './LaunchScreen';
import { navigationTheme } from './navigationTheme';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

const signedOutScreens = (
  <>
    {authScreens}
    {guestScreens}
    {guestDocumentsScreens}
  </>
);

const signedInScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    {billsScreens}
    {cashOutScreens}
    {scanScreens}
    {historyScreens}
    {documentsScreens}
    {loansScreens}
    {notificationsScreens}
    {partnerScreens}
    {deletionScreens}
    {paymentScreens}
    {securityScreens}
    {recipientsScreens}
    {requestsScreens}
    {supportScreens}
    {transferScreens}
  </>
);

export function RootNavigator() {
  const status = useAppSelector(selectSessionStatus);
  const animation = useReducedMotion() ? 'none' : 'default';

  if (status === 'restoring') {
    return <LaunchScreen />;
  }

  return (
    <AppLock>
      <SheetHost>
        <NavigationContainer theme={navigationTheme}>
          <Stack.Navigator
            layout={renderPaymentLayout}
            screenOptions={{ headerShown: false, animation }}
          >
            {status === 'signedOut' ? signedOutScreens : signedInScreens}
          </Stack.Navigator>
          {status === 'signedOut' && <GuestRecovery />}
          <NotificationRouter />
        </NavigationContainer>
      </SheetHost>
    </AppLock>
  );
}
