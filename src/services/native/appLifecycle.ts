import { AppState } from 'react-native';
import type { AppLifecycle } from '../types';

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is `inactive` under a system prompt, while the app is still visible.
      if (state === 'active' || state === 'background') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
