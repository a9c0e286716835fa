import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayProvider } from './src/components/design-system';
import { AppErrorBoundary } from './src/components/recovery/AppErrorBoundary';
import type { AppConfig } from './src/config/AppConfig';
import { ServicesProvider } from './src/context/ServicesProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { PlatformServices } from './src/platform/PlatformServices';
import { colors } from './src/theme/theme';
import './src/translations/i18n';

interface AppProps {
  platform: PlatformServices;
  config: AppConfig;
}

export function App({ platform, config }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesProvider platform={platform} config={config}>
          <AppErrorBoundary crashReporter={platform.crashReporter}>
            <OverlayProvider>
              <RootNavigator />
            </OverlayProvider>
          </AppErrorBoundary>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
