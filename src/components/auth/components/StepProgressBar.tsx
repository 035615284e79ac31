import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme';

export interface StepProgress {
  stepIndex: number;
  stepCount: number;
}

export function StepProgressBar({ stepIndex, stepCount }: StepProgress) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('auth.stepProgress', {
        number: stepIndex + 1,
        total: stepCount,
      })}
      style={styles.bar}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index <= stepIndex && styles.reached]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.accent },
});
