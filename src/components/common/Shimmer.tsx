import { Component, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ShimmerPlaceholder from 'react-native-shimmer-placeholder';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, getTint, radii, sizes, spacing } from '../../theme';
import { Card } from './Card';
import { useReducedMotion } from './hooks/useReducedMotion';

const SHIMMER_COLORS = [getTint('textSecondary')];
const SHIMMER_DURATION_MS = 1200;
const CARD_HEIGHT_PER_ROW = 56;

function Highlight() {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          {[0, 0.1, 0].map((opacity, index) => (
            <Stop
              key={index}
              offset={index / 2}
              stopColor={colors.text}
              stopOpacity={opacity}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

// The library's LinearGradient prop accepts only a class component.
class HighlightAdapter extends Component {
  render() {
    return <Highlight />;
  }
}

interface ShimmerProps {
  width: number;
  height: number;
  radius?: number;
}

export function Shimmer({ width, height, radius = spacing.sm }: ShimmerProps) {
  return (
    <ShimmerPlaceholder
      LinearGradient={HighlightAdapter}
      width={width}
      height={height}
      duration={SHIMMER_DURATION_MS}
      isInteraction={false}
      stopAutoRun={useReducedMotion()}
      shimmerColors={SHIMMER_COLORS}
      shimmerStyle={{ borderRadius: radius }}
    />
  );
}

/** The loading state of a list of ListRows. */
export function ShimmerRows({ rowCount }: { rowCount: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Shimmer
            width={sizes.badge}
            height={sizes.badge}
            radius={radii.pill}
          />
          <View style={styles.text}>
            <Shimmer width={96} height={14} />
            <Shimmer width={136} height={12} />
          </View>
          <Shimmer width={56} height={14} />
        </View>
      ))}
    </View>
  );
}

/** The loading state of a DetailRow. */
export function ShimmerDetailRow() {
  return (
    <View style={styles.detailRow}>
      <Shimmer width={64} height={14} />
      <Shimmer width={96} height={14} />
    </View>
  );
}

/** The loading state of a screen of full-width cards. */
export function ShimmerCards({ heights }: { heights: readonly number[] }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.cards}
    >
      {heights.map((height, index) => (
        <Card key={index} style={[styles.card, { height }]}>
          {Array.from(
            { length: Math.floor(height / CARD_HEIGHT_PER_ROW) },
            (_, rowIndex) => (
              <ShimmerDetailRow key={rowIndex} />
            )
          )}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  detailRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingVertical: spacing.md + 2,
  },
  card: { justifyContent: 'space-evenly' },
  cards: { gap: spacing.lg },
  text: { flex: 1, gap: spacing.sm },
});
