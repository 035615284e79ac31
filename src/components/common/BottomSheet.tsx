import { Portal } from '@gorhom/portal';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../../theme';
import { FormScrollView } from './FormScrollView';
import { useAnnouncement } from './hooks/useAnnouncement';
import { useHardwareBack } from './hooks/useHardwareBack';
import { useSheetMotion } from './hooks/useSheetMotion';
import { KeyboardAvoider } from './KeyboardAvoider';
import { SheetHeader } from './SheetHeader';
import { useSheetRegistration } from './SheetHost';

interface BottomSheetProps {
  isOpen: boolean;
  /** Called by the backdrop, a downward drag, Android Back and VoiceOver's escape. */
  onClose: () => void;
  title: string;
  /** Keeps the screen behind the sheet readable. */
  hasLightBackdrop?: boolean;
  /** Mounted under SheetHost: the screen's own contexts are not available. */
  children: ReactNode;
}

export function BottomSheet({
  isOpen,
  onClose,
  title,
  hasLightBackdrop,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { progress, translateY, dragOffset, isMounted } =
    useSheetMotion(isOpen);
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
            hasLightBackdrop ? styles.lightBackdrop : styles.backdrop,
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
          <SheetHeader
            title={title}
            dragOffset={dragOffset}
            onClose={onClose}
          />
          <FormScrollView
            style={styles.scroll}
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.md },
            ]}
          >
            {children}
          </FormScrollView>
        </Animated.View>
      </KeyboardAvoider>
    </Portal>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  lightBackdrop: { backgroundColor: colors.lightBackdrop },
  closeArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  // A ScrollView grows by default, which would make the sheet full height.
  scroll: { flexGrow: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
