import { StyleSheet } from 'react-native';
import { radius, space } from '../theme';

export const styles = StyleSheet.create({
  tile: { padding: 10, borderRadius: radius.md },

  form: { flex: 1 },

  block: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.lg,
  },
  handle: { width: 56, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  blockText: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
