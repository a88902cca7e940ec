import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -space.md,
    marginTop: -space.sm,
  },
  title: { flex: 1, textAlign: 'center' },
});
