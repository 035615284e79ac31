import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

// The header never scrolls away, so its height is limited.
const MAX_TITLE_FONT_SCALE = 1.3;

export interface ScreenHeaderProps {
  title?: string;
  /** Shows the back button. */
  onBack?: () => void;
  headerAction?: ReactNode;
  /** A tab has a large title, and its tab bar covers the bottom inset. */
  isTab?: boolean;
}

function ScreenHeaderView({
  title,
  onBack,
  headerAction,
  isTab,
}: ScreenHeaderProps) {
  const { t } = useTranslation();

  if (!title && !onBack && !headerAction) {
    return null;
  }
  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && (
        <View style={styles.side}>
          {onBack && (
            <IconButton
              icon={ChevronLeft}
              color="accent"
              label={t('common.back')}
              onPress={onBack}
            />
          )}
        </View>
      )}
      <AppText
        role={title ? 'heading' : undefined}
        variant={isTab ? 'title' : 'section'}
        align={isTab ? 'left' : 'center'}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.side}>{headerAction}</View>
    </View>
  );
}

export const ScreenHeader = memo(ScreenHeaderView);

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  tabHeader: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.screen,
    minHeight: 64,
  },
  side: { minWidth: sizes.touchTarget },
  title: { flex: 1, paddingVertical: spacing.xs },
});
