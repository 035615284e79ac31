import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../theme';
import { formatCountdown, groupDigits } from '../../../utils';
import { AppText, BrandCard, Shimmer } from '../../common';

const WARNING_SECONDS = 120;

interface CodeCardProps {
  /** Undefined while it loads. */
  code: string | undefined;
  remainingSeconds: number;
}

export function CodeCard({ code, remainingSeconds }: CodeCardProps) {
  const { t } = useTranslation();
  const timerColor =
    remainingSeconds > WARNING_SECONDS ? 'textOnBrand' : 'warning';

  return (
    <BrandCard hasZigzag>
      <View style={styles.content}>
        {code ? (
          <>
            <AppText
              variant="balance"
              color="brandGold"
              align="center"
              aria-label={groupDigits(code, [1])}
              style={styles.code}
              testID="withdrawal-code"
            >
              {groupDigits(code, [3])}
            </AppText>
            <View style={styles.timer}>
              <Timer size={16} color={colors[timerColor]} />
              <AppText
                variant="secondary"
                weight="medium"
                color={timerColor}
                style={styles.time}
              >
                {t('cashout.expiresIn', {
                  time: formatCountdown(remainingSeconds),
                })}
              </AppText>
            </View>
          </>
        ) : (
          <>
            <Shimmer width={200} height={52} />
            <Shimmer width={120} height={20} />
          </>
        )}
      </View>
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.xs },
  code: { letterSpacing: 2, fontVariant: ['tabular-nums'] },
  timer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  time: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
