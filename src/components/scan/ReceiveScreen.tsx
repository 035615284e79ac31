import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { api } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import { useServices } from '../../services';
import { selectUser, useAppSelector } from '../../store';
import { colors, radii, spacing } from '../../theme';
import { formatPhoneNumber, normalizePhoneInput } from '../../utils';
import {
  AppText,
  BrandCard,
  Button,
  Screen,
  useAnnouncement,
  usePullToRefresh,
} from '../common';
import { QrCode } from './components/QrCode';
import { ReceivedNotice } from './components/ReceivedNotice';
import { encodeUserCode } from './utils/paymentCode';

const MAX_CODE_SIZE = 264;
const CODE_TO_WINDOW_HEIGHT_RATIO = 0.29;

export function ReceiveScreen({ navigation }: RootScreenProps<'Receive'>) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const user = useAppSelector(selectUser);
  const { width, height } = useWindowDimensions();
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? t('common.copied') : undefined);
  const { refetch } = api.endpoints.getHome.useQuerySubscription(undefined, {
    refetchOnMountOrArgChange: false,
  });
  const refreshControl = usePullToRefresh(refetch);
  if (!user) {
    return null;
  }
  const codeSize = Math.min(
    MAX_CODE_SIZE,
    width - 6 * spacing.xl,
    height * CODE_TO_WINDOW_HEIGHT_RATIO
  );

  const copyNumber = () => {
    clipboard.copyText(normalizePhoneInput(user.phone));
    setIsCopied(true);
  };

  return (
    <Screen
      title={t('scan.receive.title')}
      onBack={navigation.goBack}
      refreshControl={refreshControl}
      contentStyle={styles.content}
      footer={
        <>
          <ReceivedNotice />
          <Button
            label={t(isCopied ? 'common.copied' : 'scan.receive.copyNumber')}
            icon={isCopied ? Check : Copy}
            onPress={copyNumber}
          />
        </>
      }
    >
      <BrandCard hasZigzag>
        <View
          accessible
          role="img"
          aria-label={t('scan.receive.codeLabel')}
          style={styles.code}
        >
          <QrCode text={encodeUserCode(user)} size={codeSize} />
        </View>
        <AppText variant="section" align="center">
          {user.fullName}
        </AppText>
        <AppText selectable color="textOnBrand" align="center">
          {formatPhoneNumber(user.phone)}
        </AppText>
      </BrandCard>
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('scan.receive.instruction')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  // The white padding is the QR code's quiet zone.
  code: {
    alignSelf: 'center',
    marginBottom: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
});
