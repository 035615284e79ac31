import { lazy } from 'react';
import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
} from 'react-native-permissions';
import type { Camera } from '../camera';

const PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

export const camera: Camera = {
  hasPermission: async () => (await check(PERMISSION)) === 'granted',
  async requestPermission() {
    const status = await request(PERMISSION);
    return status === 'limited' ? 'granted' : status;
  },
  openSettings: () => openSettings('application'),
  // Evaluated on first use, to keep the camera library out of the launch.
  View: lazy(async () => ({
    default: (await import('./CameraView')).CameraView,
  })),
};
