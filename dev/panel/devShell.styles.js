import { StyleSheet } from 'react-native';
import { colors, space } from '../../src/theme';

export const styles = StyleSheet.create({
  shell: { flex: 1 },
  desk: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 48,
    backgroundColor: colors.line,
  },
  phone: { maxHeight: '96%', overflow: 'hidden', boxShadow: `0 0 0 10px ${colors.steel}` },
  panel: { flexGrow: 0, width: 280, maxHeight: '96%' },
  overlay: {
    position: 'absolute',
    inset: 0,
    padding: space.lg,
    paddingTop: 64,
    backgroundColor: colors.line,
  },
  tab: { position: 'absolute', top: '45%', right: -space.sm, opacity: 0.8 },
});
