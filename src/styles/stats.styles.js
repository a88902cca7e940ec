import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme';

export const styles = StyleSheet.create({
  strokeCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },

  pagerHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -space.md,
    marginTop: -space.sm,
  },
  pagerTitle: { flex: 1, textAlign: 'center' },

  readout: { marginBottom: space.sm },
  targets: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  target: { flex: 1 },

  grid: { flexDirection: 'row', flexWrap: 'wrap', marginTop: space.sm },
  selectedDay: { borderRadius: radius.md + 2, backgroundColor: colors.silver },
  column: { width: '14.28%' },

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
