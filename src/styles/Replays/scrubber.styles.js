import { StyleSheet } from 'react-native';
import { colors, TOUCH_TARGET } from '../../theme';

export const styles = StyleSheet.create({
  scrubber: { flex: 1, height: TOUCH_TARGET },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    backgroundColor: colors.ball,
  },
});
