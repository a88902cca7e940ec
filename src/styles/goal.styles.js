import { StyleSheet } from 'react-native';
import { colors, radius, TOUCH_TARGET } from '../theme';

export const styles = StyleSheet.create({
  disc: { padding: 6, borderRadius: radius.pill, backgroundColor: colors.charcoal },
  swings: { color: colors.white },
  goal: { color: colors.silver },

  tile: {
    height: TOUCH_TARGET - 4,
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  marked: { borderWidth: 2, borderColor: colors.charcoal },
});
