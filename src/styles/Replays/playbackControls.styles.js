import { StyleSheet } from 'react-native';
import { colors, radius, TOUCH_TARGET } from '../../theme';

export const styles = StyleSheet.create({
  rate: {
    width: 60,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.slate,
  },
});
