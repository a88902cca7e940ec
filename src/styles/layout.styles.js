import { StyleSheet } from 'react-native';
import { radius, space } from '../theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },

  body: { flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.xs },

  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },

  panel: { borderRadius: radius.lg, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },

  group: { gap: space.sm },
  groupTitle: { marginTop: space.xs, marginLeft: space.xs },

  list: { flexGrow: 1, gap: space.sm, padding: space.lg, paddingTop: space.xs },

  listRow: { flexDirection: 'row', alignItems: 'center' },
  listRowBody: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  beforeAction: { paddingRight: 0 },
  listRowAction: { flexDirection: 'row', marginRight: space.xs },

  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: { maxHeight: '98%', borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  sheetHeader: { padding: space.sm, paddingLeft: space.lg },
});
