import { StyleSheet } from 'react-native';
import { space } from '../theme';

export const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.xs },

  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
