import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { User } from '../../../api';
import { spacing } from '../../../theme';
import { formatPhoneNumber } from '../../../utils';
import { AppText, Avatar, BrandCard } from '../../common';

interface AccountSectionProps {
  user: User;
}

export function AccountSection({ user }: AccountSectionProps) {
  const { t } = useTranslation();
  return (
    <BrandCard hasZigzag>
      <View accessible style={styles.account}>
        <Avatar name={user.fullName} color="brandGold" size={56} />
        <AppText
          variant="section"
          align="center"
          maxFontSizeMultiplier={1.5}
          style={styles.name}
        >
          {user.fullName}
        </AppText>
        <AppText color="textOnBrand">{formatPhoneNumber(user.phone)}</AppText>
        <View style={styles.nationalId}>
          <AppText variant="secondary" color="textOnBrand">
            {t('profile.nationalId')}
          </AppText>
          <AppText
            variant="secondary"
            weight="semibold"
          >{`•••• ${user.nationalIdLastDigits}`}</AppText>
        </View>
      </View>
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  account: { alignItems: 'center', gap: spacing.xs },
  name: { marginTop: spacing.xs },
  nationalId: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
