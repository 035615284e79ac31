import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListDevicesQuery, type TrustedDevice } from '../../api';
import type { RootScreenProps } from '../../navigation/stack';
import { AppText, Card, Notice, QueryScreen, SectionHeader } from '../common';
import { DeviceRow } from './components/DeviceRow';
import { DeviceSheet } from './components/DeviceSheet';

export function DevicesScreen({ navigation }: RootScreenProps<'Devices'>) {
  const { t } = useTranslation();
  const query = useListDevicesQuery();
  // The selection outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [selection, setSelection] = useState<{
    device: TrustedDevice;
    isOpen: boolean;
  }>();

  function renderRow(device: TrustedDevice) {
    return (
      <DeviceRow
        key={device.id}
        device={device}
        onPress={() => setSelection({ device, isOpen: true })}
      />
    );
  }

  return (
    <QueryScreen
      query={query}
      cardHeights={[68, 124]}
      title={t('security.devices.title')}
      onBack={navigation.goBack}
    >
      {({ items }) => {
        const otherDevices = items.filter((device) => !device.isCurrent);
        return (
          <>
            <AppText color="textSecondary">
              {t('security.devices.description')}
            </AppText>
            <Card>
              {items.filter((device) => device.isCurrent).map(renderRow)}
            </Card>
            <View>
              <SectionHeader title={t('security.devices.others')} />
              {otherDevices.length > 0 ? (
                <Card>{otherDevices.map(renderRow)}</Card>
              ) : (
                <AppText color="textSecondary">
                  {t('security.devices.noOthers')}
                </AppText>
              )}
            </View>
            {otherDevices.length > 0 && (
              <Notice message={t('security.devices.advice')} />
            )}
            {selection && (
              <DeviceSheet
                {...selection}
                onClose={() => setSelection({ ...selection, isOpen: false })}
              />
            )}
          </>
        );
      }}
    </QueryScreen>
  );
}
