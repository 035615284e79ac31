import type { GuestOrder, PaymentDetails } from '../../api';
import { Stack } from '../../navigation/stack';
import { GuestConfirmScreen } from './GuestConfirmScreen';
import { GuestEntryScreen } from './GuestEntryScreen';
import { GuestPayerScreen } from './GuestPayerScreen';
import { GuestResultScreen } from './GuestResultScreen';
import { GuestScreen } from './GuestScreen';

export type GuestParamList = {
  Guest: undefined;
  GuestEntry: { type: 'airtime' | 'electricity' };
  GuestPayer: { details: PaymentDetails; recipientName?: string };
  GuestConfirm: { order: GuestOrder; recipientName?: string };
  GuestResult: { purchaseKey: string };
};

export const guestScreens = (
  <>
    <Stack.Screen name="Guest" component={GuestScreen} />
    <Stack.Screen name="GuestEntry" component={GuestEntryScreen} />
    <Stack.Screen name="GuestPayer" component={GuestPayerScreen} />
    <Stack.Screen name="GuestConfirm" component={GuestConfirmScreen} />
    <Stack.Screen name="GuestResult" component={GuestResultScreen} />
  </>
);
