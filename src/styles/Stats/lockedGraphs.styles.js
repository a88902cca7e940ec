import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export const styles = StyleSheet.create({
  preview: { height: 120 },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.md,
    padding: space.sm,
    filter: 'blur(4px)',
  },
  bar: { flex: 1, borderRadius: radius.sm, backgroundColor: colors.court.tennis },
});
