import { View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ROUTES } from '../constants/routes.constants';
import { useCore } from '../hooks/useCore';
import { useWidth } from '../hooks/useWidth';
import { styles } from '../styles/navigation.styles';
import { colors, space } from '../theme';
import { Tappable } from './Tappable';

const ICONS = {
  [ROUTES.home]: 'tennis-ball',
  [ROUTES.workouts]: 'whistle',
  [ROUTES.replays]: 'play-circle',
  [ROUTES.stats]: 'poll',
  [ROUTES.settings]: 'cog',
};

export function TabPill({ state, navigation }) {
  const { haptics } = useCore().services;
  const insets = useSafeAreaInsets();
  const [width, onLayout] = useWidth(2 * (space.md + space.xs));
  const tabWidth = width / state.routes.length;
  const offset = state.index * tabWidth;
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: withSpring(offset) }] }));

  function press({ key, name }) {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (event.defaultPrevented) return;
    haptics.tick();
    navigation.navigate(name);
  }

  return (
    <View style={[styles.pill, { marginBottom: insets.bottom + space.sm }]}>
      <View role="tablist" style={styles.tabs} onLayout={onLayout}>
        <Animated.View style={[styles.highlight, { width: tabWidth }, slide]} />
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? colors.ball : colors.silver;
          return (
            <Tappable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => press({ key, name })}
            >
              <Icon source={ICONS[name]} size={22} color={color} />
              <Text variant="labelSmall" style={{ color }} numberOfLines={1} adjustsFontSizeToFit>
                {name}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
