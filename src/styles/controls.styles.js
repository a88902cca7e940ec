import { StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '../theme';

export const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },

  button: { borderRadius: radius.pill },
  buttonContent: { minHeight: TOUCH_TARGET + space.xs },

  iconButton: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: radius.pill, margin: 0 },

  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: TOUCH_TARGET / 2 },
  choice: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
  even: { flexBasis: 0 },
  quarter: { minWidth: '24%' },
  // It runs under the margins to the screen's edges, which shows that it scrolls.
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  stripContent: { gap: space.xs, paddingHorizontal: space.lg },
  chip: { paddingHorizontal: space.md },
  radioMark: { margin: -6, pointerEvents: 'none' },
  field: { gap: space.sm },

  sports: { flexDirection: 'row', gap: space.sm },
  sport: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 10, borderRadius: radius.lg },
  chosenText: { color: colors.white },
});
