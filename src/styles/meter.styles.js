import { StyleSheet } from 'react-native';
import { radius } from '../theme';

export const styles = StyleSheet.create({
  track: { height: 10, borderRadius: radius.pill },
});
