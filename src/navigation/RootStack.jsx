import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { ROUTES } from '../constants/routes.constants';
import { useCore } from '../hooks/useCore';
import { useTapShield } from '../hooks/useTapShield';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { CaptureScreen } from '../screens/Replays/CaptureScreen';
import { HittingScreen } from '../screens/Session/HittingScreen';
import { SoundsScreen } from '../screens/Settings/SoundsScreen';
import { HistoryScreen } from '../screens/Stats/HistoryScreen';
import { PastSessionScreen } from '../screens/Stats/PastSessionScreen';
import { StrokeScreen } from '../screens/Stats/StrokeScreen';
import { BuilderScreen } from '../screens/Workouts/BuilderScreen';
import { PlanScreen } from '../screens/Workouts/PlanScreen';
import { PlayerScreen } from '../screens/Workouts/PlayerScreen';
import { charcoalTheme, colors } from '../theme';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } };

const SESSION_ROUTES = [ROUTES.hitting, ROUTES.capture, ROUTES.player];

const inCharcoal = ({ children }) => (
  <ThemeProvider theme={charcoalTheme}>{children}</ThemeProvider>
);

// Required on first use, so that three.js stays out of the launch.
const getViewer = () => require('../screens/Replays/ViewerScreen').ViewerScreen;

export function RootStack() {
  const { crashReports, reminders } = useCore().services;
  const [topKey, setTopKey] = useState(null);
  useTapShield(topKey);
  const navigation = useNavigationContainerRef();

  useEffect(
    () =>
      reminders.onTap(() => {
        const isInSession = navigation
          .getRootState()
          .routes.some(({ name }) => SESSION_ROUTES.includes(name));
        if (!isInSession) navigation.navigate(ROUTES.tabs, { screen: ROUTES.home }, { pop: true });
      }),
    [navigation, reminders],
  );

  function onStateChange({ routes }) {
    setTopKey(routes.length > 1 ? routes.at(-1).key : null);
    crashReports.noteScreen(navigation.getCurrentRoute().name);
  }

  return (
    <NavigationContainer ref={navigation} theme={THEME} onStateChange={onStateChange}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name={ROUTES.tabs} component={Tabs} />
        <Stack.Screen name={ROUTES.builder} component={BuilderScreen} />
        <Stack.Screen name={ROUTES.plan} component={PlanScreen} />
        <Stack.Screen name={ROUTES.history} component={HistoryScreen} />
        <Stack.Screen name={ROUTES.pastSession} component={PastSessionScreen} />
        <Stack.Screen name={ROUTES.stroke} component={StrokeScreen} />
        <Stack.Screen name={ROUTES.sounds} component={SoundsScreen} />
        <Stack.Group screenLayout={inCharcoal}>
          <Stack.Screen name={ROUTES.hitting} component={HittingScreen} />
          <Stack.Screen name={ROUTES.capture} component={CaptureScreen} />
          <Stack.Screen name={ROUTES.viewer} getComponent={getViewer} />
          <Stack.Screen name={ROUTES.player} component={PlayerScreen} />
          <Stack.Screen
            name={ROUTES.paywall}
            component={PaywallScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
