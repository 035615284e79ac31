import type { PaymentRequestRole } from '../../api';
import { Stack } from '../../navigation/stack';
import { RequestMoneyScreen } from './RequestMoneyScreen';
import { RequestScreen } from './RequestScreen';
import { RequestsScreen } from './RequestsScreen';

export type RequestsParamList = {
  /** `sentToName` confirms a request that was just sent. */
  Requests: { role?: PaymentRequestRole; sentToName?: string } | undefined;
  Request: { requestId: string };
  RequestMoney: undefined;
};

export const requestsScreens = (
  <>
    <Stack.Screen name="Requests" component={RequestsScreen} />
    <Stack.Screen name="Request" component={RequestScreen} />
    <Stack.Screen name="RequestMoney" component={RequestMoneyScreen} />
  </>
);
