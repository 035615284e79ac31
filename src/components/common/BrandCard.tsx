import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors, radii, spacing } from '../../theme';

const TRIANGLE_COUNT = 13;
const ZIGZAG_HEIGHT = 16;
const ZIGZAG_PATH = `M0 1${'l1 -1l1 1'.repeat(TRIANGLE_COUNT)}z`;

interface BrandCardProps {
  children: ReactNode;
  /** Draws the basket's weave along the bottom edge. */
  hasZigzag?: boolean;
}

export function BrandCard({ children, hasZigzag }: BrandCardProps) {
  const gradientId = useId();
  return (
    <View style={styles.card}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.brandSurfaceStart} />
              <Stop offset="1" stopColor={colors.brandSurfaceEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={[styles.content, hasZigzag && styles.contentAboveZigzag]}>
        {children}
      </View>
      {hasZigzag && (
        <View aria-hidden>
          <Svg
            width="100%"
            height={ZIGZAG_HEIGHT}
            viewBox={`0 0 ${TRIANGLE_COUNT * 2} 1`}
            preserveAspectRatio="none"
          >
            <Path d={ZIGZAG_PATH} fill={colors.brandGold} fillOpacity={0.18} />
          </Svg>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.brandSurfaceEnd,
  },
  content: { padding: spacing.xl },
  contentAboveZigzag: { paddingBottom: spacing.lg },
});
