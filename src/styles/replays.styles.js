import { StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '../theme';

export const styles = StyleSheet.create({
  picture: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },

  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },

  stage: { flex: 3 },
  floating: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  views: { top: 0, justifyContent: 'center' },
  stageActions: { bottom: 0, justifyContent: 'space-between' },
  stageTarget: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    padding: 2,
    borderRadius: radius.pill,
  },
  stagePill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.slate,
  },
  litPill: { backgroundColor: colors.ball },

  key: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    gap: space.xs,
    paddingHorizontal: space.lg,
    backgroundColor: colors.slate,
  },
  scale: { gap: 2, marginRight: space.md },
  scaleEnds: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.sm,
    minWidth: 120,
  },
  gradient: { height: 6, borderRadius: radius.pill },

  reading: { flex: 1 },
  measure: { gap: space.xs },
  track: {
    height: 6,
    marginVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.steel,
  },
  usual: {
    width: '50%',
    height: 6,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.silver,
  },
  mark: {
    position: 'absolute',
    top: -4,
    width: 14,
    height: 14,
    marginLeft: -7,
    borderRadius: radius.pill,
    backgroundColor: colors.ball,
  },

  playback: { paddingHorizontal: space.lg, paddingVertical: space.xs },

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
