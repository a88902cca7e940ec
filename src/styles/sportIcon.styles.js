import { StyleSheet } from 'react-native';
import { radius } from '../theme';

export const styles = StyleSheet.create({
  tile: { padding: 7, borderRadius: radius.md },
});
