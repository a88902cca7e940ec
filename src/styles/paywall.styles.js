import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme';

export const styles = StyleSheet.create({
  picture: {
    flexGrow: 1,
    minHeight: 104,
    maxHeight: 150,
    padding: space.lg,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  pitch: { gap: space.xs },

  products: { flexDirection: 'row', gap: space.sm },
  product: {
    flex: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderRadius: radius.md,
    borderColor: colors.slate,
    backgroundColor: colors.slate,
  },
  chosen: { borderColor: colors.ball },
  productName: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  saving: { color: colors.ball },
});
