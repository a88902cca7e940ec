import { StyleSheet } from 'react-native';
import { radius, space } from '../theme';

export const styles = StyleSheet.create({
  panel: { borderRadius: radius.lg, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
});
