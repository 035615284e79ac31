import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme';
import { AppText, useAnnouncement } from '../../common';
import type { ExportProgress } from '../hooks/useStatementExport';

export function ExportProgressBar({ stage, percent }: ExportProgress) {
  const { t } = useTranslation();
  const label = t(`documents.statement.${stage}`, { percent });
  // Only the start of each stage, because the percentage changes too often.
  useAnnouncement(t(`documents.statement.${stage}`, { percent: 0 }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <AppText variant="secondary" color="textSecondary" align="center">
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  track: { borderRadius: radii.pill, backgroundColor: colors.border },
  bar: {
    minWidth: spacing.md,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
