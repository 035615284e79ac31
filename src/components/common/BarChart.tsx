import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { colors, radii, spacing, type ColorName } from '../../theme';
import { AppText } from './AppText';

const PLOT_HEIGHT = 120;
const MIN_BAR_HEIGHT = 3;
const BAR_AREA_PERCENT = 72;
const BAR_GAP_PERCENT = 6;
const MAX_AXIS_FONT_SCALE = 1.3;

export interface BarChartSeries {
  label: string;
  color: ColorName;
}

export interface BarChartGroup {
  /** The axis label, about four characters wide. */
  shortLabel: string;
  /** The name that a screen reader announces. */
  label: string;
  /** One non-negative value per series. */
  values: readonly number[];
}

interface BarChartProps {
  /** The accessibility label of the chart. */
  label: string;
  series: readonly BarChartSeries[];
  /** Six groups fit a 320-point screen. */
  groups: readonly BarChartGroup[];
  formatValue: (value: number) => string;
  /** The group that is highlighted. */
  selectedIndex?: number;
}

interface BarsProps extends Pick<BarChartProps, 'series'> {
  values: readonly number[];
  maxValue: number;
}

function Bars({ series, values, maxValue }: BarsProps) {
  const slotPercent = BAR_AREA_PERCENT / series.length;
  const startPercent = (100 - BAR_AREA_PERCENT + BAR_GAP_PERCENT) / 2;

  return (
    <Svg width="100%" height={PLOT_HEIGHT}>
      {[0.5, PLOT_HEIGHT / 2, PLOT_HEIGHT - 0.5].map((y) => (
        <Line key={y} x1={0} x2="100%" y1={y} y2={y} stroke={colors.border} />
      ))}
      {series.map(({ label, color }, index) => {
        const value = values[index];
        if (!value) {
          return null;
        }
        const height = Math.max(
          (value / maxValue) * PLOT_HEIGHT,
          MIN_BAR_HEIGHT
        );
        return (
          <Rect
            key={label}
            x={`${startPercent + index * slotPercent}%`}
            y={PLOT_HEIGHT - height}
            width={`${slotPercent - BAR_GAP_PERCENT}%`}
            height={height}
            rx={MIN_BAR_HEIGHT}
            fill={colors[color]}
          />
        );
      })}
    </Svg>
  );
}

/** Grouped bars. A screen reader reads each group's values as one element. */
export function BarChart({
  label,
  series,
  groups,
  formatValue,
  selectedIndex,
}: BarChartProps) {
  const maxValue = Math.max(0, ...groups.flatMap((group) => group.values));

  function describeGroup(group: BarChartGroup) {
    const descriptions = series.map(
      (item, index) => `${item.label} ${formatValue(group.values[index] ?? 0)}`
    );
    return `${group.label}: ${descriptions.join(', ')}`;
  }

  return (
    <View role="group" aria-label={label} style={styles.chart}>
      <AppText aria-hidden variant="label" color="textSecondary">
        {formatValue(maxValue)}
      </AppText>
      <View style={styles.plot}>
        {groups.map((group, index) => (
          <View
            key={group.label}
            accessible
            role="img"
            aria-label={describeGroup(group)}
            style={[styles.group, index === selectedIndex && styles.selected]}
          >
            <Bars series={series} values={group.values} maxValue={maxValue} />
            <AppText
              variant="label"
              color={index === selectedIndex ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
            >
              {group.shortLabel}
            </AppText>
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {series.map((item) => (
          <View key={item.label} style={styles.legendItem}>
            <View
              style={[styles.swatch, { backgroundColor: colors[item.color] }]}
            />
            <AppText variant="secondary" color="textSecondary">
              {item.label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs, paddingVertical: spacing.md },
  plot: { flexDirection: 'row' },
  group: { flex: 1, gap: spacing.sm, paddingVertical: spacing.xs },
  selected: { borderRadius: spacing.sm, backgroundColor: colors.surfaceRaised },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    paddingTop: spacing.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
});
