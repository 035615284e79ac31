import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { PinSheet, sensorIcons } from '../../auth';
import { IconBadge, ListRow, Notice, Toggle } from '../../common';
import { useBiometricSetting } from '../hooks/useBiometricSetting';

interface BiometricsRowProps {
  phone: string;
}

export function BiometricsRow({ phone }: BiometricsRowProps) {
  const { t } = useTranslation();
  const setting = useBiometricSetting(phone);
  const { sensor = 'fingerprint', isOn } = setting;
  const isUsable = sensor === 'fingerprint' || sensor === 'face';
  const title = t('security.biometrics.title');

  return (
    <>
      <ListRow
        title={title}
        subtitle={t(`security.biometrics.${isUsable ? 'description' : sensor}`)}
        leading={
          <IconBadge
            icon={sensorIcons[isUsable ? sensor : 'fingerprint']}
            color={isUsable ? 'accent' : 'textSecondary'}
            size={36}
          />
        }
        trailing={
          <Toggle
            label={title}
            isOn={isOn}
            disabled={!isUsable && !isOn}
            onChange={() =>
              isOn ? setting.turnOff() : setting.setIsSheetOpen(true)
            }
          />
        }
      />
      {setting.hasFailed && (
        <View style={styles.notice}>
          <Notice tone="error" message={t('security.biometrics.failed')} />
        </View>
      )}
      <PinSheet
        isPinOnly
        isOpen={setting.isSheetOpen}
        onClose={() => setting.setIsSheetOpen(false)}
        title={t('security.biometrics.pinTitle')}
        onSubmit={setting.turnOn}
      />
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: spacing.md } });
