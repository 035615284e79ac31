import { StyleSheet } from 'react-native';
import { Camera, CameraType, type CodeFormat } from 'react-native-camera-kit';
import type { CameraViewProps } from '../camera';

const CODE_FORMATS: CodeFormat[] = ['qr'];
const SCAN_INTERVAL_MS = 500;

export function CameraView({
  isTorchOn,
  onReadCode,
  onError,
}: CameraViewProps) {
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      cameraType={CameraType.Back}
      resizeMode="cover"
      torchMode={isTorchOn ? 'on' : 'off'}
      scanBarcode
      allowedBarcodeTypes={CODE_FORMATS}
      scanThrottleDelay={SCAN_INTERVAL_MS}
      onReadCode={({ nativeEvent }) => onReadCode(nativeEvent.codeStringValue)}
      onError={onError}
    />
  );
}
