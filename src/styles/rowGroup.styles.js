import { StyleSheet } from 'react-native';
import { space } from '../theme';

export const styles = StyleSheet.create({
  group: { gap: space.sm },
  title: { marginTop: space.xs, marginLeft: space.xs },
});
