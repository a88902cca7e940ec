import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/CrashBoundary';
import { RootStack } from './src/navigation/RootStack';
import { CoreProvider } from './src/providers/CoreProvider';
import { NoticeHost } from './src/providers/NoticeHost';
import { OverlayHost } from './src/providers/OverlayHost';
import { QueryProvider } from './src/providers/QueryProvider';
import { TapShield } from './src/providers/TapShield';
import { Upkeep } from './src/providers/Upkeep';
import { CrashScreen } from './src/screens/Failure/CrashScreen';
import { lightTheme } from './src/theme';

export default function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PaperProvider theme={lightTheme}>
          <TapShield>
            <CrashBoundary onError={services.crashReports.report} Fallback={CrashScreen}>
              <CoreProvider services={services}>
                <QueryProvider>
                  <NoticeHost>
                    <OverlayHost>
                      <RootStack />
                    </OverlayHost>
                  </NoticeHost>
                  <Upkeep />
                </QueryProvider>
              </CoreProvider>
            </CrashBoundary>
          </TapShield>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
