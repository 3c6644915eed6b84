// Providers and navigator. The entry point supplies the device and the services.

import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import ErrorBoundary from './src/components/app/ErrorBoundary.js';
import StartupLoader from './src/components/app/StartupLoader.js';
import SystemAppearance from './src/components/app/SystemAppearance.js';
import { DeviceContext } from './src/context/DeviceContext.js';
import { ServicesContext } from './src/context/ServicesContext.js';
import { SessionProvider } from './src/context/SessionContext.js';
import { ThemeProvider } from './src/context/ThemeContext.js';
import RootNavigator from './src/navigation/RootNavigator.js';
import UpdateGate from './src/navigation/UpdateGate.js';

export default function App({ device, services }) {
  const appearance = useStore(services.preferences, (state) => state.appearance);

  return (
    <GestureHandlerRootView>
      <DeviceContext value={device}>
        <ServicesContext value={services}>
          <QueryClientProvider client={services.cache.queryClient}>
            <I18nextProvider i18n={services.i18n}>
              <ThemeProvider appearance={appearance}>
                <SystemAppearance preference={appearance} />
                <ErrorBoundary>
                  <StartupLoader>
                    <SessionProvider>
                      <UpdateGate>
                        <RootNavigator />
                      </UpdateGate>
                    </SessionProvider>
                  </StartupLoader>
                </ErrorBoundary>
              </ThemeProvider>
            </I18nextProvider>
          </QueryClientProvider>
        </ServicesContext>
      </DeviceContext>
    </GestureHandlerRootView>
  );
}
