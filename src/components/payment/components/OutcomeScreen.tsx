import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { useRootNavigation } from '../../../navigation/stack';
import { spacing } from '../../../theme';
import {
  Button,
  Screen,
  useIsCompactWindow,
  useScreenBack,
} from '../../common';
import { useGoHome } from '../hooks/useGoHome';
import { findInterruptedPaymentIndex } from '../utils/paymentRoutes';

interface OutcomeScreenProps {
  children: ReactNode;
  /** Until the outcome is final, the only way out is Home. */
  isFinal: boolean;
  isCentered?: boolean;
  cachedAtMs?: number;
  refreshControl?: ScrollViewProps['refreshControl'];
  /** Buttons above the exits. In a short window they scroll with the content. */
  actions?: ReactNode;
  /** Stays above the exits in every window. */
  retryButton?: ReactNode;
}

/** The frame and the exits of every screen after a payment is sent. */
export function OutcomeScreen({
  children,
  isFinal,
  isCentered,
  cachedAtMs,
  refreshControl,
  actions,
  retryButton,
}: OutcomeScreenProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const goHome = useGoHome();
  const isCompact = useIsCompactWindow();
  const hasInterruptedPayment = useNavigationState(
    (state) => findInterruptedPaymentIndex(state) >= 0
  );
  useScreenBack(goHome, hasInterruptedPayment);

  return (
    <Screen
      cachedAtMs={cachedAtMs}
      refreshControl={refreshControl}
      contentStyle={isCentered ? styles.centered : styles.content}
      footer={
        <>
          {!isCompact && actions}
          {retryButton}
          {isFinal && (
            <Button
              label={t(
                hasInterruptedPayment ? 'payment.resume' : 'common.done'
              )}
              onPress={navigation.goBack}
            />
          )}
          {(!isFinal || hasInterruptedPayment) && (
            <Button
              label={t('payment.backToHome')}
              variant={isFinal ? 'text' : 'primary'}
              onPress={goHome}
            />
          )}
        </>
      }
    >
      {children}
      {isCompact && actions}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
  centered: { justifyContent: 'center' },
});
