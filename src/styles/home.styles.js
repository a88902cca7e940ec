import { StyleSheet } from 'react-native';
import { colors, fonts, radius, space, TOUCH_TARGET } from '../theme';

export const styles = StyleSheet.create({
  wordmark: { flexBasis: 'auto', flexShrink: 0, fontFamily: fonts.brand },
  modes: { flexDirection: 'row', gap: space.md },

  counters: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.white,
  },

  mainCard: {
    flexGrow: 1,
    maxHeight: 170,
    minHeight: 92,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.ball,
  },
  play: { padding: 11, borderRadius: radius.pill, backgroundColor: colors.charcoal },
  card: { flex: 1, padding: space.lg, borderRadius: radius.lg, backgroundColor: colors.white },
  cardTop: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: space.sm },

  week: { flexDirection: 'row' },
});
