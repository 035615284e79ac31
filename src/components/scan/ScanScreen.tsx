import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../navigation/stack';
import { useServices } from '../../services';
import { colors, radii, spacing } from '../../theme';
import {
  AppText,
  Button,
  IconButton,
  Notice,
  Screen,
  useAnnouncement,
} from '../common';
import { CameraRefusal } from './components/CameraRefusal';
import { Viewfinder } from './components/Viewfinder';
import { useCamera } from './hooks/useCamera';
import { useScannedCode } from './hooks/useScannedCode';

// Larger text would leave no room for the viewfinder.
const MAX_INSTRUCTION_FONT_SCALE = 1.3;

export function ScanScreen({ navigation }: RootScreenProps<'Scan'>) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const {
    permission,
    isRunning,
    isTorchOn,
    toggleTorch,
    requestPermission,
    markUnavailable,
  } = useCamera();
  const { readCode, resumeScanning, errorMessage, isLookingUp } =
    useScannedCode();
  useAnnouncement(isLookingUp ? t('scan.lookingUp') : undefined);
  const header = { title: t('scan.title'), onBack: navigation.goBack };
  const isRefused = permission !== undefined && permission !== 'granted';

  const manualEntryButton = (
    <Button
      label={t('scan.enterCode')}
      icon={Keyboard}
      variant={isRefused ? 'primary' : 'secondary'}
      onPress={() => navigation.navigate('MerchantCode')}
    />
  );

  if (isRefused) {
    return (
      <Screen {...header} footer={manualEntryButton}>
        <CameraRefusal
          permission={permission}
          onRequestPermission={requestPermission}
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...header}
      isScrollable={false}
      contentStyle={styles.content}
      headerAction={
        <IconButton
          icon={isTorchOn ? Flashlight : FlashlightOff}
          color={isTorchOn ? 'brandGold' : 'text'}
          label={t(isTorchOn ? 'scan.turnTorchOff' : 'scan.turnTorchOn')}
          disabled={!isRunning}
          onPress={toggleTorch}
        />
      }
      footer={manualEntryButton}
    >
      {isRunning && (
        <Suspense>
          <camera.View
            isTorchOn={isTorchOn}
            onReadCode={readCode}
            onError={markUnavailable}
          />
        </Suspense>
      )}
      <Viewfinder isBusy={isLookingUp} hasError={Boolean(errorMessage)} />
      <ScrollView alwaysBounceVertical={false} style={styles.caption}>
        <View style={styles.captionCard}>
          {errorMessage ? (
            <Notice
              tone="error"
              message={errorMessage}
              action={{ label: t('scan.scanAgain'), onPress: resumeScanning }}
            />
          ) : (
            <AppText
              align="center"
              weight="medium"
              maxFontSizeMultiplier={MAX_INSTRUCTION_FONT_SCALE}
              style={styles.instruction}
            >
              {t(isLookingUp ? 'scan.lookingUp' : 'scan.instruction')}
            </AppText>
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { overflow: 'hidden' },
  // Scrolls only when large text leaves no room for an error.
  caption: { flexGrow: 0, backgroundColor: colors.backdrop },
  // Opaque, so that the text keeps its contrast on any picture.
  captionCard: {
    marginHorizontal: spacing.screen,
    marginBottom: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  instruction: { padding: spacing.md },
});
