import { StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '../theme';

export const styles = StyleSheet.create({
  readout: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  amount: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  number: { flexShrink: 1 },
  lit: { color: colors.ball },

  verdict: {
    minHeight: 32,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
  },
  compactSpeeds: { padding: space.md, gap: space.sm },
  figures: { alignItems: 'flex-start', gap: space.sm },
  gauge: { gap: 6 },
  target: { position: 'absolute', top: -3, bottom: -3, width: 2, backgroundColor: colors.white },

  speakSwitch: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  controls: { flexDirection: 'row', gap: space.sm },
  control: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.steel,
  },
  mainControl: { backgroundColor: colors.ball },
});
