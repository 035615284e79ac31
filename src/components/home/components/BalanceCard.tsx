import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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
  useHasLargeText,
} from '../../common';

// Keeps the label and its icon on one line at 320 points.
const MAX_LABEL_FONT_SCALE = 1.4;
const MIN_WINDOW_WIDTH_FOR_ICONS = 375;

interface BalanceCardProps {
  /** Undefined while unknown, which is never shown as 0. */
  balance: number | undefined;
  hasError: boolean;
}

function BalanceCardView({ balance, hasError }: BalanceCardProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const isHidden = useAppSelector(selectIsBalanceHidden);
  const ToggleIcon = isHidden ? EyeOff : Eye;
  const isStacked = useHasLargeText();
  const hasIcons = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ICONS;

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
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={styles.label}
        >
          {t('home.balance')}
        </AppText>
        <ToggleIcon size={16} color={colors.textOnBrand} />
      </Touchable>
      <View style={styles.balance}>{renderBalance()}</View>
      <View style={[styles.actions, !isStacked && styles.row]}>
        <Button
          label={t('home.addMoney')}
          icon={hasIcons ? Plus : undefined}
          onPress={() => navigation.navigate('AddMoney')}
          style={styles.addMoney}
        />
        <Button
          label={t('scan.receive.action')}
          variant="secondary"
          icon={hasIcons ? QrCode : undefined}
          onPress={() => navigation.navigate('Receive')}
          style={styles.receive}
        />
      </View>
    </BrandCard>
  );
}

export const BalanceCard = memo(BalanceCardView);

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
  label: { flexShrink: 1, paddingVertical: spacing.md },
  balance: {
    minHeight: 55,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
  },
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  addMoney: { flexGrow: 1, flexShrink: 1, minWidth: '48%' },
  receive: { flexGrow: 1, minWidth: '46%' },
});
