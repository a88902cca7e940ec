import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styles } from '../styles/layout.styles';
import { Fill } from './Row';

/** The ground of every screen, clear of the system bars. The tab bar keeps a tab's foot clear. */
export function Screen({ isTab = false, children }) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const ground = {
    backgroundColor: theme.colors.background,
    paddingTop: insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  return (
    <Fill style={ground}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <NavigationBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </Fill>
  );
}

export const ScreenBody = (props) => (
  <Animated.ScrollView
    contentContainerStyle={styles.body}
    keyboardShouldPersistTaps="handled"
    {...props}
  />
);

export const ScreenFooter = (props) => <View style={styles.footer} {...props} />;
