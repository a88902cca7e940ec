import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../src/theme';

export const styles = StyleSheet.create({
  section: { gap: space.sm, marginBottom: space.lg },
  title: { fontWeight: '700' },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { padding: 10, borderRadius: radius.sm, backgroundColor: colors.white },
  on: { backgroundColor: colors.ball },
});
