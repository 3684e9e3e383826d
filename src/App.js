import {QueryClientProvider} from '@tanstack/react-query';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import ToastHost from '@components/feedback/ToastHost';
import ErrorBoundary from '@components/layout/ErrorBoundary';
import ThemedStatusBar from '@components/layout/ThemedStatusBar';
import LaunchGate from '@navigation/LaunchGate';
import RootNavigator from '@navigation/RootNavigator';
import ServicesProvider from '@providers/ServicesProvider';
import SettingsProvider from '@providers/SettingsProvider';
import CrashScreen from '@screens/system/CrashScreen';

import {getRuntime} from './getRuntime';

/** `services` holds the device adapters that docs/device-services.md describes. */
const App = ({services}) => {
  const {store, queryClient} = getRuntime(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <Provider store={store}>
            <QueryClientProvider client={queryClient}>
              <SettingsProvider>
                <ThemedStatusBar />
                <LaunchGate>
                  <ErrorBoundary Fallback={CrashScreen}>
                    <RootNavigator />
                  </ErrorBoundary>
                </LaunchGate>
                <ToastHost />
              </SettingsProvider>
            </QueryClientProvider>
          </Provider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
