import { StyleSheet } from 'react-native';
import { space } from '../theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  beforeAction: { paddingRight: 0 },
  action: { flexDirection: 'row', marginRight: space.xs },
});
