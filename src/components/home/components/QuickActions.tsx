import ScanLine from 'lucide-react-native/icons/scan-line';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../../navigation/stack';
import { colors, radii, spacing } from '../../../theme';
import {
  AppText,
  Touchable,
  transactionIcons,
  useHasLargeText,
} from '../../common';

const TILE_SIZE = 56;

const quickActions = [
  { name: 'airtime', route: 'Airtime', ...transactionIcons.airtime },
  {
    name: 'electricity',
    route: 'Electricity',
    ...transactionIcons.electricity,
  },
  { name: 'bundles', route: 'Bundles', ...transactionIcons.bundle },
  { name: 'tax', route: 'Tax', ...transactionIcons.tax },
  { name: 'send', route: 'Send', ...transactionIcons.transfer },
  { name: 'scan', route: 'Scan', icon: ScanLine, color: 'warning' },
  { name: 'cashOut', route: 'CashOut', ...transactionIcons.cashout },
  { name: 'loans', route: 'Loans', ...transactionIcons.loan_disbursement },
] as const;

function QuickActionsView() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const maxColumnCount = useHasLargeText() ? 2 : 4;
  const columnCount = Math.min(maxColumnCount, quickActions.length);

  return (
    <View style={styles.grid}>
      {quickActions.map(({ name, route, icon: Icon, color }) => (
        <Touchable
          key={name}
          onPress={() =>
            route === 'Loans'
              ? navigation.navigate('Tabs', { screen: route })
              : navigation.navigate(route)
          }
          style={[styles.action, { width: `${100 / columnCount}%` }]}
        >
          <View style={styles.tile}>
            <Icon size={24} color={colors[color]} />
          </View>
          <AppText
            variant="secondary"
            weight="medium"
            align="center"
            style={styles.label}
          >
            {t(`home.actions.${name}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

export const QuickActions = memo(QuickActionsView);

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
  },
  action: { justifyContent: 'flex-start', gap: 6 },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  label: { fontSize: 13 },
});
