import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme';

export const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.ball,
  },
  text: { color: colors.charcoal },
});
