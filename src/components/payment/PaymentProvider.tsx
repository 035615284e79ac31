import type {
  NavigationAction,
  NavigationState,
} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  type ReactNode,
} from 'react';
import { selectUser, useAppSelector } from '../../store';
import { usePaymentSender } from './hooks/usePaymentSender';
import { createOutcomeAction } from './utils/paymentRoutes';
import type { PaymentOutcome } from './utils/paymentThunks';

type PaymentContextValue = ReturnType<typeof usePaymentSender> & {
  showOutcome: (outcome: PaymentOutcome) => void;
};

const PaymentContext = createContext<PaymentContextValue | undefined>(
  undefined
);

interface PaymentLayoutProps {
  navigation: {
    getState(): NavigationState;
    dispatch(action: NavigationAction): void;
  };
  children: ReactNode;
}

function PaymentProvider({
  userId,
  navigation,
  children,
}: PaymentLayoutProps & { userId: string }) {
  const sender = usePaymentSender(userId, showOutcome);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function showOutcome(outcome: PaymentOutcome) {
    // A response can arrive after sign-out, when these routes no longer exist.
    if (isMountedRef.current) {
      navigation.dispatch(createOutcomeAction(navigation.getState(), outcome));
    }
  }

  return (
    <PaymentContext value={{ ...sender, showOutcome }}>
      {children}
    </PaymentContext>
  );
}

function PaymentLayout(props: PaymentLayoutProps) {
  const userId = useAppSelector((state) => selectUser(state)?.id);

  return userId ? (
    <PaymentProvider key={userId} userId={userId} {...props} />
  ) : (
    props.children
  );
}

/**
 * The root stack's `layout`. It outlives every screen, so a payment reaches its
 * outcome wherever the user navigates.
 */
export function renderPaymentLayout({
  navigation,
  children,
}: PaymentLayoutProps) {
  return <PaymentLayout navigation={navigation}>{children}</PaymentLayout>;
}

export function usePaymentContext(): PaymentContextValue {
  const value = useContext(PaymentContext);
  if (!value) {
    throw new Error('usePaymentContext requires renderPaymentLayout above it');
  }
  return value;
}
