import { StyleSheet } from 'react-native';
import { radius, space } from '../theme';

export const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  disc: { padding: space.lg, marginBottom: space.sm, borderRadius: radius.pill },
  title: { textAlign: 'center' },
  action: { marginTop: space.md },
});
