import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { getFirstName } from '../../../utils';
import { AppText, Avatar, useHasVeryLargeText } from '../../common';
import { InboxButton } from '../../notifications';

function getDayPeriod(hour: number) {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

interface GreetingProps {
  fullName: string;
  hour: number;
  hasUnread: boolean | undefined;
}

function GreetingView({ fullName, hour, hasUnread }: GreetingProps) {
  const { t } = useTranslation();
  const hasAvatar = !useHasVeryLargeText();
  return (
    <View style={styles.row}>
      {hasAvatar && <Avatar name={fullName} color="brandGold" size={40} />}
      <View accessible role="heading" style={styles.text}>
        <AppText variant="secondary" color="textSecondary">
          {t(`home.greeting.${getDayPeriod(hour)}`)}
        </AppText>
        <AppText weight="semibold">{getFirstName(fullName)}</AppText>
      </View>
      <InboxButton hasUnread={hasUnread} />
    </View>
  );
}

export const Greeting = memo(GreetingView);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
  },
  text: { flex: 1 },
});
