import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import type { TrustedDevice } from '../../../api';
import { formatDateTime } from '../../../utils';
import { IconBadge, ListRow, useLanguage } from '../../common';

interface DeviceRowProps {
  device: TrustedDevice;
  onPress: () => void;
}

export function DeviceRow({ device, onPress }: DeviceRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <ListRow
      title={device.name}
      subtitle={
        device.isCurrent
          ? t('security.devices.current')
          : t('security.devices.lastSeen', {
              date: formatDateTime(device.lastSeenAt, language),
            })
      }
      leading={
        <IconBadge
          icon={Smartphone}
          color={device.isCurrent ? 'success' : 'accent'}
        />
      }
      hasChevron
      onPress={onPress}
    />
  );
}
