import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { useHasLargeText } from './hooks/useHasLargeText';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

// The screen's margins, a badge, a seven-digit amount and their gaps.
const RESERVED_WIDTH = 204;
// The average advance in Inter SemiBold at body size, with a margin.
const CHARACTER_WIDTH = 9.5;
const MAX_TITLE_LINES = 2;

interface AmountRowProps {
  title: string;
  subtitle: string;
  leading?: ReactNode;
  /** The amount, and any status under it. */
  trailing: ReactNode;
  onPress?: () => void;
  testID?: string;
}

/** Estimated, because measuring would draw a list's row twice. */
export function canTitleFitBesideAmount(title: string, windowWidth: number) {
  const lineLength = (windowWidth - RESERVED_WIDTH) / CHARACTER_WIDTH;
  return (
    title.length <= MAX_TITLE_LINES * lineLength &&
    title.split(' ').every((word) => word.length <= lineLength)
  );
}

/** A ListRow with an amount, which moves beside the subtitle if the title is long. */
export function AmountRow(props: AmountRowProps) {
  const { title, subtitle, leading, trailing, onPress, testID } = props;
  const { width } = useWindowDimensions();
  const isStacked = useHasLargeText();

  if (isStacked || canTitleFitBesideAmount(title, width)) {
    return <ListRow {...props} />;
  }
  const Row = onPress ? Touchable : View;
  return (
    <Row onPress={onPress} style={styles.row} testID={testID}>
      {leading}
      <View style={styles.fill}>
        <AppText weight="semibold" numberOfLines={MAX_TITLE_LINES}>
          {title}
        </AppText>
        <View style={styles.details}>
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.fill}
          >
            {subtitle}
          </AppText>
          <View style={styles.amount}>{trailing}</View>
        </View>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  fill: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  amount: { alignItems: 'flex-end', gap: 2 },
});
