import { StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '../../theme';

export const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginTop: space.sm },
  column: { width: '14.28%' },
  day: {
    height: TOUCH_TARGET - 4,
    margin: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  selected: { borderWidth: 2, borderColor: colors.charcoal },
});
