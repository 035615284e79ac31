import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../../navigation/stack';
import {
  selectIsBalanceHidden,
  toggleBalanceHidden,
  useAppDispatch,
  useAppSelector,
} from '../../../store';
import { colors, spacing } from '../../../theme';
import {
  AppText,
  BrandCard,
  Button,
  LargeAmount,
  Shimmer,
  Touchable,
} from '../../common';

interface BalanceCardProps {
  /** Undefined while unknown, which is never shown as 0. */
  balance: number | undefined;
  hasError: boolean;
}

export function BalanceCard({ balance, hasError }: BalanceCardProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const isHidden = useAppSelector(selectIsBalanceHidden);
  const ToggleIcon = isHidden ? EyeOff : Eye;

  function renderBalance() {
    if (balance !== undefined) {
      return (
        <LargeAmount
          amount={balance}
          isHidden={isHidden}
          testID="wallet-balance"
        />
      );
    }
    return hasError ? (
      <AppText variant="section" align="center">
        {t('home.balanceUnavailable')}
      </AppText>
    ) : (
      <Shimmer width={180} height={36} />
    );
  }

  return (
    <BrandCard hasZigzag>
      <Touchable
        aria-label={t(isHidden ? 'home.showBalance' : 'home.hideBalance')}
        onPress={() => dispatch(toggleBalanceHidden())}
        style={styles.toggle}
      >
        <AppText
          variant="secondary"
          color="textOnBrand"
          align="center"
          style={styles.label}
        >
          {t('home.balance')}
        </AppText>
        <ToggleIcon size={16} color={colors.textOnBrand} />
      </Touchable>
      <View style={styles.balance}>{renderBalance()}</View>
      <Button
        label={t('home.addMoney')}
        icon={Plus}
        onPress={() => navigation.navigate('AddMoney')}
      />
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  // The 48-point target extends into the card's padding.
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.md,
    marginBottom: -spacing.md,
    zIndex: 1,
  },
  label: { flexShrink: 1 },
  balance: {
    minHeight: 55,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
  },
});
