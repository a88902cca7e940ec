import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme';

export const styles = StyleSheet.create({
  wide: { padding: space.lg, gap: space.xs },
  passive: { pointerEvents: 'none' },

  meter: {
    height: 28,
    padding: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.charcoal,
  },
  level: { flex: 1, backgroundColor: colors.ball, transformOrigin: 'left' },

  gripPicture: { borderRadius: radius.lg, overflow: 'hidden', backgroundColor: colors.charcoal },
});
