import { StyleSheet } from 'react-native';
import { colors, radius } from '../../theme';

export const styles = StyleSheet.create({
  picture: { borderRadius: radius.lg, overflow: 'hidden', backgroundColor: colors.charcoal },
});
