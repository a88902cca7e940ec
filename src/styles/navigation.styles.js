import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme';

export const styles = StyleSheet.create({
  notice: { gap: 0, backgroundColor: colors.steel },
  noticeText: {
    flex: 1,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    color: colors.white,
  },

  tabTitle: { minHeight: 64, paddingHorizontal: space.lg },
  bar: { height: 56, backgroundColor: 'transparent' },
  barTitle: { marginLeft: 0 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },

  pill: {
    marginTop: space.xs,
    marginHorizontal: space.md,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.charcoal,
    boxShadow: '0 4px 14px rgba(23, 28, 33, 0.25)',
  },
  tabs: { flexDirection: 'row' },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.slate,
  },
  tab: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center' },
});
