import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme';

export const styles = StyleSheet.create({
  list: { gap: space.sm, padding: space.lg, paddingTop: space.xs },
  listHeader: { gap: space.md },
  sectionTitle: { marginTop: space.xs, marginLeft: space.xs },
  card: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.white,
  },
  cardFoot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  strip: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  stripBar: { borderRadius: 3 },

  planCard: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.charcoal,
  },

  form: { flex: 1 },

  block: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.lg,
  },
  handle: { width: 56, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  blockText: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
