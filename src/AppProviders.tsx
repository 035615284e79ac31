import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  type Metrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { i18n } from './i18n';
import { type Services, ServicesContext } from './services';
import { type AppStore, StoreProvider } from './store';
import { colors } from './theme';

interface Props {
  services: Services;
  store: AppStore;
  windowMetrics?: Metrics | null;
  children: ReactNode;
}

export function AppProviders({
  services,
  store,
  windowMetrics = initialWindowMetrics,
  children,
}: Props) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider initialMetrics={windowMetrics}>
              {children}
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
