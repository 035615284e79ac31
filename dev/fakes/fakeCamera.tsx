import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CameraPermission, CameraViewProps } from '../../src/services';

/** A camera that sees the codes passed to `showCode`. */
export function createFakeCamera() {
  const listeners = new Set<(text: string) => void>();
  let permission: CameraPermission = 'granted';

  function FakeCameraView({ isTorchOn, onReadCode }: CameraViewProps) {
    useEffect(() => {
      listeners.add(onReadCode);
      return () => {
        listeners.delete(onReadCode);
      };
    }, [onReadCode]);

    return (
      <View
        testID="camera-view"
        style={[StyleSheet.absoluteFill, isTorchOn ? styles.lit : styles.unlit]}
      />
    );
  }

  return {
    hasPermission: async () => permission === 'granted',
    requestPermission: async () => permission,
    /** The simulated user grants the permission there. */
    async openSettings() {
      permission = 'granted';
    },
    View: FakeCameraView,
    setPermission(nextPermission: CameraPermission) {
      permission = nextPermission;
    },
    /** Reports the code ten times, as a real camera does. */
    showCode(text: string) {
      for (let count = 0; count < 10; count += 1) {
        listeners.forEach((listener) => listener(text));
      }
    },
  };
}

const styles = StyleSheet.create({
  unlit: { backgroundColor: '#55606b' },
  lit: { backgroundColor: '#f4f1e8' },
});
