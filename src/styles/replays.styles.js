import { StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '../theme';

export const styles = StyleSheet.create({
  picture: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },

  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },

  stage: { flex: 1 },

  key: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    backgroundColor: colors.slate,
  },
  scale: { gap: space.sm },
  gradient: { width: 120, height: 6, borderRadius: radius.pill },

  rate: {
    width: 60,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.slate,
  },

  scrubber: { flex: 1, height: TOUCH_TARGET },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    backgroundColor: colors.ball,
  },
});
