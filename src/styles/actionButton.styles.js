import { StyleSheet } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../theme';

export const styles = StyleSheet.create({
  button: { borderRadius: radius.pill },
  content: { minHeight: TOUCH_TARGET + space.xs },
});
