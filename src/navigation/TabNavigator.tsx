import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HistoryScreen } from '../components/history';
import { HomeScreen } from '../components/home';
import { LoansScreen } from '../components/loans';
import { ProfileScreen } from '../components/profile';
import { useSavedRecipientsCache } from '../components/recipients';
import { colors, fonts, typography } from '../theme';
import type { TabParamList } from './types';

const TAB_COUNT = 4;
const MIN_WIDE_TAB_WIDTH = 88;
const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  Icon: LucideIcon
): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color }) => <Icon size={24} color={color} /> };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const tabWidth = useWindowDimensions().width / TAB_COUNT;
  useSavedRecipientsCache();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        // The label may use the tab's padding: "Umwirondoro" needs it at 320 points.
        tabBarLabelStyle: [
          styles.label,
          { minWidth: tabWidth },
          tabWidth < MIN_WIDE_TAB_WIDTH && styles.narrowLabel,
        ],
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t('common.tabs.home'), House)}
      />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={createTabOptions(t('common.tabs.history'), ReceiptText)}
      />
      <Tab.Screen
        name="Loans"
        component={LoansScreen}
        options={createTabOptions(t('common.tabs.loans'), HandCoins)}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions(t('common.tabs.profile'), UserRound)}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: {
    ...typography.label,
    fontFamily: fonts.medium,
    letterSpacing: -0.2,
  },
  narrowLabel: { fontSize: 11 },
});
