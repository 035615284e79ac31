import { CommonActions, type NavigationState } from '@react-navigation/native';
import type { PaymentOutcome } from './paymentThunks';

/**
 * Returns the index of the Confirm that a short balance interrupted, or -1.
 * The top route is excluded, and a sent Confirm never stays below another route.
 */
export function findInterruptedPaymentIndex({ routes }: NavigationState) {
  return routes
    .slice(0, -1)
    .map((route) => route.name)
    .lastIndexOf('Confirm');
}

function getOutcomeRoute(outcome: PaymentOutcome) {
  switch (outcome.status) {
    case 'posted':
      return {
        name: 'Result',
        params: { transactionId: outcome.transaction.id },
      };
    case 'refused':
      return { name: 'NotPaid', params: { error: outcome.error } };
    case 'voided':
      return { name: 'NotPaid', params: {} };
    case 'unknown':
      return { name: 'Checking' };
  }
}

/**
 * Replaces the payment's screens with its outcome, so that Back leads to Home.
 * A top-up keeps the screens of the payment that it interrupted.
 */
export function createOutcomeAction(
  state: NavigationState,
  outcome: PaymentOutcome
) {
  const isOtherPayment =
    outcome.status === 'posted' && outcome.transaction.type !== 'topup';
  const keptRouteCount = isOtherPayment
    ? 0
    : findInterruptedPaymentIndex(state) + 1;
  const routes = [
    { key: state.routes[0]?.key, name: 'Tabs', params: { screen: 'Home' } },
    ...state.routes
      .slice(0, keptRouteCount)
      .slice(1)
      .map(({ key, name, params }) => ({ key, name, params })),
    getOutcomeRoute(outcome),
  ];
  return CommonActions.reset({ index: routes.length - 1, routes });
}
