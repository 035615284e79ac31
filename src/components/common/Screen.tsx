import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import { FormScrollView } from './FormScrollView';
import { useHasVeryLargeText } from './hooks/useHasLargeText';
import { KeyboardAvoider } from './KeyboardAvoider';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const CONTENT_BOTTOM_PADDING = spacing.lg;

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Stays above the keyboard and the bottom inset. With very large text, it ends the scrolled content. */
  footer?: ReactNode;
  /** When false, `children` fill the screen without margins, as a list does. */
  isScrollable?: boolean;
  /** When the displayed data was fetched, for the offline banner. */
  cachedAtMs?: number;
  refreshControl?: ScrollViewProps['refreshControl'];
  contentStyle?: ViewProps['style'];
  testID?: string;
}

export function Screen({
  children,
  footer,
  isScrollable = true,
  cachedAtMs,
  refreshControl,
  contentStyle,
  testID,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = headerProps.isTab ? 0 : insets.bottom;
  // A fixed footer would leave no room for the content.
  const isFooterScrolled = useHasVeryLargeText() && isScrollable;
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // A line above the footer shows that the content continues under it, as a list may.
  const hasFooterLine =
    !isScrollable ||
    (!isFooterScrolled &&
      contentHeight - CONTENT_BOTTOM_PADDING > viewportHeight);
  const footerView = footer ? (
    <View style={[styles.footer, hasFooterLine && styles.footerLine]}>
      {footer}
    </View>
  ) : null;

  return (
    <KeyboardAvoider
      bottomInset={bottomInset}
      style={styles.screen}
      testID={testID}
    >
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingBottom: bottomInset,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <OfflineBanner cachedAtMs={cachedAtMs} />
        <ScreenHeader {...headerProps} />
        {isScrollable ? (
          <FormScrollView
            refreshControl={refreshControl}
            contentContainerStyle={styles.scrolled}
            onLayout={({ nativeEvent }) =>
              setViewportHeight(nativeEvent.layout.height)
            }
            onContentSizeChange={(_width, height) => setContentHeight(height)}
          >
            <View style={[styles.content, contentStyle]}>{children}</View>
            {isFooterScrolled && footerView}
          </FormScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {!isFooterScrolled && footerView}
      </View>
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrolled: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: CONTENT_BOTTOM_PADDING,
  },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  footerLine: { borderTopColor: colors.border },
});
