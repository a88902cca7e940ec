import { StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '../../theme';

export const styles = StyleSheet.create({
  key: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    backgroundColor: colors.slate,
  },
  scale: { gap: space.sm },
  gradient: { width: 120, height: 6, borderRadius: radius.pill },
});
