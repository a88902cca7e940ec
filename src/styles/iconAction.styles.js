import { StyleSheet } from 'react-native';
import { radius, TOUCH_TARGET } from '../theme';

export const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: radius.pill, margin: 0 },
});
