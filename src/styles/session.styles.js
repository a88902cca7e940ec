import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme';

export const styles = StyleSheet.create({
  readout: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  lit: { color: colors.ball },

  verdict: { minHeight: 32, alignItems: 'center', justifyContent: 'center' },
  speeds: { padding: space.sm, gap: 0 },
  figures: { alignItems: 'flex-start', gap: 0 },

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
