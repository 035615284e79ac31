import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { useServices, type CameraPermission } from '../../../services';
import { EmptyState, useAnnouncement } from '../../common';

interface CameraRefusalProps {
  permission: Exclude<CameraPermission, 'granted'>;
  onRequestPermission: () => void;
}

export function CameraRefusal({
  permission,
  onRequestPermission,
}: CameraRefusalProps) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const title = t(`scan.camera.${permission}.title`);
  useAnnouncement(title);

  return (
    <EmptyState
      icon={CameraOff}
      color="warning"
      title={title}
      message={t(`scan.camera.${permission}.message`)}
      action={{
        label: t(`scan.camera.${permission}.action`),
        onPress:
          permission === 'blocked' ? camera.openSettings : onRequestPermission,
      }}
    />
  );
}
