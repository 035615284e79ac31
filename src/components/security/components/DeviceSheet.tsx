import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TrustedDevice } from '../../../api';
import { formatDate } from '../../../utils';
import { BottomSheet, Button, DetailRow, useLanguage } from '../../common';
import { DeviceNameForm } from './DeviceNameForm';
import { DeviceRemoval } from './DeviceRemoval';

interface DeviceSheetProps {
  device: TrustedDevice;
  isOpen: boolean;
  onClose: () => void;
}

export function DeviceSheet({ device, isOpen, onClose }: DeviceSheetProps) {
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={device.name}>
      <DeviceActions key={device.id} device={device} onClose={onClose} />
    </BottomSheet>
  );
}

function DeviceActions({ device, onClose }: Omit<DeviceSheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [action, setAction] = useState<'rename' | 'remove'>();

  if (action === 'rename') {
    return <DeviceNameForm device={device} onClose={onClose} />;
  }
  if (action === 'remove') {
    return <DeviceRemoval device={device} onClose={onClose} />;
  }
  return (
    <>
      <View>
        <DetailRow
          label={t('security.devices.added')}
          value={formatDate(device.createdAt, language)}
        />
        <DetailRow
          label={t('security.biometrics.title')}
          value={t(
            `security.biometrics.${device.isBiometricEnabled ? 'on' : 'off'}`
          )}
        />
      </View>
      <Button
        label={t('security.devices.rename')}
        onPress={() => setAction('rename')}
      />
      <Button
        variant="danger"
        label={t('security.devices.remove')}
        onPress={() => setAction('remove')}
      />
    </>
  );
}
