import { StyleSheet } from 'react-native';
import { colors } from '../../theme';

export const styles = StyleSheet.create({
  plan: { borderWidth: 2, borderColor: colors.slate },
  chosen: { borderColor: colors.ball },
});
