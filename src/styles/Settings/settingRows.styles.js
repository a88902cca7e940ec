import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export const styles = StyleSheet.create({
  wide: { padding: space.lg, gap: space.xs },
  passive: { pointerEvents: 'none' },
});
