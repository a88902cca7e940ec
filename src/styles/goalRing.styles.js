import { StyleSheet } from 'react-native';
import { colors, radius } from '../theme';

export const styles = StyleSheet.create({
  disc: { padding: 6, borderRadius: radius.pill, backgroundColor: colors.charcoal },
  swings: { color: colors.white },
  goal: { color: colors.silver },
});
