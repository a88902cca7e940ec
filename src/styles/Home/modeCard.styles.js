import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export const styles = StyleSheet.create({
  main: {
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
  top: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: space.sm },
});
