import {
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Animated, StyleSheet, View } from 'react-native';
import { colors, durationsMs, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { useAnnouncement } from './hooks/useAnnouncement';
import { useReducedMotion } from './hooks/useReducedMotion';
import { Keypad, type CornerKey } from './Keypad';

const PIN_LENGTH = 5;

interface PinPadProps {
  /**
   * Called once per complete PIN. The pad is busy until a returned promise
   * settles, then clears itself. Report a failure through `errorMessage`.
   */
  onComplete: (pin: string) => unknown;
  /** Announced, and shakes the dots after each attempt while it is set. */
  errorMessage?: string;
  /** Shown when there is no error, and not announced: a hint or a countdown. */
  message?: string;
  /** Rendered under the dots, for Forgot PIN. */
  action?: ReactNode;
  cornerKey?: CornerKey;
  /** Another credential is being checked. */
  isBusy?: boolean;
  disabled?: boolean;
}

function useShake(hasError: boolean, attemptCount: number) {
  const [progress] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (hasError && !isMotionReduced) {
      progress.setValue(0);
      Animated.timing(progress, {
        toValue: 1,
        duration: durationsMs.long,
        useNativeDriver: true,
      }).start();
    }
  }, [hasError, attemptCount, isMotionReduced, progress]);

  return progress.interpolate({
    inputRange: [0, 0.2, 0.4, 0.6, 0.8, 1],
    outputRange: [0, -10, 10, -6, 6, 0],
  });
}

export function PinPad({
  onComplete,
  errorMessage,
  message,
  action,
  cornerKey,
  isBusy,
  disabled,
}: PinPadProps) {
  const { t } = useTranslation();
  const [pin, setPin] = useState('');
  const [attemptCount, setAttemptCount] = useState(0);
  const translateX = useShake(Boolean(errorMessage), attemptCount);
  const isComplete = pin.length === PIN_LENGTH;
  useAnnouncement(errorMessage);

  const appendDigits = useCallback((digits: string) => {
    setPin((current) => (current + digits).slice(0, PIN_LENGTH));
  }, []);
  const deleteDigit = useCallback(() => {
    setPin((current) => current.slice(0, -1));
  }, []);

  const submitPin = useEffectEvent(async () => {
    try {
      await onComplete(pin);
    } finally {
      setPin('');
      setAttemptCount((count) => count + 1);
    }
  });

  useEffect(() => {
    if (isComplete) {
      submitPin();
    }
  }, [isComplete]);

  return (
    <View style={styles.pad}>
      <Animated.View
        accessible
        aria-label={t('common.pinProgress', {
          entered: pin.length,
          length: PIN_LENGTH,
        })}
        style={[styles.dots, { transform: [{ translateX }] }]}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.dot, index < pin.length && styles.filledDot]}
          />
        ))}
      </Animated.View>
      <View style={styles.message}>
        {isComplete || isBusy ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.accent}
          />
        ) : (
          <AppText
            role={errorMessage ? 'alert' : undefined}
            variant="secondary"
            align="center"
            color={errorMessage ? 'error' : 'textSecondary'}
          >
            {errorMessage ?? message}
          </AppText>
        )}
      </View>
      {action ?? <View style={styles.spacer} />}
      <Keypad
        onDigits={appendDigits}
        onDelete={deleteDigit}
        cornerKey={cornerKey}
        disabled={disabled || isComplete || isBusy}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { alignSelf: 'stretch', alignItems: 'center' },
  dots: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.md },
  dot: {
    width: 16,
    height: 16,
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: radii.pill,
  },
  filledDot: { borderColor: colors.accent, backgroundColor: colors.accent },
  message: { minHeight: spacing.xl, alignSelf: 'stretch' },
  spacer: { height: spacing.sm },
});
