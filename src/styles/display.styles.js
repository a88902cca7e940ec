import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme';

export const styles = StyleSheet.create({
  amount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
  centered: { justifyContent: 'center' },

  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.ball,
  },
  tagText: { color: colors.charcoal },

  legend: { flexWrap: 'wrap' },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: radius.pill },

  meter: { height: 10, borderRadius: radius.pill },

  table: { gap: space.sm },
  tableRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  rowName: { flex: 1.4 },
  cell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },

  callout: { gap: space.md, padding: space.lg, borderRadius: radius.lg },

  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  disc: { padding: space.lg, marginBottom: space.sm, borderRadius: radius.pill },
  placeholderTitle: { textAlign: 'center' },
  placeholderAction: { marginTop: space.md },

  sportTile: { padding: 7, borderRadius: radius.md },
});
