import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, spacing } from '../../../theme';

const MAX_SIZE = 280;
const CORNERS_PATH = 'M1 18V1H18M82 1H99V18M99 82V99H82M18 99H1V82';

interface ViewfinderProps {
  isBusy: boolean;
  hasError: boolean;
}

/** A clear square in the dimmed picture, as large as the free space allows. */
export function Viewfinder({ isBusy, hasError }: ViewfinderProps) {
  const [size, setSize] = useState(0);

  return (
    <View
      aria-hidden
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) => {
        const freeSize =
          Math.min(layout.width - spacing.xxxl, layout.height) - spacing.lg;
        setSize(Math.max(0, Math.min(MAX_SIZE, Math.floor(freeSize))));
      }}
    >
      <View style={styles.dimmed} />
      <View style={styles.row}>
        <View style={styles.dimmed} />
        <View style={[styles.frame, { width: size, height: size }]}>
          <Svg
            viewBox="0 0 100 100"
            width={size}
            height={size}
            style={StyleSheet.absoluteFill}
          >
            <Path
              d={CORNERS_PATH}
              fill="none"
              stroke={hasError ? colors.error : colors.accent}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
          {isBusy && <ActivityIndicator size="large" color={colors.accent} />}
        </View>
        <View style={styles.dimmed} />
      </View>
      <View style={styles.dimmed} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  dimmed: { flex: 1, backgroundColor: colors.backdrop },
  frame: { justifyContent: 'center' },
});
