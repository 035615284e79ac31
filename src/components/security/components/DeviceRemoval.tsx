import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useRemoveDeviceMutation, type TrustedDevice } from '../../../api';
import {
  selectUser,
  signOut,
  useAppDispatch,
  useAppSelector,
  useIsOffline,
} from '../../../store';
import { spacing } from '../../../theme';
import { useAccountActions } from '../../auth';
import { AppText, Button, ErrorNotice, SubmitButton } from '../../common';

interface DeviceRemovalProps {
  device: TrustedDevice;
  onClose: () => void;
}

export function DeviceRemoval({ device, onClose }: DeviceRemovalProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const user = useAppSelector(selectUser);
  const { removeDeviceSecrets } = useAccountActions();
  const [removeDevice, { error, isLoading }] = useRemoveDeviceMutation();

  async function confirmRemoval() {
    if ((await removeDevice({ id: device.id })).error) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(t('security.devices.removed'));
    onClose();
    if (device.isCurrent && user) {
      await Promise.all([dispatch(signOut()), removeDeviceSecrets(user.phone)]);
    }
  }

  return (
    <>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {t(
          `security.devices.${device.isCurrent ? 'removeCurrent' : 'removeOther'}`
        )}
      </AppText>
      {error && !isOffline && <ErrorNotice error={error} />}
      <SubmitButton
        variant="danger"
        label={t('security.devices.confirmRemoval')}
        onPress={confirmRemoval}
        isLoading={isLoading}
      />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: spacing.md } });
