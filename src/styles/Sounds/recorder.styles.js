import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export const styles = StyleSheet.create({
  meter: {
    height: 28,
    padding: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.charcoal,
  },
  level: { flex: 1, backgroundColor: colors.ball, transformOrigin: 'left' },
});
