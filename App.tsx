import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ToastHostProvider from './src/components/ui/ToastHostProvider';
import type { AppServices } from './src/createAppServices';
import { ServicesContext } from './src/hooks/useServices';
import { useThemeMode } from './src/hooks/useThemeMode';
import AppNavigator from './src/navigation/AppNavigator';
import RecoveryBoundary from './src/navigation/RecoveryBoundary';
import StartupGate from './src/navigation/StartupGate';
import { AppThemeProvider } from './src/theme';

interface Props {
  services: AppServices;
}

export default function App({ services }: Props) {
  const themeMode = useThemeMode(services);
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppThemeProvider themeMode={themeMode}>
              <ToastHostProvider>
                <RecoveryBoundary services={services}>
                  <StartupGate>
                    <AppNavigator />
                  </StartupGate>
                </RecoveryBoundary>
              </ToastHostProvider>
            </AppThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
