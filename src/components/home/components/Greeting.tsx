import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { getFirstName, getHour } from '../../../utils';
import { AppText, Avatar } from '../../common';

function getDayPeriod(hour: number) {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

interface GreetingProps {
  fullName: string;
}

export function Greeting({ fullName }: GreetingProps) {
  const { t } = useTranslation();
  return (
    <View accessible role="heading" style={styles.row}>
      <Avatar name={fullName} color="brandGold" size={40} />
      <View style={styles.text}>
        <AppText variant="secondary" color="textSecondary">
          {t(`home.greeting.${getDayPeriod(getHour(Date.now()))}`)}
        </AppText>
        <AppText weight="semibold">{getFirstName(fullName)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
  },
  text: { flex: 1 },
});
