import { Portal } from '@gorhom/portal';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, durationsMs, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { useAnnouncement } from './hooks/useAnnouncement';
import { useHardwareBack } from './hooks/useHardwareBack';
import { useReducedMotion } from './hooks/useReducedMotion';
import { KeyboardAvoider } from './KeyboardAvoider';
import { useSheetRegistration } from './SheetHost';

interface BottomSheetProps {
  isOpen: boolean;
  /** Called by the backdrop, the handle, Android Back and VoiceOver's escape. */
  onClose: () => void;
  title: string;
  /** Mounted under SheetHost: the screen's own contexts are not available. */
  children: ReactNode;
}

/** Keeps the sheet mounted until its closing animation ends. */
function useSlide(isOpen: boolean) {
  const [progress] = useState(() => new Animated.Value(0));
  const [isMounted, setIsMounted] = useState(isOpen);
  const duration = useReducedMotion() ? 0 : durationsMs.long;

  if (isOpen && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (!isMounted) {
      return undefined;
    }
    const animation = Animated.timing(progress, {
      toValue: isOpen ? 1 : 0,
      duration,
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (finished && !isOpen) {
        setIsMounted(false);
      }
    });
    return () => animation.stop();
  }, [isOpen, isMounted, duration, progress]);

  return { progress, isMounted };
}

export function BottomSheet({
  isOpen,
  onClose,
  title,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { progress, isMounted } = useSlide(isOpen);
  useSheetRegistration(isOpen);
  useHardwareBack(onClose, isOpen);
  useAnnouncement(isOpen ? title : undefined);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    Keyboard.dismiss();
    return () => {
      // The sheet's own field would keep the keyboard open.
      if (Keyboard.isVisible()) {
        Keyboard.dismiss();
      }
    };
  }, [isOpen]);

  if (!isMounted) {
    return null;
  }

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [height, 0],
  });
  return (
    <Portal>
      <KeyboardAvoider
        bottomInset={insets.bottom}
        aria-hidden={!isOpen}
        style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
      >
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            styles.backdrop,
            { opacity: progress },
          ]}
        />
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={[
            styles.closeArea,
            { minHeight: insets.top + sizes.touchTarget },
          ]}
        />
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { transform: [{ translateY }] }]}
        >
          <Pressable
            aria-hidden
            accessible={false}
            focusable={false}
            onPress={() => onClose()}
            style={styles.handleArea}
          >
            <View style={styles.handle} />
          </Pressable>
          <FormScrollView
            style={styles.scroll}
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.md },
            ]}
          >
            <AppText role="heading" weight="semibold" align="center">
              {title}
            </AppText>
            {children}
          </FormScrollView>
        </Animated.View>
      </KeyboardAvoider>
    </Portal>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.sheetBackdrop },
  closeArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handleArea: {
    alignItems: 'center',
    paddingTop: 10,
    paddingBottom: spacing.lg,
  },
  handle: {
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  // A ScrollView grows by default, which would make the sheet full height.
  scroll: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
