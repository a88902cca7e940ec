import { StyleSheet } from 'react-native';
import { space } from '../theme';

export const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: space.sm, padding: space.lg, paddingTop: space.xs },
});
