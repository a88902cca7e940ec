import { StyleSheet } from 'react-native';
import { colors, space } from '../theme';

export const styles = StyleSheet.create({
  pitch: { flexGrow: 1, justifyContent: 'center', gap: space.sm },

  plan: { borderWidth: 2, borderColor: colors.slate },
  chosen: { borderColor: colors.ball },
});
